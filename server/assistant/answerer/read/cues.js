// The many ways to ask for a status, a priority or lateness. Earlier lines win, so "not done" is never "done".
export const NOT = '(?:not|never|nobody|no ?one|nothing|(?:has|have|is|are|did|was|were|had)nt|yet to)';
export const BRIDGE = '(?: (?:yet|been|be|even|has|have|gotten|got|ever|being|they|we|i|anybody|anyone))*';

const WAITING =
  '(?:a?wait(?:ing|s)?|pending|ready|needs?|needing|up|due|sitting|requires?|queued?)(?: (?:for|on|in|to be|to))?';
const OUR = '(?: (?:my|our|your|a|an|the|me to|us to|final|owner|manager))*';
const REVIEW =
  '(?:re-?view(?:ed|ing)?|approv(?:al|ed?|ing)|accept(?:ance|ed|ing)?|sign(?:ed|ing)?[- ]?offs?|verif(?:y|ied|ying|ication)|check(?:ed|ing)?|ok|look(?: at)?)';
const DONE = '(?:done|finished|completed?|fixed)';
/** A verb parted from its particle: "turned any tickets down". */
const parted = (verbs, particle) => `(?:${verbs})(?=(?: [\\w|]+){1,4} ${particle}\\b)`;
const THEIR = '(?: (?:the|their|its|a))?';

const PHRASES = [
  ['open', '(?:not|neither)(?: yet)? (?:accepted|closed) n?or cancell?ed'],
  ['unfinished', `(?:not|neither)(?: yet)? ${DONE} n?or cancell?ed`],
  [
    'overdue',
    `${NOT}${BRIDGE} ${DONE} (?:in|on) time`,
    '(?:expired|lapsed) (?:deadlines?|due dates?)',
    '(?:deadlines?|due dates?) (?:has |have )?(?:expired|passed)',
    '(?<=tickets (?:is |are )?)(?:delayed|expired|slipping)',
    '(?:delayed|expired|slipping)(?= tickets)',
  ],
  ['inProgress', `started,? (?:but|and) ${NOT}${BRIDGE} ${DONE}`],
  [
    'awaitingReview',
    `(?:marked |reported )?${DONE},? (?:but|and|that)(?: still| we| i)? (?:${NOT}${BRIDGE}|${WAITING}${OUR}) (?:${REVIEW}|closed(?: out)?|inspect(?:ed|ion))`,
  ],
  [
    'awaitingReview',
    `(?:${DONE}(?:,| work| tickets| items)? (?:is |are )?)?${WAITING}${OUR} ${REVIEW}`,
    '(?:in|under|for|to) review',
    'unreviewed',
  ],
  [
    'awaitingReview',
    `(?:${DONE},? (?:and )?)?(?:just |only )?waiting (?:on|for) (?:me|us)`,
    `(?:marked|reported|says?|claims?)(?: as| is| are)? ${DONE}`,
  ],
  [
    'awaitingReview',
    '(?:i|we|me|us)(?: still)?(?: need| have)? to (?:accept|approve|sign off|verify|inspect|check)',
    'can (?:i|we) (?:accept|approve|sign off|close)',
  ],
  [
    'awaitingReview',
    '(?:ball (?:is )?in )?(?:review|approval|my|our) (?:queue|pile|court)',
    `${DONE},? (?:and )?${WAITING}${OUR} inspection`,
    '(?<=^what(?: is)? )ready (?:for|to) inspect(?:ion)?',
    `${NOT}${BRIDGE} reviewed`,
  ],
  ['unseen', `${NOT}${BRIDGE} (?:seen|opened|read|viewed|looked at|acknowledged)`, 'unseen|unread|unopened'],
  [
    'notStarted',
    `${NOT}${BRIDGE} (?:start(?:ed)?|begun|touched|picked up|gotten to|got to)`,
    'unstarted|untouched',
    'waiting to (?:be )?start(?:ed)?',
  ],
  [
    'notStarted',
    '(?:still|just|only|in|at|as|marked) sent',
    'sent (?:status|state|tickets)',
    'status (?:of |is )?sent',
    '(?<=^(?:show|list)(?: me)? )sent',
  ],
  ['unfinished', `${NOT}${BRIDGE} ${DONE}`, 'unfinished|incomplete'],
  ['open', `${NOT}${BRIDGE} (?:closed(?: out)?|accepted|resolved|signed off)`],
  ['undated', '(?:no|without|missing|lacks?|dont have)(?: an?)? (?:due dates?|deadlines?)', 'undated'],
  [
    'overdue',
    'over[- ]?due',
    `(?:(?:slipped|blown|blew|gone|run|ran) )?(?:past|missed|blown|blew|passed|beyond|behind|over|overran|overshot|exceeded)${THEIR}[ -](?:due(?: dates?)?|deadlines?|dates?)`,
  ],
  [
    'overdue',
    '(?:running )?late',
    'behind schedule',
    '(?:running |falling |fallen )?behind(?= on\\b| with\\b|\\W*$| right now| and\\b)',
    'delinquent|tardy|slowest',
  ],
  [
    'inProgress',
    'in[- ]progress',
    'under ?way',
    '(?:being|actively|currently) work(?:ed|ing)(?: on)?',
    'working on(?![- ]?site)',
    'in the works|wip|ongoing',
  ],
  [
    'reopened',
    're-? ?open(?:ed|s|ing)?',
    parted('sent|send|sending|kick(?:ed)?|bounced?', 'back'),
    '(?:sent|kicked|bounced|send(?:ing)?|kick(?:ing)?|thrown|put|returned) back(?: for rework)?',
    '(?:we|i) (?:reject(?:ed)?|not accept|didnt accept)',
    'returned to the (?:contractor|sub)',
    `failed${OUR} review`,
    '(?:in|for|needs?) rework',
  ],
  [
    'declined',
    'declin(?:ed?|es|ing)',
    'refus(?:ed?|es|ing)',
    'turn(?:ed|ing)? down',
    'wont(?=(?: \\w+){1,2} do\\b)',
    parted('turn(?:ed|ing)?', 'down'),
    'push(?:ed|ing)? back on',
    'said no(?: to)?',
  ],
  ['rejected', 'reject(?:ed|ing)?'],
  ['reassigned', 're-?assign(?:ed)?', 'changed hands'],
  [
    'cancelled',
    'cancell?(?:ed|ing|ations?)?',
    'voided|called off|scrapped|withdrawn|(?<=we )kill(?:ed)?|(?<=(?:tickets|ones) (?:got|were) )dropped',
    parted('called', 'off'),
  ],
  [
    'accepted',
    'accept(?:ed|ing)?',
    parted('signed', 'off'),
    'sign(?:ed)?[- ]off',
    'closed(?: out)?',
    'close out',
    'approved',
    'resolved',
  ],
  ['completed', 'completed'],
  ['done', '(?<!be |get |before .*)(?:done|finished|finish|complete|fixed|wrapped up)'],
  ['started', 'started'],
  ['draft', 'drafts?(?! (?:at|from|in|by|around))', 'unsent', `${NOT}${BRIDGE} sent`],
  ['unassigned', 'unassigned', '(?:no|without an?) (?:assignee|contractor)', 'assignee removed'],
  ['created', 'new(?= tickets?| items?| issues?)', 'created?|opened|raised|logged|filed|written up|wrote up|write up'],
  [
    'open',
    'still need to deal with',
    '(?:still )?open',
    'outstanding|unresolved|pending|remaining|remains?|active|backlog|live(?= tickets| items)|to[- ]do list|(?<=they )punch ?list',
    'on (?:their|they|his|her|the) (?:plate|list)',
  ],
  [
    'open',
    'left(?= to\\b| on\\b| for\\b| in\\b| at\\b|\\W*$)',
    'still (?:owes?|has|have|needs?)(?: to (?:do|fix|finish))?',
    'owes? us',
  ],
  ['low', '(?:low|lowest|lower)[- ](?:priority|pri|prio)', 'priority (?:is )?low', 'minor'],
  ['normal', '(?:normal|medium|regular|standard)[- ]priority', 'priority (?:is )?normal'],
  [
    'urgent',
    '(?:high|highest|top|urgent)[- ](?:priority|pri|prio)',
    'urgents?|critical|asap',
    'hot(?= items?| tickets?| list)|(?<=^what )hot(?=\\W*$)|emergencies',
  ],
  ['due', '(?:coming )?due(?! to\\b)', 'deadlines?'],
];

/** A space stands for any run of them, since what other readers take leaves blanks. */
export const CUES = PHRASES.map(([name, ...phrases]) => ({
  name,
  pattern: new RegExp(`\\b(?:${phrases.join('|').replace(/(?<!\[-?) (?![?\]-])/g, ' +')})\\b`, 'gi'),
}));

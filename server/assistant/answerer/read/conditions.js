// The many ways to ask for a status, a priority or lateness. Earlier lines win, so "not done" is never "done".
import { tokenize } from '../language/words.js';
import { TRADE_PHRASES } from '../vocabulary/index.js';
import { anyOf } from './remainder.js';

const NOT = '(?:not|never|nobody|no ?one|(?:has|have|is|are|did|was|were|had)nt|yet to)';
const BRIDGE = '(?: (?:yet|been|be|even|has|have|gotten|got|ever|being|they|we|i))*';
const WAITING =
  '(?:(?:a?wait(?:ing|s)?|pending|ready|needs?|needing|up|due|sitting|requires?)(?: (?:for|on|in|to be|to))?)';
const OUR = '(?: (?:my|our|your|a|an|the|me to|us to|final|owner|manager))*';
const REVIEW =
  '(?:re-?view(?:ed)?|approv(?:al|ed?)|accept(?:ance|ed)?|sign(?:ed)?[- ]?offs?|verif(?:y|ied|ication)|check(?:ed|ing)?|ok|look)';
const DONE = '(?:done|finished|completed?|fixed)';

const CUES = [
  [
    'awaitingReview',
    `(?:marked |reported )?${DONE},? (?:but|and)(?: still)? (?:${NOT}${BRIDGE}|${WAITING}${OUR}) (?:${REVIEW}|closed(?: out)?)`,
  ],
  [
    'awaitingReview',
    `(?:${DONE},? )?${WAITING}${OUR} ${REVIEW}`,
    '(?:in|under|for|to) review',
    'review (?:queue|pile|list)',
  ],
  [
    'awaitingReview',
    'waiting (?:on|for) (?:me|us)',
    `(?:marked|reported|says?|claims?)(?: as| is| are)? ${DONE}`,
    'unreviewed',
  ],
  ['awaitingReview', '(?:i|we|me|us)(?: still)?(?: need| have)? to (?:accept|approve|sign off|verify|inspect)'],
  ['unseen', `${NOT}${BRIDGE} (?:seen|opened|read|viewed|looked at|acknowledged)`, 'unseen|unread|unopened'],
  [
    'notStarted',
    `${NOT}${BRIDGE} (?:start(?:ed)?|begun|touched|picked up)`,
    'unstarted|untouched',
    'waiting to (?:be )?start(?:ed)?',
  ],
  ['notStarted', '(?:still|just|only|in|at) sent', 'sent status', 'status (?:of |is )?sent'],
  ['unfinished', `${NOT}${BRIDGE} ${DONE}`, 'unfinished|incomplete'],
  ['open', `${NOT}${BRIDGE} (?:closed(?: out)?|accepted|resolved|signed off)`],
  ['undated', '(?:no|without|missing|lacks?|dont have)(?: an?)? (?:due dates?|deadlines?)', 'undated'],
  [
    'overdue',
    'over ?due',
    '(?:past|missed|blown|blew|passed|beyond)(?: (?:the|their|its|a))? (?:due(?: dates?)?|deadlines?)',
    'past-due',
  ],
  ['overdue', '(?:running )?late', 'behind schedule', 'behind(?= on\\b| with\\b|\\W*$| right now)', 'delinquent|tardy'],
  [
    'inProgress',
    'in[- ]progress',
    'under ?way',
    '(?:being|actively|currently) work(?:ed|ing)(?: on)?',
    'working on',
    'in the works|wip',
  ],
  [
    'reopened',
    're-? ?open(?:ed|s)?',
    '(?:sent|kicked|bounced|send|kick) back',
    '(?:we|i) reject(?:ed)?',
    'failed review',
    'rework',
  ],
  ['declined', 'declin(?:ed?|es|ing)', 'refus(?:ed?|ing)', 'turn(?:ed)? down', 'pushed back on'],
  ['rejected', 'reject(?:ed)?'],
  ['reassigned', 're-?assign(?:ed)?', 'changed hands'],
  ['cancelled', 'cancell?(?:ed|ations?)?', 'void(?:ed)|called off|scrapped|withdrawn'],
  ['accepted', 'accept(?:ed)?', 'signed[- ]off', 'closed(?: out)?', 'close out', 'approved', 'resolved'],
  ['completed', 'completed'],
  ['done', '(?<!be |get )(?:done|finished|finish|complete|fixed|wrapped up)'],
  ['started', 'started'],
  ['draft', 'drafts?', 'unsent', `${NOT}${BRIDGE} sent`],
  ['unassigned', 'unassigned', '(?:no|without an?) (?:assignee|contractor)', 'assignee removed'],
  [
    'created',
    'new(?= tickets?| items?| issues?)',
    '(?:created|opened|raised|logged|filed|written up|wrote up|write up|create)',
  ],
  [
    'open',
    '(?:still )?open',
    'outstanding|unresolved|pending|remaining|remains?|active|backlog',
    'on (?:their|his|her|the) plate',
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
    'hot(?= items?| tickets?| list|\\W*$)',
  ],
  ['due', '(?:coming )?due', 'deadlines?'],
].map(([name, ...phrases]) => ({ name, pattern: anyOf(...phrases) }));

const NEGATION = new RegExp(`\\b(?:${NOT}${BRIDGE}|non|excluding|except|other than)[ -]$`, 'i');

/** "Open" is no status in "open trench", nor "critical" in "critical lift". */
function startsTradePhrase(text, { index, 0: cue }) {
  const tokens = tokenize(text.slice(index));
  return TRADE_PHRASES.matchAt(tokens, 0)?.end > tokenize(cue).length;
}

/** The conditions asked for, in the question's order, as { name, words, isNegated, isAlternative }. */
export function takeConditions(remainder) {
  const whole = remainder.text;
  const found = [];
  for (const { name, pattern } of CUES) {
    for (const match of remainder.text.matchAll(new RegExp(pattern, 'gi'))) {
      if (startsTradePhrase(whole, match)) continue;
      const before = remainder.text.slice(0, match.index);
      const isAlternative = /\bor (?:are |is )?$/i.test(before);
      found.push({ name, words: match[0], isNegated: NEGATION.test(before), isAlternative, at: match.index });
      remainder.cut(match.index, match[0].length);
    }
  }
  return found.sort((a, b) => a.at - b.at);
}

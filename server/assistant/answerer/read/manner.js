// What kind of reply a question wants, whatever it is about.
import { tokenize } from '../language/words.js';
import { readGroups } from '../vocabulary/files.js';
import { isAspect, TRADE_PHRASES } from '../vocabulary/index.js';
import { anyOf } from './remainder.js';

const IDIOM = anyOf(...readGroups('idioms.txt').flat(), '^break down');
const AUDIENCE =
  /\b(?:that )?(?:i|we) (?:should|need to|ought to|can|have to) (?:tell|report|mention|bring|raise|flag|brief|warn)\b.*/i;
const TICKETS = anyOf('tickets?|tix|tkts?|items?|tasks?|work orders?|ones');
const PUNCH_ITEMS = /\bpunch(?: ?list)?(?= items?\b)/i;
const PROBLEMS = anyOf(
  '(?:how many|number of|count of)(?: (?!did|do|does|were|was|are|have)[\\w-]+){0,3} (?:issues|problems|things|jobs)',
);
const COUNT = anyOf(
  'how many',
  'how much(?= tickets)',
  'number of',
  '(?<!head |blow )counts?',
  'tally',
  '^\\W*number(?= [a-z])',
  '^total',
  'total(?= (?:\\w+ )?tickets)',
);
// A sum over many records: "how much have the change orders cost so far?"
const TOTAL =
  /^what is the total on (?:money|payments)|\bhow much\b.*\b(?:orders|extras|invoices|claims|backcharges)\b.*\b(?:so far|in all|total|altogether|to date|add up)\b/i;
const EMAILS = anyOf('e-?mails?|e-?mailed|inbox|correspondence');
const SAID = anyOf(
  'say|said|saying|wrote|write|want',
  '(?:hear|heard|anything|word|news) (?:back )?from',
  'in (?:trouble|hot water|the clear) with',
);
const BY_CONTRACTOR = anyOf(
  '(?:which|what) (?:of (?:the|our) )?(?:contractors?|subs?|subcontractors?|crews?|company|trades?)',
  '(?:by|per|each) (?:contractor|sub|subcontractor)',
  '(?<=slowest |worst |busiest )(?:contractor|sub|subcontractor)',
  '^whos?(?: (?:is|has|have))?(?= (?:the )?(?:most|furthest|worst|behind|late|overdue|running))',
);
const ORDERS = {
  mostOverdue: anyOf('(?:most|longest)(?= overdue| late)', '(?<=overdue |late )the longest'),
  oldest: anyOf('oldest', '(?<=open |sitting )(?:the )?longest'),
  newest: anyOf('(?:newest|latest|last|most recent)(?= (?:\\w+ )?(?:tickets?|e-?mails?))'),
};
const ATTENTION = anyOf(
  'needs? (?:my |our |some )?attention',
  '^what (?:should|must|do) (?:i|we) (?:need to |have to )?(?:deal with|do|handle|tackle|take care of)(?= (?:today|now|first|next|this)\\b|\\W*$)',
  '(?:(?:should|do) (?:i|we)|(?:i|we) (?:should|need to)) (?:need to )?(?:be )?(?:worr(?:y|ied)|focus|know|look|chase|concerned)(?: about| on| at)?',
  '^whats? (?:is )?the hold-?up(?=\\W*$)',
  '(?:biggest|main|top|major) (?:(?:\\d+|two|three|five|ten) )?(?:risks?|problems?|issues?|concerns?|priorities)',
  '(?:are )?we (?:still )?(?:on|behind) (?:schedule|track|time)',
  'big picture|(?:for )?the (?:owners? |status |weekly )?meeting(?<=for the .*)',
);

// The first that fits decides which kind of value the answer should hold.
const FACTS = [
  [
    ['sum'],
    anyOf(
      'how much (?:is|was|are|were|does|did|do|will|would|for|money|more)',
      'per (?:day|week|month|ton|yard|foot)(?=\\W*$)',
      'costs?|price[ds]?|amount|fees?|dollars?|charg(?:e|ed|ing)|quoted?|owed?(?! us)',
    ),
  ],
  [['duration', 'date'], anyOf('how long', 'lead time', 'how many (?:\\w+ )?(?:hours|days|weeks|months)')],
  [
    ['date', 'time', 'duration'],
    anyOf(
      '(?<!^\\W*(?:is|are|was|were|does|did|can|will) (?!there|you|we |any).*)whens?',
      'what (?:day|date|time|night|week|month)',
      'how soon',
      '^dates? (?:of|for)',
      '(?<!due |to |their |its )date(?=\\W*$)',
      'eta',
      '(?:the|a|new) (?:\\w+ ){0,3}(?:date|deadline)(?!s)',
    ),
  ],
  [
    ['number'],
    anyOf(
      'how (?:many|much(?! .*\\bwork\\b.*left)|deep|wide|thick|high|tall|big|far|low|hot|cold|fast|heavy|often)',
      'what (?:size|percent\\w*)',
      'readings?|results?',
    ),
  ],
  [
    ['sum', 'number'],
    /^what (?:is |was |are )?(?:the|our|their) (?:\w+ )?(?:share|offer|bid|penalty|fine|balance|deductible|rate|premium|credit|value)\b/i,
  ],
  [
    [],
    /\b(?:whos?|whose|whom|why)\b|^(?:what|which) (?:sub|contractor|company|firm|vendor|supplier|was|were|did|caused|kind|type|color|colour|brand|model)\b/i,
  ],
];

const STANDING = anyOf(
  'status|updates?|rundown|summary|summari[sz]e|overview|recap|progress|situation|latest|news|story|stand(?:s|ing)?',
  '^how (?:is|are|about|goes)|^hows?(?= the)|brief me|looks? like|looks?(?=\\W*$)|going(?! to)|coming(?: along)?|looking|doing|happen(?:ing|ed)|where (?:are )?we|up with|tell me about|catch me up|fill me in',
);

const YES_OR_NO =
  /^\W*(?:is|are|was|were|has|have|did|does|do|can|could|will|would) (?!there|any\b|you|(?:we|i) (?:have|got))/i;

/** "EV charging" asks for no price. */
function isPartOfTradeName(text, pattern) {
  const { index, 0: cue } = text.match(pattern);
  const last = tokenize(text.slice(0, index + cue.length)).length;
  return TRADE_PHRASES.matchAll(tokenize(text)).some(
    ({ start, end, meanings }) =>
      start < last - 1 && end >= last && meanings.some(({ isName, topic }) => isName && !isAspect(topic)),
  );
}

export function takeManner(remainder) {
  let hasIdiom = false;
  while (remainder.take(IDIOM)) hasIdiom = true;
  const { text } = remainder;
  const wantsTotal = TOTAL.test(text);
  const wantsCount = COUNT.test(text) || /^# ?[a-z]/i.test(text);
  const fact = FACTS.find(([, pattern]) => pattern.test(text) && !isPartOfTradeName(text, pattern));
  const asksStanding = hasIdiom || STANDING.test(text);
  const namesTickets = TICKETS.test(text) || (wantsCount && PROBLEMS.test(text));
  if (namesTickets) remainder.take(COUNT);
  if (wantsCount || namesTickets) remainder.take(PUNCH_ITEMS);
  remainder.take(AUDIENCE);
  const wantsAttention = Boolean(remainder.take(ATTENTION));
  return {
    wantsCount,
    wantsTotal,
    namesTickets,
    asksStanding,
    asksFact: Boolean(fact) && !wantsTotal && !(asksStanding && !/^\W*(when|how (much|many|long)|who|why)/i.test(text)),
    valueKinds: wantsTotal ? ['sum'] : (fact?.[0] ?? []),
    asksWhich:
      /(^|[,.?:-] )\W*(?:(?:so|and|ok|okay|please|remind me|tell me|(?:can|could) you(?: tell me)?|i (?:want|need) to know),? )*(which|what(?! (?:is |are )?the\b)|list|show|give|(are|is) there|any(thing)?|do we have)\b/i.test(
        text,
      ),
    asksYesOrNo: !asksStanding && YES_OR_NO.test(text),
    namesProject: /\b(project|job|site|things|everything|we|going|new)\b/i.test(text),
    wantsAll: /\b(all|total|ever|every|altogether)\b/i.test(text),
    wantsEver: /\b(ever|at (some|any) point|at least once)\b/i.test(text),
    order: Object.keys(ORDERS).find((name) => remainder.take(ORDERS[name])) ?? null,
    byContractor: Boolean(remainder.take(BY_CONTRACTOR)),
    wantsAttention,
    asksWho: /\bwhos?\b/i.test(text),
    asksWhoRaised: /\bwho (sent|raised|wrote|opened|created|reported|filed|logged|found)\b/i.test(text),
    asksIfSeen: /\b(seen|saw)\b/i.test(text),
    asksIfChanged: /\b(changed?|moved?|slip(ped)?)\b/i.test(text),
    asksOfDelay: /\b(h[oe]ld(ing)? (\w+ )?up|hold-?ups?|delay\w*|slip\w*|blocking|(on|behind) schedule)\b/i.test(text),
    isThanks: /^\W*(ok(ay)?\W+|great\W+)?(many )?(thanks?( you| a lot)?|thx|cheers)\W*$/i.test(text),
    asksWhatWasSaid: SAID.test(text),
    namesEmails: Boolean(remainder.take(EMAILS)),
  };
}

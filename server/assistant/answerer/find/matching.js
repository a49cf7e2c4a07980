// How well each record answers to each term of a subject, from 0 to 1.
import { sum } from '../arithmetic.js';
import { stemsOf } from '../language/words.js';
import { BELONGS, plainTopicTerm, topicTerm } from '../records/analyse.js';
import { assigneeTerm, senderTerm } from '../records/project.js';
import { topicStrengths } from './topics.js';

/** From here up, a record is about the term; below, it is only near it. */
export const FIRM = 0.7;
const IN_TOPIC = 0.82;
const ASKERS_WORD_IN_TITLE = 0.4;
const APART = 0.8;
const AKIN = 0.66;
const FEW_RECORDS = 4;

const raise = (fits, record, fit) => fit > (fits.get(record) ?? 0) && fits.set(record, fit);

function addWays(fits, ways, project) {
  for (const [term, worth, needed] of ways) {
    if (needed && project.count(needed) === 0) continue;
    for (const shelf of project.shelves) {
      for (const [record, weight] of shelf.holding(term)) raise(fits, record, worth * Math.min(1, weight));
    }
  }
}

/** The words of a phrase, together or apart. */
function addParts(fits, { parts, stems, trades }, project) {
  const total = sum(parts, ({ importance }) => importance);
  const found = new Map();
  for (const part of parts) {
    for (const [record, fit] of matchTerm(part, project).fits) {
      found.set(record, (found.get(record) ?? 0) + (fit * part.importance) / total);
      // A "dryer duct" in the ductwork is near enough to a "dryer vent".
      const isFirstWord = part === parts[0] && parts.length > 1 && fit === 1;
      if (isFirstWord && trades.some((trade) => project.weightIn(record, topicTerm(trade)) >= BELONGS))
        raise(fits, record, AKIN);
    }
  }
  const phrase = ` ${stems?.join(' ')} `;
  for (const [record, share] of found) {
    const isWhole = parts.length > 1 && share >= FIRM;
    raise(fits, record, !isWhole ? 0.6 * share : record.stems.includes(phrase) ? share : APART * share);
  }
}

/** Being in the term's trade is a hint, and a better one when few records are. */
const sameTrade = (trade, project) => [topicTerm(trade), project.count(topicTerm(trade)) <= FEW_RECORDS ? 0.48 : 0.3];

/** Names a trade that no record of this project speaks of. */
const isForeign = ({ topics, isLoose, isAspect, isThing }, project) =>
  isThing &&
  !isLoose &&
  topics.length > 0 &&
  !topics.some((topic) => project.count((isAspect ? topicTerm : plainTopicTerm)(topic)));

/** `fits` maps records to how well they fit the term. For a topic, `strengths` says how far each is in it. */
export function matchTerm(term, project) {
  const [fits, strengths] = [new Map(), new Map()];
  addWays(fits, term.ways, project);
  addParts(fits, term, project);
  for (const topic of term.topics) {
    for (const [record, signs] of topicStrengths(topic, project)) {
      const strength = signs + (term.isLoose && fits.get(record) === 1 ? ASKERS_WORD_IN_TITLE : 0);
      raise(strengths, record, strength);
      raise(fits, record, strength >= BELONGS ? IN_TOPIC : strength * 0.6);
    }
  }
  for (const tag of term.topics.length > 0 ? term.tags : []) {
    for (const [ticket, weight] of project.tickets.holding(tag)) if (weight === 1) raise(strengths, ticket, BELONGS);
  }
  let firmCount = 0;
  for (const fit of fits.values()) firmCount += fit >= FIRM ? 1 : 0;
  addWays(
    fits,
    term.trades.map((trade) => sameTrade(trade, project)),
    project,
  );
  const rarity = Math.log((project.size + 10) / Math.max(1, firmCount)) / Math.log(project.size + 10);
  return {
    term,
    fits,
    strengths,
    firmCount,
    isForeign: isForeign(term, project),
    weight: term.importance * (term.isFault ? 0.85 : 1) * (0.35 + 0.65 * rarity),
  };
}

/** A contractor's tickets, and the records that they wrote or that name them. */
export function matchPeople(personIds, project) {
  const fits = new Map();
  for (const id of personIds) {
    const name = project.nameOf(id);
    const [first] = stemsOf(name);
    addWays(
      fits,
      [
        [assigneeTerm(id), 1],
        [senderTerm(name), 1],
        [first, 0.9],
      ],
      project,
    );
  }
  return { term: { stems: [], topics: [], isPerson: true }, fits, firmCount: fits.size, weight: 0.8 };
}

/** Where the records use the asker's own word, a loose synonym in passing adds only noise. */
function leastFit(fits) {
  let close = 0;
  for (const fit of fits.values()) if (fit >= 0.85 && ++close === 2) return 0.78;
  return close > 0 ? 0.73 : FIRM;
}

/** The records that are about a term. A topic takes its members; a title's word will do when other terms narrow it. */
function recordsAbout({ term, fits, strengths }, isNarrowed) {
  const [measures, least] = term.topics.length > 0 ? [strengths, BELONGS] : [fits, leastFit(fits)];
  const records = new Map();
  for (const [record, measure] of measures) if (measure >= least) records.set(record, measure);
  if (isNarrowed) for (const [record, fit] of fits) if (fit === 1) raise(records, record, fit);
  return records;
}

const either = (first, second) => new Map([...first, ...second]);

function both(first, second) {
  const [small, large] = first.size <= second.size ? [first, second] : [second, first];
  return new Map([...small].filter(([record]) => large.has(record)));
}

/** Record → strength, for records about every term; "curbs and sidewalks" takes either. */
export function recordsAboutAll(matches) {
  const groups = [];
  for (const match of matches) {
    const { isAlternative, followsDirectly } = match.term;
    const group = groups.at(-1);
    const records = recordsAbout(match, matches.length > 1 && !matches.some(({ term }) => term.isAlternative));
    if (group && isAlternative) group.push(records);
    else if (group?.length > 1 && followsDirectly) group.push(both(group.pop(), records));
    else groups.push([records]);
  }
  return groups.map((group) => group.reduce(either)).reduce(both);
}

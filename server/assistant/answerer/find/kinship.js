// Faint signs that a record is on a subject though they share no word or sense. Each runs from 0 to 1.
import { memoize } from '../language/memoize.js';
import { definitionOf } from '../language/wordnet.js';
import { stem, tellingTokens } from '../language/words.js';
import { topicTerm } from '../records/analyse.js';
import { leaningsOf } from '../vocabulary/leanings.js';
import { most, sum } from '../arithmetic.js';
import { WIDESPREAD } from './likeness.js';

const MOST_WORDS = 60;
const MOST_TITLE_WORDS = 10;

const definingStems = memoize((word) => new Set(tellingTokens(definitionOf(word)).map((token) => token.stem)), 5000);

const overlap = (first, second) =>
  sum(first, (key) => Number(second.has(key))) / Math.sqrt(1 + first.size * second.size);

export class Kinship {
  #leanings = new Map();

  constructor(matches, project) {
    const terms = matches.map(({ term }) => term).filter((term) => !term.isVague && term.words);
    this.project = project;
    this.topics = terms.flatMap(({ topics, trades }) => [...topics, ...trades]);
    this.tokens = terms.flatMap(({ words }) => tellingTokens(words));
    for (const [topic, share] of this.tokens.flatMap((token) => [...leaningsOf(token.stem)])) {
      const term = topicTerm(topic);
      if (project.count(term)) this.#leanings.set(term, (this.#leanings.get(term) ?? 0) + share / this.tokens.length);
    }
  }

  /** The records that hold an uncommon one of the words or topics that the subject hints at. */
  get candidates() {
    const topics = [...this.#leanings].filter(([, share]) => share >= 0.1).map(([term]) => term);
    return [...topics, ...this.tokens.flatMap(({ word }) => [...definingStems(word)])]
      .filter((term) => this.project.count(term) <= WIDESPREAD)
      .flatMap((term) => this.project.shelves.flatMap((shelf) => [...shelf.holding(term).keys()]));
  }

  /** The record's words lean to the subject's trade, or the subject's words to the record's. */
  byTrade(record) {
    const { project } = this;
    const leanings = record.words.split(' ', MOST_WORDS).map((word) => leaningsOf(stem(word)));
    const toward = most(this.topics, (topic) => sum(leanings, (shares) => shares.get(topic) ?? 0));
    const from = sum(
      this.#leanings,
      ([term, share]) => share * Math.min(1, project.weightIn(record, term)) * project.rarity(term),
    );
    return { leansToSubject: Math.min(1, toward / 2), subjectLeansToIt: Math.min(1, from) };
  }

  /** The dictionary ties a word of the subject to a word of the title: an awning is "a canopy made of canvas". */
  byDefinition(record) {
    const { project, tokens } = this;
    const title = tellingTokens(record.title).slice(0, MOST_TITLE_WORDS);
    const pairs = (token) =>
      title.filter((other) => other.stem !== token.stem).map((other) => ({ other, theirs: definingStems(other.word) }));
    const ours = (token) => definingStems(token.word);
    return {
      definedAlike: Math.min(
        1,
        sum(tokens, (token) => most(pairs(token), ({ theirs }) => overlap(ours(token), theirs))),
      ),
      definesTitle: most(tokens, (token) => most(pairs(token), ({ theirs }) => Number(theirs.has(token.stem)))),
      definedByTitle: most(tokens, (token) =>
        most(pairs(token), ({ other }) => Number(ours(token).has(other.stem)) * project.rarity(other.stem)),
      ),
    };
  }
}

// Faint signs that a record is on a subject though they share no word or sense. Each runs from 0 to 1.
import { most, sum } from '../arithmetic.js';
import { stem, tellingTokens } from '../language/words.js';
import { topicTerm } from '../records/analyse.js';
import { leaningsOf } from '../vocabulary/leanings.js';
import { WIDESPREAD } from './likeness.js';

const MOST_WORDS = 60;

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

  /** The records that are in an uncommon one of the topics that the subject hints at. */
  get candidates() {
    const topics = [...this.#leanings].filter(([, share]) => share >= 0.1).map(([term]) => term);
    return topics
      .filter((term) => this.project.count(term) <= WIDESPREAD)
      .flatMap((term) => this.project.shelves.flatMap((shelf) => [...shelf.holding(term).keys()]));
  }

  /** The asker's own words, wherever the vocabulary would have put them. */
  byWord(record) {
    const { project, tokens } = this;
    return (
      sum(tokens, (token) => (project.weightIn(record, token.stem) ? project.rarity(token.stem) : 0)) /
      (tokens.length || 1)
    );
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
}

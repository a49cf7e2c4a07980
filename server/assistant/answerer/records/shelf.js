import SearchableMap from 'minisearch/SearchableMap';
import { analyse } from './analyse.js';

const NONE = new Map();

/** The records that hold one term. Most terms are never asked for, so additions wait in a list until one is. */
class Holders {
  #weights;
  #added = [];

  constructor(term) {
    this.term = term;
  }

  add(record, weight) {
    this.#added.push(record, weight);
  }

  /** Record → the weight that the term has in it. */
  get weights() {
    this.#weights ??= new Map();
    for (let at = 0; at < this.#added.length; at += 2) this.#weights.set(this.#added[at], this.#added[at + 1]);
    this.#added.length = 0;
    return this.#weights;
  }
}

/** Records of one type, with the index from each term to the records that hold it. */
export class Shelf {
  records = new Map();
  /** Every word in use, for spelling. */
  words = new SearchableMap();
  #wordCounts = new Map();
  #postings = new Map();
  #all = null;

  get size() {
    return this.records.size;
  }

  get all() {
    return (this.#all ??= [...this.records.values()]);
  }

  holding(term) {
    return this.#postings.get(term)?.weights ?? NONE;
  }

  /** `labels` are further terms to find the record by. */
  put(record, labels) {
    this.remove(record.id);
    const { terms, words, stems } = analyse(record.parts);
    for (const label of labels) terms.set(label, 1);
    for (const [term, weight] of terms) {
      let holders = this.#postings.get(term);
      if (!holders) this.#postings.set(term, (holders = new Holders(term)));
      holders.add(record, weight);
      // The index's own copy of the term is shared by every record that holds it.
      record.terms.push(holders.term);
    }
    for (const word of words) this.#countWord(word, 1);
    record.words = [...words].join(' ');
    record.stems = stems;
    this.records.set(record.id, record);
    this.#all = null;
  }

  remove(id) {
    const record = this.records.get(id);
    if (!record) return;
    for (const term of record.terms) {
      const holders = this.holding(term);
      holders.delete(record);
      if (holders.size === 0) this.#postings.delete(term);
    }
    for (const word of record.words.match(/\S+/g) ?? []) this.#countWord(word, -1);
    this.records.delete(id);
    this.#all = null;
  }

  #countWord(word, change) {
    const count = (this.#wordCounts.get(word) ?? 0) + change;
    if (count === 0) {
      this.#wordCounts.delete(word);
      this.words.delete(word);
      return;
    }
    if (count === change) this.words.set(word, true);
    this.#wordCounts.set(word, count);
  }
}

import SearchableMap from 'minisearch/SearchableMap';
import { analyse } from './analyse.js';

const NONE = new Map();

/** The records that hold one term, each with the weight that the term has in it. */
class Holders extends Map {
  constructor(term) {
    super();
    this.term = term;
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
    return this.#postings.get(term) ?? NONE;
  }

  /** `labels` are further terms to find the record by. */
  put(record, labels) {
    this.remove(record.id);
    const { terms, words, stems } = analyse(record.parts);
    for (const label of labels) terms.set(label, 1);
    for (const [term, weight] of terms) {
      if (!this.#postings.has(term)) this.#postings.set(term, new Holders(term));
      // The index's own copy of the term is shared by every record that holds it.
      record.terms.push(this.#postings.get(term).set(record, weight).term);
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
      const holders = this.#postings.get(term);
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

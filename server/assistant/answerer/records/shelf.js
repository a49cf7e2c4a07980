import SearchableMap from 'minisearch/SearchableMap';
import { analyse } from './analyse.js';

const NONE = new Map();

/** Records of one type, with the index from each term to the records that hold it. */
export class Shelf {
  records = new Map();
  /** Every word in use, with its count, for spelling. */
  words = new SearchableMap();
  #postings = new Map();

  get size() {
    return this.records.size;
  }

  /** Record → the weight that the term has in it. */
  holding(term) {
    return this.#postings.get(term) ?? NONE;
  }

  /** `labels` are further terms to find the record by. */
  put(record, parts, labels) {
    this.remove(record.id);
    const { terms, words, stems } = analyse(parts);
    for (const label of labels) terms.set(label, 1);
    Object.assign(record, { stems, terms: [...terms.keys()], words: [...words] });
    for (const [term, weight] of terms) {
      if (!this.#postings.has(term)) this.#postings.set(term, new Map());
      this.#postings.get(term).set(record, weight);
    }
    for (const word of words) this.words.update(word, (count = 0) => count + 1);
    this.records.set(record.id, record);
  }

  remove(id) {
    const record = this.records.get(id);
    if (!record) return;
    for (const term of record.terms) {
      const holders = this.#postings.get(term);
      holders.delete(record);
      if (holders.size === 0) this.#postings.delete(term);
    }
    for (const word of record.words) {
      const count = this.words.get(word) - 1;
      if (count) this.words.set(word, count);
      else this.words.delete(word);
    }
    this.records.delete(id);
  }
}

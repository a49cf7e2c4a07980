// The format of the files is described in docs/assistant.md.
import { stem, tokenize } from '../language/words.js';
import { filesIn, readGroups, readLines, readWords, splitOn } from './files.js';
import { PhraseBook } from './phrase-book.js';

/** Meanings are { sense, family, topic, isWeak, isName, isWorker }. Phrases with one sense are synonyms. */
export const TRADE_PHRASES = new PhraseBook();

/** Meanings are { sense, isFault, isNoun }. */
export const EVERYDAY_PHRASES = new PhraseBook();

export const VOCABULARY_WORDS = new Set([...readWords('filler.txt'), ...readWords('vague.txt')]);

/** Stem → sense → topic, for each trade phrase that has the stem in it. */
export const TOPICS_USING = new Map();

const swapsOf = new Map();
const sensesByWord = new Map();
const parentsOf = new Map();
const aspects = new Set();
const FEW_SENSES = 5;
let senseCount = 0;

function append(lists, key, items) {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(...items);
}

function addGroup(book, phrases, meaning) {
  senseCount += 1;
  meaning.sense = `=${senseCount}`;
  for (const phrase of phrases) {
    const stems = book.add(phrase, meaning);
    if (meaning.topic && /^\w+ /.test(phrase)) append(sensesByWord, stem(phrase.split(' ')[0]), [meaning.sense]);
    for (const key of meaning.topic ? stems : []) {
      TOPICS_USING.set(key, (TOPICS_USING.get(key) ?? new Map()).set(senseCount, meaning.topic));
    }
    for (const word of phrase.match(/[a-z]+/g) ?? []) VOCABULARY_WORDS.add(word);
  }
}

/** "a/b, c" are two senses in one family: near each other, but not the same thing. */
function addFamily(entry, topic) {
  const groups = splitOn(entry, ',');
  const family = groups.length > 1 ? `~${senseCount}` : undefined;
  for (const group of groups) addGroup(TRADE_PHRASES, splitOn(group, '/'), { topic, family });
}

function addTopics(lines) {
  let topic;
  for (const line of lines) {
    const [, mark, rest] = line.match(/^(#|in:|who:|aspect$)?(.*)/);
    if (mark === '#') {
      const names = splitOn(rest, '/');
      topic = names[0].replace('~', '');
      parentsOf.set(topic, []);
      addGroup(TRADE_PHRASES, names, { topic, isName: true });
    } else if (mark === 'in:') parentsOf.set(topic, splitOn(rest, ','));
    else if (mark === 'who:') addGroup(TRADE_PHRASES, splitOn(rest, '/'), { topic, isName: true, isWorker: true });
    else if (mark === 'aspect') aspects.add(topic);
    else for (const entry of splitOn(rest, ';')) addFamily(entry, topic);
  }
}

for (const file of filesIn('trades')) addTopics(readLines(file));
for (const file of filesIn('everyday')) {
  for (const group of readGroups(file)) {
    addGroup(EVERYDAY_PHRASES, group, {
      isFault: file.endsWith('faults.txt'),
      isNoun: /(things|parts|papers)\.txt$/.test(file),
    });
  }
}

for (const group of [...filesIn('everyday'), 'swaps.txt'].flatMap(readGroups)) {
  for (const word of group) append(swapsOf, stem(word), group);
}

/** The senses of the few trade phrases that start with a word: "vinyl" leads to vinyl plank, and so to LVP. */
export function sensesStartingWith(token) {
  const senses = [...new Set(sensesByWord.get(token.stem))];
  return senses.length <= FEW_SENSES ? senses : [];
}

/** A word's own stem, and the senses that the trades surely give it. */
export function termsFor(phrase) {
  const tokens = tokenize(phrase);
  const meanings = [TRADE_PHRASES, ...(tokens.length > 1 ? [EVERYDAY_PHRASES] : [])]
    .map((book) => book.matchAt(tokens, 0))
    .flatMap((match) => (match?.end === tokens.length ? match.meanings : []));
  const senses = meanings
    .filter(({ isWeak, isName }) => !isWeak && (!isName || tokens.length > 1))
    .map(({ sense }) => sense);
  return tokens.length === 1 ? [tokens[0].stem, ...senses] : senses;
}

/** A general word's stem → the index terms of the particular things that it finds. */
export const KINDS_OF = new Map();
for (const line of readLines('kinds.txt')) {
  const [general, kinds] = splitOn(line, '>').map((phrases) => splitOn(phrases, '/'));
  for (const key of general.map(stem)) append(KINDS_OF, key, kinds.flatMap(termsFor));
}

/** The trade senses of two words with either one put another way: a "smoke sensor" is a smoke detector. */
export function sensesOfRewordings(first, second) {
  const synonymsOf = (token) => swapsOf.get(token.stem) ?? [];
  return [
    ...synonymsOf(first).map((word) => `${word} ${second.word}`),
    ...synonymsOf(second).map((word) => `${first.word} ${word}`),
  ]
    .filter((phrase) => TRADE_PHRASES.matchAt(tokenize(phrase), 0)?.end === phrase.split(' ').length)
    .flatMap(termsFor);
}

const climb = (topic) => [topic, ...parentsOf.get(topic).flatMap(climb)];
const lineages = new Map([...parentsOf.keys()].map((topic) => [topic, [...new Set(climb(topic))]]));

/** A topic and every topic that it is part of. */
export const lineageOf = (topic) => lineages.get(topic);

/** Safety, money and the like cut across the trades, so they do not compete with them for a record. */
export const isAspect = (topic) => aspects.has(topic);

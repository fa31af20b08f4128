import { buildPhraseTrie, matchPhrase, splitWords, vocabulary } from '../vocabulary';

const CANONICAL_WORDS = new Map(
  Object.entries(vocabulary.wordSynonyms).flatMap(([word, synonyms]) => synonyms.map((synonym) => [synonym, word])),
);
const ROLE_TRIE = buildPhraseTrie(
  Object.entries(vocabulary.roleSynonyms).map(([role, synonyms]) => [synonyms, { role }]),
);

/** Returns `text` as lower case words in their usual form: "Second Asst. Camera" and "Clapper Loader" are "2nd ac". */
export function normalizeRole(text) {
  const words = splitWords(text).map((word) => ({ text: CANONICAL_WORDS.get(word) ?? word }));
  const parts = [];
  for (let index = 0; index < words.length;) {
    const match = matchPhrase(ROLE_TRIE, words, index);
    parts.push(match?.meaning.role ?? words[index].text);
    index += match?.wordCount ?? 1;
  }
  return parts.join(' ');
}

export function parseMatchTerms(matchTerms) {
  return matchTerms.map(normalizeRole).filter(Boolean);
}

/**
 * Returns the entries that best match `terms` (from parseMatchTerms) as whole words: those that match most terms,
 * then those surely of `department`, then those whose whole role is a term, so that "Grip" does not select "Key Grip".
 */
export function findMatchingEntries(entries, terms, department) {
  const countMatches = (entry) =>
    terms.filter((term) => ` ${entry.words} `.includes(` ${term} `) || term === entry.fullRoleWords).length;
  const matching = entries.filter((entry) => countMatches(entry) > 0);
  const bestCount = matching.reduce((count, entry) => Math.max(count, countMatches(entry)), 0);
  const preferences = [
    (entry) => countMatches(entry) === bestCount,
    (entry) => entry.basis !== 'guess',
    (entry) => entry.departments.includes(department),
    (entry) => terms.includes(entry.roleWords),
  ];
  return preferences.reduce(
    (best, isPreferred) => (best.some(isPreferred) ? best.filter(isPreferred) : best),
    matching,
  );
}

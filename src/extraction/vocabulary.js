import vocabulary from '../../server/app/extraction/vocabulary.json';

export { vocabulary };

/** A shorter phrase could spell another word without its spaces. */
const MIN_UNSPACED_PHRASE_LENGTH = 8;

/** "a1", "1st", "14", "camera", "&". Any other punctuation separates words. */
export const WORD_PATTERN = /[a-z]\d+|\d+(?:st|nd|rd|th)?|[a-z\u00c0-\u1fff\u3040-\ud7ff]+|[&+]/g;
/** "sam okafor", "dolly grip": text without digits or punctuation, which can be split at its spaces. */
export const PLAIN_WORDS_PATTERN = /^[a-z]+(?: [a-z]+)*$/;

export function normalizeWord(word) {
  return word === '&' || word === '+' ? 'and' : word;
}

/** Splits `text` into words in the form that the vocabulary's phrases use. */
export function splitWords(text) {
  const lowerCaseText = text.toLowerCase();
  return PLAIN_WORDS_PATTERN.test(lowerCaseText)
    ? lowerCaseText.split(' ')
    : (lowerCaseText.match(WORD_PATTERN) ?? []).map(normalizeWord);
}

/** Builds a trie from `[phrases, meaning]` pairs. A phrase that is listed several times has all of its meanings. */
export function buildPhraseTrie(entries) {
  const root = { children: new Map(), meaning: null };
  for (const [phrases, meaning] of entries) {
    for (const phrase of phrases) {
      const node = phrase.split(' ').reduce(getOrAddChild, root);
      node.meaning = { ...node.meaning, ...meaning };
    }
  }
  return root;
}

function getOrAddChild(node, word) {
  if (!node.children.has(word)) {
    node.children.set(word, { children: new Map(), meaning: null });
  }
  return node.children.get(word);
}

/**
 * Returns `{ meaning, wordCount }` for the longest phrase at `startIndex`, or null.
 * `words` are `{ text, startsClause }`; a phrase does not continue into another clause.
 */
export function matchPhrase(trie, words, startIndex) {
  let match = null;
  let node = trie.children.get(words[startIndex].text);
  for (let index = startIndex + 1; node; index += 1) {
    if (node.meaning) {
      match = { meaning: node.meaning, wordCount: index - startIndex };
    }
    node = index < words.length && !words[index].startsClause && node.children.get(words[index].text);
  }
  return match;
}

function listMeanings(phrasesByValue, key) {
  return Object.entries(phrasesByValue).map(([value, phrases]) => [phrases, { [key]: value }]);
}

/** Letter-spaced type loses the spaces between its words: "GENERALCREWCALL". */
function addUnspacedPhrases([phrases, meaning]) {
  const longPhrases = phrases.filter((phrase) => phrase.length >= MIN_UNSPACED_PHRASE_LENGTH);
  return [[...phrases, ...longPhrases.map((phrase) => phrase.split(' ').join(''))], meaning];
}

export const TERM_TRIE = buildPhraseTrie([
  ...listMeanings(vocabulary.labels, 'label').map(addUnspacedPhrases),
  ...listMeanings(vocabulary.callStatuses, 'callStatus'),
  ...listMeanings(vocabulary.crewColumns, 'column'),
  ...listMeanings(vocabulary.relatedRoles, 'relatedDepartment'),
  ...listMeanings(vocabulary.units, 'unit'),
  ...listMeanings(vocabulary.colours, 'colour'),
  ...Object.entries(vocabulary.departments).flatMap(([department, { headings, roles }]) => [
    [headings, { departments: [department], isDepartmentName: true }],
    [roles, { departments: [department], isRole: true }],
  ]),
  ...vocabulary.sharedHeadings.map(({ phrases, departments }) => [phrases, { departments, isDepartmentName: true }]),
  ...vocabulary.sharedRoles.map(({ phrases, departments }) => [
    phrases,
    { departments, isRole: true, isFlexible: true },
  ]),
  ...vocabulary.weekdays.map((names, weekday) => [names, { weekday }]),
  ...vocabulary.numberWords.map((word, index) => [[word], { number: index + 1 }]),
  [vocabulary.agencyRoles, { isAgencyRole: true }],
  [vocabulary.callWords, { isCallWord: true }],
  [vocabulary.colourRounds, { isColourRound: true }],
  [vocabulary.fillerWords, { isFiller: true }],
  [vocabulary.flexibleRoles, { isFlexible: true }],
  [vocabulary.headingSuffixes, { isHeadingSuffix: true }],
  [vocabulary.mainUnit, { isMainUnit: true }],
  [vocabulary.nameWords, { isNameWord: true }],
  [vocabulary.onSetColumns, { isOnSetColumn: true }],
  [vocabulary.otherCrew, { isOtherCrew: true }],
  [vocabulary.outsideHeadings, { isNonCrew: true }],
  [vocabulary.parkingAdvice, { isParkingAdvice: true }],

  [vocabulary.proseWords, { isProse: true }],
  [vocabulary.referenceWords, { isReference: true }],
  [vocabulary.remarkColumns, { column: 'remark' }],
  [vocabulary.roleWords, { isRoleWord: true }],
  [vocabulary.sceneSettings, { isSceneSetting: true }],
  [vocabulary.vagueCallLabels, { isVagueCallLabel: true }],
  [vocabulary.workableDays, { isWorkable: true }],
  [vocabulary.wrapColumns, { isWrapColumn: true }],
  [vocabulary.dayOutOfDays.weekdayRows, { isWeekdayRow: true }],
]);

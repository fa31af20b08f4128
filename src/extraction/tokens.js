import { findContactDetails } from './contactDetails';
import { findDates } from './dates';
import { joinAlternatives } from './patterns';
import { restoreLigatures } from './repairText';
import { findTimes } from './times';
import { matchPhrase, normalizeWord, PLAIN_WORDS_PATTERN, TERM_TRIE, vocabulary, WORD_PATTERN } from './vocabulary';

/** More unknown words than this are a sentence, not a name or a heading. */
const MAX_HEADING_WORD_COUNT = 4;
const MAX_NAME_WORD_DISTANCE = 2;
const NO_MEANING = Object.freeze({});
/** Replaces text that a finder has taken, so that the next finder skips it and offsets stay the same. */
const MASK = '\u0000';

/** A cheap test for text that could hold a date, a time or contact details. */
const VALUE_HINT_PATTERN = new RegExp(`[\\d@]|//|www|${joinAlternatives(Object.keys(vocabulary.namedTimes))}`);
/** "12", "1, 2, 14", "2 3/8", "d12": the scene numbers, cast lists, page counts and story days that fill a schedule. */
const COUNT_PATTERN = /^\d{1,3}(?:, ?\d{1,3})*$|^\d+ \d\/8(?: pgs)?$|^[dn]\d+$/;
/** Punctuation that ends a clause: ",", ":", "(", " - " */
const CLAUSE_BREAK_PATTERN = /[,;:|()[\]–—•·*\0]| -+ |--|\/\//;

/** Sets `tokens` on each cell, and on each row the flags that let later stages skip it. */
export function tokenizeRows(rows) {
  // Strips and crew tables repeat the same few cells.
  const tokensByText = new Map();
  for (const row of rows) {
    for (const cell of row.cells) {
      const knownTokens = tokensByText.get(cell.text);
      if (knownTokens) {
        cell.tokens = knownTokens.some(isTime) ? knownTokens.map(copyToken) : knownTokens;
      } else {
        cell.text = restoreLigatures(cell.text);
        cell.tokens = tokenizeCell(cell);
        tokensByText.set(cell.text, cell.tokens);
      }
      for (const token of cell.tokens) {
        flagRow(row, token);
      }
    }
  }
}

/** Cells do not share time tokens, because later stages keep sets of them. */
function copyToken({ type, text, value, meaning, start, end, startsClause }) {
  return { type, text, value, meaning, start, end, startsClause };
}

function flagRow(row, { type, meaning }) {
  if (type === 'term') {
    row.isScene ||= meaning.isSceneSetting === true;
    row.hasLabel ||= (meaning.label !== undefined && meaning.label !== 'scene') || meaning.isVagueCallLabel === true;
    row.hasCrewWord ||= Boolean(
      meaning.departments ||
      meaning.relatedDepartment ||
      meaning.callStatus ||
      meaning.column ||
      meaning.isNonCrew ||
      meaning.isOtherCrew,
    );
  }
  row.hasTime ||= type === 'time';
  row.hasDate ||= type === 'date';
}

/**
 * Splits `cell.text` into tokens `{ type, text, value, meaning, start, end, startsClause }`. The type is `date`, `time`,
 * `contact`, `number`, `term` (the longest vocabulary phrase, with its `meaning`) or `word` (any other word).
 */
export function tokenizeCell(cell) {
  let text = cell.text.toLowerCase();
  const values = [];
  if (VALUE_HINT_PATTERN.test(text) && !COUNT_PATTERN.test(text)) {
    for (const findValues of [findContactDetails, findDates, findTimes]) {
      for (const { type, value, start, end } of findValues(text)) {
        values.push({ type, text: '', value, meaning: NO_MEANING, start, end, startsClause: true });
        text = text.slice(0, start) + MASK.repeat(end - start) + text.slice(end);
      }
    }
  }
  const tokens = joinPhrases(PLAIN_WORDS_PATTERN.test(text) ? splitPlainWords(text) : findWords(text));
  return values.length === 0 ? tokens : tokens.concat(values).sort((first, second) => first.start - second.start);
}

function splitPlainWords(text) {
  const words = [];
  let start = 0;
  for (const word of text.split(' ')) {
    words.push(createWord(word, start, start === 0));
    start += word.length + 1;
  }
  return words;
}

function findWords(text) {
  const words = [];
  let previousEnd = 0;
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    const separator = text.slice(previousEnd, match.index);
    const startsClause = words.length === 0 || (separator !== ' ' && CLAUSE_BREAK_PATTERN.test(separator));
    words.push(createWord(match[0], match.index, startsClause));
    previousEnd = match.index + match[0].length;
  }
  return words;
}

function createWord(word, start, startsClause) {
  const isNumber = isDigit(word[0]) && isDigit(word[word.length - 1]);
  return {
    type: isNumber ? 'number' : 'word',
    text: normalizeWord(word),
    value: isNumber ? Number(word) : null,
    meaning: NO_MEANING,
    start,
    end: start + word.length,
    startsClause,
  };
}

function isDigit(character) {
  return character >= '0' && character <= '9';
}

function joinPhrases(words) {
  const tokens = [];
  for (let index = 0; index < words.length; index += 1) {
    const token = words[index];
    const match = matchPhrase(TERM_TRIE, words, index);
    if (match) {
      index += match.wordCount - 1;
      token.type = 'term';
      token.meaning = match.meaning;
      token.end = words[index].end;
    }
    tokens.push(token);
  }
  return tokens;
}

export function hasLabel(tokens, ...labels) {
  return tokens.some(({ meaning: { label } }) => label !== undefined && labels.includes(label));
}

export function isTime(token) {
  return token?.type === 'time';
}

/** True for a word or a vocabulary phrase, as opposed to a number, a date, a time or contact details. */
export function isText(token) {
  return token?.type === 'word' || token?.type === 'term';
}

/** True for the vocabulary word in "Art Jones", "Dawn Green" and "Sunset Boulevard". */
export function isInProperName({ meaning }, index, tokens) {
  return (
    meaning.isNameWord === true &&
    tokens
      .slice(Math.max(0, index - MAX_NAME_WORD_DISTANCE), index + MAX_NAME_WORD_DISTANCE + 1)
      .some((other) => other.type === 'word' || other.meaning.colour)
  );
}

export function isUpperCase(text) {
  return text === text.toUpperCase();
}

export function countUnknownWords(tokens) {
  return tokens.filter((token) => token.type === 'word').length;
}

export function isSentence(tokens) {
  return countUnknownWords(tokens) > MAX_HEADING_WORD_COUNT || tokens.some(({ meaning }) => meaning.isProse);
}

/** True when nothing but punctuation, a date or a time follows the token at `index`. */
export function endsClause(tokens, index) {
  return tokens[index + 1]?.startsClause ?? true;
}

/** True when OCR was unsure of a word in `span`, a `{ start, end }` part of `cell.text`. */
export function isUncertain(cell, span) {
  return cell.uncertainSpans.some(({ start, end }) => start < span.end && end > span.start);
}

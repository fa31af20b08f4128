import { isEqual } from 'es-toolkit';

// Calendar accounts rewrite white space: they change line endings, trim lines, drop empty ones, and put a title or a
// location on one line. None of that makes an event differ from the one that we wrote.

const CARRIAGE_RETURN_PATTERN = /\r\n?/g; // "\r\n"
const WHITESPACE_RUN_PATTERN = /\s+/g; // " \n "

export const normalizeLineBreaks = (text) => (text ?? '').replace(CARRIAGE_RETURN_PATTERN, '\n');

/** Returns `text` on one line, with single spaces. */
export const collapseWhitespace = (text) => (text ?? '').replace(WHITESPACE_RUN_PATTERN, ' ').trim();

/** Returns the non-empty lines of `text`, each with single spaces. */
export const listTextLines = (text) => normalizeLineBreaks(text).split('\n').map(collapseWhitespace).filter(Boolean);

export function hasSameLines(text, otherText) {
  return text === otherText || isEqual(listTextLines(text), listTextLines(otherText));
}

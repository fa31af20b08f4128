import { maxBy } from 'es-toolkit';

import { findCellBelow, findRightCell } from './neighbours';
import { getSpan } from './patterns';
import { endsClause, hasLabel, isSentence, isUncertain } from './tokens';
import { vocabulary } from './vocabulary';

const MAX_DAY_NUMBER = 366;

/** How surely a number is the shoot day's. */
export const NUMBER_STRENGTH = { mentioned: 0, plain: 1, sheet: 2, explicit: 3 };

/** After a number that starts a page count: " 3/8" */
const EIGHTHS_PATTERN = /^ [0-7]\/8/;
/** After a day number: " of 20", " / 39" */
const TOTAL_PATTERN = /^\s*(?:of|\/)\s*\d/i;
/** The cell beside or below a day label: "17", "#3", "1 of 5", "5/20" */
const NUMBER_CELL_PATTERN = /^#? ?(\d{1,3})( ?(?:of|out of|\/) ?\d*)?$/i;
/** " of 20", or "OF" in a cell of its own */
const OF_TOTAL_PATTERN = /^ ?of(?![a-z])/i;
/** "2nd shoot day", "2nd day of filming", "2. Shooting day", "D2 of 3", "Shoot 2 of 3" */
const UNLABELLED_NUMBER_PATTERN =
  /\b(\d{1,3})(?:st|nd|rd|th|\.) (?:(?:shoot|shooting|filming) day|day of (?:shoot|filming|principal))|\b(?:d|shoot )(\d{1,3}) of \d/i;
/** "D12", "#12", "12" */
const SHORT_NUMBER_PATTERN = /^([d#]?)(\d{1,3})\b/i;

/** Returns `{ cell, value, strength, isUncertain }` for the surest shoot day number in `row`, or null. */
export function findDayNumber(rows, row) {
  const numbers = row.isScene ? [] : [row.hasDate && readShortNumber(row), ...row.cells.map(readUnlabelledNumber)];
  for (const cell of row.cells) {
    cell.tokens.forEach((token, index) => {
      if (isNumberLabel(token)) {
        numbers.push(readInlineNumber(cell, index) ?? (row.isScene ? null : readNeighbourNumber(rows, cell)));
      }
    });
  }
  return maxBy(numbers.filter(Boolean), ({ strength }) => strength) ?? null;
}

function isNumberLabel({ meaning: { label } }) {
  return label === 'dayNumber' || label === 'dayEnd' || label === 'callSheet' || label === 'sheetNumber';
}

function readInlineNumber(cell, index) {
  const { tokens, text } = cell;
  const [label, token] = [tokens[index], tokens[index + 1]];
  const value = token?.type === 'number' ? token.value : token?.meaning.number;
  if (value === undefined || value > MAX_DAY_NUMBER || (cell.row.index > 0 && refersToAnotherDay(tokens, index))) {
    return null;
  }
  const rest = text.slice(token.end);
  if (label.meaning.label === 'dayNumber' && EIGHTHS_PATTERN.test(rest)) {
    return null;
  }
  return { cell, value, strength: getNumberStrength(tokens, index, rest), isUncertain: isUncertain(cell, token) };
}

/** "Note: Day 3 is outdoors", "moved from Day 3". A page's first row is its title, whatever its words. */
function refersToAnotherDay(tokens, index) {
  const previous = tokens[index].startsClause ? null : tokens[index - 1];
  const followsPreposition =
    previous &&
    (previous.meaning.isFiller || previous.meaning.isReference || vocabulary.rangeWords.includes(previous.text));
  return followsPreposition || hasLabel(tokens.slice(0, index), 'notes');
}

function getNumberStrength(tokens, index, textAfterNumber) {
  const { meaning, text } = tokens[index];
  if (meaning.label === 'callSheet' || meaning.label === 'sheetNumber') {
    return NUMBER_STRENGTH.sheet;
  }
  if (text !== 'day' || TOTAL_PATTERN.test(textAfterNumber)) {
    return NUMBER_STRENGTH.explicit;
  }
  const isInSentence =
    isSentence(tokens.slice(0, index)) || (tokens[index + 2]?.type === 'word' && !endsClause(tokens, index + 1));
  return isInSentence ? NUMBER_STRENGTH.mentioned : NUMBER_STRENGTH.plain;
}

/** A lone "Day" is also a strip's time of day, so it needs a colon, a "Date" beside it or a number such as "1 of 5". */
function readNeighbourNumber(rows, cell) {
  if (cell.tokens.length > 1) {
    return null;
  }
  const [{ text, meaning }] = cell.tokens;
  const isClearLabel =
    cell.text.includes(':') ||
    cell.text.includes('#') ||
    (text === 'day' && cell.row.cells.some(({ tokens }) => hasLabel(tokens, 'date'))) ||
    (text !== 'day' && meaning.label !== 'callSheet');
  for (const findCell of [findRightCell, findCellBelow]) {
    const valueCell = findCell(rows, cell);
    const match = valueCell && NUMBER_CELL_PATTERN.exec(replaceNumberWords(valueCell));
    const hasTotal = match && OF_TOTAL_PATTERN.test(match[2] ?? findRightCell(rows, valueCell)?.text ?? '');
    if (match && (isClearLabel || hasTotal)) {
      const isUncertainNumber = valueCell.uncertainSpans.length > 0;
      return { cell, value: Number(match[1]), strength: NUMBER_STRENGTH.explicit, isUncertain: isUncertainNumber };
    }
  }
  return null;
}

/** Returns "2 of 3" for "Two of Three". */
function replaceNumberWords({ text, tokens }) {
  return tokens[0]?.meaning.number ? tokens.map((token) => token.meaning.number ?? token.text).join(' ') : text;
}

function readUnlabelledNumber(cell) {
  const match = cell.tokens.length > 1 && UNLABELLED_NUMBER_PATTERN.exec(cell.text);
  return (
    match && {
      cell,
      value: Number(match[1] ?? match[2]),
      strength: NUMBER_STRENGTH.plain,
      isUncertain: isUncertain(cell, getSpan(match)),
    }
  );
}

/** "D12" is a story day and "12" is a scene, except directly before a banner's date. */
function readShortNumber({ cells }) {
  const [cell] = cells;
  const match = SHORT_NUMBER_PATTERN.exec(cell.text);
  const next = cell.tokens[1] ?? cells[1]?.tokens[0];
  if (!match || next?.type !== 'date' || (!match[1] && next.value.weekday === null)) {
    return null;
  }
  return {
    cell,
    value: Number(match[2]),
    strength: NUMBER_STRENGTH.plain,
    isUncertain: isUncertain(cell, cell.tokens[0]),
  };
}

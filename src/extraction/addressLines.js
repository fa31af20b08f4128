import { takeWhile } from 'es-toolkit';

import { cleanText } from './evidence';
import { findCellBelow, findLeftCell, getHorizontalGap, getVerticalDistance } from './neighbours';
import { countUnknownWords, isTime } from './tokens';

const HEADING_LABELS = new Set([
  ...['unitBase', 'weakUnitBase', 'crewParking', 'location'],
  ...['excludedPlace', 'otherHeading', 'notes', 'preCall', 'radio', 'advance', 'scene', 'dayNumber', 'dayEnd', 'date'],
  ...['unitCall', 'weakUnitCall', 'hours', 'wrap', 'cameraWrap', 'otherTime'],
]);
const MAX_ADDRESS_LINE_COUNT = 4;
/** In ems. Lines that lead to a postcode can be further apart. */
const MAX_LINE_SPACING = 1.7;
const MAX_POSTAL_LINE_SPACING = 3;
/** The end of an address: "CA 90028", "M5A 3J7", "BS1 4DJ", "NSW 2000" */
const POSTCODE_PATTERN =
  /\b(?:[a-z]{2},? \d{5}|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|[a-z]{2,3} \d{4}$)\b/i;
/** Separators left around a value: ": ", " - ", "," */
const EDGE_PUNCTUATION_PATTERN = /^[\s:;,@|/&)=–—-]+|[\s:;,|/&(•·–—-]+$/g;

/** Reads down from `firstCell` to a postcode, a gap, a heading or the next row label under `rowLabelCell`. */
export function readAddressLines(rows, firstCell, tokenIndex, rowLabelCell = null) {
  const lines = [readAddressLine(firstCell, tokenIndex)];
  let cell = firstCell;
  while (lines.length < MAX_ADDRESS_LINE_COUNT && !hasPostcode(lines)) {
    const below = findCellBelow(rows, cell);
    if (
      !below ||
      getVerticalDistance(cell, below) > MAX_POSTAL_LINE_SPACING ||
      !isAddressLine(rows, below, rowLabelCell)
    ) {
      break;
    }
    lines.push(readAddressLine(below, 0));
    cell = below;
  }
  // Without a postcode, the lines under "Unit base: Mill Road" are probably about something else.
  const isUnrelated = (line, index) =>
    index > 0 && (tokenIndex > 0 || getVerticalDistance(lines[index - 1].cell, line.cell) > MAX_LINE_SPACING);
  return hasPostcode(lines) ? lines : takeWhile(lines, (line, index) => !isUnrelated(line, index));
}

function isAddressLine(rows, cell, rowLabelCell) {
  const left = rowLabelCell && findLeftCell(rows, cell);
  const hasOwnRowLabel = left && left !== rowLabelCell && getHorizontalGap(left, rowLabelCell) < 0;
  return !hasOwnRowLabel && !startsWithHeading(cell) && !cell.text.includes(':');
}

/** Returns the part of `cell` from the token at `startIndex` to the next label. */
export function readAddressLine(cell, startIndex) {
  const { text, tokens } = cell;
  const endIndex = tokens.findIndex(
    (token, index) =>
      index > startIndex && isHeadingAt(tokens, index) && (text[token.end] === ':' || isTime(tokens[index + 1])),
  );
  const lineText = text.slice(startIndex === 0 ? 0 : tokens[startIndex - 1].end, tokens[endIndex]?.start);
  return {
    cell,
    tokens: tokens.slice(startIndex, endIndex < 0 ? undefined : endIndex),
    text: cleanText(lineText).replace(EDGE_PUNCTUATION_PATTERN, ''),
  };
}

export function hasPostcode(lines) {
  return lines.some(({ text }) => POSTCODE_PATTERN.test(text));
}

export function isBareHeading(cell) {
  if (!cell) {
    return false;
  }
  const isKnownHeading =
    countUnknownWords(cell.tokens) === 0 && (startsWithHeading(cell) || cell.tokens[0]?.meaning.column);
  return cell.text.endsWith(':') || Boolean(isKnownHeading);
}

export function startsWithHeading(cell) {
  return cell.text.endsWith(':') || (cell.tokens.length > 0 && isHeadingAt(cell.tokens, 0));
}

/** "Wrap: 18:00" and "Weather" are headings. "Hospital Lane" and "Dawn Farm" are addresses. */
function isHeadingAt(tokens, index) {
  const { meaning } = tokens[index];
  const next = tokens[index + 1];
  if (HEADING_LABELS.has(meaning.label)) {
    return next?.type !== 'word' || next.startsClause;
  }
  return tokens[index].type === 'date' || (Boolean(meaning.departments) && isTime(next));
}

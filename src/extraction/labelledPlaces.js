import { takeWhile } from 'es-toolkit';

import { cleanText, createSource } from './evidence';
import {
  findCellAbove,
  findCellBelow,
  findLeftCell,
  findRightCell,
  getHorizontalGap,
  getVerticalDistance,
} from './neighbours';
import { countUnknownWords, endsClause, hasLabel, isText, isTime, isUpperCase } from './tokens';

/** Among a day's places, the lowest rank is the unit base. Only a call sheet uses a fallback. */
const READINGS = {
  unitBase: { rank: 0, reason: null },
  weakUnitBase: { rank: 1, reason: null },
  crewParking: { rank: 2, reason: 'crew_parking', isFallback: true },
  location: { rank: 3, reason: 'first_location', isFallback: true },
};
const HEADING_LABELS = new Set([
  ...Object.keys(READINGS),
  ...['excludedPlace', 'otherHeading', 'notes', 'preCall', 'radio', 'advance', 'scene', 'dayNumber', 'dayEnd', 'date'],
  ...['unitCall', 'weakUnitCall', 'hours', 'wrap', 'cameraWrap', 'otherTime'],
]);

const MAX_ADDRESS_LINE_COUNT = 4;
/** In ems. Lines that lead to a postcode can be further apart. */
const MAX_LINE_SPACING = 1.7;
const MAX_POSTAL_LINE_SPACING = 3;
const MAX_ROW_LABEL_GAP = 25;
const MAX_ABBREVIATION_LENGTH = 3;
const MAX_LABEL_WORD_COUNT = 4;

/** Before the last label of a list: " / ", " & " */
const LIST_JOINER_PATTERN = /[/&+] ?$/;

/** The end of an address: "CA 90028", "M5A 3J7", "BS1 4DJ", "NSW 2000" */
const POSTCODE_PATTERN =
  /\b(?:[a-z]{2},? \d{5}|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|[a-z]{2,3} \d{4}$)\b/i;
/** Separators left around a value: ": ", " - ", "," */
const EDGE_PUNCTUATION_PATTERN = /^[\s:;,@|/&)=–—-]+|[\s:;,|/&(•·–—-]+$/g;
/** What follows a label that shares its cell with its value: ":", " - ", " @" */
const LABEL_END_PATTERN = /^\)?\s*[:;@=–—-]/;

/** Returns a `unitBase` value for each base, crew parking and location label on a page that has a place. */
export function findLabelledPlaces(rows) {
  const values = [];
  for (const row of rows.filter((candidate) => candidate.hasLabel)) {
    for (const cell of row.cells) {
      cell.tokens.forEach((token, index) => {
        if (isPlaceLabel(token) && startsLabel(cell, index)) {
          values.push(...readPlace(rows, cell, index));
        }
      });
    }
  }
  return values;
}

/** Returns the value that `cells`, the lines of one table cell, state in a column headed `label`. */
export function readColumnPlace(label, cells) {
  return READINGS[label]
    ? createValues(
        READINGS[label],
        cells[0],
        cells.map((cell) => readLine(cell, 0)),
      )
    : [];
}

function isPlaceLabel(token) {
  return token.meaning.label !== undefined && token.meaning.label in READINGS;
}

/** A base label can also end a short list of labels: "TRUCKS / BASECAMP". */
function startsLabel({ tokens, text }, index) {
  const { meaning, start, startsClause } = tokens[index];
  const isListed =
    meaning.label === 'unitBase' && index <= MAX_LABEL_WORD_COUNT && LIST_JOINER_PATTERN.test(text.slice(0, start));
  return startsClause || isListed || tokens.slice(0, index).every(isLabelPart);
}

/** Labels are often joined or numbered: "UNIT BASE (UB) & CREW PARKING", "LOCATION #1". */
function isLabelPart(token) {
  return isPlaceLabel(token) || token.text === 'and' || token.type === 'number';
}

/** Returns the index of the first token after the label that starts at `index`. */
function skipLabel({ text, tokens }, index) {
  let end = index + 1;
  const isAbbreviation = (token) => text[token.start - 1] === '(' && token.text.length <= MAX_ABBREVIATION_LENGTH;
  while (end < tokens.length && !LABEL_END_PATTERN.test(text.slice(tokens[end - 1].end))) {
    if (!isLabelPart(tokens[end]) && !isAbbreviation(tokens[end])) {
      return index + 1;
    }
    end += 1;
  }
  return end;
}

function readPlace(rows, cell, index) {
  const reading = READINGS[cell.tokens[index].meaning.label];
  const valueIndex = skipLabel(cell, index);
  const hasInlineValue = valueIndex < cell.tokens.length;
  const isPunctuated = LABEL_END_PATTERN.test(cell.text.slice(cell.tokens[valueIndex - 1].end));
  const isSentence = hasInlineValue && !isPunctuated && (reading.rank > 0 || index > 0);
  if (isSentence || (reading.isFallback && belongsToExcludedPlace(rows, cell))) {
    return [];
  }
  const lines = hasInlineValue ? readAddress(rows, cell, valueIndex) : readNeighbourAddress(rows, cell);
  const isExcluded = reading.isFallback && lines.some(({ tokens }) => hasLabel(tokens, 'excludedPlace'));
  return isExcluded ? [] : createValues(reading, cell, lines);
}

/** An "Address" inside the hospital's or the office's box. */
function belongsToExcludedPlace(rows, cell) {
  const above = findCellAbove(rows, cell);
  const isBelowExcluded = above && hasLabel(above.tokens, 'excludedPlace') && cell.tokens[0].text === 'address';
  return isBelowExcluded || hasLabel(cell.tokens, 'excludedPlace');
}

/** The place is below a column heading and right of a row label. A postcode shows which of the two a label is. */
function readNeighbourAddress(rows, cell) {
  if (countUnknownWords(cell.tokens) > 1) {
    return [];
  }
  const [left, right, below] = [findLeftCell, findRightCell, findCellBelow].map((find) => find(rows, cell));
  const belowLines = below && !startsWithHeading(below) ? readAddress(rows, below, 0) : [];
  if (!right || isBareHeading(right) || getHorizontalGap(cell, right) > MAX_ROW_LABEL_GAP || hasPostcode(belowLines)) {
    return belowLines;
  }
  const hasOwnLabel = startsWithHeading(right);
  if (hasOwnLabel && (belowLines.length > 0 || !isPlaceLabel(right.tokens[0]))) {
    return belowLines;
  }
  const rightLines = readAddress(rows, right, hasOwnLabel ? 1 : 0, cell);
  const looksLikeHeading = isUpperCase(right.text) && !isUpperCase(below?.text ?? '');
  const isRowLabel = !isBareHeading(left) && (cell.text.endsWith(':') || (!left && !looksLikeHeading));
  return belowLines.length === 0 || hasPostcode(rightLines) || isRowLabel ? rightLines : belowLines;
}

function hasPostcode(lines) {
  return lines.some(({ text }) => POSTCODE_PATTERN.test(text));
}

function isBareHeading(cell) {
  if (!cell) {
    return false;
  }
  const isKnownHeading =
    countUnknownWords(cell.tokens) === 0 && (startsWithHeading(cell) || cell.tokens[0]?.meaning.column);
  return cell.text.endsWith(':') || Boolean(isKnownHeading);
}

function startsWithHeading(cell) {
  return cell.text.endsWith(':') || (cell.tokens.length > 0 && isHeadingAt(cell.tokens, 0));
}

/** "Wrap: 18:00" and "Weather" are headings. "Hospital Lane" and "Dawn Farm" are places. */
function isHeadingAt(tokens, index) {
  const { meaning } = tokens[index];
  const next = tokens[index + 1];
  if (HEADING_LABELS.has(meaning.label)) {
    return next?.type !== 'word' || next.startsClause;
  }
  return tokens[index].type === 'date' || (Boolean(meaning.departments) && isTime(next));
}

/** Reads down from `firstCell` to a postcode, a gap, a heading or the next row label under `rowLabelCell`. */
function readAddress(rows, firstCell, tokenIndex, rowLabelCell = null) {
  const lines = [readLine(firstCell, tokenIndex)];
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
    lines.push(readLine(below, 0));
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
function readLine(cell, startIndex) {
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

/** "See map", "TBC" and a radio channel ("Base: 11") are not places. */
function namesPlace(tokens) {
  const [first] = tokens;
  const isChannel = first?.type === 'number' && endsClause(tokens, 0) && !tokens.some(({ type }) => type === 'word');
  const isClockTime = isTime(first) && !first.value.isLoose;
  const isProse = tokens.some(({ meaning }) => meaning.isProse);
  return (
    tokens.some(isText) &&
    !isChannel &&
    !isClockTime &&
    !isProse &&
    !first.meaning.isReference &&
    !first.meaning.callStatus
  );
}

function createValues(reading, labelCell, lines) {
  if (lines.length === 0 || !namesPlace(lines[0].tokens)) {
    return [];
  }
  const cells = lines.map(({ cell }) => cell);
  const isDoubtful = cells.some(({ doubtfulSpans }) => doubtfulSpans.length > 0);
  const texts = lines.map(({ text }) => text).filter(Boolean);
  return [
    {
      ...reading,
      ...createSource([labelCell, ...cells]),
      field: 'unitBase',
      reason: reading.reason ?? (isDoubtful ? 'scan_uncertain' : null),
      place: cleanText(texts.join(', ')),
    },
  ];
}

import { hasPostcode, isBareHeading, readAddressLine, readAddressLines, startsWithHeading } from './addressLines';
import { isCrewJob } from './crew/roles';
import { cleanText, createSource } from './evidence';
import { findCellAbove, findCellBelow, findLeftCell, findRightCell, getHorizontalGap, isAligned } from './neighbours';
import { countUnknownWords, endsClause, hasLabel, isText, isTime, isUpperCase } from './tokens';

/** Among a day's addresses, the lowest rank is the unit base. Only a call sheet uses a fallback. */
const READINGS = {
  unitBase: { rank: 0, reason: null },
  weakUnitBase: { rank: 1, reason: null },
  crewParking: { rank: 2, reason: 'crew_parking', isFallback: true },
  location: { rank: 3, reason: 'first_location', isFallback: true },
};

const MAX_ROW_LABEL_GAP = 25;
const MAX_ABBREVIATION_LENGTH = 3;
const MAX_LABEL_WORD_COUNT = 4;
const MAX_NAME_WORD_COUNT = 10;
const MAX_LABEL_ROW_CELL_COUNT = 3;

/** Before the last label of a list: " / ", " & " */
const LIST_JOINER_PATTERN = /[/&+] ?$/;
/** After the first label of a list: " & CATERING" */
const LIST_START_PATTERN = /^ ?[/&+]/;

/** What follows a label that shares its cell with its value: ":", " - ", " @" */
const LABEL_END_PATTERN = /^\)?\s*[:;@=–—-]/;

/** Returns a `unitBase` value for each base, crew parking and location label on a page that has an address. */
export function findLabelledAddresses(rows) {
  const values = [];
  for (const row of rows.filter((candidate) => candidate.hasLabel)) {
    for (const cell of row.cells) {
      cell.tokens.forEach((token, index) => {
        if (isAddressLabel(token) && startsLabel(cell, index)) {
          values.push(...readAddress(rows, cell, index));
        }
      });
    }
  }
  return values;
}

/** Returns the value that `cells`, the lines of one table cell, state in a column headed `label`. */
export function readColumnAddress(label, cells) {
  return READINGS[label]
    ? createValues(
        READINGS[label],
        cells[0],
        cells.map((cell) => readAddressLine(cell, 0)),
      )
    : [];
}

function isAddressLabel(token) {
  return token.meaning.label !== undefined && token.meaning.label in READINGS;
}

/** A base label can also end a short list of labels: "TRUCKS / BASECAMP". "0700 @ Unit Base" only mentions it. */
function startsLabel({ tokens, text }, index) {
  const { meaning, start, startsClause } = tokens[index];
  const isListed =
    meaning.label === 'unitBase' && index <= MAX_LABEL_WORD_COUNT && LIST_JOINER_PATTERN.test(text.slice(0, start));
  const isMention = text.slice(0, start).trim().endsWith('@');
  return !isMention && (startsClause || isListed || tokens.slice(0, index).every(isLabelPart));
}

/** Labels are often joined or numbered: "UNIT BASE (UB) & CREW PARKING", "LOCATION #1". */
function isLabelPart(token) {
  return isAddressLabel(token) || token.text === 'and' || token.type === 'number';
}

/** Returns the index of the first token after the label that starts at `index`. */
function skipLabel({ text, tokens }, index) {
  let end = index + 1;
  const isAbbreviation = (token) => text[token.start - 1] === '(' && token.text.length <= MAX_ABBREVIATION_LENGTH;
  while (end < tokens.length && !LABEL_END_PATTERN.test(text.slice(tokens[end - 1].end))) {
    const isListed = end - index <= MAX_LABEL_WORD_COUNT && LIST_START_PATTERN.test(text.slice(tokens[index].end));
    if (!isLabelPart(tokens[end]) && !isAbbreviation(tokens[end]) && !isListed) {
      return index + 1;
    }
    end += 1;
  }
  return end;
}

function readAddress(rows, cell, index) {
  const reading = READINGS[cell.tokens[index].meaning.label];
  const labelEnd = skipLabel(cell, index);
  const hasInlineValue = !cell.tokens.slice(labelEnd).every(isLabelPart);
  const valueIndex = hasInlineValue ? findValueIndex(cell, index, labelEnd) : null;
  const isChannel = !hasInlineValue && cell.tokens[labelEnd]?.type === 'number';
  if (
    isChannel ||
    (hasInlineValue && valueIndex === null) ||
    (reading.isFallback && belongsToExcludedAddress(rows, cell))
  ) {
    return [];
  }
  const lines = hasInlineValue ? readAddressLines(rows, cell, valueIndex) : readNeighbourAddress(rows, cell);
  const isExcluded = reading.isFallback && lines.some(({ tokens }) => hasLabel(tokens, 'excludedPlace'));
  const isTableValue =
    !hasInlineValue && !hasPostcode(lines) && !cell.text.endsWith(':') && (isInPersonRow(cell) || isCrewRow(lines[0]));
  return isExcluded || isTableValue ? [] : createValues(reading, cell, lines);
}

/**
 * Returns the index of the value that shares its label's cell, or null for a sentence. Without punctuation, only a base
 * label that starts the cell can have one: "Basecamp is at 12 Vine St", but not "Basecamp opens at 6:00".
 */
function findValueIndex({ text, tokens }, labelIndex, labelEnd) {
  if (LABEL_END_PATTERN.test(text.slice(tokens[labelEnd - 1].end))) {
    return labelEnd;
  }
  const index = tokens.findIndex(
    (token, tokenIndex) => tokenIndex >= labelEnd && (!token.meaning.isFiller || token.text === 'the'),
  );
  const isName =
    index >= 0 &&
    isUpperCase(text[tokens[index].start]) &&
    !tokens.some((token) => isTime(token) && !token.value.isAmbiguous);
  return labelIndex === 0 && tokens[0].meaning.label === 'unitBase' && isName ? index : null;
}

/** "Basecamp" after a person's call says where they report, and "Locations" before a name is a job. */
function isInPersonRow({ row }) {
  const hasDetails =
    row.hasTime || row.cells.some(({ tokens }) => tokens[0]?.type === 'contact' || tokens[0]?.meaning.isRole);
  const hasOtherHeading = row.cells.some(({ tokens }) =>
    hasLabel(tokens.slice(0, 1), 'excludedPlace', 'otherHeading', 'crewParking'),
  );
  return row.cells.length > MAX_LABEL_ROW_CELL_COUNT && hasDetails && !hasOtherHeading;
}

/** "LOCATIONS" above a job, a name and a call heads a department. */
function isCrewRow(line) {
  const row = line?.cell.row;
  return Boolean(row?.hasTime) && row.cells.some((cell) => !cell.text.includes(':') && isCrewJob(cell));
}

/** An "Address" inside the hospital's or the office's box. */
function belongsToExcludedAddress(rows, cell) {
  const above = findCellAbove(rows, cell);
  const isBelowExcluded = above && hasLabel(above.tokens, 'excludedPlace') && cell.tokens[0].text === 'address';
  return isBelowExcluded || hasLabel(cell.tokens, 'excludedPlace');
}

/** The address is below a column heading and right of a row label. A postcode shows which of the two a label is. */
function readNeighbourAddress(rows, cell) {
  if (countUnknownWords(cell.tokens) > 1) {
    return [];
  }
  const [left, right, below] = [findLeftCell, findRightCell, findCellBelow].map((find) => find(rows, cell));
  const hasAddressPrefix = below?.tokens.length > 1 && below.tokens[0].text === 'address';
  const belowLines =
    hasAddressPrefix || (below && !startsWithHeading(below))
      ? readAddressLines(rows, below, hasAddressPrefix ? 1 : 0)
      : [];
  if (!right || isBareHeading(right) || getHorizontalGap(cell, right) > MAX_ROW_LABEL_GAP || hasPostcode(belowLines)) {
    return belowLines;
  }
  const hasOwnLabel = startsWithHeading(right);
  if (hasOwnLabel && (belowLines.length > 0 || !isAddressLabel(right.tokens[0]))) {
    return belowLines;
  }
  const rightLines = readAddressLines(rows, right, hasOwnLabel ? 1 : 0, cell);
  const looksLikeHeading = isUpperCase(right.text) && !isUpperCase(below?.text ?? '');
  const isCentred = below && isAligned(cell, below) && Math.abs(cell.left - below.left) > cell.height;
  const isRowLabel = !isCentred && !isBareHeading(left) && (cell.text.endsWith(':') || (!left && !looksLikeHeading));
  return belowLines.length === 0 || hasPostcode(rightLines) || isRowLabel ? rightLines : belowLines;
}

/** "See map", "TBC" and a radio channel ("Base: 11") are not addresses. */
function namesAddress(tokens) {
  const [first] = tokens;
  const isChannel = first?.type === 'number' && endsClause(tokens, 0) && !tokens.some(({ type }) => type === 'word');
  const isClockTime = isTime(first) && !first.value.isAmbiguous;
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

/** "On site", and under a parking label "Street parking only" or a paragraph, lead nowhere on a map. */
function isAdvice({ isFallback }, lines) {
  const tokens = lines.flatMap((line) => line.tokens);
  const hasAdviceWord = tokens.some(({ meaning }) => meaning.isParkingAdvice);
  const isParagraph = tokens.length > MAX_NAME_WORD_COUNT && tokens.every(isText);
  return !hasPostcode(lines) && (isFallback ? hasAdviceWord || isParagraph : hasAdviceWord && tokens.length === 1);
}

function createValues(reading, labelCell, lines) {
  if (lines.length === 0 || !namesAddress(lines[0].tokens) || isAdvice(reading, lines)) {
    return [];
  }
  const cells = lines.map(({ cell }) => cell);
  const isUncertain = cells.some(({ uncertainSpans }) => uncertainSpans.length > 0);
  const texts = lines.map(({ text }) => text).filter(Boolean);
  return [
    {
      ...reading,
      ...createSource([labelCell, ...cells]),
      field: 'unitBase',
      reason: reading.reason ?? (isUncertain ? 'scan_uncertain' : null),
      address: cleanText(texts.join(', ')),
    },
  ];
}

import { minBy } from 'es-toolkit';

import {
  findCellAbove,
  findCellBelow,
  findLeftCell,
  findRightCell,
  getHorizontalGap,
  getVerticalDistance,
} from './neighbours';
import { countUnknownWords, isInProperName, isTime } from './tokens';

const TIME_LABELS = new Set(['unitCall', 'weakUnitCall', 'hours', 'wrap', 'cameraWrap', 'otherTime']);
const MAX_UNKNOWN_WORDS_IN_LABEL = 2;
/** In ems: a time this near to its label is the label's even when another label stands above it. */
const MAX_ADJACENT_GAP = 12;
/** Lines are much closer together than columns, so a vertical em counts as several horizontal ones. */
const VERTICAL_DISTANCE_WEIGHT = 4;
/** A time between two labels belongs to the left one, unless that is this many times further away. */
const LEFT_LABEL_GAP_RATIO = 2;
/** A time in type this much larger than its label's fills a box of its own. */
export const MIN_DISPLAY_SIZE_RATIO = 1.3;

/** "(see grid)", "**Check the back**" */
const REMARK_START_PATTERN = /^[(*]/;

export function isTimeLabel(token) {
  return TIME_LABELS.has(token.meaning.label);
}

/** "Sunset Boulevard" and "Dawn Reed" are names. */
function isLabelOutsideName(token, index, tokens) {
  return isTimeLabel(token) && !isInProperName(token, index, tokens);
}

/** True for a cell that is a time label without a time of its own. A remark in brackets can follow the label. */
export function isBareLabel(cell) {
  if (!cell?.tokens.some(isLabelOutsideName) || cell.tokens.some(isTime)) {
    return false;
  }
  const startsWithLabel = isTimeLabel(cell.tokens[0]);
  const remarkStart = startsWithLabel ? cell.text.indexOf('(', 1) : -1;
  const tokens = remarkStart < 0 ? cell.tokens : cell.tokens.filter(({ start }) => start < remarkStart);
  return (
    !tokens.some(({ meaning }) => meaning.callStatus || meaning.isReference || (meaning.isProse && !startsWithLabel)) &&
    countUnknownWords(tokens) <= MAX_UNKNOWN_WORDS_IN_LABEL
  );
}

/**
 * Returns `{ cell, token }` for the time of the bare label `cell`, or null: the nearer of those right of it and below it,
 * else the one left of it in a timeline, else the one above it. `tableTimes` are the tokens in crew and cast tables.
 */
export function findNeighbourTime(rows, cell, tableTimes) {
  const left = findTimelineTime(rows, cell, tableTimes);
  const startsTimeline = left && !findLeftCell(rows, left.cell);
  const below = findTimeBelow(rows, cell, tableTimes);
  const right = startsTimeline ? null : findTimeOnRight(rows, cell, below !== null);
  return minBy([right, below].filter(Boolean), ({ distance }) => distance) ?? left ?? findTimeAbove(rows, cell);
}

/** Returns the time that `cell` starts with. "1015 Mill Road" is an address. */
function readTime(cell) {
  const index = cell ? cell.tokens.findIndex((token) => token.type !== 'date' && !token.meaning.isFiller) : -1;
  const token = cell?.tokens[index];
  if (!isTime(token)) {
    return null;
  }
  const isAddress =
    token.value.isAmbiguous &&
    !token.value.hasMeridiem &&
    !token.value.isPadded &&
    !token.value.rangeEnd &&
    cell.tokens[index + 1]?.type === 'word';
  return isAddress ? null : { cell, token };
}

function findTimeOnRight(rows, cell, hasTimeBelow) {
  const time = readTime(findRightCell(rows, cell));
  if (!time) {
    return null;
  }
  const distance = getHorizontalGap(cell, time.cell);
  const above = findCellAbove(rows, time.cell);
  // "CALL" can label a row of times under "PRODUCTION | CREW | TALENT".
  const isGroupColumn =
    above?.tokens.length === 1 &&
    (above.tokens[0].meaning.departments || above.tokens[0].meaning.isNonCrew) &&
    readTime(findRightCell(rows, time.cell));
  const isClaimed = isGroupColumn || (isBareLabel(above) && (hasTimeBelow || distance > MAX_ADJACENT_GAP));
  return isClaimed ? null : { ...time, distance };
}

/** A remark can stand between a label and its time. It is set off by brackets, by stars or by a much larger time. */
function readTimeAfterRemark(rows, labelCell, remarkCell) {
  const next = isBareLabel(remarkCell) ? null : findCellBelow(rows, remarkCell);
  const isRemark =
    REMARK_START_PATTERN.test(remarkCell.text) ||
    (remarkCell.height < labelCell.height && isDisplayed(next, remarkCell));
  return isRemark ? readTime(next) : null;
}

function findTimeBelow(rows, cell, tableTimes) {
  const below = findCellBelow(rows, cell);
  const time = below && (readTime(below) ?? readTimeAfterRemark(rows, cell, below));
  if (!time || (tableTimes.has(time.token) && !isDisplayed(time.cell, cell))) {
    return null;
  }
  const leftCell = findLeftCell(rows, time.cell);
  const isClaimed =
    isBareLabel(leftCell) && !readTime(findCellBelow(rows, leftCell)) && !isDisplayed(time.cell, leftCell);
  return isClaimed ? null : { ...time, distance: VERTICAL_DISTANCE_WEIGHT * getVerticalDistance(cell, time.cell) };
}

/** Returns the time left of the label `cell`, unless another label has a better claim to it. */
export function findTimelineTime(rows, cell, tableTimes) {
  const readLoneTime = (other) =>
    other?.tokens.length === 1 && !tableTimes.has(other.tokens[0]) ? readTime(other) : null;
  const time = cell.text.endsWith(':') ? null : readLoneTime(findLeftCell(rows, cell));
  if (!time) {
    return null;
  }
  const leftCell = findLeftCell(rows, time.cell);
  const isLeftCellNear =
    leftCell && getHorizontalGap(leftCell, time.cell) < LEFT_LABEL_GAP_RATIO * getHorizontalGap(time.cell, cell);
  if (
    (isBareLabel(leftCell) && (isLeftCellNear || leftCell.text.endsWith(':'))) ||
    isBareLabel(findCellAbove(rows, time.cell))
  ) {
    return null;
  }
  // A timeline can have a column for each item's start and another for its end.
  return readLoneTime(leftCell) ?? time;
}

/** A label can be the caption of a large time. */
function findTimeAbove(rows, cell) {
  const above = findCellAbove(rows, cell);
  const isUnclaimed =
    isDisplayed(above, cell) && ![findCellAbove(rows, above), findLeftCell(rows, above)].some(isBareLabel);
  return isUnclaimed ? readTime(above) : null;
}

function isDisplayed(timeCell, labelCell) {
  return Boolean(timeCell) && timeCell.height >= MIN_DISPLAY_SIZE_RATIO * labelCell.height;
}

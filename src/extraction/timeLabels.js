import { minBy } from 'es-toolkit';

import {
  findCellAbove,
  findCellBelow,
  findLeftCell,
  findRightCell,
  getHorizontalGap,
  getVerticalDistance,
} from './neighbours';
import { countUnknownWords, isTime } from './tokens';

const TIME_LABELS = new Set(['unitCall', 'weakUnitCall', 'hours', 'wrap', 'cameraWrap', 'otherTime']);
const MAX_UNKNOWN_WORDS_IN_LABEL = 2;
/** In ems: a time this near to its label is the label's even when another label stands above it. */
const MAX_ADJACENT_GAP = 12;
/** Lines are much closer together than columns, so a vertical em counts as several horizontal ones. */
const VERTICAL_DISTANCE_WEIGHT = 4;
/** A time between two labels belongs to the left one, unless that is this many times further away. */
const LEFT_LABEL_GAP_RATIO = 2;
/** A time in type this much larger than its label's fills a box of its own. */
const MIN_DISPLAY_SIZE_RATIO = 1.3;

export function isTimeLabel(token) {
  return TIME_LABELS.has(token.meaning.label);
}

/** True for a cell that is a time label without a time of its own. */
export function isBareLabel(cell) {
  return (
    Boolean(cell) &&
    cell.tokens.some(isTimeLabel) &&
    !cell.tokens.some((token) => isTime(token) || token.meaning.callStatus || token.meaning.isReference) &&
    countUnknownWords(cell.tokens) <= MAX_UNKNOWN_WORDS_IN_LABEL
  );
}

/**
 * Returns `{ cell, token }` for the time of the bare label `cell`, or null: the nearer of those right of it and below it,
 * else the one left of it in a timeline, else the one above it. `tableTimes` are the tokens in crew and cast tables.
 */
export function findNeighbourTime(rows, cell, tableTimes) {
  const left = findTimeOnLeft(rows, cell, tableTimes);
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
  const isAddress = token.value.isLoose && !token.value.rangeEnd && cell.tokens[index + 1]?.type === 'word';
  return isAddress ? null : { cell, token };
}

function findTimeOnRight(rows, cell, hasTimeBelow) {
  const time = readTime(findRightCell(rows, cell));
  if (!time) {
    return null;
  }
  const distance = getHorizontalGap(cell, time.cell);
  const isClaimed = isBareLabel(findCellAbove(rows, time.cell)) && (hasTimeBelow || distance > MAX_ADJACENT_GAP);
  return isClaimed ? null : { ...time, distance };
}

/** A remark in smaller type can stand between a label and its time. */
function findTimeBelow(rows, cell, tableTimes) {
  const below = findCellBelow(rows, cell);
  const afterRemark =
    below && !below.tokens.some(isTimeLabel) && below.height < cell.height && findCellBelow(rows, below);
  const time = readTime(below) ?? (isDisplayed(afterRemark, below) ? readTime(afterRemark) : null);
  if (!time || tableTimes.has(time.token)) {
    return null;
  }
  const rival = findLeftCell(rows, time.cell);
  const isClaimed = isBareLabel(rival) && !readTime(findCellBelow(rows, rival)) && !isDisplayed(time.cell, rival);
  return isClaimed ? null : { ...time, distance: VERTICAL_DISTANCE_WEIGHT * getVerticalDistance(cell, time.cell) };
}

function findTimeOnLeft(rows, cell, tableTimes) {
  const readLoneTime = (other) =>
    other?.tokens.length === 1 && !tableTimes.has(other.tokens[0]) ? readTime(other) : null;
  const time = cell.text.endsWith(':') ? null : readLoneTime(findLeftCell(rows, cell));
  if (!time) {
    return null;
  }
  const rival = findLeftCell(rows, time.cell);
  const isRivalNear =
    rival && getHorizontalGap(rival, time.cell) < LEFT_LABEL_GAP_RATIO * getHorizontalGap(time.cell, cell);
  if (
    (isBareLabel(rival) && (isRivalNear || rival.text.endsWith(':'))) ||
    isBareLabel(findCellAbove(rows, time.cell))
  ) {
    return null;
  }
  // A timeline can have a column for each item's start and another for its end.
  return readLoneTime(rival) ?? time;
}

/** A label can be the caption of a large time. */
function findTimeAbove(rows, cell) {
  const above = findCellAbove(rows, cell);
  const isFree = isDisplayed(above, cell) && ![findCellAbove(rows, above), findLeftCell(rows, above)].some(isBareLabel);
  return isFree ? readTime(above) : null;
}

function isDisplayed(timeCell, labelCell) {
  return Boolean(timeCell) && timeCell.height >= MIN_DISPLAY_SIZE_RATIO * labelCell.height;
}

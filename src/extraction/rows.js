import { joinSpacedLetters } from './repairText';

// Tolerances are in ems (multiples of the font size) unless their name gives a unit.
const MAX_TILT_DEGREES = 3;
/** Smaller text is a spreadsheet's hidden row. */
const MIN_FONT_SIZE_POINTS = 1.5;
const MAX_WORD_GAP = 0.65;
const MAX_SCAN_WORD_GAP = 0.9;
const MAX_RANGE_GAP = 2;
const MAX_WORD_OVERLAP = 0.35;
const MIN_SPACE_WIDTH = 0.12;
const MAX_BASELINE_OFFSET = 0.45;
const SAME_BASELINE_OFFSET = 0.1;
/** Distance from the top of an item's box to the middle of its capital letters. */
const MIDDLE_OFFSET = 0.65;
const BAND_HEIGHT_POINTS = 2;
const MAX_BAND_RADIUS = 8;
const MIN_WORD_CONFIDENCE = 0.6;

// Far above any real page. They bound the cost of the neighbour searches and regular expressions of later stages.
const MAX_CELL_LENGTH = 400;
const MAX_ROW_CELL_COUNT = 48;

/** A range of times with a wide gap, shown as "|", beside its dash: "0700|- 1800", "07:00 -|18:00" */
const SPLIT_RANGE_PATTERN = /\b\d\d:?\d[05](?:\|[-–](?: ?\d\d:?\d\d|$)| [-–]\|\d\d:?\d\d)/;

/**
 * Groups a page's items into cells (runs of words) and the cells into rows, top to bottom and left to right.
 * Tilted text, such as a watermark, is dropped.
 */
export function buildRows(page) {
  const items = page.items.filter(isReadable).sort((first, second) => first.x - second.x);
  const cells = joinItems(items, page.isScan ? MAX_SCAN_WORD_GAP : MAX_WORD_GAP, page.isScan);
  return groupByBaseline(cells).map((rowCells, index) => {
    const row = { pageNumber: page.pageNumber, index, middle: rowCells[0].middle };
    row.cells = rowCells.sort((first, second) => first.left - second.left).slice(0, MAX_ROW_CELL_COUNT);
    row.cells.forEach((cell) => (cell.row = row));
    return row;
  });
}

function isReadable({ text, x, y, width, height, angle }) {
  const isUpright = Math.abs(angle) <= MAX_TILT_DEGREES || angle >= 360 - MAX_TILT_DEGREES;
  return (
    isUpright &&
    height >= MIN_FONT_SIZE_POINTS &&
    Number.isSafeInteger(Math.round(x + y + width + height)) &&
    text.trim() !== ''
  );
}

/** `items` are sorted by `x`, so only the latest cell of each horizontal band can continue. */
function joinItems(items, maxGap, isScan) {
  const cells = [];
  const latestCellByBand = new Map();
  for (const item of items) {
    const cell = createCell(item);
    const band = Math.round(cell.middle / BAND_HEIGHT_POINTS);
    const neighbours = listBandNeighbours(latestCellByBand, band, cell);
    if (neighbours.some(({ lastItem }) => isOverprint(lastItem, item))) {
      continue;
    }
    const previous = neighbours.find((neighbour) => isContinuedBy(neighbour, cell, maxGap));
    if (previous) {
      appendCell(previous, cell, isScan);
    } else {
      cells.push(cell);
      latestCellByBand.set(band, cell);
    }
  }
  return cells;
}

function createCell(item) {
  const text = joinSpacedLetters(item.text.trim().slice(0, MAX_CELL_LENGTH));
  return {
    text,
    left: item.x,
    right: item.x + item.width,
    middle: item.y + item.height * MIDDLE_OFFSET,
    height: item.height,
    uncertainSpans: item.confidence < MIN_WORD_CONFIDENCE ? [{ start: 0, end: text.length }] : [],
    lastItem: item,
    row: null,
    tokens: null,
  };
}

function listBandNeighbours(latestCellByBand, band, cell) {
  const radius = Math.min(Math.ceil((cell.height * MAX_BASELINE_OFFSET) / BAND_HEIGHT_POINTS), MAX_BAND_RADIUS);
  const neighbours = [];
  for (let offset = -radius; offset <= radius; offset += 1) {
    const neighbour = latestCellByBand.get(band + offset);
    const isNear = neighbour && cell.left - neighbour.right <= MAX_RANGE_GAP * cell.height;
    if (isNear && isOnBaseline(neighbour, cell, MAX_BASELINE_OFFSET)) {
      neighbours.push(neighbour);
    }
  }
  return neighbours;
}

function isOnBaseline(first, second, tolerance) {
  return Math.abs(first.middle - second.middle) <= tolerance * Math.min(first.height, second.height);
}

/** Some programs make bold by drawing the same text again, slightly to the right. */
function isOverprint(previousItem, item) {
  return previousItem.text === item.text && item.x - previousItem.x < Math.min(item.height, item.width) / 3;
}

function isContinuedBy(cell, nextCell, maxGap) {
  const gap = (nextCell.left - cell.right) / Math.min(cell.height, nextCell.height);
  if (gap < -MAX_WORD_OVERLAP || gap > MAX_RANGE_GAP || cell.text.length >= MAX_CELL_LENGTH) {
    return false;
  }
  return gap <= maxGap || SPLIT_RANGE_PATTERN.test(`${cell.text}|${nextCell.text}`);
}

function appendCell(cell, nextCell, isScan) {
  const hasSpace = isScan || nextCell.left - cell.right > MIN_SPACE_WIDTH * cell.height;
  const prefix = hasSpace ? `${cell.text} ` : cell.text;
  cell.text = prefix + nextCell.text;
  cell.right = nextCell.right;
  cell.lastItem = nextCell.lastItem;
  if (nextCell.uncertainSpans.length > 0) {
    cell.uncertainSpans.push({ start: prefix.length, end: cell.text.length });
  }
}

function groupByBaseline(cells) {
  const groups = [];
  let group = null;
  for (const cell of cells.sort((first, second) => first.middle - second.middle)) {
    const continuesGroup =
      group &&
      (isOnBaseline(group[0], cell, MAX_BASELINE_OFFSET) ||
        isOnBaseline(group[group.length - 1], cell, SAME_BASELINE_OFFSET));
    if (continuesGroup) {
      group.push(cell);
    } else {
      group = [cell];
      groups.push(group);
    }
  }
  return groups;
}

// Distances are in ems of the larger of two cells.
const MAX_LEVEL_OFFSET = 0.6;
const MAX_ALIGNMENT_OFFSET = 0.6;
const MAX_STACK_DISTANCE = 6.5;
const STACK_TOLERANCE = 0.5;
const LEVEL_ROW_RADIUS = 3;
const STACK_ROW_RADIUS = 12;

export function getCentre(cell) {
  return (cell.left + cell.right) / 2;
}

/** Returns the width in points that two cells share; negative for the gap between them. */
export function getOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function getVerticalDistance(first, second) {
  return Math.abs(first.middle - second.middle) / Math.max(first.height, second.height);
}

export function getHorizontalGap(first, second) {
  return -getOverlap(first, second) / Math.max(first.height, second.height);
}

/** True when two cells share their left edge or their centre. */
export function isAligned(first, second) {
  const offset = Math.min(Math.abs(first.left - second.left), Math.abs(getCentre(first) - getCentre(second)));
  return offset <= MAX_ALIGNMENT_OFFSET * first.height;
}

export function findRightCell(rows, cell) {
  return findLevelCell(rows, cell, 1);
}

export function findLeftCell(rows, cell) {
  return findLevelCell(rows, cell, -1);
}

export function findCellBelow(rows, cell) {
  return findStackedCell(rows, cell, 1);
}

export function findCellAbove(rows, cell) {
  return findStackedCell(rows, cell, -1);
}

/** A large value and its small label can fall into different rows, so adjacent rows are searched too. */
function findLevelCell(rows, cell, direction) {
  let nearest = null;
  for (const row of rows.slice(Math.max(0, cell.row.index - LEVEL_ROW_RADIUS), cell.row.index + LEVEL_ROW_RADIUS + 1)) {
    for (const other of row.cells) {
      const isBeyond = (other.left - cell.left) * direction > 0;
      const isNearer = !nearest || (nearest.left - other.left) * direction > 0;
      if (isBeyond && isNearer && getVerticalDistance(cell, other) <= MAX_LEVEL_OFFSET) {
        nearest = other;
      }
    }
  }
  return nearest;
}

function findStackedCell(rows, cell, direction) {
  for (let step = 1; step <= STACK_ROW_RADIUS; step += 1) {
    let best = null;
    for (const other of rows[cell.row.index + step * direction]?.cells ?? []) {
      if (getOverlap(cell, other) > (best ? getOverlap(cell, best) : -STACK_TOLERANCE * cell.height)) {
        best = other;
      }
    }
    if (best) {
      return getVerticalDistance(cell, best) <= MAX_STACK_DISTANCE ? best : null;
    }
  }
  return null;
}

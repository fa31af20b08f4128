// A block is `{ height, draw({ page, fonts, left, top, width }) }`, in PDF points with y increasing upwards.
import { sum, sumBy } from 'es-toolkit';
import { grayscale } from 'pdf-lib/cjs';

const CELL_PADDING = 3;
const COLUMN_GAP = 8;
const LINE_HEIGHT = 1.25;
const LEFT_MARGIN_SHARES = { left: 0, centre: 0.5, right: 1 };

/** `textShade` and `fillShade` run from 0 (black) to 1 (white). */
const DEFAULT_STYLE = { fontSize: 9, font: 'regular', align: 'left', textShade: 0, fillShade: 1, hasBorder: true };
export const TITLE_STYLE = { fontSize: 18, font: 'bold', align: 'centre' };
export const CENTRED_STYLE = { align: 'centre' };
export const HEADING_STYLE = { font: 'bold', fillShade: 0.88 };
const BANNER_STYLE = { font: 'bold', align: 'centre', textShade: 1, fillShade: 0.15 };

/**
 * Returns a row of ruled cells. A cell is a string or `{ text, ...style }`, and `\n` starts a new line.
 * `widths` holds relative column widths, equal by default.
 */
export function createRow(cells, { widths = cells.map(() => 1), ...rowStyle } = {}) {
  const styledCells = cells.map((cell) => {
    const { text, ...cellStyle } = typeof cell === 'string' ? { text: cell } : cell;
    return { ...DEFAULT_STYLE, ...rowStyle, ...cellStyle, lines: text.split('\n') };
  });
  const textHeight = Math.max(...styledCells.map((cell) => cell.lines.length * cell.fontSize * LINE_HEIGHT));
  const height = textHeight + 2 * CELL_PADDING;

  function draw(area) {
    const unitWidth = area.width / sum(widths);
    styledCells.forEach((cell, index) => {
      const left = area.left + unitWidth * sum(widths.slice(0, index));
      drawCell(cell, { ...area, left, width: unitWidth * widths[index], height });
    });
  }
  return { height, draw };
}

/** Returns unruled text across the full width. */
export function createText(text, style) {
  return createRow([text], { hasBorder: false, ...style });
}

/** Returns light text on a dark strip across the full width. */
export function createBanner(text) {
  return createRow([text], BANNER_STYLE);
}

/** Returns the blocks of a table whose first row holds the column headings. A row that is a string spans the table. */
export function createTable([headings, ...rows], { widths, ...style } = {}) {
  return [
    createRow(headings, { ...HEADING_STYLE, ...style, widths }),
    ...rows.map((row) =>
      typeof row === 'string'
        ? createRow([row], { ...HEADING_STYLE, ...CENTRED_STYLE, ...style })
        : createRow(row, { ...style, widths }),
    ),
  ];
}

/** Returns arrays of blocks side by side, in columns of equal width. */
export function createColumns(...nestedColumns) {
  const columns = nestedColumns.map((blocks) => blocks.flat(Infinity));

  function draw(area) {
    const width = (area.width - COLUMN_GAP * (columns.length - 1)) / columns.length;
    columns.forEach((blocks, index) => {
      let { top } = area;
      for (const block of blocks) {
        block.draw({ ...area, left: area.left + index * (width + COLUMN_GAP), top, width });
        top -= block.height;
      }
    });
  }
  return { height: Math.max(...columns.map((blocks) => sumBy(blocks, (block) => block.height))), draw };
}

export function createGap(height = 10) {
  return { height, draw() {} };
}

function drawCell(cell, { page, fonts, left, top, width, height }) {
  if (cell.hasBorder) {
    const colours = { color: grayscale(cell.fillShade), borderColor: grayscale(0.4) };
    page.drawRectangle({ x: left, y: top - height, width, height, borderWidth: 0.5, ...colours });
  }
  const font = fonts[cell.font];
  const innerWidth = width - 2 * CELL_PADDING;
  cell.lines.forEach((line, index) => {
    // Text that is too wide shrinks to fit, as it does in a spreadsheet.
    const size = Math.min(cell.fontSize, innerWidth / font.widthOfTextAtSize(line, 1));
    const leftMargin = (innerWidth - font.widthOfTextAtSize(line, size)) * LEFT_MARGIN_SHARES[cell.align];
    const y = top - CELL_PADDING - cell.fontSize * (1 + index * LINE_HEIGHT);
    page.drawText(line, { x: left + CELL_PADDING + leftMargin, y, size, font, color: grayscale(cell.textShade) });
  });
}

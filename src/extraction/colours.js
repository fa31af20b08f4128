import { capitalize } from 'es-toolkit';

import { findCellAbove, findLeftCell } from './neighbours';
import { endsClause, hasLabel, isText, tokenizeCell } from './tokens';

export const PAGE_HEADER_ROW_COUNT = 2;
export const DOCUMENT_LABELS = ['callSheet', 'sheetNumber', 'schedule', 'dayOutOfDays'];

/** Returns `{ colour, colourName }` for the document's own colour among its title `cells`, or null. */
export function readTitleColour(rows, cells, isCallSheet) {
  const colours = cells
    .filter((cell) => !isCitation(rows, cell, isCallSheet))
    .map((cell) => readColour(cell, (index) => namesDocument(cell, index)));
  return colours.find(Boolean) ?? null;
}

/** Reads the colour in "Harbour Lights_Schedule_BLUE_v2.pdf", but not in "Blue Lights schedule.pdf". */
export function readFileNameColour(fileName) {
  const text = fileName.replace(/\.pdf$|(?<![a-z])v\d+/gi, '');
  const tokens = tokenizeCell({ text });
  const isOutsideName = (index) => tokens[index + 1]?.type !== 'word' || endsClause(tokens, index);
  return hasLabel(tokens, 'otherDate') ? null : readColour({ text, tokens }, isOutsideName);
}

/** A document cites the colour of its script, and a call sheet also that of its schedule. */
function isCitation(rows, cell, isCallSheet) {
  const colourIndex = cell.tokens.findIndex(({ meaning }) => meaning.colour);
  if (colourIndex < 0) {
    return false;
  }
  const citedLabels = isCallSheet ? ['otherDate', 'schedule', 'issueDate', 'dayOutOfDays'] : ['otherDate'];
  const isOwnTitle = hasLabel(cell.tokens, isCallSheet ? 'callSheet' : 'schedule');
  if (isOwnTitle) {
    return hasLabel(
      cell.tokens.slice(0, colourIndex + 2).filter(({ text }) => text !== 'draft'),
      ...citedLabels,
    );
  }
  const labelCells = [findLeftCell(rows, cell), findCellAbove(rows, cell)].filter(
    (other) => other && !other.tokens.some(({ meaning }) => meaning.colour),
  );
  return [cell, ...labelCells].some(({ tokens }) => hasLabel(tokens, ...citedLabels));
}

/** "Pink Shooting Schedule", "Revision: Blue" or a colour alone beside the title. "Blue Lights" is a production. */
function namesDocument({ tokens, row }, index) {
  const isDocumentWord = (token) => token && hasLabel([token], ...DOCUMENT_LABELS, 'revision', 'issueDate');
  const endsName = tokens[index + 1]?.type !== 'word' || endsClause(tokens, index);
  const previous = tokens
    .slice(0, index)
    .filter((token) => isText(token) && !token.meaning.isColourRound)
    .pop();
  const isInTitleRow = row.index <= PAGE_HEADER_ROW_COUNT || row.cells.some((cell) => cell.tokens.some(isDocumentWord));
  const isAlone = isInTitleRow && !previous && !tokens.slice(index + 1).some(isText);
  return isDocumentWord(tokens[index + 1]) || isAlone || (endsName && isDocumentWord(previous));
}

function readColour({ text, tokens }, isOwnColour) {
  const index = tokens.findIndex((token, tokenIndex) => token.meaning.colour && isOwnColour(tokenIndex));
  if (index < 0) {
    return null;
  }
  const nameTokens = tokens.slice(tokens[index - 1]?.meaning.isColourRound ? index - 1 : index, index + 1);
  const colour = nameTokens.length > 1 ? 'other' : tokens[index].meaning.colour;
  const name = nameTokens.map(({ start, end }) => capitalize(text.slice(start, end))).join(' ');
  return { colour, colourName: colour === 'other' ? name : null };
}

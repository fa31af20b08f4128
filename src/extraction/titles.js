import { capitalize, takeWhile } from 'es-toolkit';

import { createSource, getPosition } from './evidence';
import { findCellAbove, findLeftCell } from './neighbours';
import { countUnknownWords, endsClause, hasLabel, isText, tokenizeCell } from './tokens';

/** The title is in the rows above the first scene, and within this many of the top. */
const MAX_TITLE_ROW_COUNT = 14;
const PAGE_HEADER_ROW_COUNT = 2;
const MAX_TITLE_WORD_COUNT = 6;
const MAX_TITLE_CELL_COUNT = 4;
const MAX_BLOCK_NAME_LENGTH = 2;
const DOCUMENT_LABELS = ['callSheet', 'sheetNumber', 'schedule', 'dayOutOfDays'];

/** Returns what the top of a page says about the document: its kind, unit and revision colour. */
export function readTitle(rows) {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const sceneIndex = topRows.findIndex(({ isScene }) => isScene);
  const cells = (sceneIndex < 0 ? topRows : topRows.slice(0, sceneIndex))
    .flatMap((row) => row.cells)
    .filter(isTitleLike);
  const tokens = cells.flatMap((cell) => cell.tokens);
  const isCallSheet = hasLabel(tokens, 'callSheet', 'sheetNumber');
  const colours = cells
    .filter((cell) => !isCitation(rows, cell, isCallSheet))
    .map((cell) => readColour(cell, (index) => namesDocument(cell, index)));
  return {
    isCallSheet,
    isSchedule: takeWhile(cells, (cell) => !hasLabel(cell.tokens, 'unitCall', 'weakUnitCall')).some(isScheduleTitle),
    isDayOutOfDays:
      !isCallSheet && tokens.some(({ meaning }) => meaning.label === 'dayOutOfDays' || meaning.isWeekdayRow),
    unit: tokens.some(({ meaning }) => meaning.isMainUnit) ? null : (cells.map(readUnit).find(Boolean) ?? null),
    colour: colours.find(Boolean) ?? null,
  };
}

/** Reads the colour in "Harbour Lights_Schedule_BLUE_v2.pdf", but not in "Blue Lights schedule.pdf". */
export function readFileNameColour(fileName) {
  const text = fileName.replace(/\.pdf$|(?<![a-z])v\d+/gi, '');
  const tokens = tokenizeCell({ text });
  const isOutsideName = (index) => tokens[index + 1]?.type !== 'word' || endsClause(tokens, index);
  return hasLabel(tokens, 'otherDate') ? null : readColour({ text, tokens }, isOutsideName);
}

/** Returns `{ position, name }` for each "Block 2" that is a title or a banner. It applies to the days after it. */
export function findBlocks(rows) {
  const blocks = [];
  for (const row of rows.filter(({ cells, index }) => cells.length === 1 || index < MAX_TITLE_ROW_COUNT)) {
    for (const { tokens } of row.cells) {
      const index = tokens.findIndex(({ meaning }) => meaning.label === 'block');
      const name = index >= 0 && readBlockName(tokens, index, row.index < PAGE_HEADER_ROW_COUNT);
      if (name) {
        blocks.push({ position: getPosition(row), name });
      }
    }
  }
  return blocks;
}

/** Returns the source of each heading such as "ADVANCE SCHEDULE". "Advance notice of road closures" is not one. */
export function findAdvanceHeadings(rows) {
  const isAdvanceHeading = ({ tokens }) =>
    tokens[0]?.meaning.label === 'advance' && (endsClause(tokens, 0) || tokens[1].type !== 'word');
  return rows.filter((row) => row.hasLabel && row.cells.some(isAdvanceHeading)).map((row) => createSource(row.cells));
}

function isTitleLike({ tokens }) {
  return (
    countUnknownWords(tokens) <= MAX_TITLE_WORD_COUNT &&
    !tokens.some(({ meaning }) => meaning.isProse || meaning.isReference)
  );
}

/** "Schedule:" and "Script / Schedule" cite a schedule, and one below the call heads a running order. */
function isScheduleTitle({ tokens, text, row }) {
  return (
    hasLabel(tokens, 'schedule') &&
    !hasLabel(tokens.slice(0, 1), 'otherDate') &&
    !text.endsWith(':') &&
    row.cells.length <= MAX_TITLE_CELL_COUNT
  );
}

function readBlockName(tokens, index, isInPageHeader) {
  const token = tokens[index + 1];
  const name = String(token?.meaning.number ?? token?.text ?? '').toUpperCase();
  const isName = name.length === 1 || (token?.type === 'number' && name.length <= MAX_BLOCK_NAME_LENGTH);
  const isAddress = hasLabel(tokens, 'unitBase', 'weakUnitBase', 'location', 'crewParking', 'scene');
  const isTitle = isInPageHeader || hasLabel(tokens, ...DOCUMENT_LABELS, 'dayNumber') || countUnknownWords(tokens) <= 1;
  return isName && isTitle && !isAddress ? name : null;
}

/** "2nd Unit Call Sheet" is that unit's document. A banner such as "2nd Unit to shoot inserts" is not. */
function readUnit({ tokens, row }) {
  const index = tokens.findIndex(({ meaning }) => meaning.unit);
  const isPageHeader = index >= 0 && endsClause(tokens, index) && row.index <= PAGE_HEADER_ROW_COUNT;
  return isPageHeader || hasLabel(tokens, ...DOCUMENT_LABELS) ? tokens[index]?.meaning.unit : null;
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

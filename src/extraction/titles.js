import { takeWhile } from 'es-toolkit';

import { DOCUMENT_LABELS, PAGE_HEADER_ROW_COUNT, readTitleColour } from './colours';
import { createSource, getPosition } from './evidence';
import { countUnknownWords, endsClause, hasLabel } from './tokens';

/** The title is in the rows above the first scene, and within this many of the top. */
const MAX_TITLE_ROW_COUNT = 14;
const MAX_TITLE_WORD_COUNT = 6;
const MAX_TITLE_CELL_COUNT = 4;
const MAX_BLOCK_NAME_LENGTH = 2;

/** Returns what the top of a page says about the document: its kind, unit and revision colour. */
export function readTitle(rows) {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const sceneIndex = topRows.findIndex(({ isScene }) => isScene);
  const cells = (sceneIndex < 0 ? topRows : topRows.slice(0, sceneIndex))
    .flatMap((row) => row.cells)
    .filter(isTitleLike);
  const tokens = cells.flatMap((cell) => cell.tokens);
  const isCallSheet = hasLabel(tokens, 'callSheet', 'sheetNumber');

  return {
    isCallSheet,
    isSchedule: takeWhile(cells, (cell) => !hasLabel(cell.tokens, 'unitCall', 'weakUnitCall')).some(isScheduleTitle),
    isDayOutOfDays:
      !isCallSheet && tokens.some(({ meaning }) => meaning.label === 'dayOutOfDays' || meaning.isWeekdayRow),
    unit: tokens.some(({ meaning }) => meaning.isMainUnit) ? null : (cells.map(readUnit).find(Boolean) ?? null),
    colour: readTitleColour(rows, cells, isCallSheet),
  };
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

/** A production's name can read like a sentence: "We Are Young - Call Sheet". */
function isTitleLike({ tokens }) {
  const namesKind = (token, index) =>
    DOCUMENT_LABELS.includes(token.meaning.label) && token.startsClause && endsClause(tokens, index);
  return (
    countUnknownWords(tokens) <= MAX_TITLE_WORD_COUNT &&
    (!tokens.some(({ meaning }) => meaning.isProse || meaning.isReference) || tokens.some(namesKind))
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

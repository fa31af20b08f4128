import { createSource } from '../evidence';
import { findCellBelow } from '../neighbours';
import { countUnknownWords, hasLabel, isDoubtful, isText, isTime } from '../tokens';
import { isTableColumn } from './columns';
import { assignHeadings } from './headings';
import { normalizeRole } from './matchTerms';
import { assignDepartments, isOnlyCrewWords } from './roles';
import { joinStackedLines } from './stackedLines';

const NOT_A_CALL_LABELS = ['wrap', 'cameraWrap', 'otherTime', 'radio'];
/** Outside a table, a line with more unknown words than a person's name is a sentence. */
const MAX_NAME_WORD_COUNT = 3;
/** Calls are set to five minutes, or to tenths of an hour in North America. */
const CALL_STEPS_MINUTES = [5, 6];

/**
 * Returns an entry for each line of a page that gives someone a call: `time` (see findTimes) or `status`, the `role` as
 * printed, its `departments` with the `basis` for them, and the normalised `words` that match terms are compared with.
 */
export function findCrewEntries(rows, allLines, labelledTimes) {
  const lines = joinStackedLines(allLines);
  assignHeadings(lines);
  const callLines = lines.filter((line) => line.call && !labelledTimes.has(line.call.call) && isCrewCall(line));
  // A time beside a heading is the department's call only if the people under it have none.
  const headingsWithCalls = new Set(callLines.filter(({ pieces }) => pieces.length > 1).map(({ heading }) => heading));
  return [
    ...callLines.filter(({ ownHeading }) => !ownHeading || !headingsWithCalls.has(ownHeading)).map(createLineEntry),
    ...lines
      .filter(inheritsHeadingCall)
      .map((line) => ({ ...createLineEntry({ ...line, call: line.heading.call }), basis: 'guess' })),
    ...findBoxedCalls(rows, lines, labelledTimes),
  ];
}

/** Returns the entry, if any, for `valueCell` in a box or a column that `labelCell` heads. */
export function createCallEntry(labelCell, valueCell) {
  const token = valueCell.tokens.find((candidate) => isTime(candidate) || candidate.meaning.callStatus);
  const call = { ...valueCell, cell: valueCell, call: token };
  return token ? [createLineEntry({ pieces: [labelCell], rolePiece: labelCell, call })] : [];
}

function isCrewCall(line) {
  const { pieces, call, column, heading, rolePiece } = line;
  const tokens = pieces.flatMap((piece) => piece.tokens);
  const isOutside =
    !line.isInline && (heading ? heading.isOutside : column?.isCast && !line.ownHeading && !line.isTimeFirst);
  if (!tokens.some(isText) || isOutside || column?.kind === 'other' || describesOtherEvent(line, tokens)) {
    return false;
  }
  if (isTableColumn(column) && !line.isTimeFirst) {
    return true;
  }
  if (!rolePiece || (isTime(call.call) && !isRoundTime(call.call.value))) {
    return false;
  }
  const hasCallWord = tokens.some(({ meaning, text }) => meaning.isCallWord && text !== 'in');
  if (line.isTimeFirst) {
    return rolePiece === pieces[0] && (hasCallWord || isOnlyCrewWords(rolePiece.tokens));
  }
  const isProse =
    tokens.some(({ meaning }) => meaning.isProse) ||
    pieces.some((piece) => countUnknownWords(piece.tokens) > MAX_NAME_WORD_COUNT);
  return hasCallWord || !isProse;
}

function isRoundTime({ minutes }) {
  return CALL_STEPS_MINUTES.some((step) => minutes % step === 0);
}

/** Wraps, meals, radio channels, scenes and vehicles ("Camera truck") name a department without being its call. */
function describesOtherEvent({ call, isInline, rolePiece }, tokens) {
  const roleTokens = rolePiece?.tokens ?? [];
  const isVehicle = roleTokens.some(
    ({ meaning, end }, index) =>
      meaning.isDepartmentName &&
      roleTokens[index + 1]?.meaning.label === 'vehicle' &&
      rolePiece.cell.text[end] === ' ',
  );
  const [listLabel] = call.cell.tokens;
  const isInOtherList = isInline && hasLabel([listLabel], ...NOT_A_CALL_LABELS) && !isTime(call.cell.tokens[1]);
  const ownTokens = rolePiece ? tokens.slice(tokens.indexOf(roleTokens[0])) : tokens;
  const isLabelled = hasLabel(ownTokens, ...NOT_A_CALL_LABELS) || hasLabel(tokens.slice(0, 1), ...NOT_A_CALL_LABELS);
  return isVehicle || isInOtherList || isLabelled || tokens.some(({ meaning }) => meaning.label === 'scene');
}

/** "VIDEO (7:30 AM)" above a list of jobs and names without times. */
function inheritsHeadingCall({ call, heading, rolePiece, pieces }) {
  return (
    !call &&
    heading?.call &&
    !heading.isOutside &&
    pieces.length > 1 &&
    rolePiece === pieces[0] &&
    isOnlyCrewWords(rolePiece.tokens)
  );
}

/** A department's name above its time, as in a row of pre-call boxes. A cast table's "MAKE-UP" column is not one. */
function findBoxedCalls(rows, lines, labelledTimes) {
  const isTaken = ({ column, rolePiece }) => isTableColumn(column) || rolePiece;
  const takenCells = new Set(lines.filter((line) => line.call && isTaken(line)).map(({ call }) => call.cell));
  const headerRowIndexes = new Set(lines.flatMap(({ headers }) => headers.map(({ row }) => row.index)));
  const isNearHeader = ({ index }) => [index - 1, index, index + 1].some((rowIndex) => headerRowIndexes.has(rowIndex));
  return lines
    .flatMap(({ call, pieces, rolePiece }) => (call || !rolePiece ? [] : pieces))
    .filter((piece) => isOnlyCrewWords(piece.cell.tokens) && !isNearHeader(piece.row))
    .flatMap(({ cell }) => {
      const below = findCellBelow(rows, cell);
      const [token] = below?.tokens ?? [];
      const isFreeTime =
        isTime(token) && below.tokens.length === 1 && !labelledTimes.has(token) && !takenCells.has(below);
      return isFreeTime && isRoundTime(token.value) ? createCallEntry(cell, below) : [];
    });
}

function createLineEntry({ pieces, rolePiece, call, column, heading, isInline }) {
  const token = call.call;
  const namePiece = rolePiece ?? pieces.find(({ tokens }) => tokens.some(isText));
  const roleTokens = namePiece.tokens.filter((candidate) => isText(candidate) && candidate.meaning.label !== 'preCall');
  const role = (namePiece.cell ?? namePiece).text.slice(roleTokens[0]?.start, roleTokens[roleTokens.length - 1]?.end);
  return {
    ...createSource([call]),
    ...assignDepartments(rolePiece?.tokens ?? [], isInline ? null : heading),
    text: [...pieces, call].map(({ text }) => text).join(' '),
    role,
    roleWords: normalizeRole(role),
    words: pieces
      .filter(({ tokens }) => tokens.some(isText))
      .map(({ text }) => normalizeRole(text))
      .join(' '),
    time: isTime(token) ? token.value : null,
    status: token.meaning.callStatus ?? null,
    headingDepartments: heading?.departments ?? [],
    isInTable: isTableColumn(column) && !column.isLeading,
    isDoubtful: isDoubtful(call.cell, token),
  };
}

import { takeWhile } from 'es-toolkit';

import { createSource } from '../evidence';
import { findCellBelow, getOverlap } from '../neighbours';
import { isRoundTime } from '../times';
import { countUnknownWords, hasLabel, isDoubtful, isText, isTime } from '../tokens';
import { isTableColumn, isTimeline } from './columns';
import { assignHeadings } from './headings';
import { normalizeRole } from './matchTerms';
import { isTimeSlot } from './pieces';
import { assignDepartments, isCrewTerm, isOnlyCrewWords } from './roles';
import { joinStackedLines } from './stackedLines';

const NOT_A_CALL_LABELS = ['wrap', 'cameraWrap', 'otherTime', 'radio'];
/** Outside a table, a line with more unknown words than a person's name is a sentence. */
const MAX_NAME_WORD_COUNT = 3;

/**
 * Returns an entry for each line of a page that gives someone a call: `time` (see findTimes) or `status`, the `role` as
 * printed, its `departments` with the `basis` for them, and the normalised `words` that match terms are compared with.
 */
export function findCrewEntries(rows, allLines, labelledTimes) {
  const lines = joinStackedLines(allLines);
  assignHeadings(lines);
  const callLines = lines.filter((line) => line.call && !labelledTimes.has(line.call.call) && isCrewCall(line));
  const peopleLines = callLines.filter(({ pieces }) => pieces.some(({ tokens }) => countUnknownWords(tokens) > 0));
  const headingsWithPeople = new Set(peopleLines.map(({ heading }) => heading).filter((heading) => heading?.call));
  return [
    // The calls of the people under a heading outrank a time beside it.
    ...callLines.map((line) => createLineEntry(line, headingsWithPeople.has(line.ownHeading))),
    ...lines
      .filter(inheritsHeadingCall)
      .map((line) => createLineEntry({ ...line, call: line.heading.call }, isUnderOtherDepartment(line))),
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
    !line.isInline && (heading ? heading.isOutside : column?.isOutside && !line.ownHeading && !line.isTimeFirst);
  if (!tokens.some(isText) || isOutside || column?.kind === 'other' || describesOtherEvent(line)) {
    return false;
  }
  const hasCallWord = tokens.some(({ meaning, text }) => meaning.isCallWord && text !== 'in');
  if (isTimeSlot(call) && !hasCallWord) {
    return false;
  }
  if (isTableColumn(column) && !isTimeline(column)) {
    return true;
  }
  if (!rolePiece || !(isTime(call.call) ? isRoundTime(call.call.value) : column || line.isInline)) {
    return false;
  }
  if (line.isTimeFirst) {
    return rolePiece === pieces[0] && (hasCallWord || isOnlyCrewWords(rolePiece.tokens));
  }
  const isProse =
    tokens.some(({ meaning }) => meaning.isProse) ||
    pieces.some((piece) => countUnknownWords(piece.tokens) > MAX_NAME_WORD_COUNT);
  return hasCallWord || !isProse;
}

/** Wraps, meals, radio channels, scenes and vehicles name a department without being its call. */
function describesOtherEvent({ pieces, call, isInline, rolePiece }) {
  // "Dawn" and "Sr" are labels, but not in a person's name.
  const isLabel = (piece, index) =>
    hasLabel(
      takeWhile(piece.tokens, ({ meaning }) => !meaning.isCallWord),
      ...NOT_A_CALL_LABELS,
    ) &&
    (piece === rolePiece || countUnknownWords(piece.tokens) === 0 || (index === 0 && !rolePiece));
  const ownPieces = pieces.slice(Math.max(0, pieces.indexOf(rolePiece) - 1));
  const isScene = ownPieces.some(({ tokens }) => tokens[0].meaning.isSceneSetting && isText(tokens[1]));
  return isScene || ownPieces.some(isLabel) || (isInline && isListOfOtherTimes(call.cell)) || isVehicle(rolePiece);
}

/** "Lunch: Camera 1300, Grip 1330" */
function isListOfOtherTimes({ tokens }) {
  return hasLabel(tokens.slice(0, 1), ...NOT_A_CALL_LABELS) && tokens.findIndex(isCrewTerm) < tokens.findIndex(isTime);
}

/** "Camera truck" is a vehicle. "Grip/Van" is a grip who drives one. */
function isVehicle(rolePiece) {
  return Boolean(
    rolePiece?.tokens.some(
      ({ meaning, end }, index, tokens) =>
        meaning.isDepartmentName && tokens[index + 1]?.meaning.label === 'vehicle' && rolePiece.cell.text[end] === ' ',
    ),
  );
}

/** "VIDEO (7:30 AM)" above a list of jobs and names without times. */
function inheritsHeadingCall({ call, heading, rolePiece, pieces }) {
  if (call || !heading?.call || heading.isOutside || pieces.length < 2 || rolePiece !== pieces[0]) {
    return false;
  }
  return (
    isOnlyCrewWords(rolePiece.tokens) && heading.piece.row.cells.length <= 2 && getOverlap(heading.piece, rolePiece) > 0
  );
}

function isUnderOtherDepartment({ heading, rolePiece }) {
  const { departments } = assignDepartments(rolePiece.tokens, heading);
  return heading.departments.length > 0 && !departments.some((department) => heading.departments.includes(department));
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

function createLineEntry({ pieces, rolePiece, call, column, heading, isInline }, isGuess = false) {
  const token = call.call;
  const namePiece = rolePiece ?? pieces.find(({ tokens }) => tokens.some(isText));
  const roleTokens = namePiece.tokens.filter((candidate) => isText(candidate) && candidate.meaning.label !== 'preCall');
  const role = (namePiece.cell ?? namePiece).text.slice(roleTokens[0]?.start, roleTokens[roleTokens.length - 1]?.end);
  return {
    ...createSource([call]),
    ...assignDepartments(rolePiece?.tokens ?? [], isInline ? null : heading),
    ...(isGuess && { basis: 'guess' }),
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
    isInTable: isTableColumn(column) && !isTimeline(column),
    isDoubtful: isDoubtful(call.cell, token),
  };
}

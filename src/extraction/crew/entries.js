import { createSource } from '../evidence';
import { findCellBelow, getOverlap } from '../neighbours';
import { isRoundTime } from '../times';
import { countUnknownWords, isDoubtful, isText, isTime } from '../tokens';
import { isCrewCall, isListedAsOutsider } from './callLines';
import { isCrewColumn, isTableColumn } from './columns';
import { assignHeadings } from './headings';
import { normalizeRole } from './matchTerms';
import { assignDepartments, isOnlyCrewWords } from './roles';
import { joinStackedLines } from './stackedLines';

/** A heading and its time. */
const MAX_TIMED_HEADING_CELL_COUNT = 2;

/**
 * Returns an entry for each line of a page that gives someone a call: `time` (see findTimes) or `status`, the `role` as
 * printed, its `departments` with the `basis` for them, and the normalised `words` that match terms are compared with.
 */
export function findCrewEntries(rows, allLines, labelledTimes) {
  const lines = joinStackedLines(allLines);
  assignHeadings(lines);
  const callLines = lines.filter((line) => line.call && !labelledTimes.has(line.call.token) && isCrewCall(line));
  // The calls of the people under a heading outrank a time beside it.
  const peopleLines = callLines.filter(({ pieces }) => pieces.some(({ tokens }) => countUnknownWords(tokens) > 0));
  const outrankedHeadings = new Set(peopleLines.map(({ heading }) => heading).filter((heading) => heading?.call));
  return [
    ...callLines.map((line) =>
      createLineEntry(line, outrankedHeadings.has(line.ownHeading) || isListedAsOutsider(line)),
    ),
    ...lines
      .filter(inheritsHeadingCall)
      .map((line) => createLineEntry({ ...line, call: line.heading.call }, isUnderOtherDepartment(line))),
    ...findBoxedCalls(rows, lines, labelledTimes),
  ];
}

/** Returns the entry, if any, for `valueCell` in a box or a column that `labelCell` heads. */
export function createCallEntry(labelCell, valueCell) {
  const token = valueCell.tokens.find((candidate) => isTime(candidate) || candidate.meaning.callStatus);
  const rolePiece = { ...labelCell, cell: labelCell };
  const call = { ...valueCell, cell: valueCell, token };
  return token ? [createLineEntry({ pieces: [rolePiece], rolePiece, call }, false)] : [];
}

/** "VIDEO (7:30 AM)" above a list of jobs and names without times. */
function inheritsHeadingCall({ call, heading, rolePiece, pieces }) {
  if (call || !heading?.call || heading.isOutside || pieces.length === 1 || rolePiece !== pieces[0]) {
    return false;
  }
  const standsAlone = heading.piece.row.cells.length <= MAX_TIMED_HEADING_CELL_COUNT;
  return standsAlone && isOnlyCrewWords(rolePiece.tokens) && getOverlap(heading.piece, rolePiece) > 0;
}

function isUnderOtherDepartment({ heading, rolePiece }) {
  const { departments } = assignDepartments(rolePiece.tokens, heading);
  return heading.departments.length > 0 && !departments.some((department) => heading.departments.includes(department));
}

/** A department's name above its time, as in a row of pre-call boxes. A cast table's "MAKE-UP" column is not one. */
function findBoxedCalls(rows, lines, labelledTimes) {
  const isTaken = ({ call, column, rolePiece }) => call && (isTableColumn(column) || rolePiece);
  const takenTimes = new Set([...labelledTimes, ...lines.filter(isTaken).map(({ call }) => call.token)]);
  const headerRowIndexes = new Set(lines.flatMap(({ headers }) => headers.map(({ row }) => row.index)));
  const isNearHeader = ({ index }) => [index - 1, index, index + 1].some((rowIndex) => headerRowIndexes.has(rowIndex));
  return lines
    .flatMap(({ call, pieces, rolePiece }) => (call || !rolePiece ? [] : pieces))
    .filter((piece) => isOnlyCrewWords(piece.cell.tokens) && !isNearHeader(piece.row))
    .flatMap(({ cell }) => {
      const below = findCellBelow(rows, cell);
      const token = below?.tokens.length === 1 ? below.tokens[0] : null;
      return isTime(token) && !takenTimes.has(token) && isRoundTime(token.value) ? createCallEntry(cell, below) : [];
    });
}

function createLineEntry({ pieces, rolePiece, call, column, heading, isInline }, isGuess) {
  const token = call.token;
  const wordedPieces = pieces.filter(({ tokens }) => tokens.some(isText));
  // "Per Gaffer" in a name column does not name this row's person.
  const ownPieces = wordedPieces.filter(({ tokens }) => !tokens[0].meaning.isReference);
  const role = readRoleText(rolePiece ?? wordedPieces[0]);
  const { departments, basis } = assignDepartments(rolePiece?.tokens ?? [], isInline ? null : heading);
  return {
    ...createSource([call]),
    text: [...pieces, call].map(({ text }) => text).join(' '),
    role,
    roleWords: normalizeRole(role),
    words: ownPieces.map(({ text }) => normalizeRole(text)).join(' '),
    departments,
    basis: isGuess ? 'guess' : basis,
    headingDepartments: heading?.departments ?? [],
    time: isTime(token) ? token.value : null,
    status: token.meaning.callStatus ?? null,
    isInTable: isCrewColumn(column),
    isDoubtful: isDoubtful(call.cell, token),
  };
}

/** Drops the count, the punctuation and the list's label around a role: "PRE-CALLS: Camera" is "Camera". */
function readRoleText({ cell, tokens }) {
  const words = tokens.filter((token) => isText(token) && token.meaning.label !== 'preCall');
  const last = tokens[tokens.length - 1];
  return cell.text.slice(words[0]?.start, (last.type === 'number' ? last : words[words.length - 1])?.end);
}

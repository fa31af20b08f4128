import { uniq } from 'es-toolkit';

import { createSource } from '../evidence';
import { isText, isTime, isUncertain } from '../tokens';
import { isInTable } from './columns';
import { assignDepartments } from './departments';
import { normalizeRole } from './matchTerms';
import { isActivity } from './otherEvents';
import { createCellSegment, isCallToken } from './segments';

/**
 * Returns the entry of a line: its `time` (see findTimes), `leadMinutes` or `status`, the `role` as printed, its
 * `departments` with the `basis` for them, and the normalised `words` that match terms are compared with.
 */
export function createEntry(line, previousDepartments) {
  const { segments, call, heading, isInline, leadMinutes = null } = line;
  const { token } = call;
  const wordedSegments = segments.filter(({ tokens }) => tokens.some(isText));
  const roleSegment = line.roleSegment ?? wordedSegments[0];
  const role = readRoleText(roleSegment);
  const roleWords = normalizeRole(role);
  const { departments, basis } = assignDepartments(roleSegment, isInline ? null : heading, previousDepartments);
  // "Per Gaffer" in a name column does not name this row's person.
  const ownSegments = wordedSegments.filter(({ tokens }) => !tokens[0].meaning.isReference);
  const { pageNumber, rowIndex, position, middle } = createSource([call]);
  return {
    pageNumber,
    rowIndex,
    position,
    middle,
    text: uniq([...segments, call].map(({ text }) => text)).join(' '),
    role,
    roleWords,
    words: ownSegments.map(({ text }) => (text === role ? roleWords : normalizeRole(text))).join(' '),
    fullRoleWords: completeRole(role, roleSegment, departments),
    departments,
    basis,
    headingDepartments: heading?.departments ?? [],
    time: isTime(token) ? token.value : null,
    leadMinutes,
    status: token?.meaning.callStatus ?? null,
    isInTable: !isInline && isInTable(call),
    isActivity: isActivity(line),
    isUncertain: isUncertain(call.cell, token ?? { start: 0, end: Infinity }),
  };
}

/** Returns the normalised `role` with the department that it leaves out, so "1st Assistant" under CAMERA is "1st ac". */
function completeRole(role, { tokens }, departments) {
  const namesDepartment = tokens.some(({ meaning }) => meaning.departments && !meaning.isFlexible);
  return namesDepartment || departments.length !== 1 ? null : normalizeRole(`${role} ${departments[0]}`);
}

/** Returns the entry, if any, for `valueCell` in a table's row or column that `labelCell` heads. */
export function createCallEntry(labelCell, valueCell) {
  const token = valueCell.tokens.find(isCallToken);
  const roleSegment = createCellSegment(labelCell);
  return token
    ? [createEntry({ segments: [roleSegment], roleSegment, call: createCellSegment(valueCell, token) })]
    : [];
}

/** Drops the count, the punctuation and the list's label around a role: "PRE-CALLS: Camera" is "Camera". */
function readRoleText({ cell, tokens }) {
  const words = tokens.filter((token) => isText(token) && token.meaning.label !== 'preCall');
  const last = tokens[tokens.length - 1];
  return cell.text.slice(words[0]?.start, (last.type === 'number' ? last : words[words.length - 1])?.end);
}

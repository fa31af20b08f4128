import { countUnknownWords } from '../tokens';
import { isListedAsNonCrew } from './callLines';

/** Returns the entries of a page's `{ line, entry }` records, with the basis `guess` where a line may not be a crew call. */
export function markGuesses(records) {
  // The calls of the people under a heading outrank a time beside it.
  const outrankedHeadings = new Set(
    records.filter(({ line }) => line.heading?.call && hasName(line)).map(({ line }) => line.heading),
  );
  const jobHeadings = indexJobHeadings(records);
  return records.map(({ line, entry }) => {
    const isGuess =
      outrankedHeadings.has(line.ownHeading) ||
      isListedAsNonCrew(line) ||
      isAgencyLine(line) ||
      (entry.isInTable ? isApartFromDepartment(line, entry, jobHeadings) : !line.roleSegment);
    return isGuess ? { ...entry, basis: 'guess' } : entry;
  });
}

function hasName({ segments }) {
  return segments.some(({ tokens }) => countUnknownWords(tokens) > 0);
}

function hasTitledHeading({ heading, isInline }) {
  return !isInline && Boolean(heading) && !heading.isUntitled;
}

function namesJob({ roleSegment }) {
  const isJobWord = ({ meaning, text }) =>
    (meaning.isRole && !meaning.isAgencyRole) || (meaning.isRoleWord && text !== 'and');
  return Boolean(roleSegment?.tokens.some(isJobWord));
}

/** Maps each department to the headings under which tables list its jobs. */
function indexJobHeadings(records) {
  const headings = new Map();
  for (const { line, entry } of records) {
    if (entry.isInTable && entry.basis === 'role' && namesJob(line) && !isListedAsNonCrew(line)) {
      entry.departments.forEach((department) =>
        headings.set(department, (headings.get(department) ?? new Set()).add(line.heading)),
      );
    }
  }
  return headings;
}

/** An art director under a company's name is the agency's. */
function isAgencyLine(line) {
  const isUnderCompany = hasTitledHeading(line) && line.heading.departments.length === 0;
  return isUnderCompany && Boolean(line.roleSegment?.tokens.some(({ meaning }) => meaning.isAgencyRole));
}

/** A bare "Camera" under another heading than the camera crew's is probably a rental house. */
function isApartFromDepartment(line, { departments, headingDepartments, basis }, jobHeadings) {
  const isElsewhere = (department) =>
    !headingDepartments.includes(department) && jobHeadings.get(department)?.has(line.heading) === false;
  return (
    basis === 'role' &&
    hasTitledHeading(line) &&
    !namesJob(line) &&
    departments.length > 0 &&
    departments.every(isElsewhere)
  );
}

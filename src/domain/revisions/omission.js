import { listCandidates, listSectionDays } from './candidates';
import { getFirstDate, getFirstDayNumber } from './pdfDays';

/** Returns the stored days that the PDF leaves out and that the `replace` scope would therefore remove. */
export function findOmittedDays(sections, matches, today) {
  const pdfDays = listSectionDays(sections);
  const firstDate = getFirstDate(pdfDays);
  const firstDayNumber = getFirstDayNumber(pdfDays);
  const matchedCandidates = new Set(matches.values());
  const matchedBlockKeys = new Set([...matchedCandidates].map(({ blockKey }) => blockKey));

  const hasLowerNumber = ({ dayNumber }) => dayNumber !== null && firstDayNumber !== null && dayNumber < firstDayNumber;
  const precedesPdf = (candidate) =>
    candidate.date < firstDate && (candidate.date < today || hasLowerNumber(candidate));

  return listCandidates(sections)
    .filter(({ blockKey }) => matches.size === 0 || matchedBlockKeys.has(blockKey))
    .filter((candidate) => !matchedCandidates.has(candidate) && !precedesPdf(candidate))
    .map(({ day }) => day)
    .filter((day) => !day.isHandAdded && !day.isOmissionSettled);
}

import { normalizeLabel } from './blocks';
import { filterByExactMatch, filterBySharedDate, listCandidates, listSectionDays } from './candidates';
import { matchDays } from './matching';
import { findOmittedDays } from './omission';
import { getFirstDayNumber } from './pdfDays';

const FIRST_BLOCK_LABEL = 'block 1';

/** A PDF that would shorten the job by this many days is more likely a part of the schedule than all of it. */
const PARTIAL_SCHEDULE_MIN_NET_REMOVALS = 3;

/** Returns `replace`, `update` or `append` for a PDF of `kind` whose days are split into `sections`. */
export function getDefaultScope(kind, sections, today) {
  if (kind === 'call_sheet') return 'update';
  if (isNewBlock(sections) || isUnrelatedToCandidates(sections, today)) return 'append';
  return isPartialSchedule(sections, today) ? 'update' : 'replace';
}

/** Returns whether only the user can tell postponed days from additional ones. */
export function isScopeAmbiguous(kind, sections, today) {
  const pdfDays = listSectionDays(sections);
  const identifyingField = kind === 'call_sheet' ? 'dayNumber' : 'block';
  if (pdfDays.some((day) => !day.isAdvance && day[identifyingField] !== null)) return false;

  const candidates = listCandidates(sections);
  const storedDates = new Set(candidates.flatMap(({ dates }) => dates));
  const hasNewDate = pdfDays.some(({ date }) => !storedDates.has(date));
  const sharesUpcomingDate = filterBySharedDate(candidates, pdfDays).some(({ date }) => date >= today);
  return candidates.length > 0 && hasNewDate && !sharesUpcomingDate;
}

function isNewBlock(sections) {
  const labelledSections = sections.filter(({ pdfDays }) => pdfDays[0].block !== null);
  const hasExactMatch = sections.some(({ pdfDays, candidates }) => filterByExactMatch(candidates, pdfDays).length > 0);
  return labelledSections.length > 0 && !hasExactMatch && labelledSections.every(hasNewLabel);
}

/** "Block 1" is never new: the days stored without a label are that block. */
function hasNewLabel({ pdfDays, candidates }) {
  const label = normalizeLabel(pdfDays[0].block);
  return label !== FIRST_BLOCK_LABEL && candidates.every(({ day }) => normalizeLabel(day.block) !== label);
}

function isUnrelatedToCandidates(sections, today) {
  const pdfDays = listSectionDays(sections);
  const candidates = listCandidates(sections);
  const firstDayNumber = getFirstDayNumber(pdfDays);
  const isFirstDayUpcoming =
    firstDayNumber !== null &&
    candidates.some(({ date, dayNumbers }) => date >= today && dayNumbers.includes(firstDayNumber));
  return filterBySharedDate(candidates, pdfDays).length === 0 && !isFirstDayUpcoming;
}

function isPartialSchedule(sections, today) {
  const matches = matchDays(sections, 'replace', today);
  const addedCount = listSectionDays(sections).length - matches.size;
  return findOmittedDays(sections, matches, today).length - addedCount >= PARTIAL_SCHEDULE_MIN_NET_REMOVALS;
}

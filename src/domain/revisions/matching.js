import { memoize, sortBy } from 'es-toolkit';
import { getExactKey } from './candidates';
import { countDaysApart } from './dateDistance';
import { groupByEachKey } from './groupByEachKey';

/** A pass pairs a PDF day with a candidate that has its key. A null key matches nothing. */
function createPasses(scope, today) {
  return [
    { getKey: getExactKey, listKeys: (candidate) => candidate.exactKeys },
    { getKey: (pdfDay) => pdfDay.date, listKeys: (candidate) => candidate.dates },
    {
      getKey: (pdfDay) => (pdfDay.isAdvance ? null : pdfDay.dayNumber),
      listKeys: (candidate) => (scope === 'update' && candidate.date < today ? [] : candidate.dayNumbers),
    },
  ];
}

/** Pairs the PDF's days with candidates, one to one. Returns a map from PDF day to candidate. */
export function matchDays(sections, scope, today) {
  const matches = new Map();
  if (scope === 'append') return matches;

  const matchedCandidates = new Set();
  for (const { getKey, listKeys } of createPasses(scope, today)) {
    const getIndex = memoize((candidates) => groupByEachKey(candidates, listKeys));
    for (const { pdfDays, candidates } of sections) {
      for (const pdfDay of pdfDays.filter((day) => !matches.has(day) && getKey(day) !== null)) {
        const availableCandidates = (getIndex(candidates).get(getKey(pdfDay)) ?? []).filter(
          (candidate) => !matchedCandidates.has(candidate),
        );
        if (availableCandidates.length === 0) continue;
        const candidate = selectBestCandidate(availableCandidates, pdfDay);
        matches.set(pdfDay, candidate);
        matchedCandidates.add(candidate);
      }
    }
  }
  return matches;
}

function selectBestCandidate(candidates, pdfDay) {
  return sortBy(candidates, [({ day }) => Number(day.isDeleted), ({ date }) => countDaysApart(date, pdfDay.date)])[0];
}

import { isEqual, orderBy } from 'es-toolkit';
import { createCandidates, filterByExactMatch, filterBySharedDate } from './candidates';
import { countDaysApart, findNearestByDate } from './dateDistance';

/** The next block of a production usually starts within this many days of the previous one. */
const MAX_DISTANCE_DAYS = 21;

/** Returns the production whose dates fit `extractedDays` best, or null when none fits or two fit equally. */
export function findFittingProduction(productions, extractedDays) {
  const fits = productions
    .filter(({ days }) => days.length > 0)
    .map((production) => ({ production, fit: measureFit(production, extractedDays) }))
    .filter(({ fit }) => fit.distance <= MAX_DISTANCE_DAYS);
  const [best, secondBest] = orderBy(
    fits,
    [({ fit }) => fit.exactMatchCount, ({ fit }) => fit.sharedDateCount, ({ fit }) => fit.distance],
    ['desc', 'desc', 'asc'],
  );
  return best && !isEqual(best.fit, secondBest?.fit) ? best.production : null;
}

function measureFit(production, extractedDays) {
  const candidates = createCandidates(production.days);
  const distances = extractedDays.map(({ date }) => countDaysApart(date, findNearestByDate(candidates, date).date));
  return {
    exactMatchCount: filterByExactMatch(candidates, extractedDays).length,
    sharedDateCount: filterBySharedDate(candidates, extractedDays).length,
    distance: Math.min(...distances),
  };
}

import { partition, sortBy } from 'es-toolkit';

function createDayRow(dayChange) {
  return { key: dayChange.dayId, dayChange };
}

/** Marks the ends of a card, and puts `sectionLabel` on its first row. */
function createCard(rows, sectionLabel = null) {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
    sectionLabel: index === 0 ? sectionLabel : null,
  }));
}

/** Returns a preview's rows: conflicts, shifted runs, date changes, field changes, then days that the user is not on. */
export function buildChangeRows({ dayChanges, shiftedRuns }, expandedRunIds) {
  const [conflictChanges, plainChanges] = partition(dayChanges, (change) => change.conflicts.length > 0);
  const [skippedChanges, listedChanges] = partition(plainChanges, (change) => change.kind === 'skipped');
  const runIdByDayId = new Map(shiftedRuns.flatMap((run) => run.dayIds.map((dayId) => [dayId, run.id])));
  const listChangesOf = (runId) => listedChanges.filter((change) => runIdByDayId.get(change.dayId) === runId);

  const runCards = shiftedRuns.flatMap((run) => {
    const runChanges = listChangesOf(run.id);
    const dayRows = expandedRunIds.includes(run.id) ? runChanges.map(createDayRow) : [];
    return createCard([{ key: `run-${run.id}`, run: { ...run, dayChanges: runChanges } }, ...dayRows]);
  });
  const otherChanges = sortBy(listChangesOf(undefined), [({ kind }) => Number(kind === 'changed')]);
  return [
    ...conflictChanges.map(createDayRow),
    ...runCards,
    ...createCard(otherChanges.map(createDayRow)),
    ...createCard(skippedChanges.map(createDayRow), 'Not in your calendar'),
  ];
}

import { isEqual } from 'es-toolkit';

export function getCurrentRevision(production) {
  return production.revisions.find(({ id }) => id === production.currentRevisionId) ?? null;
}

/** A nightly call sheet does not supersede the schedule, so it is current only where no schedule was imported. */
export function selectCurrentRevisionId(revisions) {
  return (revisions.findLast(({ kind }) => kind === 'schedule') ?? revisions.at(-1))?.id ?? null;
}

export function canUndoRevision(production) {
  return production.undoSnapshot !== null;
}

/** Returns `added`, `moved` or `changed` by day ID, for the days that the latest import touched. */
export function getLatestChangeKinds(production) {
  const latestRevisionId = production.revisions.at(-1)?.id;
  const changes = production.changeLog.findLast(({ revisionId }) => revisionId === latestRevisionId)?.changes ?? [];
  const changeKinds = {};
  for (const { kind, dayId } of changes) {
    if (kind === 'added' || kind === 'moved') changeKinds[dayId] = kind;
    if (kind === 'field') changeKinds[dayId] ??= 'changed';
  }
  return changeKinds;
}

/** Returns the latest import of the file with `fileHash` and whether these settings differ from its own, or null. */
export function findEarlierImport(production, { fileHash, ...settings }) {
  const revision = production.revisions.findLast((candidate) => candidate.fileHash === fileHash);
  if (!revision) return null;
  return { revision, canReadAgain: !isEqual(normalizeSettings(revision), normalizeSettings(settings)) };
}

function normalizeSettings({ mode, department, matchTerms }) {
  return { mode, department, matchTerms: matchTerms.map((term) => term.toLowerCase()).sort() };
}

import { pick } from 'es-toolkit';
import { selectCurrentRevisionId } from './history';
import { createUndoSnapshot } from './undo';

/**
 * Returns `production` with `preview` applied and recorded. `importRecord` is the part of the ScheduleRevision that
 * describes the file and its reading. A first import revises nothing, so it has no change log entry and no undo.
 */
export function applyRevision(production, preview, importRecord) {
  const revision = {
    ...importRecord,
    productionId: production.id,
    ...pick(preview, ['kind', 'colour', 'colourName', 'issueDate', 'importScope', 'blockKeys']),
  };
  const revisions = [...production.revisions, revision];
  const nextProduction = {
    ...production,
    days: preview.storedDays,
    revisions,
    currentRevisionId: selectCurrentRevisionId(revisions),
  };
  if (preview.isFirstImport) return nextProduction;

  const entry = {
    id: revision.id,
    productionId: production.id,
    revisionId: revision.id,
    source: 'revision',
    createdAt: revision.importedAt,
    changes: preview.changes,
  };
  return {
    ...nextProduction,
    changeLog: [...production.changeLog, entry],
    undoSnapshot: createUndoSnapshot(revision.id, production.days, nextProduction.days),
  };
}

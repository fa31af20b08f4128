import { pick } from 'es-toolkit';
import { AppError } from '../../domain/AppError';
import { createSyncResult } from '../../domain/calendar/syncReport';
import { canSyncProduction } from '../../domain/entitlement';
import { applyRevision } from '../../domain/revisions/applyRevision';
import { createPreview } from '../../domain/revisions/preview';
import { updateProduction } from '../persistence';
import { syncProduction } from '../syncProduction';
import { discardImport } from './fileActions';
import { getSession, updateSession } from './session';

/**
 * Applies the preview in one stored write, syncs the calendar and ends the import. Resolves to the SyncResult.
 * Without an entitlement, or when the write fails (which rejects), the preview stays open with the user's choices.
 */
export async function confirmImport(context) {
  const session = getSession(context);
  if (session?.status === 'applying') return session.confirmation;
  if (session?.status !== 'ready') return createSyncResult();
  if (!session.preview.canConfirm) throw new AppError('import_incomplete', 'preview.canConfirm is false');
  if (!canSyncProduction({ ...context.getState(), now: context.services.clock.getNow() }, session.productionId)) {
    return createSyncResult({ error: 'subscription_required' });
  }

  const confirmation = applyImport(context, session);
  updateSession(context, { status: 'applying', confirmation });
  return confirmation;
}

async function applyImport(context, session) {
  // A PDF from another app can replace the session meanwhile.
  const isSessionCurrent = () => getSession(context)?.schedule === session.schedule;
  try {
    await updateProduction(context, session.productionId, (production) => applySession(context, session, production));
  } catch (error) {
    if (isSessionCurrent()) updateSession(context, { status: 'ready', confirmation: null });
    throw error;
  }

  const syncResult = await syncProduction(context, session.productionId);
  if (isSessionCurrent()) await discardImport(context);
  return syncResult;
}

/** Recomputes the preview from `production`, so that a change stored since it was shown is not overwritten. */
function applySession(context, session, production) {
  const { clock, crypto } = context.services;
  const preview = createPreview({ production, ...pick(session, ['schedule', 'choices', 'today']) });
  if (!session.reading) return { ...production, days: preview.storedDays, undoSnapshot: null };

  return applyRevision(production, preview, {
    id: crypto.createId(),
    importedAt: clock.getNow().toISOString(),
    fileName: session.file.name,
    pageCount: session.file.pageCount,
    ...pick(session, ['fileHash', 'mode']),
    ...pick(session.reading.options, ['department', 'matchTerms']),
  });
}

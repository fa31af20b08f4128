import { AppError } from '../../domain/AppError';
import { findEarlierImport } from '../../domain/revisions/history';
import { EMPTY_SCHEDULE } from '../../domain/revisions/pdfDays';
import { inspectFile } from './readFile';
import { buildSchedule, createReading, validateSchedule } from './reading';
import {
  EMPTY_PREVIEW_STATE,
  createPreviewState,
  getSession,
  getSessionProduction,
  runOperation,
  updateSession,
} from './session';

/** Resolves to whether a preview is ready. A failure goes to `importSession.error`, and the file stays chosen. */
export async function readImportFile(context, { mode, isReread = false }) {
  const session = getSession(context);
  if (!session?.file || !getSessionProduction(context) || !['idle', 'ready'].includes(session.status)) return false;

  return runOperation(context, { ...EMPTY_PREVIEW_STATE, status: 'reading', mode, error: null }, async (operation) => {
    const fileHash = await inspectFile(context, operation);
    rejectRepeatedImport(context, { fileHash, mode, isReread });
    const reading = await createReading(context, operation, mode);
    const schedule = buildSchedule(context, reading);
    validateSchedule(schedule, mode);
    return { reading, ...createPreviewState(context, schedule) };
  });
}

export function cancelReading(context) {
  const session = getSession(context);
  if (session?.status !== 'reading') return;
  session.abortController.abort();
  updateSession(context, { status: 'idle', progress: null, abortController: null });
}

export function dismissImportError(context) {
  updateSession(context, { error: null });
}

/** Opens a preview with no PDF days, to which the user adds days by hand. It records no revision. */
export function startManualImport(context) {
  cancelReading(context);
  updateSession(context, { error: null, reading: null, ...createPreviewState(context, EMPTY_SCHEDULE) });
}

function rejectRepeatedImport(context, { fileHash, mode, isReread }) {
  const { department, matchTerms } = context.getState().profile;
  const earlierImport = findEarlierImport(getSessionProduction(context), { fileHash, mode, department, matchTerms });
  if (earlierImport && !(isReread && earlierImport.canReadAgain)) {
    throw new AppError('already_imported', `fileHash=${fileHash} is already recorded`, earlierImport);
  }
}

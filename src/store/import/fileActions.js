import { findFittingProduction } from '../../domain/revisions/productionFit';
import { inspectFile } from './readFile';
import { buildSchedule, createReading } from './reading';
import {
  EMPTY_FILE_STATE,
  EMPTY_PREVIEW_STATE,
  createSession,
  getSession,
  runOperation,
  throwIfAborted,
  updateSession,
} from './session';

/** Opens an import for `productionId`, in place of any other. */
export function startImport(context, productionId) {
  return replaceSession(context, createSession(productionId));
}

/** Ends the import, stores nothing and removes the cached copy of the PDF. */
export function discardImport(context) {
  return replaceSession(context, null);
}

/** Opens the system's picker and checks the chosen file. Cancelling the picker keeps the previous file. */
export async function pickImportFile(context) {
  const status = getSession(context)?.status;
  if (status !== 'idle' && status !== 'ready') return;

  await runOperation(context, { status: 'picking' }, async (operation) => {
    const file = await context.services.documents.pickPdf();
    if (!file) return { status };
    await setSessionFile(context, operation, file);
    return {};
  });
}

/** Starts an import of a PDF from another app. Reads it in Basic to preselect the production whose dates fit. */
export async function receiveImportFile(context, url) {
  const previousCopyRemoval = startImport(context, null);
  await runOperation(context, { status: 'reading' }, async (operation) => {
    await setSessionFile(context, operation, await context.services.documents.copyIncomingPdf(url));
    const { days } = buildSchedule(context, await createReading(context, operation, 'basic'));
    const production = findFittingProduction(Object.values(context.getState().productions), days);
    return { productionId: getSession(context).productionId ?? production?.id ?? null };
  });
  await previousCopyRemoval;
}

export function setImportProduction(context, productionId) {
  const { status, error } = getSession(context);
  if (status === 'applying') return;
  updateSession(context, {
    ...EMPTY_PREVIEW_STATE,
    productionId,
    status: status === 'ready' ? 'idle' : status,
    // Every other error is about the file, whichever production it is for.
    error: error?.code === 'already_imported' ? null : error,
  });
}

async function replaceSession(context, nextSession) {
  const session = getSession(context);
  session?.abortController?.abort();
  context.setState({ importSession: nextSession });
  if (session?.file) await context.services.documents.removeCopy(session.file);
}

/** Makes the cached copy `file` the session's file, and removes whichever copy is then unused. */
async function setSessionFile(context, operation, file) {
  const unusedFile = operation.signal.aborted ? file : getSession(context).file;
  operation.updateIfActive({
    ...EMPTY_FILE_STATE,
    ...EMPTY_PREVIEW_STATE,
    file: { ...file, pageCount: null },
    error: null,
  });
  if (unusedFile) await context.services.documents.removeCopy(unusedFile);
  throwIfAborted(operation.signal);
  await inspectFile(context, operation);
}

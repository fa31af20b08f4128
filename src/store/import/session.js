import { AppError } from '../../domain/AppError';
import { DEFAULT_CHOICES } from '../../domain/revisions/choices';
import { createPreview } from '../../domain/revisions/preview';
import { getLocalDate } from '../../domain/time';

// An import lives in `state.importSession` alone until Confirm, so cancelling it leaves nothing behind.

/** What is known about the chosen file. Pages and the server's answer are kept, so that neither is obtained twice. */
export const EMPTY_FILE_STATE = { file: null, fileHash: null, parsedPages: null, serverResult: null };
export const EMPTY_PREVIEW_STATE = { preview: null, reading: null, schedule: null, choices: null, today: null };

export function createSession(productionId) {
  return {
    productionId,
    status: 'idle',
    mode: 'basic',
    progress: null,
    error: null,
    abortController: null,
    confirmation: null,
    ...EMPTY_FILE_STATE,
    ...EMPTY_PREVIEW_STATE,
  };
}

export function getSession(context) {
  return context.getState().importSession;
}

export function updateSession(context, changes) {
  const session = getSession(context);
  if (session) context.setState({ importSession: { ...session, ...changes } });
}

export function getSessionProduction(context) {
  return context.getState().productions[getSession(context).productionId];
}

/** Returns today's date in the production's time zone, or in the device's before its first import. */
export function getToday(context) {
  const { clock, device } = context.services;
  return getLocalDate(clock.getNow(), getSessionProduction(context)?.timeZone ?? device.getTimeZone());
}

/** Returns the session properties that show the preview of `schedule`. */
export function createPreviewState(context, schedule, choices = DEFAULT_CHOICES) {
  const today = getToday(context);
  const preview = createPreview({ production: getSessionProduction(context), schedule, choices, today });
  return { status: 'ready', schedule, choices, today, preview };
}

/**
 * Runs `operation({ signal, updateIfActive })` as the session's one background task, with `startChanges` in force
 * meanwhile. It resolves to its session changes; a failure becomes `session.error`. After an abort, nothing that it
 * does reaches the session. Resolves to whether it succeeded.
 */
export async function runOperation(context, startChanges, operation) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const updateIfActive = (changes) => {
    if (!signal.aborted) updateSession(context, changes);
  };
  const endChanges = { status: 'idle', progress: null, abortController: null };

  updateSession(context, { ...startChanges, abortController });
  try {
    updateIfActive({ ...endChanges, ...(await operation({ signal, updateIfActive })) });
    return !signal.aborted;
  } catch (error) {
    updateIfActive({ ...endChanges, error: describeError(error) });
    return false;
  }
}

export function throwIfAborted(signal) {
  if (signal.aborted) throw new AppError('cancelled', 'The import operation was aborted');
}

function describeError(error) {
  return error instanceof AppError
    ? { code: error.code, ...error.details }
    : { code: 'unexpected', message: error.message };
}

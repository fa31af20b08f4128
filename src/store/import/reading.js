import { AppError } from '../../domain/AppError';
import { assignDayIds } from '../../domain/revisions/pdfDays';
import { extractSchedule } from '../../extraction';
import { mergeSchedules } from '../../extraction/mergeSchedules';
import { readAdvanced } from './readAdvanced';
import { readTextLayer } from './readFile';
import { getSession, getToday } from './session';

/** Resolves to a reading of the session's file: all that `buildSchedule` needs, in either date order. */
export async function createReading(context, operation, mode) {
  const { department, matchTerms } = context.getState().profile;
  const options = {
    department,
    matchTerms,
    today: getToday(context),
    locale: context.services.device.getLocale(),
    fileName: getSession(context).file.name,
  };
  return mode === 'advanced'
    ? { options, ...(await readAdvanced(context, operation, { department, matchTerms })) }
    : { options, serverResponse: null, pages: await readTextLayer(context, operation) };
}

/** Returns the Schedule of `reading`, with day IDs. Days of the session's current schedule keep theirs. */
export function buildSchedule(context, { options, pages, serverResponse }, dateOrder) {
  const basicSchedule = extractSchedule(pages, { ...options, dateOrder });
  const schedule = serverResponse ? mergeSchedules(basicSchedule, serverResponse) : basicSchedule;
  return assignDayIds(schedule, context.services.crypto.createId, getSession(context).schedule);
}

/** Throws the error that says why `schedule` cannot be imported, and so whether Advanced would help. */
export function validateSchedule({ days, hasText, isDayOutOfDays }, mode) {
  if (mode === 'basic' && !hasText) throw new AppError('no_text_layer', 'The PDF has no text layer');
  if (mode === 'basic' && isDayOutOfDays) throw new AppError('needs_advanced', 'The PDF is a Day Out of Days');
  if (days.length === 0) throw new AppError('no_days_found', `mode=${mode} found no dated shoot day`);
}

import { MAX_FILE_MEGABYTES, MAX_PAGE_COUNT } from '../constants/limits';

/** By error code: what happened, and the next step. */
const ERROR_TEXTS = {
  not_pdf: ['This isn’t a PDF', 'Ask production for the PDF version, or export the file as a PDF.'],
  corrupt_pdf: [
    'This PDF is damaged',
    'It may not have finished downloading. Download it again, then choose the new copy.',
  ],
  encrypted: [
    'This PDF needs a password',
    'Open it with its password and save an unlocked copy, or ask production for one.',
  ],
  file_too_large: [
    `This file is over ${MAX_FILE_MEGABYTES} MB`,
    'Ask for the one-liner, or save a copy without maps and photos.',
  ],
  too_many_pages: [
    `This PDF has over ${MAX_PAGE_COUNT} pages`,
    'Ask for the one-liner, or save only the pages that you need.',
  ],
  too_much_content: [
    'There’s too much in this PDF',
    'It holds far more than a schedule does. Save only the schedule pages and choose that copy.',
  ],
  file_unreadable: ['Couldn’t open this file', 'Save it to this phone first, then choose it again.'],
  no_text_layer: ['This looks like a scan; try Advanced', 'Its pages are pictures, which Basic can’t read.'],
  needs_advanced: ['This is a Day Out of Days; try Advanced', 'Its days run across columns, which Basic can’t read.'],
  no_days_found: [
    'No shoot days found',
    'Check that this is a schedule or call sheet with dates on it. You can also add the days yourself.',
  ],
  already_imported: ['Already imported', 'You’ve imported this exact file before, so nothing has changed.'],
  offline: ['Needs a connection', 'Try again when you have signal. Basic works offline.'],
  timeout: ['Taking too long, try again', 'A read that doesn’t finish isn’t counted.'],
  subscription_required: ['This needs Callslate Pro', 'Subscribe to carry on.'],
  allowance_used: ['No Advanced extractions left', 'Basic is still unlimited.'],
  scan_too_long: ['This scan is too long', 'Save only the pages that you need and choose that copy.'],
  server_busy: ['Advanced is busy right now', 'Try again in a minute. This one wasn’t counted.'],
  server_error: [
    'Advanced couldn’t finish',
    'Something went wrong on our side, so this one wasn’t counted. Try again.',
  ],
  calendar_permission_denied: [
    'Calendar access is off',
    'Your days are saved. Allow full calendar access and they’ll sync.',
  ],
  calendar_missing: ['Can’t find the calendar', 'Your days are saved. Choose a calendar and they’ll sync.'],
  calendar_write_failed: ['The calendar isn’t up to date', 'Your days are saved. Re-sync to finish writing them.'],
  calendar_create_refused: [
    'Couldn’t create “Shoots”',
    'Your calendar accounts don’t allow new calendars. Choose one that you already have.',
  ],
  storage_unreadable: [
    'Couldn’t open your productions',
    'Nothing has been changed or deleted. Try again, or restart your phone.',
  ],
  storage_newer_version: [
    'Update Callslate',
    'Your productions were saved by a newer version. They’re safe, and will open once you update.',
  ],
  storage_write_failed: [
    'Couldn’t save',
    'Nothing was changed. Free up some space on your phone or delete an old production, then try again.',
  ],
  storage_value_too_large: ['This production is full', 'Nothing was changed. Add the next block as a new production.'],
};

const UNEXPECTED_ERROR_TEXT = ['Something went wrong', 'Your productions are safe. Try again.'];

/** Returns { title, message } for an `AppError` code. */
export function describeError(code) {
  const [title, message] = ERROR_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT;
  return { title, message };
}

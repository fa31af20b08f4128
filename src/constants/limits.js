export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PAGE_COUNT = 60;
export const MAX_PRODUCTION_NAME_LENGTH = 80;
export const MAX_SOURCE_TEXT_LENGTH = 120;

/** A field at or below this confidence is flagged for the user to check. */
export const LOW_CONFIDENCE = 0.5;

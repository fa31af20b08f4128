import { sumBy } from 'es-toolkit';

import { AppError } from '../../domain/AppError';

/** A dense call sheet has about 6,000 characters on a page. */
const MAX_PAGE_CHARACTER_COUNT = 50_000;
const MAX_DOCUMENT_CHARACTER_COUNT = 1_000_000;
const MAX_INFLATED_BYTE_COUNT = 32 * 1024 * 1024;

export function validateInflatedByteCount(inflatedByteCount) {
  validateCount('inflatedByteCount', inflatedByteCount, MAX_INFLATED_BYTE_COUNT);
}

/** Returns `countCharacters(pageNumber, textRuns)`, which throws `too_much_content` once a total passes its limit. */
export function createCharacterCounter() {
  const countsByPageNumber = {};
  let documentCount = 0;

  return function countCharacters(pageNumber, textRuns) {
    const characterCount = sumBy(textRuns, (textRun) => textRun.str.length);
    countsByPageNumber[pageNumber] = (countsByPageNumber[pageNumber] ?? 0) + characterCount;
    documentCount += characterCount;
    validateCount('pageCharacterCount', countsByPageNumber[pageNumber], MAX_PAGE_CHARACTER_COUNT);
    validateCount('documentCharacterCount', documentCount, MAX_DOCUMENT_CHARACTER_COUNT);
  };
}

function validateCount(name, count, maxCount) {
  if (count > maxCount) {
    throw new AppError('too_much_content', `${name}=${count} exceeds maxCount=${maxCount}`);
  }
}

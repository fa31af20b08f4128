import { sumBy } from 'es-toolkit';
import { Unzlib } from 'fflate';

import { AppError } from '../../domain/AppError';
import { findContentStreams } from './findContentStreams';
import { createTimeSlicer } from './timeSlice';

/** A dense call sheet has about 6,000 characters on a page. */
const MAX_PAGE_CHARACTER_COUNT = 50_000;
const MAX_DOCUMENT_CHARACTER_COUNT = 1_000_000;
const MAX_INFLATED_BYTE_COUNT = 32 * 1024 * 1024;

/** Deflate expands at most about 1,000 times, so one chunk inflates to no more than 2 MB. */
const CHUNK_BYTE_COUNT = 2048;

/**
 * Rejects with `too_much_content` when the content of the PDF `bytes` inflates past MAX_INFLATED_BYTE_COUNT.
 * pdf.js inflates a whole stream into memory and has no limit of its own, so this runs first and keeps no output.
 * `onChunk` is called after each chunk, and stops the check by throwing.
 */
export async function validateInflatedSize(bytes, onChunk) {
  const yieldWhenDue = createTimeSlicer();
  let inflatedByteCount = 0;
  for (const stream of findContentStreams(bytes)) {
    const inflater = new Unzlib((inflatedBytes) => {
      inflatedByteCount += inflatedBytes.length;
    });
    for (let offset = 0; offset < stream.length; offset += CHUNK_BYTE_COUNT) {
      try {
        inflater.push(stream.subarray(offset, offset + CHUNK_BYTE_COUNT));
      } catch {
        // The stream is not plain deflate data: it is uncompressed, encrypted, otherwise encoded or damaged.
        break;
      }
      validateCount('inflatedByteCount', inflatedByteCount, MAX_INFLATED_BYTE_COUNT);
      await yieldWhenDue();
      onChunk();
    }
  }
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

import { AppError } from '../../domain/AppError';

const HEADER_MARKER = '%PDF-';
const END_MARKER = '%%EOF';

/** Mail and web servers can add bytes before the header, and padding after the end marker. */
const HEADER_SEARCH_BYTE_COUNT = 1024;
const END_SEARCH_BYTE_COUNT = 32 * 1024;

/** Matches the start of an object, such as `12 0 obj`. */
const OBJECT_START_PATTERN = /\d \d obj/;

/**
 * Throws `not_pdf` when `bytes` lacks the PDF header, and `corrupt_pdf` when it is truncated. pdf.js can open part of
 * an interrupted download without an error, and the missing pages would then look like cancelled days.
 */
export function validateFileMarkers(bytes) {
  const leadingText = String.fromCharCode.apply(null, bytes.subarray(0, HEADER_SEARCH_BYTE_COUNT));
  if (!leadingText.includes(HEADER_MARKER)) {
    throw new AppError('not_pdf', `No ${HEADER_MARKER} marker in the first ${HEADER_SEARCH_BYTE_COUNT} bytes`);
  }
  const trailingText = String.fromCharCode.apply(null, bytes.subarray(-END_SEARCH_BYTE_COUNT));
  const endIndex = trailingText.lastIndexOf(END_MARKER);
  if (endIndex === -1 || OBJECT_START_PATTERN.test(trailingText.slice(endIndex))) {
    throw new AppError('corrupt_pdf', `No ${END_MARKER} marker follows the last object`);
  }
}

import { AppError } from '../../domain/AppError';

const STREAM_KEYWORD = 'stream';
const END_KEYWORD = 'endstream';

/** How far before its data a stream's dictionary is read. An image's can hold a long inline palette. */
const MAX_DICTIONARY_LENGTH = 4096;
const MAX_LINE_END_LENGTH = 8;

const DICTIONARY_END_PATTERN = />>\s*$/;
const LINE_END_PATTERN = /^ *(?:\r\n?|\n)/;

/** Matches `/Length 512`, but not the reference `/Length 12 0 R`. */
const DIRECT_LENGTH_PATTERN = /\/Length\s+(\d+)\s*[/>]/;

/** Matches an image, a font program (`/Subtype /Type1C`, `/Length1 9000`), an attachment or a colour profile. */
const NON_CONTENT_PATTERN =
  /\/Subtype\s*\/(Image|Type1C|CIDFontType0C|OpenType)\b|\/(Length1|EmbeddedFile|Alternate)\b/;

/**
 * Returns `{ dictionary, data }` for each stream in the PDF `bytes` that text can depend on: the source of its
 * dictionary, and its still-encoded data. Throws `corrupt_pdf` for a stream that has lost its start.
 */
export function findContentStreams(bytes) {
  const streams = [];
  let previousEndIndex = 0;
  let keywordIndex = findKeyword(bytes, STREAM_KEYWORD, 0);
  while (keywordIndex < bytes.length) {
    const dictionary = readDictionary(bytes.subarray(previousEndIndex, keywordIndex));
    let searchIndex = keywordIndex + STREAM_KEYWORD.length;
    const lineEnd = LINE_END_PATTERN.exec(readText(bytes, searchIndex, MAX_LINE_END_LENGTH))?.[0];
    if (lineEnd && DICTIONARY_END_PATTERN.test(dictionary)) {
      const startIndex = searchIndex + lineEnd.length;
      const endIndex = findDataEnd(bytes, startIndex, dictionary);
      streams.push({ dictionary, data: bytes.subarray(startIndex, endIndex) });
      previousEndIndex = endIndex + END_KEYWORD.length;
      searchIndex = previousEndIndex;
    } else if (lineEnd && dictionary.endsWith('end')) {
      throw new AppError('corrupt_pdf', `${END_KEYWORD} before offset=${searchIndex} closes no stream`);
    }
    keywordIndex = findKeyword(bytes, STREAM_KEYWORD, searchIndex);
  }
  return streams.filter(({ dictionary }) => !NON_CONTENT_PATTERN.test(dictionary));
}

function readDictionary(precedingBytes) {
  const text = String.fromCharCode.apply(null, precedingBytes.subarray(-MAX_DICTIONARY_LENGTH));
  return text.slice(text.lastIndexOf(' obj') + 1);
}

/** Some programs write a wrong /Length, so it counts only when the end keyword follows it. */
function findDataEnd(bytes, startIndex, dictionary) {
  const declaredEndIndex = startIndex + Number(DIRECT_LENGTH_PATTERN.exec(dictionary)?.[1] ?? 0);
  const followingText = readText(bytes, declaredEndIndex, MAX_LINE_END_LENGTH + END_KEYWORD.length);
  return findKeyword(bytes, END_KEYWORD, followingText.includes(END_KEYWORD) ? declaredEndIndex : startIndex);
}

function readText(bytes, startIndex, length) {
  return String.fromCharCode.apply(null, bytes.subarray(startIndex, startIndex + length));
}

/** Returns the index of the first `keyword` at or after `startIndex`, or `bytes.length` when there is none. */
function findKeyword(bytes, keyword, startIndex) {
  const firstCode = keyword.charCodeAt(0);
  const secondCode = keyword.charCodeAt(1);
  for (let index = bytes.indexOf(firstCode, startIndex); index !== -1; index = bytes.indexOf(firstCode, index + 1)) {
    if (bytes[index + 1] === secondCode && readText(bytes, index, keyword.length) === keyword) {
      return index;
    }
  }
  return bytes.length;
}

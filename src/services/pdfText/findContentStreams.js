const STREAM_KEYWORD = 'stream';
const END_KEYWORD = 'endstream';
const CARRIAGE_RETURN = 13;

/** How far before its data a stream's dictionary is read. An image's can hold a long inline palette. */
const MAX_DICTIONARY_LENGTH = 4096;

/** Matches `/Length 512`, but not the reference `/Length 12 0 R`. */
const DIRECT_LENGTH_PATTERN = /\/Length\s+(\d+)\s*[/>]/;

/** Matches `/Subtype /Image`, `/Subtype /Type1C` or a font program's `/Length1 9000`. */
const IMAGE_OR_FONT_PATTERN = /\/Subtype\s*\/(Image|Type1C|CIDFontType0C|OpenType)\b|\/Length1\s/;

/** Returns the still-encoded data of each stream in the PDF `bytes`, apart from images and font programs. */
export function findContentStreams(bytes) {
  const streams = [];
  let searchIndex = 0;
  let keywordIndex = findKeyword(bytes, STREAM_KEYWORD, searchIndex);
  while (keywordIndex < bytes.length) {
    const dictionary = readDictionary(bytes.subarray(searchIndex, keywordIndex));
    const lineEndIndex = keywordIndex + STREAM_KEYWORD.length;
    const startIndex = lineEndIndex + (bytes[lineEndIndex] === CARRIAGE_RETURN ? 2 : 1);
    const declaredLength = Number(DIRECT_LENGTH_PATTERN.exec(dictionary)?.[1] ?? 0);
    const endIndex = findKeyword(bytes, END_KEYWORD, startIndex + declaredLength);
    if (!IMAGE_OR_FONT_PATTERN.test(dictionary)) {
      streams.push(bytes.subarray(startIndex, endIndex));
    }
    searchIndex = endIndex + END_KEYWORD.length;
    keywordIndex = findKeyword(bytes, STREAM_KEYWORD, searchIndex);
  }
  return streams;
}

function readDictionary(precedingBytes) {
  const text = String.fromCharCode.apply(null, precedingBytes.subarray(-MAX_DICTIONARY_LENGTH));
  return text.slice(text.lastIndexOf(' obj') + 1);
}

/** Returns the index of the first `keyword` at or after `startIndex`, or `bytes.length` when there is none. */
function findKeyword(bytes, keyword, startIndex) {
  const codes = Array.from(keyword, (character) => character.charCodeAt(0));
  const isKeywordAt = (index) => codes.every((code, offset) => bytes[index + offset] === code);
  let index = bytes.indexOf(codes[0], startIndex);
  while (index !== -1 && !isKeywordAt(index)) {
    index = bytes.indexOf(codes[0], index + 1);
  }
  return index === -1 ? bytes.length : index;
}

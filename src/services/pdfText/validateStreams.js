import { Inflate } from 'fflate';

import { AppError } from '../../domain/AppError';
import { validateInflatedByteCount } from './contentLimits';
import { findContentStreams } from './findContentStreams';
import { decodeAscii85, INITIAL_ADLER32, updateAdler32 } from './streamCodecs';
import { createTimeSlicer } from './timeSlice';

const ASCII85_PATTERN = /\/Filter[\s[]*\/ASCII85Decode/;

/** Matches `/Filter /FlateDecode` and `/Filter [/ASCII85Decode /FlateDecode]`. */
const FLATE_PATTERN = /\/Filter[\s[]*(?:\/ASCII85Decode\s*)?\/FlateDecode/;

/** Deflate expands at most about 1,000 times, so one chunk inflates to no more than 8 MB. */
const CHUNK_LENGTH = 8192;

const ZLIB_HEADER_LENGTH = 2;
const CHECKSUM_LENGTH = 4;

/** Ends the data of a compressor that was flushed but never closed, which leaves no checksum. */
const FLUSH_MARKER = 0x0000ffff;
const MAX_LINE_END_LENGTH = 2;

/**
 * Inflates the content of the unencrypted PDF `bytes`, keeping no output. Rejects with `corrupt_pdf` when a stream is
 * damaged, because pdf.js returns the text before the damage as if it were the whole page; and with `too_much_content`
 * past the size limit, because pdf.js has none. `onChunk` is called after each chunk, and stops the check by throwing.
 */
export async function validateStreams(bytes, onChunk) {
  const inflateData = createInflater(onChunk);
  for (const { dictionary, data } of findContentStreams(bytes)) {
    const zlibData = ASCII85_PATTERN.test(dictionary) ? decodeAscii85(data) : data;
    // Every stream is tried, so that the size limit holds however its filter is spelled.
    if (!(await isZlibIntact(zlibData, inflateData)) && FLATE_PATTERN.test(dictionary)) {
      throw new AppError('corrupt_pdf', `The stream at offset=${data.byteOffset - bytes.byteOffset} is damaged`);
    }
  }
}

async function isZlibIntact(zlibData, inflateData) {
  const data = zlibData.subarray(ZLIB_HEADER_LENGTH);
  if (data.length === 0) {
    return true;
  }
  const checksum = await inflateData(data);
  if (checksum === null) {
    return includesUint32(data.subarray(-CHECKSUM_LENGTH - MAX_LINE_END_LENGTH), FLUSH_MARKER);
  }
  // Some programs omit the checksum. The last bytes are then deflate data, which cannot be inflated without them.
  return includesUint32(data, checksum) || (await inflateData(data.subarray(0, -CHECKSUM_LENGTH))) === null;
}

/** Returns `async inflateData(data)`: the Adler-32 of the output, or null for invalid or incomplete deflate data. */
function createInflater(onChunk) {
  const yieldWhenDue = createTimeSlicer();
  let inflatedByteCount = 0;

  return async function inflateData(data) {
    let checksum = data.length > 0 ? INITIAL_ADLER32 : null;
    const inflater = new Inflate((inflatedBytes) => {
      inflatedByteCount += inflatedBytes.length;
      checksum = updateAdler32(checksum, inflatedBytes);
    });
    for (let offset = 0; offset < data.length; offset += CHUNK_LENGTH) {
      try {
        inflater.push(data.subarray(offset, offset + CHUNK_LENGTH), offset + CHUNK_LENGTH >= data.length);
      } catch {
        return null;
      }
      validateInflatedByteCount(inflatedByteCount);
      await yieldWhenDue();
      onChunk();
    }
    return checksum;
  };
}

/** Searches from the end, where a line end or padding can follow the big-endian `value`. */
function includesUint32(bytes, value) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = bytes.length - CHECKSUM_LENGTH;
  while (offset >= 0 && view.getUint32(offset) !== value) {
    offset -= 1;
  }
  return offset >= 0;
}

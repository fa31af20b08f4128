const ASCII85_BASE = 85;
const ASCII85_GROUP_LENGTH = 5;
const FIRST_DIGIT_CODE = '!'.charCodeAt(0);
const ZERO_GROUP_CODE = 'z'.charCodeAt(0);
const END_CODE = '~'.charCodeAt(0);

export const INITIAL_ADLER32 = 1;
const ADLER_MODULUS = 65521;

/** The sums stay below 2^31 for this many bytes, so they are reduced only once a block. */
const ADLER_BLOCK_LENGTH = 3800;

/** Decodes the data of an ASCII85Decode filter, in which five characters stand for four bytes. */
export function decodeAscii85(characters) {
  const bytes = [];
  let value = 0;
  let digitCount = 0;
  for (let index = 0; index < characters.length && characters[index] !== END_CODE; index += 1) {
    const digit = characters[index] - FIRST_DIGIT_CODE;
    if (digit >= 0 && digit < ASCII85_BASE) {
      value = value * ASCII85_BASE + digit;
      digitCount += 1;
    }
    if (digitCount === ASCII85_GROUP_LENGTH || characters[index] === ZERO_GROUP_CODE) {
      bytes.push(value >>> 24, value >>> 16, value >>> 8, value);
      value = 0;
      digitCount = 0;
    }
  }
  // A shorter last group is padded with the highest digit, and gives one byte less than it has characters.
  const paddedValue = (value + 1) * ASCII85_BASE ** (ASCII85_GROUP_LENGTH - digitCount) - 1;
  for (let index = 1; index < digitCount; index += 1) {
    bytes.push(paddedValue >>> (32 - 8 * index));
  }
  return new Uint8Array(bytes);
}

/** Returns the Adler-32 `checksum` continued over `bytes`. Neither pdf.js nor fflate verifies a zlib stream's. */
export function updateAdler32(checksum, bytes) {
  let lowSum = checksum & 0xffff;
  let highSum = checksum >>> 16;
  for (let startIndex = 0; startIndex < bytes.length; startIndex += ADLER_BLOCK_LENGTH) {
    const endIndex = Math.min(startIndex + ADLER_BLOCK_LENGTH, bytes.length);
    for (let index = startIndex; index < endIndex; index += 1) {
      lowSum += bytes[index];
      highSum += lowSum;
    }
    lowSum %= ADLER_MODULUS;
    highSum %= ADLER_MODULUS;
  }
  return highSum * 0x10000 + lowSum;
}

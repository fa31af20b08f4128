import { createHash } from 'node:crypto';

/** Returns sequential UUIDs, so that test runs repeat, and real SHA-256 hashes. */
export function createFakeCrypto() {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}

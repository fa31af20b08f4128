import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

/** Returns the SHA-256 hash of `bytes` in lowercase hexadecimal. */
async function hashBytes(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createCryptoService() {
  return { createId: randomUUID, hashBytes };
}

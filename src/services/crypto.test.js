import { createCryptoService } from './crypto';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));

test('encodes a SHA-256 hash as zero-padded lowercase hexadecimal', async () => {
  const hash = await createCryptoService().hashBytes(new TextEncoder().encode('abc'));

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

import * as fc from 'fast-check';

import { readFixture } from '../../dev/fixtures/readFixture';
import { AppError } from '../domain/AppError';
import { extractSchedule } from '../extraction';
import { createPdfTextService } from '../services/pdfText';
import { readPdfPages } from './readPdfPages';

const pdfText = createPdfTextService();

/** Returns an arbitrary copy of `bytes` with some bytes overwritten, a range removed, or the end cut off. */
function createMutationArbitrary(bytes) {
  const index = fc.noBias(fc.nat(bytes.length - 1));
  const overwritten = fc
    .array(fc.tuple(index, fc.nat(255)), { minLength: 1, maxLength: 20 })
    .map((writes) => Object.assign(bytes.slice(), Object.fromEntries(writes)));
  const shortened = fc
    .tuple(index, fc.nat(500))
    .map(([start, length]) => bytes.filter((_, offset) => offset < start || offset > start + length));
  const truncated = index.map((length) => bytes.slice(0, length));
  return fc.oneof(overwritten, shortened, truncated);
}

/** Resolves to 'days' or 'AppError', and rejects with any other error. */
async function getReadOutcome(bytes, options) {
  try {
    extractSchedule(await readPdfPages(pdfText, bytes), { ...options, fileName: 'schedule.pdf' });
    return 'days';
  } catch (error) {
    if (error instanceof AppError) {
      return 'AppError';
    }
    throw error;
  }
}

test('reports progress after each page', async () => {
  const onProgress = jest.fn();

  await readPdfPages(pdfText, readFixture('call-sheet-uk-base-row').bytes, { onProgress });

  expect(onProgress.mock.calls).toEqual([[{ pageNumber: 1, pageCount: 2 }], [{ pageNumber: 2, pageCount: 2 }]]);
});

test.each([
  'schedule-closing-banner',
  'call-sheet-us-match-term',
  'text-layer-filled-form',
  'text-layer-owner-password',
])('ends in days or an AppError for mutations of %s', async (name) => {
  const { bytes, expected } = readFixture(name);

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(bytes), async (mutatedBytes) => {
      expect(['days', 'AppError']).toContain(await getReadOutcome(mutatedBytes, expected.options));
    }),
    { seed: 1, numRuns: 50 },
  );
});

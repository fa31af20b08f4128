import { formatIsoDate } from '../../src/domain/dates';
import { listSamples } from '../samples';

export function listCurrentSamples(clock) {
  return listSamples(formatIsoDate(clock.getNow()));
}

/** Returns `sample` as a source file for the documents stand-in. */
export async function createSampleFile(sample) {
  return { name: sample.fileName, bytes: await sample.createBytes() };
}

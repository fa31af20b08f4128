import { nextMonday } from 'date-fns/nextMonday';
import { decodeFromBase64 } from 'pdf-lib/cjs';

import { addDaysToIsoDate, formatIsoDate, parseIsoDate } from '../../src/domain/dates';
import { listHarbourLightsSamples } from './harbourLights';
import scan from './scan.json';
import { createSpringTrainersSample } from './springTrainers';

/** More than the kit prep lead, so that the first reminder is in the future. */
const MIN_LEAD_DAY_COUNT = 7;

/** The commercial falls between the two blocks of the drama. */
const COMMERCIAL_OFFSET_DAY_COUNT = 23;

/** `npm run generate:fixtures` writes scan.json, because drawing a scan needs a native module. */
const SCAN_SAMPLE = {
  id: 'scan',
  fileName: 'Scanned schedule.pdf',
  description: 'A scan of three days in June 2027, which needs Advanced',
  createBytes: async () => decodeFromBase64(scan.base64),
};

/** Returns invented paperwork as `{ id, fileName, description, async createBytes() }`, dated after `today`. */
export function listSamples(today) {
  const firstMonday = formatIsoDate(nextMonday(parseIsoDate(addDaysToIsoDate(today, MIN_LEAD_DAY_COUNT))));
  return [
    ...listHarbourLightsSamples(firstMonday),
    createSpringTrainersSample(addDaysToIsoDate(firstMonday, COMMERCIAL_OFFSET_DAY_COUNT)),
    SCAN_SAMPLE,
  ];
}

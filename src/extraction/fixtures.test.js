import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { omit, pick } from 'es-toolkit';

import { FIXTURES_DIRECTORY, readFixture } from '../../dev/fixtures/readFixture';
import { listLowConfidenceFields } from '../../dev/testing/positionedText';
import { createPdfTextService } from '../services/pdfText';
import { extractSchedule, parsePage } from './index';

const ADVANCED_KEYS = ['sceneNumbers', 'castNumbers', 'notes'];

const names = readdirSync(FIXTURES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => basename(fileName, '.json'))
  .filter((name) => readFixture(name).expected.modes.includes('basic'));

test.each(names)('reads %s', async (name) => {
  const { bytes, expected } = readFixture(name);
  const pages = [];
  await createPdfTextService().readPages(bytes, { onPage: (page) => pages.push(parsePage(page)) });
  expected.days.forEach((day) => day.lowConfidenceFields?.sort());

  const schedule = extractSchedule(pages, { fileName: `${name}.pdf`, ...expected.options });

  const days = schedule.days.map((day) => ({ ...day, lowConfidenceFields: listLowConfidenceFields(day) }));
  expect({ ...schedule, days }).toMatchObject({
    ...pick(expected, ['kind', 'colour', 'colourName', 'issueDate']),
    days: expected.days.map((day) => omit(day, ADVANCED_KEYS)),
  });
});

import { decodeBase64, runMain } from './runtime';

import { convertToInstant } from '../../src/domain/time';
import { extractSchedule } from '../../src/extraction';
import { createPdfTextService } from '../../src/services/pdfText';
import { readPdfPages } from '../../src/store/readPdfPages';

async function readSchedule(pdfBase64, options) {
  const parsedPages = await readPdfPages(createPdfTextService(), decodeBase64(pdfBase64));
  return extractSchedule(parsedPages, { ...options, fileName: 'schedule.pdf' });
}

const FUNCTIONS = { readSchedule, convertToInstant };

runMain(async (calls) => {
  const results = [];
  for (const [functionName, ...parameters] of calls) {
    try {
      results.push({ value: await FUNCTIONS[functionName](...parameters) });
    } catch (error) {
      results.push({ errorCode: error.code, stack: error.stack });
    }
  }
  return results;
});

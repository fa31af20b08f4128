import { parseArgs } from 'node:util';
import { DEPARTMENTS } from '../../src/constants/choices';
import { isIsoDate } from '../../src/domain/dayEdits';

export const USAGE = `Usage: npm run -s import-pdf -- [--department Camera] [--match-terms "2nd AC, DIT"]
  [--today 2027-05-17] [--locale en-GB] [--time-zone Europe/London] [--mode basic|advanced]
  [--server-url http://127.0.0.1:8000] first.pdf [revision.pdf …]`;

const MODES = ['basic', 'advanced'];
const FLAGS = {
  department: { type: 'string', default: 'Camera' },
  'match-terms': { type: 'string', default: '' },
  today: { type: 'string' },
  locale: { type: 'string', default: 'en-GB' },
  'time-zone': { type: 'string', default: 'Europe/London' },
  mode: { type: 'string', default: 'basic' },
  'server-url': { type: 'string', default: 'http://127.0.0.1:8000' },
};

/** Returns the options and PDF paths in `args`. Throws an error that names the first invalid one. */
export function parseOptions(args) {
  const { values, positionals: paths } = parseArgs({ args, options: FLAGS, allowPositionals: true });
  const { today = null, locale } = values;
  if (paths.length === 0) throw new Error('At least one PDF path is required');
  if (today !== null && !isIsoDate(today)) throw new Error(`--today=${today} is not a yyyy-MM-dd date`);

  return {
    paths,
    department: parseChoice('department', values.department, DEPARTMENTS),
    matchTerms: values['match-terms']
      .split(',')
      .map((term) => term.trim())
      .filter(Boolean),
    today,
    locale,
    timeZone: parseTimeZone(values['time-zone']),
    mode: parseChoice('mode', values.mode, MODES),
    serverUrl: values['server-url'],
  };
}

function parseChoice(flag, value, choices) {
  const choice = choices.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
  if (!choice) throw new Error(`--${flag}=${value} is not one of ${choices.join(', ')}`);
  return choice;
}

/** Intl throws a RangeError that names an unknown `timeZone`. */
function parseTimeZone(timeZone) {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

// Runs the code that depends most on the JavaScript engine, PDF reading and time zones, on a Hermes VM.
import { deepStrictEqual } from 'node:assert';

import { omit, pick } from 'es-toolkit';

import { readFixture } from '../fixtures/readFixture';
import { createHermesBundle, runOnHermes } from './hermesVm';

/** Expected keys that describe a day without being one of its fields. */
const DERIVED_KEYS = ['lowConfidenceFields', 'sceneNumbers'];

const TEST_CASES = [
  createFixtureTestCase('schedule-labelled'),
  createFixtureTestCase('call-sheet-us-match-term'),
  createFixtureTestCase('text-layer-filled-form'),
  createFixtureTestCase('text-layer-owner-password'),
  createFixtureTestCase('unreadable/encrypted'),
  createFixtureTestCase('unreadable/truncated'),
  createFixtureTestCase('unreadable/compression-bomb'),
  createTimeTestCase('2027-06-07', '06:30', 'Europe/London', '2027-06-07T05:30:00.000Z'),
  createTimeTestCase('2027-12-01', '07:00', 'America/Los_Angeles', '2027-12-01T15:00:00.000Z'),
  createTimeTestCase('2027-06-07', '04:00', 'Asia/Kolkata', '2027-06-06T22:30:00.000Z'),
];

function createFixtureTestCase(name) {
  const { bytes, expected } = readFixture(name);
  const expectedDays = expected.days?.map((day) => omit(day, DERIVED_KEYS));
  return {
    name,
    call: ['readSchedule', Buffer.from(bytes).toString('base64'), expected.options],
    assertResult({ value, errorCode }) {
      const days = value?.days.map((day, index) => pick(day, Object.keys(expectedDays?.[index] ?? day)));
      deepStrictEqual({ days, errorCode }, { days: expectedDays, errorCode: expected.error });
    },
  };
}

function createTimeTestCase(date, time, timeZone, expectedInstant) {
  return {
    name: `${date} ${time} in ${timeZone}`,
    call: ['convertToInstant', date, time, timeZone],
    assertResult: ({ value }) => deepStrictEqual(value, expectedInstant),
  };
}

/** Prints the outcome of `testCase` and returns whether it passed. */
function reportTestCase(testCase, result) {
  try {
    testCase.assertResult(result);
    console.log(`PASS ${testCase.name}`);
    return true;
  } catch (error) {
    console.log(`FAIL ${testCase.name}\n${result.stack ?? error.message}`);
    return false;
  }
}

const calls = TEST_CASES.map((testCase) => testCase.call);
const { result: results } = runOnHermes(createHermesBundle(require.resolve('./testEntry')), calls);
const failedCount = TEST_CASES.filter((testCase, index) => !reportTestCase(testCase, results[index])).length;
console.log(`${TEST_CASES.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;

import { describeFieldChange, describeSceneChanges } from './changeText';
import { createFormats } from './formats';

const FORMATS = createFormats({ locale: 'en-GB', uses24HourClock: true });
const SCENE_MOVE = {
  sceneNumber: '14',
  fromDate: '2027-06-09',
  fromDayNumber: 3,
  toDate: '2027-06-11',
  toDayNumber: 5,
};

test('a wrap that moves past midnight is later', () => {
  const { detail } = describeFieldChange({ field: 'wrap', oldValue: '23:00', newValue: '01:00' }, FORMATS);

  expect(detail).toBe('2\u00A0h later');
});

test('a call that moves from morning to evening is later', () => {
  const { detail } = describeFieldChange({ field: 'myCall', oldValue: '06:00', newValue: '20:00' }, FORMATS);

  expect(detail).toBe('14\u00A0h later');
});

test('a moved scene names both days', () => {
  expect(describeSceneChanges([SCENE_MOVE], FORMATS)).toEqual(['Scene 14 moved from Day 3 to Day 5']);
});

test('a scene that moves to a day without a number names its date', () => {
  expect(describeSceneChanges([{ ...SCENE_MOVE, toDayNumber: null }], FORMATS)).toEqual([
    'Scene 14 moved from Day 3 to Fri\u00A011\u00A0Jun',
  ]);
});

test('added scenes share one line', () => {
  const addedScenes = ['14', '15A'].map((sceneNumber) => ({ ...SCENE_MOVE, sceneNumber, fromDate: null }));

  expect(describeSceneChanges(addedScenes, FORMATS)).toEqual(['Scenes 14 and 15A added']);
});

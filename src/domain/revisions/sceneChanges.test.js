import { createProductionFrom, describeChanges, previewSchedule } from '../../../dev/testing/revisions';
import { createDay2Schedule, createExtractedDays, createScenes, createSchedule } from '../../../dev/testing/schedules';

/** Returns a schedule with one day for each list of scene numbers. */
function createSceneSchedule(sceneLists, firstDate = '2027-06-07') {
  const days = createExtractedDays(1, sceneLists.length, firstDate);
  return createSchedule(days.map((day, index) => ({ ...day, scenes: createScenes(...sceneLists[index]) })));
}

const production = createProductionFrom(createSceneSchedule([['12', '14'], ['20']]));
const previewScenes = (...args) => previewSchedule(production, createSceneSchedule(...args));

test('reports a moved scene once, on its new day', () => {
  expect(previewScenes([['12'], ['14', '20']]).changes).toMatchObject([
    { kind: 'field', field: 'scenes', sceneNumber: '14', fromDayNumber: 1, toDayNumber: 2, date: '2027-06-08' },
  ]);
});

test('lists both days of a moved scene as changed', () => {
  expect(describeChanges(previewScenes([['12'], ['14', '20']]))).toEqual(['changed 1 06-07', 'changed 2 06-08']);
});

test('reports dropped and added scenes', () => {
  expect(previewScenes([['12'], ['20', '21']]).changes).toMatchObject([
    { sceneNumber: '14', fromDayNumber: 1, toDayNumber: null },
    { sceneNumber: '21', fromDayNumber: null, toDayNumber: 2 },
  ]);
});

test('ignores a new running order', () => {
  expect(previewScenes([['14', '12'], ['20']]).changes).toEqual([]);
});

test('reports where the scenes of a removed day went', () => {
  expect(previewScenes([['12', '14', '20']]).changes).toMatchObject([
    { sceneNumber: '20', fromDayNumber: 2, toDayNumber: 1 },
    { kind: 'removed' },
  ]);
});

test('does not list the scenes of an added day', () => {
  expect(previewScenes([['12', '14'], ['20'], ['30']]).changes).toMatchObject([{ kind: 'added' }]);
});

test('does not report scenes that follow their day number to a new date', () => {
  const { changes } = previewScenes([['12', '14'], ['20']], '2027-06-08');

  expect(changes.map(({ kind, field }) => field ?? kind)).toEqual(['removed', 'dayNumber', 'added']);
});

test('reports scenes that are read for the first time as one change', () => {
  const schedule = createDay2Schedule({ scenes: createScenes('14', '9A') });

  expect(previewSchedule(createProductionFrom(createDay2Schedule()), schedule).changes).toMatchObject([
    { field: 'sceneList', oldValue: null, newValue: '9A, 14' },
  ]);
});

test('reports a changed cast', () => {
  const withCast = createProductionFrom(createDay2Schedule({ castNumbers: ['1', '2'] }));

  expect(previewSchedule(withCast, createDay2Schedule({ castNumbers: ['10', '2'] })).changes).toMatchObject([
    { field: 'castNumbers', oldValue: '1, 2', newValue: '2, 10' },
  ]);
});

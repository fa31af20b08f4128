import { difference, groupBy, uniq, zip } from 'es-toolkit';
import { groupByEachKey } from './groupByEachKey';

/**
 * Returns the scenes that moved between, joined or left the days of `dayPairs` (`{ before, after }` ShootDays), as a
 * map from day ID to scene changes. A move is listed under both of its days.
 */
export function findSceneChanges(dayPairs) {
  const pairsLosingScene = groupByEachKey(dayPairs, ({ before, after }) => subtractScenes(before, after));
  const pairsGainingScene = groupByEachKey(dayPairs, ({ before, after }) => subtractScenes(after, before));

  const entries = uniq([...pairsLosingScene.keys(), ...pairsGainingScene.keys()]).flatMap((sceneNumber) =>
    zip(pairsLosingScene.get(sceneNumber) ?? [], pairsGainingScene.get(sceneNumber) ?? [])
      .filter(([fromPair, toPair]) => isReportable(fromPair, toPair))
      .flatMap(([fromPair, toPair]) => {
        const sceneChange = createSceneChange(sceneNumber, fromPair?.before, toPair?.after);
        return [fromPair, toPair].filter(Boolean).map(({ dayId }) => ({ dayId, sceneChange }));
      }),
  );
  const entriesByDayId = groupBy(entries, ({ dayId }) => dayId);
  return new Map(
    Object.entries(entriesByDayId).map(([dayId, dayEntries]) => [dayId, dayEntries.map((entry) => entry.sceneChange)]),
  );
}

export function listSceneNumbers(shootDay) {
  return uniq(shootDay?.scenes.map(({ number }) => number) ?? []);
}

function subtractScenes(shootDay, otherShootDay) {
  return difference(listSceneNumbers(shootDay), listSceneNumbers(otherShootDay));
}

/** Leaves out scenes that only followed their day number, came or went with their day, or were unknown before. */
function isReportable(fromPair, toPair) {
  if (!toPair) return fromPair.after !== null;
  if (!fromPair) return listSceneNumbers(toPair.before).length > 0;
  return fromPair.before.dayNumber === null || fromPair.before.dayNumber !== toPair.after.dayNumber;
}

function createSceneChange(sceneNumber, fromDay, toDay) {
  return {
    sceneNumber,
    fromDayNumber: fromDay?.dayNumber ?? null,
    toDayNumber: toDay?.dayNumber ?? null,
    fromDate: fromDay?.date ?? null,
    toDate: toDay?.date ?? null,
  };
}

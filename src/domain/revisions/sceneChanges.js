import { compact, difference, uniq, zip } from 'es-toolkit';
import { groupByEachKey } from './groupByEachKey';

/**
 * Returns the scenes that moved between, joined or left the days of `dayPairs` (`{ before, after }` ShootDays), as a
 * map from day ID to scene changes. A move is listed under both of its days.
 */
export function findSceneChanges(dayPairs) {
  const pairsLosingScene = groupByEachKey(dayPairs, ({ before, after }) => subtractScenes(before, after));
  const pairsGainingScene = groupByEachKey(dayPairs, ({ before, after }) => subtractScenes(after, before));

  const transfers = uniq([...pairsLosingScene.keys(), ...pairsGainingScene.keys()]).flatMap((sceneNumber) =>
    zip(pairsLosingScene.get(sceneNumber) ?? [], pairsGainingScene.get(sceneNumber) ?? [])
      .filter(([fromPair, toPair]) => isReportable(fromPair, toPair))
      .map(([fromPair, toPair]) => ({ sceneNumber, fromPair, toPair })),
  );
  const transfersByDayId = groupByEachKey(transfers, ({ fromPair, toPair }) =>
    compact([fromPair?.dayId, toPair?.dayId]),
  );
  return new Map([...transfersByDayId].map(([dayId, dayTransfers]) => [dayId, dayTransfers.map(createSceneChange)]));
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

function createSceneChange({ sceneNumber, fromPair, toPair }) {
  return {
    sceneNumber,
    fromDayNumber: fromPair?.before.dayNumber ?? null,
    toDayNumber: toPair?.after.dayNumber ?? null,
    fromDate: fromPair?.before.date ?? null,
    toDate: toPair?.after.date ?? null,
  };
}

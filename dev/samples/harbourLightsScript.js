export const CAST_NAMES = ['Maren', 'Tobias', 'DS Okafor', 'Nan Treloar', 'Finn', 'Harbourmaster', 'Coroner', 'Pilot'];

/** Number, set, cast numbers and length in pages. */
const SCENE_ROWS = [
  ['1', 'EXT. HARBOUR WALL - DAWN', '1', '6/8'],
  ['2', 'EXT. FISH MARKET - DAY', '1 2 6', '2 1/8'],
  ['4', 'EXT. SLIPWAY - DAY', '1 3', '1 4/8'],
  ['5', 'INT. HARBOUR OFFICE - DAY', '3 6', '2 3/8'],
  ['7', 'INT. NET LOFT - DAY', '2 5', '1 7/8'],
  ['9', 'INT. COTTAGE KITCHEN - DAY', '1 4', '3 2/8'],
  ['10', 'INT. COTTAGE STAIRS - NIGHT', '1 5', '5/8'],
  ['12', 'EXT. COTTAGE GARDEN - DAY', '3 4', '2 2/8'],
  ['12A', 'EXT. CLIFF PATH - DUSK', '5', '3/8'],
  ['14', 'INT. LIFEBOAT STATION - DAY', '1 2 3', '3 1/8'],
  ['15', 'EXT. LIFEBOAT RAMP - DAY', '2', '4/8'],
  ['17', 'INT. POLICE STATION - DAY', '2 3', '4 1/8'],
  ['18', 'INT. CUSTODY CORRIDOR - DAY', '1 3', '7/8'],
  ['20', 'INT. THE ANCHOR - NIGHT', '1 2 4 6', '3 5/8'],
  ['21', 'EXT. THE ANCHOR YARD - DAY', '2 5', '1 1/8'],
  ['23', 'EXT. BREAKWATER - NIGHT', '1 2', '2 6/8'],
  ['24', 'EXT. PONTOON - NIGHT', '1 3', '1 2/8'],
  ['26', 'EXT. TRAWLER DECK - DAY', '1 2 5', '3 4/8'],
  ['28', 'EXT. COAST ROAD - DAY', '3', '4/8'],
  ['31', 'INT. TOWN HALL - DAY', '1 3 7', '4 2/8'],
  ['32', 'EXT. TOWN HALL STEPS - DAY', '1 4', '1 1/8'],
  ['34', 'INT. BOATYARD SHED - DAY', '2 5', '2 5/8'],
  ['36', 'EXT. PILOT BOAT - DAY', '1 8', '3 3/8'],
  ['38', 'INT. LIGHTHOUSE - NIGHT', '1 2 3', '4 4/8'],
  ['40', 'EXT. HEADLAND - DAWN', '1 4 5', '1 6/8'],
];

export function getScenes(...sceneNumbers) {
  return SCENE_ROWS.filter(([number]) => sceneNumbers.includes(number)).map(([number, description, cast, pages]) => ({
    number,
    description,
    castNumbers: cast.split(' '),
    pages,
  }));
}

import { readCallSheetDay, readSchedule } from '../../dev/testing/positionedText';

test.each([
  ['in its label’s cell', 'Unit Base: North Quay car park\nBring boots', 'North Quay car park'],
  ['before another label', 'Unit Base: Mill Road Wrap: 18:00', 'Mill Road'],
  ['without contact details', 'Base: Mill Road, 07700 900123 ///calm.tidy.boat', 'Mill Road'],
  ['beside a row label', 'UNIT BASE    Abbey Lane field\nLOCATION     The Old Mill', 'Abbey Lane field'],
  [
    'in capitals beside a row label',
    'UNIT BASE    ABBEY LANE FIELD\nGREEN ROOM   THE OLD MILL, BATH BA1 1AA',
    'ABBEY LANE FIELD',
  ],
  [
    'over two lines',
    'UNIT BASE:    Abbey Lane field\n              Bath BA1 1AA\nLOCATION:     The Old Mill',
    'Abbey Lane field, Bath BA1 1AA',
  ],
  [
    'under a column heading',
    'BASECAMP             SHUTTLE\n1015 Alder Street    Every ten minutes\nMesa, AZ 85201\nGate code on request',
    '1015 Alder Street, Mesa, AZ 85201',
  ],
  ['under a shared heading', 'TRUCKS / BASE CAMP    WEATHER\nGrange Hall lot       Sunny', 'Grange Hall lot'],
  ['that is named after a hospital', 'Unit Base: Old Hospital car park', 'Old Hospital car park'],
  ['under a list of labels', 'BASECAMP & CATERING\nGrange Hall lot', 'Grange Hall lot'],
  ['in a sentence', 'Basecamp is located at 12 Vine St', '12 Vine St'],
  ['after an address label', 'BASECAMP\nAddress: 12 Vine St', '12 Vine St'],
])('reads a base %s', (_, body, expected) => {
  const day = readCallSheetDay(body);

  expect([day.unitBase, day.evidence.unitBase]).toEqual([expected, undefined]);
});

test('falls back to crew parking', () => {
  const day = readCallSheetDay('Location: The Old Mill\nCrew Parking: Lot C\nBasecamp: See map');

  expect(day).toMatchObject({ unitBase: 'Lot C', evidence: { unitBase: { confidence: 0.5, reason: 'crew_parking' } } });
});

test('falls back to the first location', () => {
  const day = readCallSheetDay('LOCATION 1      LOCATION 2\nThe Old Mill    Town Hall');

  expect(day).toMatchObject({ unitBase: 'The Old Mill', evidence: { unitBase: { reason: 'first_location' } } });
});

test.each([
  ['the hospital', 'NEAREST HOSPITAL\nAddress: 1 Infirmary Road'],
  ['the production office', 'PRODUCTION OFFICE\nAddress: 4 Wharf Street'],
  ['a radio channel', 'BASE: 11    CAMERA: 6'],
  ['a sentence', 'Breakfast is served at unit base from the bus'],
  ['a sentence that starts with the label', 'Basecamp opens at 6:00 AM'],
  ['the text after a mention', 'Lunch @ Basecamp    Tacos'],
  ['a cast table’s next row', 'Sam Reed    Nurse    6:00 AM    Basecamp\nJo Banks    Guard    6:00 AM    Stage Four'],
  ['parking advice', 'CREW PARKING\nStreet parking only'],
  ['the locations department', 'LOCATIONS\nLocation Scout    Sam Reed    6:00 AM'],
])('does not take %s for the base', (_, body) => {
  expect(readCallSheetDay(body).unitBase).toBeNull();
});

test('uses no fallback in a schedule', () => {
  const { days } = readSchedule('Day 1 - Mon 7 Jun 2027\nLocation: The Old Mill\nDay 2 - Tue 8 Jun 2027');

  expect(days[0].unitBase).toBeNull();
});

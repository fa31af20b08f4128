import { joinSpacedLetters, restoreLigatures } from './repairText';

test.each([
  ['C A M E R A', 'CAMERA'],
  ['L O C AT I O N', 'LOCATION'],
  ['7 : 0 0 A M', '7:00AM'],
  ['1 2 3 4', '1 2 3 4'],
  ['1 A Camera Op', '1 A Camera Op'],
])('reads the spacing of "%s" as "%s"', (text, expected) => {
  expect(joinSpacedLetters(text)).toBe(expected);
});

test.each([
  ['Ga er', 'Gaffer'],
  ['Produc)on Designer', 'Production Designer'],
  ['LocaƟons', 'Locations'],
  ['Gamer', 'Gamer'],
])('reads the ligatures of "%s" as "%s"', (text, expected) => {
  expect(restoreLigatures(text)).toBe(expected);
});

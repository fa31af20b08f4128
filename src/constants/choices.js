export const DEPARTMENTS = [
  'Camera',
  'Grip',
  'Electric',
  'Sound',
  'Art',
  'Costume',
  'Make-up',
  'Locations',
  'Production',
  'Other',
];

export const PRODUCTION_TYPES = ['Drama', 'Commercial', 'Feature', 'Other'];

export const REVISION_COLOURS = ['white', 'blue', 'pink', 'yellow', 'green', 'goldenrod', 'other'];

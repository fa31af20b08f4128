import { difference } from 'es-toolkit';

import { createFakeServices } from '../../dev/createFakeServices';
import { createServices } from './createServices';

jest.mock('expo', () => require('../../dev/testing/createExpoMock').createExpoMock());
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../dev/fakeAsyncStorage').createFakeAsyncStorage(),
);

function listMemberNames(services) {
  return Object.entries(services).flatMap(([name, service]) => Object.keys(service).map((key) => `${name}.${key}`));
}

test('every member of a real service has a stand-in', () => {
  const memberNames = listMemberNames(createServices('https://api.callslate.test'));

  expect(difference(memberNames, listMemberNames(createFakeServices()))).toEqual([]);
});

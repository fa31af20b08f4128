import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createEmitter } from '../../dev/createEmitter';
import { createNetworkService } from './network';

jest.mock('expo-network');

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reads the state %j as isOnline=%s', async (networkState, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  expect(await createNetworkService().isOnline()).toBe(expectedIsOnline);
});

test('reports changes until unsubscribed', () => {
  const stateEmitter = createEmitter();
  addNetworkStateListener.mockImplementation((stateListener) => ({ remove: stateEmitter.subscribe(stateListener) }));
  const listener = jest.fn();
  const unsubscribe = createNetworkService().subscribe(listener);

  stateEmitter.emit({ isConnected: false });
  unsubscribe();
  stateEmitter.emit({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false]]);
});

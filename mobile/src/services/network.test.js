import { addEventListener, configure } from '@react-native-community/netinfo';

import { createEmitter } from './emitter';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function subscribeToNetwork() {
  const netInfo = createEmitter();
  addEventListener.mockImplementation(netInfo.subscribe);
  const listener = jest.fn();
  return { emitState: netInfo.emit, listener, unsubscribe: createNetwork().subscribe(listener) };
}

test('turns off the reachability probe before any subscription', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as isOnline %p', (isConnected, expectedIsOnline) => {
  const { emitState, listener } = subscribeToNetwork();

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('does not report a switch from Wi-Fi to cellular', () => {
  const { emitState, listener } = subscribeToNetwork();

  emitState({ isConnected: true, type: 'wifi' });
  emitState({ isConnected: true, type: 'cellular' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing after unsubscribing', () => {
  const { emitState, listener, unsubscribe } = subscribeToNetwork();

  unsubscribe();
  emitState({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});

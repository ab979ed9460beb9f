import { addNetworkStateListener, type NetworkState } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network');

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

function collectEvents(states: NetworkState[]) {
  const events: boolean[] = [];
  deviceNetwork.subscribe((isOnline) => events.push(isOnline));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];
  states.forEach((state) => emitState(state));
  return events;
}

test('reports each change of connectivity once', () => {
  expect(collectEvents([ONLINE, ONLINE, OFFLINE, OFFLINE, ONLINE])).toEqual([true, false, true]);
});

test('reports a Wi-Fi network as online only once it reaches the internet', () => {
  expect(collectEvents([{ ...ONLINE, isInternetReachable: false }, ONLINE])).toEqual([false, true]);
});

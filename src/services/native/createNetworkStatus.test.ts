import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

const library = jest.mocked(NetInfo);

function collectOnlineValues(connectionTypes: string[]) {
  const values: boolean[] = [];
  createNetworkStatus().subscribe((isOnline) => values.push(isOnline));
  const [emitState] = library.addEventListener.mock.lastCall!;
  connectionTypes.forEach((type) => emitState({ type } as NetInfoState));
  return values;
}

it('reports a lost and a restored connection', () => {
  expect(collectOnlineValues(['wifi', 'none', 'cellular'])).toEqual([true, false, true]);
});

it('reports an unknown connection as online', () => {
  expect(collectOnlineValues(['unknown'])).toEqual([true]);
});

it('does not report a change from Wi-Fi to cellular', () => {
  expect(collectOnlineValues(['wifi', 'cellular'])).toEqual([true]);
});

it("disables the library's reachability requests", () => {
  createNetworkStatus();

  const [configuration] = library.configure.mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

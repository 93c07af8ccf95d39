import notifee from '@notifee/react-native';
import { openAsync } from '@op-engineering/op-sqlite';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { FakeDatabase } from './fakes/FakeDatabase';
import { createRateRecord } from './fakes/FakeRateSource';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: async () => 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

const database = new FakeDatabase();

async function emitBackgroundLaunch(taskId: string) {
  const { configure, registerHeadlessTask } = jest.mocked(BackgroundFetch);
  if (Platform.OS === 'android') {
    await registerHeadlessTask.mock.calls[0]![0]({ taskId, timeout: false });
  } else {
    configure.mock.calls[0]![1](taskId);
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeAll(() => {
  (openAsync as jest.Mock).mockResolvedValue(database);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.spyOn(globalThis, 'WebSocket').mockReturnValue({ close() {}, send() {} } as WebSocket);
  axios.defaults.adapter = async (config) => {
    if (config.url !== '/rates/latest') throw new Error(`no response for ${config.url}`);
    return { config, status: 200, statusText: 'OK', headers: {}, data: createRateRecord(3.512) };
  };
  jest.spyOn(AppRegistry, 'registerComponent');
  AppState.currentState = 'background';

  jest.requireActual('../index');
});

it('registers the background notification handler before the app mounts', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('runs the background task without mounting the app', async () => {
  await emitBackgroundLaunch('task-1');

  expect(database.executedStatements).toContainEqual(expect.stringMatching(/^select .*alerts/i));
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it("mounts the app on the phone's services under the name that the native projects start", async () => {
  const [appName, getRootComponent] = jest.mocked(AppRegistry.registerComponent).mock.lastCall!;
  const Root = getRootComponent();
  AppState.currentState = 'active';

  await render(<Root />);

  expect(appName).toBe('Arribo');
  expect(await screen.findByText(/3\.512/)).toBeVisible();
});

import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { backgroundScheduler, registerHeadlessTask } from './backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);
const getStatus = BackgroundFetch.status as jest.Mock;
const task = jest.fn();

async function scheduleTask() {
  await backgroundScheduler.schedule(task);
  const [config, emitFetch, emitTimeout] = library.configure.mock.lastCall!;
  return { config, emitFetch, emitTimeout };
}

function registerOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  registerHeadlessTask(task);
  return library.registerHeadlessTask.mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  getStatus.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

describe('schedule', () => {
  it('requests an hourly run that survives termination and a reboot', async () => {
    const { config } = await scheduleTask();

    expect(config).toMatchObject({
      minimumFetchInterval: 60,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });

  it('finishes the event only after the task ends', async () => {
    const { emitFetch } = await scheduleTask();
    task.mockReturnValueOnce(new Promise<void>((resolve) => setTimeout(resolve, 1000)));

    emitFetch('task-1');
    await jest.advanceTimersByTimeAsync(999);
    expect(library.finish).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(library.finish).toHaveBeenCalledWith('task-1');
  });

  it('finishes the event on a timeout', async () => {
    const { emitTimeout } = await scheduleTask();

    emitTimeout?.('task-1');

    expect(library.finish).toHaveBeenCalledWith('task-1');
  });

  it('resolves without scheduling when background refresh is denied', async () => {
    getStatus.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

    await backgroundScheduler.schedule(task);

    expect(library.configure).not.toHaveBeenCalled();
  });
});

describe('registerHeadlessTask', () => {
  it('finishes an Android event when the task rejects', async () => {
    const emitEvent = registerOnAndroid();
    task.mockRejectedValueOnce(new Error('disk full'));

    await expect(emitEvent({ taskId: 'task-1', timeout: false })).rejects.toThrow('disk full');

    expect(library.finish).toHaveBeenCalledWith('task-1');
  });

  it.each([
    { timeout: false, expectedRunCount: 1 },
    { timeout: true, expectedRunCount: 0 },
  ])(
    'finishes an Android event with timeout $timeout after $expectedRunCount runs',
    async ({ timeout, expectedRunCount }) => {
      const emitEvent = registerOnAndroid();

      await emitEvent({ taskId: 'task-1', timeout });

      expect(task).toHaveBeenCalledTimes(expectedRunCount);
      expect(library.finish).toHaveBeenCalledWith('task-1');
    },
  );

  it.each([
    { state: 'background', expectedCallCount: 1 },
    { state: 'active', expectedCallCount: 0 },
  ])(
    'configures the scheduler $expectedCallCount times when iOS launches in state $state',
    async ({ state, expectedCallCount }) => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      AppState.currentState = state;

      registerHeadlessTask(task);
      await jest.runAllTimersAsync();

      expect(library.configure).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});

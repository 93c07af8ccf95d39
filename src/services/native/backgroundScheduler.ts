import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../BackgroundScheduler';

type Task = () => Promise<void>;

const INTERVAL_MINUTES = 60;

/** The operating system throttles an app that does not report the end of a task. */
async function runAndFinishTask(task: Task, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundScheduler: BackgroundScheduler = {
  async schedule(task) {
    // configure rejects on iOS while Background App Refresh is off, as it is in Low Power Mode.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) return;

    await BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      (taskId) => void runAndFinishTask(task, taskId),
      (taskId) => BackgroundFetch.finish(taskId),
    );
  },
};

/** Runs task when the operating system launches the terminated app without mounting it. */
export function registerHeadlessTask(task: Task): void {
  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
      if (timeout) BackgroundFetch.finish(taskId);
      else await runAndFinishTask(task, taskId);
    });
  } else if (AppState.currentState === 'background') {
    // iOS has no headless task: it holds the pending event until the scheduler is configured.
    void backgroundScheduler.schedule(task);
  }
}

import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type {BackgroundRefresh} from '../BackgroundRefresh';

const MINIMUM_INTERVAL_MINUTES = 15;

async function runTask(
  task: () => Promise<void>,
  taskId: string,
): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundFetchRefresh: BackgroundRefresh = {
  async start(task) {
    // configure rejects if the user has turned off background refresh in iOS's settings.
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    ).catch(() => undefined);
  },
};

/** Runs `task` when the system starts a terminated app for a refresh, without showing its screens. */
export function registerHeadlessRefresh(task: () => Promise<void>): void {
  // iOS has no headless tasks; it waits for the ordinary listener.
  if (Platform.OS === 'ios') {
    void backgroundFetchRefresh.start(task);
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}

import BackgroundFetch from 'react-native-background-fetch';

type BackgroundTask = () => Promise<unknown>;

export interface BackgroundScheduler {
  /** Runs `task` periodically while the app is suspended. Returns the function that stops it. */
  subscribe(task: BackgroundTask): () => void;
}

const MINIMUM_INTERVAL_MINUTES = 15;

async function runTask(taskId: string, task?: BackgroundTask): Promise<void> {
  try {
    await task?.();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export function createBackgroundScheduler(): BackgroundScheduler {
  let currentTask: BackgroundTask | undefined;
  let isConfigured = false;

  function configureFetch() {
    isConfigured = true;
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, currentTask),
      taskId => BackgroundFetch.finish(taskId),
      // It rejects when the user has turned background refresh off; other triggers still work.
    ).catch(() => undefined);
  }

  return {
    subscribe(task) {
      currentTask = task;
      if (!isConfigured) {
        configureFetch();
      }
      return () => (currentTask = undefined);
    },
  };
}

/** Android runs `task` without any screen after the app was terminated. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
    runTask(taskId, timeout ? undefined : task),
  );
}

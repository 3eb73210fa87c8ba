import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export interface BackgroundTask {
  /**
   * Asks the operating system to call `runJobs` periodically, with no timing guarantee. Call it
   * while the entry module is evaluated: a background launch mounts no component.
   */
  register(runJobs: () => Promise<void>): Promise<void>;
}

const TASK_NAME = 'periodic-jobs';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundTask(): BackgroundTask {
  return {
    register(runJobs) {
      defineTask(TASK_NAME, () =>
        runJobs().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}

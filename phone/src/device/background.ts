import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync';

/** The least wait. The system picks the moment, and waits for a connection. */
const INTERVAL_MINUTES = 60;

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export function runNowAndThen(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system forbids background work, the app still syncs whenever it is opened.
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}

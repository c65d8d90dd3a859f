import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { Phone } from '../../phone';
import { catchUp } from '../../widgets/catchUp';

const TASK = 'catch-up';
const PUSH_TASK = 'catch-up-on-push';
const EVERY_MINUTES = 30;

/** Whatever wakes the app with no screen up, the same work is done. */
export function serveInBackground(
  opened: () => Promise<Phone>,
  onWidgetWake: (wake: () => Promise<unknown>) => void,
): void {
  const wake =
    <Result>(done: Result, failed: Result) =>
    () =>
      opened()
        .then(catchUp)
        .then(
          () => done,
          () => failed,
        );

  const onTime = wake(BackgroundTaskResult.Success, BackgroundTaskResult.Failed);
  const { NewData, Failed } = Notifications.BackgroundNotificationTaskResult;
  onWidgetWake(onTime);
  defineTask(TASK, onTime);
  defineTask(PUSH_TASK, wake(NewData, Failed));
  // Where background work is forbidden, widgets still refresh whenever the app runs.
  void Promise.allSettled([
    registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }),
    Notifications.registerTaskAsync(PUSH_TASK),
  ]);
}

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Phone } from '../../phone';

const TASK = 'catch-up';
const EVERY_MINUTES = 30;

/** Whatever wakes the app with no screen up, the same work is done. */
export function serveInBackground(
  opened: () => Promise<Phone>,
  onWidgetWake: (catchUp: () => Promise<unknown>) => void,
): void {
  async function catchUp(): Promise<BackgroundTaskResult> {
    try {
      await (await opened()).widgets.refresh();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  }

  onWidgetWake(catchUp);
  defineTask(TASK, catchUp);
  // Where background work is forbidden, widgets still refresh whenever the app runs.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
}

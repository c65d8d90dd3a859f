import type { Phone } from '../../phone';
import { serveInBackground } from './background';
import { onWidgetWake } from './homeScreen';

export { widgets } from './homeScreen';

/** Registers what the system calls with no screen up. It must run while the entry file loads. */
export function serveWidgets(opened: () => Promise<Phone>): void {
  serveInBackground(opened, onWidgetWake);
}

import type { Widgets } from '../../widgets/widgets';

// What the iOS and the Android file both export. Each bundle holds only its own.

export const widgets: Widgets;

/** Runs `catchUp` when the system starts the app for a widget's sake. */
export function onWidgetWake(catchUp: () => Promise<unknown>): void;

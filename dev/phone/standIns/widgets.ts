import { LINK_PREFIX } from '@crews/app/src/navigation/links';
import { variable } from '@crews/app/src/store/watched';
import type { Press } from '@crews/app/src/widgets/scene';
import { unapplied, type Tap } from '@crews/app/src/widgets/taps';
import type { Timeline } from '@crews/app/src/widgets/timeline';
import type { Widgets } from '@crews/app/src/widgets/widgets';
import { localTime } from '@crews/contract/zones';
import { remembered } from '../remembered';
import { clock } from './clock';
import { openLink } from './openLink';

const homeScreen = remembered<{ timeline: Timeline | null; taps: Tap[] }>('widgets', {
  timeline: null,
  taps: [],
});
/** Cuts the widgets off from the app, as on a phone where it does not run. */
const appClosed = remembered('widgetsAppClosed', false);
const lastTap = variable<Tap | null>(null);

/** Behaves as iOS does: it plays a stored timeline, and holds taps until the app takes them. */
export const widgets: Widgets = {
  taps: async () => (appClosed.get() ? [] : homeScreen.get().taps),

  onTap(listener) {
    const stops = [lastTap.subscribe(listener), appClosed.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  },

  async show(timeline) {
    if (appClosed.get()) return;
    homeScreen.set({ timeline, taps: unapplied(homeScreen.get().taps, timeline.applied) });
  },
};

export const widgetControls = {
  homeScreen,
  appClosed,

  press({ link, offer }: Press) {
    if (!offer) return openLink(link.replace(LINK_PREFIX, '/'));
    const at = clock.now();
    const tappedOn = localTime(at, clock.timeZone()).day;
    const tap = { ...offer, id: crypto.randomUUID(), at, tappedOn };
    homeScreen.set({ ...homeScreen.get(), taps: [...homeScreen.get().taps, tap] });
    lastTap.set(tap);
  },
};

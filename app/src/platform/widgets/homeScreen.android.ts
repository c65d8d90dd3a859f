import { localTime } from '@crews/contract/zones';
import { randomUUID } from 'expo-crypto';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import { HOME_SCREEN_WIDGETS, WIDGETS } from '../../widgets/catalogue';
import { sceneOf } from '../../widgets/sceneOf';
import { unapplied, type Offer, type Tap } from '../../widgets/taps';
import type { Widgets } from '../../widgets/widgets';
import { clock } from '../clock';
import { androidLayout, MARK_ACTION } from './androidLayout';

let taps: Tap[] = [];
/** What each placed widget shows, by its id. Drawing one costs two bitmaps on disk. */
const shown = new Map<number, string>();

export const widgets: Widgets = {
  taps: async () => taps,

  /** Here a tap always comes with a wake. */
  onTap: () => () => undefined,

  /** Android plays no timeline. It gets the first entry, and asks again every half hour. */
  async show(timeline) {
    const { inks, applied, direction } = timeline;
    taps = unapplied(taps, applied);
    for (const name of HOME_SCREEN_WIDGETS) {
      const [now] = timeline[name];
      if (!now) continue;
      for (const { widgetName, widgetId, ...size } of await getWidgetInfo(
        WIDGETS[name].nativeName,
      )) {
        const scene = sceneOf(now.view, size);
        const content = JSON.stringify([scene, size, inks]);
        if (content === shown.get(widgetId)) continue;
        const renderWidget = () => ({
          light: androidLayout(scene, inks.light, direction),
          dark: androidLayout(scene, inks.dark, direction),
        });
        await requestWidgetUpdateById({ widgetName, widgetId, renderWidget });
        shown.set(widgetId, content);
      }
    }
  },
};

/** Android wakes the app when a widget is placed, resized or tapped, and on its update period. */
export function onWidgetWake(catchUp: () => Promise<unknown>): void {
  registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, clickAction, clickActionData }) => {
    shown.delete(widgetInfo.widgetId);
    if (clickAction === MARK_ACTION) {
      const at = clock.now();
      const tappedOn = localTime(at, clock.timeZone()).day;
      const offer = clickActionData as unknown as Offer;
      taps = [...taps, { ...offer, id: randomUUID(), at, tappedOn }];
    }
    if (widgetAction !== 'WIDGET_DELETED') await catchUp();
  });
}

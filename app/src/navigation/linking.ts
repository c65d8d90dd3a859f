import { isoDay } from '@crews/core';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { PhoneBase } from '../phone';
import { LINK_PREFIX } from './links';
import type { Routes } from './routes';

const config = {
  // Whatever a link opens, Back leads into the app.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Today: { path: '', alias: ['today'] },
        Month: 'month',
        Year: 'year',
        Crews: { path: 'crew/:crewId', alias: ['crews'] },
      },
    },
    HabitDay: { path: 'habit/:habitId/:day', parse: { day: (text: string) => isoDay.parse(text) } },
    Join: 'join/:code',
    Story: 'crew/:crewId/photo/:photoId',
    Paywall: 'pro/:reason(widgets)',
  },
} satisfies LinkingOptions<Routes>['config'];

function prefixesOf({ ports }: PhoneBase): string[] {
  return [LINK_PREFIX, `${ports.serverUrl}/`];
}

function stateOf(path: string) {
  try {
    return getStateFromPath<Routes>(path, config);
  } catch {
    // An impossible date, or broken percent-encoding.
    return undefined;
  }
}

/** The path of a scanned or pasted link, if it is one of the app's. */
export function pathOfLink(phone: PhoneBase, link: string): string | null {
  const prefix = prefixesOf(phone).find((it) => link.startsWith(it));
  const path = `/${link.slice(prefix?.length)}`;
  return prefix && stateOf(path) ? path : null;
}

export function linkingOf(phone: PhoneBase): LinkingOptions<Routes> {
  return {
    prefixes: prefixesOf(phone),
    config,
    getStateFromPath(path) {
      const state = stateOf(path);
      if (!state) phone.cue.set({ toast: { text: phone.words.get().t('scan.unknownLink') } });
      return state ?? stateOf('/');
    },
    // Links lead into the app. Its own screens have no addresses to show or to come back to.
    getPathFromState: () => '/',
  };
}

import { variable } from '@crews/app/src/store/watched';
import { startWidgets } from '@crews/app/src/widgets/startWidgets';
import { day } from '@crews/core/habit.fixture';
import { onTestFinished } from 'vitest';
import { testStore } from './testStore';
import { wordsIn } from './english';

/** The real store with the widgets running on this port. The other options are `testStore`'s. */
export async function widgetPhone(port, { crew = null, direction = 'ltr', ...options } = {}) {
  const phone = await testStore(options);
  const [active, glance, words] = [
    variable(true),
    variable(crew),
    variable({ ...wordsIn('en-GB'), direction }),
  ];
  const ports = { widgets: port, active, clock: phone.clock };
  const widgets = startWidgets({ ports, store: phone.store, words }, glance);
  onTestFinished(widgets.stop);
  const entry = (id, date) => phone.store.read((reader) => reader.entry(id, day(date)));
  return { ...phone, widgets, active, glance, words, entry };
}

export function aPhoto(id, expires, changes = {}) {
  const thumbnail = `file:///${id}.jpg`;
  return { id, author: 'Ana', thumbnail, expiresAt: Date.parse(expires), seen: false, ...changes };
}

/** As it stands on the morning of 21 January 2027. */
export function aCrew(photos = []) {
  const members = [
    { name: 'Sam', timeZone: 'UTC', outcome: 'open' },
    { name: 'Ana', timeZone: 'UTC', outcome: 'minimum' },
    { name: 'Kenji', timeZone: 'Asia/Tokyo', outcome: 'full' },
  ].map((member) => ({ ...member, color: 'coral', day: day('2027-01-21') }));
  return { id: 'dawn', name: 'Dawn Patrol', color: 'teal', members, photos };
}

/** Every object inside a value, itself included, parents first. */
export function everythingIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return [value, ...Object.values(value).flatMap(everythingIn)];
}

import { day } from '@crews/core/habit.fixture';
import { randomUUID } from 'node:crypto';
import { JPEG } from '../../server/pictures';
import { NOW } from './Phone';

/** A story waits for someone with a screen reader, so a slow machine misses no photo. */
export const STILL = { screenReader: true };

/** Posts through the API, and gives what names the photo in any other request. */
export async function post(person, crewId) {
  const photo = { crewId, photoId: randomUUID() };
  await person.postPhoto({ ...photo, date: day(NOW.slice(0, 10)), jpeg: JPEG });
  return photo;
}

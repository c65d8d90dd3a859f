import { toIsoDate, type Day } from '@crews/core';

export const LINK_PREFIX = 'habitcrews://';

const link = (...path: string[]) => LINK_PREFIX + path.map(encodeURIComponent).join('/');

/** The addresses that open the app on one of its screens. */
export const links = {
  today: link('today'),
  month: link('month'),
  year: link('year'),
  habitDay: (habitId: string, day: Day) => link('habit', habitId, toIsoDate(day)),
  crews: link('crews'),
  crew: (crewId: string) => link('crew', crewId),
  photo: (crewId: string, photoId: string) => link('crew', crewId, 'photo', photoId),
  proWidgets: link('pro', 'widgets'),
};

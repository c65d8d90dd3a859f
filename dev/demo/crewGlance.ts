import type { CrewGlance } from '@crews/app/src/widgets/glance';
import { DAY_MS, localTime } from '@crews/contract/zones';

function sunrise(sky: string, horizon: string): string {
  const stops = `<stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/>`;
  return `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 40">
      <linearGradient id="sky" x2="0" y2="1">${stops}</linearGradient>
      <path d="M0 0h30v26H0z" fill="url(#sky)"/>
      <circle cx="18" cy="24" r="5" fill="#FFE9B8"/>
      <path d="M0 25h30v15H0z" fill="#3A2A30"/>
    </svg>`,
  )}`;
}

const MEMBERS = [
  { name: 'Ana', color: 'coral', timeZone: 'Europe/Lisbon', outcome: 'full' },
  { name: 'Kenji', color: 'indigo', timeZone: 'Asia/Tokyo', outcome: 'full' },
  { name: 'Lea', color: 'amber', timeZone: 'Europe/Berlin', outcome: 'rest' },
  { name: 'Sam', color: 'violet', timeZone: 'America/New_York', outcome: 'open' },
  { name: 'Noor', color: 'teal', timeZone: 'Europe/London', outcome: 'minimum' },
] as const;

const PHOTOS = [
  { author: 'Ana', thumbnail: sunrise('#3B3560', '#F2A968'), daysLeft: 7, seen: false },
  { author: 'Kenji', thumbnail: sunrise('#2D6F9E', '#BFE0F0'), daysLeft: 6, seen: false },
  { author: 'Noor', thumbnail: sunrise('#5E8574', '#DCE5B4'), daysLeft: 0.5, seen: true },
];

/** A crew for the widget's preview, with no server behind it. */
export function demoGlance(now: number): CrewGlance {
  return {
    id: 'demo',
    name: 'Dawn Patrol',
    color: 'teal',
    members: MEMBERS.map((member) => ({ ...member, day: localTime(now, member.timeZone).day })),
    photos: PHOTOS.map(({ daysLeft, ...photo }) => ({
      ...photo,
      id: photo.author.toLowerCase(),
      expiresAt: now + daysLeft * DAY_MS,
    })),
  };
}

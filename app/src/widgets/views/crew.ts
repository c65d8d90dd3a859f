import { instantOf, MINUTE_MS } from '@crews/contract/zones';
import { showedUp } from '@crews/core';
import type { Words } from '../../i18n/words';
import { links } from '../../navigation/links';
import type { CrewGlance } from '../glance';
import type { Picture } from '../pictures';
import {
  caption,
  column,
  FILL,
  fitting,
  grid,
  isWide,
  MARGIN,
  row,
  scene,
  spoken,
  text,
} from '../scene';
import type { Part, Scene, Size, Thumbnail } from '../scene';

const MOST_PHOTOS = 5;
/** WidgetKit may play entries late that are closer than this. */
const ENTRY_GAP_MS = 5 * MINUTE_MS;

interface Member {
  name: string;
  state: string;
  circle: Picture;
}

interface Photo {
  author: string;
  label: string;
  link: string;
  thumbnail: Thumbnail | undefined;
  frame: Picture;
}

export interface CrewView {
  type: 'crew';
  name: string;
  summary: string;
  link: string;
  /** Those who showed up come first. */
  members: Member[];
  /** Unseen before seen, and new before old. */
  photos: Photo[];
}

/** The crew now, and after each member's midnight and each photo's end. */
export function crewEntries({ t }: Words, crew: CrewGlance, now: number) {
  const members = crew.members.map((member) => ({
    ...member,
    until: instantOf(member.day + 1, 0, member.timeZone),
  }));
  const photos = crew.photos
    // Rounded down: a photo may leave a little early, but never late.
    .map((photo) => ({ ...photo, until: photo.expiresAt - (photo.expiresAt % ENTRY_GAP_MS) }))
    .filter(({ until }) => until > now)
    .sort((a, b) => Number(a.seen) - Number(b.seen) || b.expiresAt - a.expiresAt)
    .slice(0, MOST_PHOTOS);

  function viewAt(at: number): CrewView {
    const board = members
      .map((member) => (at < member.until ? member : { ...member, outcome: 'open' as const }))
      .sort((a, b) => Number(showedUp(b.outcome)) - Number(showedUp(a.outcome)));
    const count = board.filter(({ outcome }) => showedUp(outcome)).length;
    return {
      type: 'crew',
      name: crew.name,
      summary: t('widgets.crew.showedUp', { count, members: board.length }),
      link: links.crew(crew.id),
      members: board.map(({ name, color, outcome }) => ({
        name,
        state: t(`outcome.${outcome}`),
        circle: { shape: 'circle', ink: color, outcome },
      })),
      photos: photos
        .filter(({ until }) => at < until)
        .map(({ id, author, thumbnail, seen }) => ({
          author,
          label: t(seen ? 'widgets.crew.photo' : 'widgets.crew.newPhoto', { name: author }),
          link: links.photo(crew.id, id),
          thumbnail: thumbnail ? { id, uri: thumbnail } : undefined,
          frame: { shape: 'frame', ink: seen ? 'track' : crew.color },
        })),
    };
  }

  const changes = [...members, ...photos].map(({ until }) => until).filter((at) => at > now);
  return [...new Set([now, ...changes])]
    .sort((a, b) => a - b)
    .map((at) => ({ at, view: viewAt(at) }));
}

const PHOTO = 56;
/** With the gap below each. */
const HEIGHTS = { header: 46, photos: 84, member: 40 };

function photoTile({ author, label, link, thumbnail, frame }: Photo): Part {
  const middle: Part | undefined = thumbnail && { type: 'photo', thumbnail, size: PHOTO - 9 };
  return column(
    { width: 'fill', gap: 3, centred: true, press: { label, link } },
    { type: 'picture', picture: frame, size: PHOTO, middle },
    caption(author),
  );
}

const circleOf = ({ circle }: Member, size: number): Part => ({
  type: 'picture',
  picture: circle,
  size,
});

export function crewScene(view: CrewView, size: Size): Scene {
  const { width, height } = size;
  const { members, photos, link } = view;
  const across = fitting(width - 2 * MARGIN, PHOTO + 2);
  const pressOf = ({ name, state }: Member) => ({ label: spoken(name, state), link });

  const memberTile = (member: Member) =>
    column(
      { width: 'fill', gap: 5, centred: true, press: pressOf(member) },
      circleOf(member, 38),
      caption(member.name),
    );
  const memberLine = (member: Member) =>
    row(
      { ...FILL, gap: 8, press: pressOf(member) },
      circleOf(member, 28),
      column({ width: 'fill' }, text('footnote', member.name), caption(member.state)),
    );

  // A tall widget lists the members. A low one has one strip, which photos have first claim to.
  const room = height - 2 * MARGIN - HEIGHTS.header - (photos.length > 0 ? HEIGHTS.photos : 0);
  const lines = Math.floor(room / HEIGHTS.member);
  const listed = lines >= 3;
  const strip = photos.length > 0 || listed ? photos.map(photoTile) : members.map(memberTile);
  const columns = fitting(width, 140);
  const dots = !listed && photos.length > 0 && isWide(size) ? members.slice(0, 7) : [];

  return scene(
    { label: spoken(view.name, view.summary), link },
    { gap: 10 },
    row(
      { width: 'fill', gap: 4 },
      column({ width: 'fill' }, text('headline', view.name), caption(view.summary)),
      ...dots.map((member) => circleOf(member, 18)),
    ),
    ...grid(strip.slice(0, across), across, { gap: 2, height: listed ? undefined : 'fill' }),
    listed &&
      column(
        FILL,
        ...grid(members.slice(0, lines * columns).map(memberLine), columns, {
          height: HEIGHTS.member,
          gap: 8,
        }),
      ),
  );
}

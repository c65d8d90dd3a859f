import { PAPER } from '@crews/app/src/ui/palette';
import { ringOf, type Outcome } from '@crews/core';
import { join } from 'node:path';
import sharp from 'sharp';
import { folderOf } from './expo';

/** Draws app/assets: a ring that is going well, with two minimum days and two still to come. */

const OUTCOMES: Record<string, Outcome> = { F: 'full', m: 'minimum' };
const DAYS = [...'FFFmFFFmFF..'].map((day) => OUTCOMES[day] ?? 'upcoming');
/** A small ring has wide gaps, which still show in the status bar. */
const RING = ringOf(DAYS.length, 72);
const TICK = 'M26.5 36.6L33 43L45.5 29.8';

interface Asset {
  pixels: number;
  /** How much of the picture's width the ring takes. */
  share: number;
  ink: string;
  /** Without one, the track is a faint ink. */
  track?: string;
  ground?: string;
}

const { light, dark } = PAPER;
/** A launcher shows the middle two thirds of an adaptive icon. */
const [ICON, ADAPTIVE] = [0.74, 0.74 * (2 / 3)];

const ASSETS: Record<string, Asset> = {
  icon: { pixels: 1024, share: ICON, ink: light.background, ground: light.habit.coral },
  'icon-dark': { pixels: 1024, share: ICON, ink: dark.habit.coral },
  'icon-tinted': { pixels: 1024, share: ICON, ink: 'white', ground: 'black' },
  adaptive: { pixels: 1024, share: ADAPTIVE, ink: light.background },
  monochrome: { pixels: 1024, share: ADAPTIVE, ink: 'white' },
  splash: { pixels: 1024, share: 0.98, ink: light.habit.coral, track: light.line },
  'splash-dark': { pixels: 1024, share: 0.98, ink: dark.habit.coral, track: dark.line },
  notification: { pixels: 96, share: 0.92, ink: 'white' },
};

function svgOf({ pixels, share, ink, track }: Asset): string {
  const layers = RING.draw(DAYS);
  const side = RING.size / share;
  const corner = (RING.size - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${corner} ${corner} ${side} ${side}">
    <path d="${layers.track}" fill="${track ?? ink}" opacity="${track ? 1 : 0.28}"/>
    <path d="${layers.solid}" fill="${ink}"/>
    <path d="${TICK}" fill="none" stroke="${ink}" stroke-width="5"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

for (const [name, asset] of Object.entries(ASSETS)) {
  await sharp(Buffer.from(svgOf(asset)))
    // The App Store refuses an icon that has an alpha channel.
    .flatten(asset.ground ? { background: asset.ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(join(folderOf('app'), 'assets', `${name}.png`));
}

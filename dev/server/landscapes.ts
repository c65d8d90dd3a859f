import sharp from 'sharp';

const WIDTH = 810;
const HEIGHT = 1440;

function gradient(id: string, colors: string[], from: number, to: number): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${from}" y2="${to}">${stops.join('')}</linearGradient>`;
}

/** Sky or water, from a height down to the picture's foot. */
function wash(colors: string[], from: number, to: number): string {
  return `${gradient(`wash${from}`, colors, from, to)}<rect y="${from}" width="${WIDTH}" height="${HEIGHT}" fill="url(#wash${from})"/>`;
}

function sun(x: number, y: number, radius: number, color: string): string {
  return `<radialGradient id="glow"><stop stop-color="${color}" stop-opacity="0.55"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius * 4}" fill="url(#glow)"/><circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

const many = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Looks random, between 0 and 1, and is the same each time. */
const scatter = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

function crestOf(y: number, rise: number, roughness: number) {
  const wave = (x: number, octave: number) =>
    Math.sin((x / 150) * 2.1 ** octave + y * (octave + 1)) * roughness ** octave;
  return (x: number) => y + rise * [0, 1, 2, 3, 4].reduce((sum, it) => sum + wave(x, it), 0);
}

/** A range of hills that fades into the mist at its foot. */
function ridge(y: number, rise: number, colors: string[], roughness = 0.42): string {
  const crest = crestOf(y, rise, roughness);
  const outline = many(WIDTH / 5 + 1, (step) => `L${step * 5} ${crest(step * 5)}`);
  return `${gradient(`ridge${y}`, colors, y - rise, y + 240)}<path d="M0 ${HEIGHT}${outline}V${HEIGHT}Z" fill="url(#ridge${y})"/>`;
}

function pines(y: number, size: number, color: string): string {
  const crest = crestOf(y, 22, 0.2);
  const trees = many(Math.ceil((WIDTH * 3.2) / size), (index) => {
    const x = ((index + scatter(index + y)) * size) / 3.2;
    const tall = size * (0.6 + 0.7 * scatter(index * y));
    return many(4, (tier) => {
      const half = tall * (0.09 + tier * 0.045);
      return `<path d="M${x} ${crest(x) - tall * (1 - tier * 0.2)}l${half} ${tall * 0.46}h${-2 * half}z"/>`;
    });
  });
  return `<g fill="${color}">${trees}</g>${ridge(y, 22, [color, color], 0.2)}`;
}

function glitter(x: number, y: number, color: string): string {
  return many(16, (row) => {
    const half = (50 + row * 5) * (0.5 + scatter(row + 1));
    return `<ellipse cx="${x + 50 * (scatter(row + 40) - 0.5)}" cy="${y + 10 + row ** 1.5 * 6}" rx="${half}" ry="${2 + row / 5}" fill="${color}" opacity="${0.75 - row / 23}"/>`;
  });
}

const stars = many(
  110,
  (star) =>
    `<circle cx="${WIDTH * scatter(star + 1)}" cy="${800 * scatter(star + 200)}" r="${0.8 + 1.6 * scatter(star + 400)}" fill="#FFF" opacity="${0.25 + 0.7 * scatter(star + 600)}"/>`,
);

const LANDSCAPES = {
  seaAtDawn: [
    wash(['#2E2850', '#8E6C83', '#D9977A', '#F9BC6B'], 0, 880),
    sun(490, 830, 92, '#FFE9B8'),
    wash(['#8A5A5E', '#3D2B3A', '#1E171D'], 880, HEIGHT),
    glitter(490, 880, '#FFD9A0'),
    ridge(1330, 44, ['#171217', '#100D10']),
  ],
  blueMountains: [
    wash(['#2F78B0', '#8EC5E2', '#FBEBD3'], 0, 760),
    sun(220, 430, 58, '#FFFBEA'),
    ridge(700, 70, ['#8FB2D2', '#DCE6EC']),
    ridge(860, 62, ['#5C8DB8', '#B2CBDD']),
    ridge(1030, 54, ['#33658F', '#77A0C0']),
    pines(1310, 170, '#12304A'),
  ],
  mistyForest: [
    wash(['#7FA89A', '#CBD9B4', '#F7EFCF'], 0, 720),
    sun(560, 470, 70, '#FFFBE3'),
    ridge(690, 40, ['#A9C2A3', '#DDE4C4']),
    pines(900, 70, '#86A98C'),
    pines(1090, 120, '#4F7D69'),
    pines(1350, 230, '#1F443B'),
  ],
  dunes: [
    wash(['#D9604A', '#F0995F', '#FCD9A0'], 0, 820),
    sun(300, 680, 104, '#FFF3D1'),
    ridge(830, 30, ['#E08A56', '#F2B579'], 0.12),
    ridge(990, 48, ['#C4613F', '#DE8F5A'], 0.12),
    ridge(1210, 62, ['#8C3A2E', '#5E2723'], 0.12),
  ],
  lakeByNight: [
    wash(['#0D1030', '#2B2F6B', '#7A6AA8'], 0, 900),
    stars,
    sun(560, 390, 50, '#F2EFFF'),
    ridge(810, 56, ['#262654', '#3E3B74']),
    wash(['#4A4686', '#12142F'], 950, HEIGHT),
    glitter(560, 950, '#CFCBF5'),
    pines(1430, 190, '#080A1A'),
  ],
};

export type Landscape = keyof typeof LANDSCAPES;

export function drawLandscape(name: Landscape): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${LANDSCAPES[name].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 98 }).toBuffer();
}

import { blankMarkup, type Mark } from '@toeboard/domain';
import sharp from 'sharp';
import { chanceFrom } from './chance';

const WIDTH = 1200;
const HEIGHT = 900;

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;
const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

function grit(top: number, colour: string) {
  const { between } = chanceFrom(colour);
  return times(160, () => disc(between(0, WIDTH), between(top, HEIGHT), between(2, 6), colour));
}

function outdoors(horizon: number) {
  const { between } = chanceFrom(`skyline ${horizon}`);
  const skyline = times(11, (index) =>
    box(index * 115, horizon - between(150, 330), 98, 330, '#aab8c6'),
  );
  const hoarding =
    box(0, horizon - 90, WIDTH, 90, '#27418c') + box(0, horizon - 14, WIDTH, 14, '#ec7414');
  const ground = box(0, horizon, WIDTH, HEIGHT, '#8d7a61') + grit(horizon + 8, '#74634d');
  return box(0, 0, WIDTH, HEIGHT, '#d3e0ec') + skyline + hoarding + ground;
}

function brickwork(rows: number) {
  const { pick } = chanceFrom('bricks');
  const shades = ['#a6503a', '#b35c43', '#994733', '#ad6149'];
  const course = (row: number) =>
    times(12, (index) => box(index * 110 - (row % 2) * 55, row * 40, 104, 34, pick(shades)));
  return box(0, 0, WIDTH, rows * 40, '#cfc6b8') + times(rows, course);
}

function scaffold(bays: number[]) {
  const deck =
    box(0, 660, WIDTH, 240, '#b8935a') +
    times(4, (row) => box(0, 700 + row * 55, WIDTH, 5, '#7d6238'));
  const toeboards = bays.map((bay) => box(60 + bay * 360, 570, 360, 92, '#e0bd7e', 4)).join('');
  const rails = line('M0 230H1200M0 410H1200', '#8f9aa5', 24);
  const standards = times(4, (index) => {
    const x = 60 + index * 360;
    const couplers = [205, 385].map((y) => box(x - 24, y, 48, 50, '#59636d', 8)).join('');
    return line(`M${x} 0V680`, '#aab3bc', 28) + couplers;
  });
  return (
    brickwork(17) + deck + toeboards + rails + standards + box(800, 260, 64, 116, '#1f9d55', 8)
  );
}

const wheel = (x: number, y: number, radius: number) =>
  disc(x, y, radius, '#1f2429') +
  disc(x, y, radius / 2, '#f2b705') +
  disc(x, y, radius / 6, '#444');

const cone = (x: number, y: number) =>
  shape(`M${x} ${y}l34 -130h20l34 130z`, '#f2600c') +
  shape(`M${x + 14} ${y - 52}l10 -40h40l10 40z`, '#fff') +
  box(x - 14, y, 116, 16, '#22272b', 4);

const excavator = () =>
  outdoors(560) +
  line('M560 540L770 230L990 440', '#f2b705', 62) +
  line('M620 540L720 370M800 205L930 320', '#c9ced3', 16) +
  shape('M950 430l110 20q40 130 -80 170l-90 -60q70 -40 60 -130z', '#3a4046') +
  box(150, 500, 480, 150, '#f2b705', 26) +
  box(340, 300, 230, 230, '#2b3138', 20) +
  box(364, 324, 182, 160, '#b9d7ea', 10) +
  box(130, 660, 540, 130, '#1f2429', 65) +
  times(5, (index) => disc(200 + index * 100, 725, 38, '#59636d')) +
  cone(960, 830);

const slab = () => box(0, 0, WIDTH, HEIGHT, '#a9abaa') + grit(0, '#939695');

const trench = () =>
  outdoors(330) +
  shape('M500 380h200l260 520h-720z', '#4a3a28') +
  line('M600 420V900', '#c2602c', 54) +
  times(4, (index) =>
    line(`M${470 - index * 58} ${450 + index * 115}h${260 + index * 116}`, '#9aa4ad', 16),
  ) +
  [cone(290, 500), cone(120, 760), cone(830, 500), cone(1000, 760)].join('');

const scenes = {
  scaffold: () => scaffold([0, 1, 2]),
  missingToeboard: () => scaffold([0, 2]),
  excavator,
  oilLeak: () =>
    excavator() +
    line('M700 420V790', '#3b2a12', 6) +
    '<ellipse cx="730" cy="820" rx="130" ry="34" fill="#2a2013"/>',
  dumper: () =>
    outdoors(540) +
    line('M260 540V250H400V540', '#2b3138', 22) +
    box(310, 214, 40, 30, '#ff8a00', 10) +
    box(190, 510, 420, 150, '#f2b705', 20) +
    box(560, 590, 360, 60, '#2b3138') +
    shape('M620 400q190 -150 400 0z', '#5f4d38') +
    shape('M570 390h500l-140 210h-310z', '#f2b705') +
    wheel(350, 700, 110) +
    wheel(810, 700, 110),
  trench,
  unfencedTrench: trench,
  rebar: () =>
    slab() +
    times(12, (index) => line(`M0 ${60 + index * 72}H1200`, '#6e3f25', 12)) +
    times(15, (index) => line(`M${180 + index * 60} 0L${-100 + index * 100} 900`, '#854d2c', 13)) +
    box(0, 820, WIDTH, 80, '#d2aa66'),
  brickwork: () =>
    brickwork(23) + box(250, 380, 700, 56, '#f2c705', 8) + box(560, 394, 80, 28, '#9be564', 14),
  crack: () =>
    slab() +
    line(
      'M140 60l170 190l90 30l120 190l150 60l70 150l260 170M520 470l-40 160l40 90',
      '#34383a',
      9,
    ) +
    box(560, 330, 480, 64, '#f2c705', 6) +
    times(19, (index) => box(580 + index * 24, 330, 3, index % 5 ? 18 : 34, '#222')),
  blockedRoute: () =>
    outdoors(420) +
    shape('M470 420h260l330 480h-920z', '#4f8f5b') +
    times(7, (index) => box(330 + (index % 3) * 26, 740 - index * 44, 500, 32, '#d2aa66', 4)) +
    cone(150, 780) +
    cone(980, 720),
};

export type Scene = keyof typeof scenes;

const marks: Partial<Record<Scene, Mark[]>> = {
  missingToeboard: [{ shape: 'circle', x: 500, y: 510, radius: 170 }],
  oilLeak: [{ shape: 'arrow', x: 600, y: 560, tailX: 770, tailY: 620 }],
  unfencedTrench: [
    { shape: 'circle', x: 728, y: 372, radius: 100 },
    { shape: 'arrow', x: 720, y: 560, tailX: 420, tailY: 640 },
  ],
};

/** What the photographer drew on it. */
export const markupOf = (scene: Scene) =>
  marks[scene] && { ...blankMarkup({ width: WIDTH, height: HEIGHT }), marks: marks[scene] };

const drawn = new Map<Scene, Promise<Buffer>>();

export function photoOf(scene: Scene): Promise<Buffer> {
  const svg = () =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scenes[scene]()}</svg>`;
  const photo = drawn.get(scene) ?? sharp(Buffer.from(svg())).jpeg({ quality: 80 }).toBuffer();
  drawn.set(scene, photo);
  return photo;
}

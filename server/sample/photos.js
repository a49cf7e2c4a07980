import sharp from 'sharp';
import { SCENES } from './scenes.js';
import { box, circle, element, path, picture, scatter, times } from './svg.js';

const FRAME = { width: 800, height: 600 };

const fade = (id, from, to) =>
  element(
    'linearGradient',
    { id, x2: 0, y2: 1 },
    [from, to].map((stopColor, offset) => element('stop', { offset, stopColor })),
  );

const house = (x) => [
  box([x, 178], 84, 38, { fill: '#d9bd8b' }),
  path(`M${x - 8} 180l50 -30l50 30z`, { fill: '#9b7c50' }),
  times(3, (index) => box([x + 10 + index * 25, 188], 13, 17, { fill: '#54452f' })),
];

const backdrop = (sunny) => [
  sunny ? fade('sky', '#6ea6dc', '#dcebf5') : fade('sky', '#8d99a6', '#d5dadd'),
  fade('ground', '#c0a37c', '#96714a'),
  box([0, 0], 800, 215, { fill: 'url(#sky)' }),
  times(70, (index) =>
    circle([index * 12, 200 - 16 * scatter(index)], 12 + 12 * scatter(index + 80), {
      fill: index % 3 ? '#4f6b45' : '#3f5a3a',
    }),
  ),
  box([0, 212], 800, 388, { fill: 'url(#ground)' }),
  [70, 190, 610].map(house),
  times(260, (index) => {
    const depth = scatter(index + 300);
    return circle([800 * scatter(index), 220 + 380 * depth], 0.6 + 2.4 * depth, {
      fill: index % 2 ? '#7d5e3c' : '#cdb592',
    });
  }),
];

/** A JPEG of the scene, before its repair or after. */
export const drawPhoto = (scene, { fixed }) =>
  sharp(picture(FRAME, backdrop(fixed), SCENES[scene](fixed)), { density: 108 })
    .jpeg({ quality: 70 })
    .toBuffer();

import { element } from '../svg.js';

export const INK = '#1c1c1c';

export const PENS = {
  boundary: { stroke: INK, strokeWidth: 2.2, strokeDasharray: '34 5 5 5 5 5' },
  storm: { stroke: '#1558b0', strokeWidth: 2.4 },
  sewer: { stroke: '#23803c', strokeWidth: 1, strokeDasharray: '12 3' },
  swale: { stroke: '#1558b0', strokeWidth: 1, strokeDasharray: '14 3 1.5 3 1.5 3' },
  siltFence: { stroke: '#c2410c', strokeWidth: 1.3, strokeDasharray: '7 3' },
  contour: { stroke: '#bfa582', strokeWidth: 0.55, strokeDasharray: '6 3' },
};

export function label([x, y], words, fontSize, { turn = 0, ...style } = {}) {
  const transform = `translate(${x} ${y}) rotate(${turn})`;
  return element('text', { transform, y: fontSize * 0.35, fontSize, stroke: 'none', fill: INK, ...style }, words);
}

/** The point at this many degrees clockwise from east. */
export const around = ([x, y], radius, degrees) => [
  x + radius * Math.cos((degrees * Math.PI) / 180),
  y + radius * Math.sin((degrees * Math.PI) / 180),
];

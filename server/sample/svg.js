const attributeName = (name) =>
  /^(view|base|num|std)/.test(name) ? name : name.replace(/[A-Z]/g, '-$&').toLowerCase();

export function element(name, attributes, ...children) {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${attributeName(key)}="${value}"`);
  return `<${name}${pairs.join('')}>${children.flat(Infinity).join('')}</${name}>`;
}

export const picture = ({ width, height }, ...children) =>
  Buffer.from(element('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` }, children));

export const group = (style, ...children) => element('g', style, children);

export const path = (d, style) => element('path', { d, ...style });

export const line = (points, style) => path(`M${points.join(' ')}`, { fill: 'none', ...style });

export const circle = ([cx, cy], r, style) => element('circle', { cx, cy, r, ...style });

export const ellipse = ([cx, cy], rx, ry, style) => element('ellipse', { cx, cy, rx, ry, ...style });

export const box = ([x, y], width, height, style) => element('rect', { x, y, width, height, ...style });

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** A number from 0 to 1 that looks random and is the same on every run. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;

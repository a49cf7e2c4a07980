import { box, group, path, times } from '../svg.js';
import { around, INK, label } from './ink.js';

const DEPTH = 110;

function straightLot([x, y], width, height) {
  return {
    outline: `M${x} ${y}h${width}v${height}h${-width}z`,
    centre: [x + width / 2, y + height / 2],
    turn: width > height ? 90 : 0,
  };
}

const row = (left, right, top, count) =>
  times(count, (index) => straightLot([left + ((right - left) * index) / count, top], (right - left) / count, DEPTH));

const column = (left, bottom, top, count) =>
  times(count, (index) =>
    straightLot([left, bottom - ((bottom - top) * (index + 1)) / count], DEPTH, (bottom - top) / count),
  );

/** Wedge-shaped lots round a bend or a cul-de-sac. */
function fan(centre, [inner, outer], [from, to], count) {
  return times(count, (index) => {
    const [start, end] = [index, index + 1].map((step) => from + ((to - from) * step) / count);
    const [a, b, c, d] = [
      around(centre, inner, start),
      around(centre, outer, start),
      around(centre, outer, end),
      around(centre, inner, end),
    ];
    const outline = `M${a}L${b}A${outer} ${outer} 0 0 1 ${c}L${d}A${inner} ${inner} 0 0 0 ${a}`;
    const facing = (start + end) / 2;
    return { outline, centre: around(centre, (inner + outer) / 2, facing), turn: facing + 90 };
  });
}

const LOTS = [
  ...column(115, 865, 300, 8),
  ...fan([360, 300], [135, 245], [180, 270], 4),
  ...row(360, 1255, 55, 13),
  ...row(360, 990, 215, 9),
  ...row(275, 780, 325, 7),
  ...fan([780, 610], [175, 285], [270, 360], 5),
  ...row(275, 780, 485, 7),
  ...row(275, 770, 595, 7),
  ...fan([770, 730], [50, 135], [-90, 90], 3),
  ...row(275, 770, 755, 7),
];

function drawLot({ outline, centre, turn }, index) {
  const [x, y] = centre;
  const floor = (812 - x * 0.0115 - y * 0.012).toFixed(1);
  const pad = { fill: '#fff', fillOpacity: 0.85, stroke: '#777', strokeWidth: 0.5, strokeDasharray: '3 2' };
  return [
    path(outline, { fill: 'none', stroke: INK, strokeWidth: 0.8 }),
    group({ transform: `translate(${centre}) rotate(${turn})` }, box([-23, -26], 46, 52, pad)),
    label([x, y - 5], index + 1, 16, { fontWeight: 'bold' }),
    label([x, y + 11], `FF ${floor}`, 6.5),
  ];
}

export const lots = () => LOTS.map(drawLot);

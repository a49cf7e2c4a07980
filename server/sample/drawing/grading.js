import { box, circle, group, line, path, scatter, times } from '../svg.js';
import { around, INK, label, PENS } from './ink.js';

const BLUE = { fill: PENS.storm.stroke };

function contour(index) {
  const points = times(84, (step) => {
    const x = 30 + step * 15;
    const y = index * 84 + 120 - x * 0.78 + 34 * Math.sin(x / 130 + index * 0.35) + 11 * Math.sin(x / 47 - index * 0.5);
    return [x, y];
  }).filter(([, y]) => y > 32 && y < 868);
  const major = index % 5 === 0;
  const [x, y] = points[0] ?? [];
  return points.length < 4
    ? []
    : [
        line(points, { ...PENS.contour, ...(major && { strokeWidth: 1.1 }) }),
        label([x + 14, y - 16], 810 - index, 7, { turn: -30, fill: '#8a6d43' }),
      ];
}

export const contours = () => times(22, contour);

function pond() {
  const shore = 'M-125 -45C-120 -105 -40 -92 10 -100S128 -105 130 -20S110 100 30 100S-130 85 -125 -45z';
  const ring = (scale, fill) =>
    path(shore, { transform: `translate(1108 742) scale(${scale})`, fill, stroke: INK, strokeWidth: 0.7 / scale });
  return [
    [ring(1, '#f1f6ec'), ring(0.9, '#f1f6ec'), ring(0.8, '#e3eef8'), ring(0.7, '#d3e5f6'), ring(0.6, '#c5dcf3')],
    label([1112, 730], 'DETENTION POND A', 11, { fontWeight: 'bold' }),
    label([1112, 746], '100-YR WSE 789.4', 7),
    label([1112, 757], 'BOTTOM 784.0', 7),
  ];
}

const STORM_LINES = [
  'M420 201H1040V330L1130 480V668',
  'M261 340V471H780A139 139 0 0 1 919 610V700H1022',
  'M340 741H751L919 644',
  'M1180 800L1222 868',
];

const INLETS = [
  [420, 201],
  [700, 201],
  [1040, 201],
  [261, 340],
  [420, 471],
  [700, 471],
  [919, 640],
  [340, 741],
  [640, 741],
];

const inlet = ([x, y], index) => [
  box([x - 5, y - 3.5], 10, 7, { fill: '#fff', ...PENS.storm, strokeWidth: 1.4 }),
  label([x + 16, y + 9], `CI-${index + 1}`, 7, { ...BLUE, fontWeight: 'bold' }),
];

const riprap = (at) =>
  times(26, (index) =>
    circle(around(at, 13 * Math.sqrt(scatter(index)), index * 137), 2.2, {
      fill: '#fff',
      stroke: INK,
      strokeWidth: 0.5,
    }),
  );

function tree(index) {
  const at = [1130 + 110 * scatter(index + 3), 275 + index * 13];
  const crown = times(21, (step) => around(at, step % 2 ? 9 : 11.5, step * 18));
  return [line(crown, { stroke: '#4d7c45', strokeWidth: 0.6, fill: '#eef5ea' }), circle(at, 0.9, { fill: '#4d7c45' })];
}

export const drainage = () => [
  pond(),
  times(12, tree),
  group(
    { fill: 'none' },
    path(
      'M245 880V665M245 535V300A115 115 0 0 1 360 185H680M800 185H1250M245 455H440M560 455H780A155 155 0 0 1 935 610V880',
      PENS.sewer,
    ),
    path('M280 599H790L870 640', PENS.swale),
    path('M965 860H1246V470', PENS.siltFence),
    STORM_LINES.map((pipe) => path(pipe, PENS.storm)),
    path('M108 868V48H1255V868z', PENS.boundary),
  ),
  INLETS.map(inlet),
  [
    [1032, 702],
    [1130, 678],
  ].map(riprap),
  box([1174, 794], 12, 12, { fill: '#fff', ...PENS.storm, strokeWidth: 1.4 }),
  label([1140, 812], 'OUTLET OS-1', 7, BLUE),
  label([560, 209], '18" RCP @ 0.8%', 6.5, BLUE),
  label([560, 479], '24" RCP @ 0.6%', 6.5, BLUE),
  label([1138, 570], '30" RCP @ 1.1%', 6.5, { ...BLUE, turn: -90 }),
  label([985, 690], 'HEADWALL HW-1', 6.5, BLUE),
  label([520, 606], 'REAR-LOT SWALE', 6.5, BLUE),
  label([1175, 240], 'TRACT A', 10, { fontWeight: 'bold' }),
  label([1175, 253], 'TREE PRESERVE', 7),
  label([838, 570], 'PARK', 9, { fontWeight: 'bold' }),
  label([680, 39], 'N 89°58′12″ E   1,147.00′', 7.5),
  label([98, 460], 'N 00°01′48″ W   820.00′', 7.5, { turn: -90 }),
];

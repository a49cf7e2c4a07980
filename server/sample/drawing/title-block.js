import { box, circle, line, path, times } from '../svg.js';
import { INK, label, PENS } from './ink.js';

const [LEFT, RIGHT, MIDDLE] = [1285, 1480, 1382];
const RULE = { stroke: INK, strokeWidth: 1, fill: 'none' };
const BOLD = { fontWeight: 'bold' };
const FROM_LEFT = { textAnchor: 'start' };

const LEGEND = {
  'PHASE BOUNDARY': PENS.boundary,
  'STORM DRAIN': PENS.storm,
  'SANITARY SEWER': PENS.sewer,
  'SWALE FLOW LINE': PENS.swale,
  'SILT FENCE': PENS.siltFence,
  'EXISTING CONTOUR': PENS.contour,
};

const NOTES = [
  '1. CONTOUR INTERVAL IS 1 FOOT.',
  '2. STORM PIPE IS CLASS III RCP.',
  '3. PROTECT INLETS UNTIL SEEDED.',
  '4. COMPACT FILL TO 95% DENSITY.',
  '5. POND SLOPES ARE 4:1 OR FLATTER.',
  '6. FF IS FINISHED FLOOR ELEVATION.',
  '7. LOCATE UTILITIES BEFORE DIGGING.',
];

const northArrow = () => [
  circle([MIDDLE, 112], 34, RULE),
  path(`M${MIDDLE} 64l-15 78l15 -16z`, { ...RULE, fill: INK }),
  path(`M${MIDDLE} 64l15 78l-15 -16z`, { ...RULE, fill: '#fff' }),
  label([MIDDLE, 48], 'N', 20, BOLD),
];

const scaleBar = () => [
  times(3, (step) => box([1307 + step * 50, 185], 50, 6, { ...RULE, fill: step % 2 ? '#fff' : INK })),
  times(4, (step) => label([1307 + step * 50, 176], step * 50, 8)),
  label([MIDDLE, 204], 'SCALE IN FEET', 8),
];

const legendRow = ([name, pen], index) => [
  line(
    [
      [1297, 275 + index * 22],
      [1357, 275 + index * 22],
    ],
    pen,
  ),
  label([1367, 275 + index * 22], name, 8.5, FROM_LEFT),
];

export const titleBlock = () => [
  box([20, 20], 1460, 960, { ...RULE, strokeWidth: 2.5 }),
  path(`M${LEFT} 20V980`, { ...RULE, strokeWidth: 1.6 }),
  [225, 410, 600, 680, 790, 860, 900].map((y) => path(`M${LEFT} ${y}H${RIGHT}`, RULE)),
  northArrow(),
  scaleBar(),
  label([MIDDLE, 246], 'LEGEND', 11, BOLD),
  Object.entries(LEGEND).map(legendRow),
  label([MIDDLE, 431], 'GENERAL NOTES', 11, BOLD),
  NOTES.map((note, index) => label([1297, 456 + index * 17], note, 8.5, FROM_LEFT)),
  label([MIDDLE, 630], 'SAMPLE DRAWING', 13, BOLD),
  label([MIDDLE, 651], 'NOT FOR CONSTRUCTION', 10),
  label([MIDDLE, 720], 'HERON CREEK', 21, BOLD),
  label([MIDDLE, 746], 'PHASE 1', 14),
  label([MIDDLE, 767], '70 LOTS · 21.6 ACRES', 9),
  label([MIDDLE, 815], 'OVERALL GRADING', 13, BOLD),
  label([MIDDLE, 835], 'AND DRAINAGE PLAN', 13, BOLD),
  label([MIDDLE, 880], 'REVISION 2 · SHEET 4 OF 18', 9),
  label([MIDDLE, 940], 'C-101', 42, BOLD),
];

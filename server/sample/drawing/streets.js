import { circle, group, line, path, times } from '../svg.js';
import { INK, label } from './ink.js';

const STREETS = ['M250 905V300A110 110 0 0 1 360 190H1255', 'M250 460H780A150 150 0 0 1 930 610V905', 'M250 730H770'];
const COUNTY_ROAD = 'M30 905H1275';
const CUL_DE_SAC = [770, 730];

// Each band is painted over the wider one before it, so the junctions join by themselves.
const BANDS = [
  ['right of way', 50.8, INK],
  ['sidewalk', 49.2, '#ececec'],
  ['edge of sidewalk', 41, '#777'],
  ['verge', 40, '#fff'],
  ['back of curb', 31.5, INK],
  ['curb', 30, '#fff'],
  ['gutter', 27, '#555'],
  ['pavement', 26, '#d9d9d9'],
];

const band = ([, width, colour]) =>
  group(
    { fill: 'none', stroke: colour, strokeWidth: width },
    STREETS.map((street) => path(street)),
    path(COUNTY_ROAD, { strokeWidth: width + 16 }),
    circle(CUL_DE_SAC, width / 2 + 25, { fill: colour, stroke: 'none' }),
  );

const station = (index) => {
  const y = 805 - index * 100;
  return [
    line(
      [
        [246, y],
        [254, y],
      ],
      { stroke: INK, strokeWidth: 0.6 },
    ),
    label([257, y], `${index + 1}+00`, 5, { turn: -90 }),
  ];
};

const name = (at, words, turn = 0) => label(at, words, 10, { turn, fontWeight: 'bold', letterSpacing: 2 });

export const streets = () => [
  BANDS.map(band),
  [...STREETS, COUNTY_ROAD].map((street) =>
    path(street, { fill: 'none', stroke: '#666', strokeWidth: 0.4, strokeDasharray: '18 3 3 3' }),
  ),
  times(6, station),
  name([243, 600], 'HERON DRIVE', -90),
  name([740, 183.5], 'HERON DRIVE'),
  name([500, 453.5], 'ALDER LANE'),
  name([923, 800], 'ALDER LANE', -90),
  name([500, 723.5], 'SEDGE COURT'),
  name([590, 896], 'COUNTY ROAD 12 (EXISTING)'),
];

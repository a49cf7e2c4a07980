// Each scene draws one spot of the site, before its repair and after.
import { box, circle, ellipse, line, path, scatter, times } from './svg.js';

const [DIRT, MUD, CONCRETE, SHADE, WATER] = ['#a8845c', '#6f5335', '#c9c7c0', '#8f8d87', '#8d8a6c'];
const GREYS = ['#8d8b86', '#a5a29b', '#74726e', '#b8b5ad'];

/** Stones strewn over an ellipse, the nearer ones larger. */
const stones = ([x, y], spread, count, size, colours = GREYS) =>
  times(count, (index) => {
    const down = (2 * index) / count - 1;
    const across = (2 * scatter(index) - 1) * Math.sqrt(1 - down ** 2);
    const radius = size * (0.9 + 0.3 * down + 0.4 * scatter(index + 500));
    const outline = times(6, (corner) => {
      const reach = radius * (0.7 + 0.4 * scatter(index * 7 + corner));
      return [
        x + across * spread + reach * Math.cos(corner),
        y + down * spread * 0.36 + reach * 0.7 * Math.sin(corner),
      ];
    });
    return line(outline, { fill: colours[index % colours.length], stroke: '#3d3830', strokeOpacity: 0.5 });
  });

const street = () => [
  path('M0 430L800 330V600H0z', { fill: '#4b4b4d' }),
  path('M0 385L800 305V385L0 515z', { fill: CONCRETE }),
  path('M0 412L800 320V346L0 456z', { fill: SHADE }),
  path('M170 368v24v44l14 49M640 321v17v30l16 40', { stroke: '#65635e', strokeWidth: 2, fill: 'none' }),
];

const inlet = (fixed) => [
  street(),
  path('M250 330L540 305L570 348L250 384z', { fill: '#d8d6cf', stroke: SHADE, strokeWidth: 2 }),
  ellipse([400, 342], 52, 13, { fill: '#5a4c42', stroke: '#33291f', strokeWidth: 3 }),
  path('M268 391L552 358V381L268 420z', { fill: '#141414' }),
  fixed
    ? path('M235 446Q420 452 592 392', { fill: 'none', stroke: '#3f7d4a', strokeWidth: 26, strokeLinecap: 'round' })
    : [
        path('M40 480Q300 400 560 385T740 430Q620 540 380 545T40 480z', { fill: WATER, opacity: 0.9 }),
        path('M225 440Q290 380 380 392T560 372Q620 410 480 448T225 440z', { fill: MUD }),
        stones([410, 420], 130, 34, 7, [DIRT, MUD, SHADE]),
      ],
];

const curb = (fixed) => [
  street(),
  fixed
    ? [
        path('M290 356L540 331V350L560 424L305 465L290 379z', { fill: '#e6e4dc' }),
        path('M290 379L540 350V382L290 416z', { fill: '#b3b1aa' }),
      ]
    : [
        path('M350 372l34 -20l52 10l40 -12l10 38l-44 20l-76 0z', { fill: '#55504a' }),
        path('M366 408l-20 16l14 12l-22 24M450 404l26 12l-6 24M384 352l-22 -4', {
          fill: 'none',
          stroke: '#2b2926',
          strokeWidth: 3,
        }),
        stones([420, 430], 80, 14, 11, [CONCRETE, SHADE]),
      ],
];

function fence(fixed) {
  const posts = times(6, (index) => {
    const [x, foot, height] = [40 + index * 146, 500 - index * 32, 190 - index * 18];
    const fallen = !fixed && (index === 2 || index === 3);
    return { foot: [x, foot], top: fallen ? [x + 70, foot - 6] : [x, foot - height] };
  });
  const fabric = [...posts.map(({ top: [x, y] }) => [x, y + 14]), ...posts.map(({ foot }) => foot).reverse()];
  return [
    line(fabric, { fill: '#1f2022' }),
    !fixed && path('M300 350Q440 330 520 380T640 600H250Q380 480 300 350z', { fill: MUD, opacity: 0.8 }),
    posts.map(({ foot, top }) => line([foot, top], { stroke: '#dcc08a', strokeWidth: 11 })),
  ].filter(Boolean);
}

const swale = (fixed) => [
  path('M380 215H450Q560 400 800 520V600H0V560Q300 420 380 215z', { fill: fixed ? '#b9ab6a' : MUD }),
  fixed
    ? times(420, (index) => {
        const depth = scatter(index + 900);
        const [x, y] = [410 + (scatter(index) - 0.5) * (60 + 720 * depth ** 2), 225 + depth * 375];
        return line(
          [
            [x, y],
            [x + 3, y - 4 - 14 * depth],
          ],
          { stroke: '#5f8b3c', strokeWidth: 1 + 2 * depth },
        );
      })
    : [
        path('M390 290Q470 280 490 370T640 510Q420 590 190 520Q330 440 390 290z', { fill: '#9db2b8' }),
        times(5, (index) => ellipse([410 + index * 6, 380 + index * 32], 26 + index * 20, 2, { fill: '#dfe9ec' })),
      ],
];

const headwall = (fixed) => [
  path('M120 440L250 250H550L680 440L550 420H250z', { fill: SHADE }),
  box([250, 250], 300, 170, { fill: CONCRETE }),
  circle([400, 352], 62, { fill: '#161616', stroke: '#a3a19a', strokeWidth: 12 }),
  fixed
    ? stones([400, 505], 290, 190, 24)
    : [
        path('M230 420H570L640 480L560 600H200L160 490z', { fill: '#4a3622' }),
        ellipse([395, 520], 170, 52, { fill: WATER }),
        path('M380 408h40l12 100h-62z', { fill: '#b9c4c0', opacity: 0.8 }),
      ],
];

export const SCENES = { inlet, curb, fence, swale, headwall };

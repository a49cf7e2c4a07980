import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupingZoom, groupPins } from '@/components/map/pinGroups';
import { dragSheet, sheetAt, stretchOf } from '@/components/plan/sheetGeometry';
import { cameraFitting, cornersOf, pixelOf, pointAt } from '@/utils/mercator';
import { boundsInput } from '../domain/inputs/plan.js';

const PHONE = { width: 390, height: 600 };

const between = (min, max) => fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
const site = fc.record({ lat: between(-70, 70), lng: between(-179, 179) });
const pixel = fc.record({ x: between(0, PHONE.width), y: between(0, PHONE.height) });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 60 });

test('every ticket in view is under exactly one pin, and pins stand a thumb apart', () => {
  check(site, between(14, 21), fc.array(pixel, { maxLength: 400, size: 'max' }), (centre, zoom, pixels) => {
    const view = { ...centre, zoom, ...PHONE };
    const tickets = [...pixels, ...pixels.slice(0, 5)].map((at, id) => ({ id, status: 'sent', ...pointAt(at, view) }));
    const faraway = { id: 'far', status: 'sent', ...pointAt({ x: 2000, y: 0 }, view) };
    const pins = groupPins([...tickets, faraway], groupingZoom(zoom))(view);

    const reached = pins.flatMap(({ ticket, group }) => group?.members() ?? ticket).map(({ id }) => id);
    expect(reached.sort((a, b) => a - b)).toEqual(tickets.map(({ id }) => id));
    const tips = pins.map(({ ticket }) => pixelOf(ticket, view));
    const gaps = tips.flatMap((a, index) => tips.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
    expect(Math.min(...gaps)).toBeGreaterThan(46);
  });
});

test('a group is marked when any open ticket in it is urgent or unsent', () => {
  const at = { lat: 39.5, lng: -98.35, status: 'sent' };
  const groupOf = (other) => groupPins([at, { ...at, ...other }], 18)({ ...at, zoom: 18, ...PHONE })[0].group;
  expect(groupOf({ priority: 'urgent' })).toMatchObject({
    count: 2,
    statuses: ['sent'],
    pressing: true,
    pending: false,
  });
  expect(groupOf({ priority: 'urgent', status: 'accepted', sync: 'pending' })).toMatchObject({
    statuses: ['sent', 'accepted'],
    pressing: false,
    pending: true,
  });
});

test('a fitted camera shows every point inside the margin', () => {
  check(site, fc.array(pixel, { minLength: 1 }), (centre, pixels) => {
    const points = pixels.map((at) => pointAt(at, { ...centre, zoom: 15, ...PHONE }));
    const view = { ...cameraFitting(points, PHONE, { margin: 40, maxZoom: 19 }), ...PHONE };
    for (const { x, y } of points.map((point) => pixelOf(point, view))) {
      expect(Math.min(x, y, PHONE.width - x, PHONE.height - y)).toBeGreaterThan(39.99);
    }
  });
});

test('dragging a corner keeps the opposite one and the shape, and never turns the sheet inside out', () => {
  const side = fc.constantFrom(1, -1);
  const shift = fc.record({ x: between(-2e-5, 2e-5), y: between(-2e-5, 2e-5) });
  check(
    site,
    between(0.3, 3),
    fc.record({ east: side, south: side }),
    shift,
    fc.boolean(),
    (centre, aspect, handle, by, keepShape) => {
      const before = sheetAt(centre, aspect);
      const after = dragSheet(before, handle, by, { keepShape });
      expect(boundsInput.safeParse(after).error).toBeUndefined();
      if (keepShape) expect(stretchOf(after, aspect)).toBeLessThan(1e-6);
      const [[oldSw, oldNe], [sw, ne]] = [before, after].map(cornersOf);
      expect(handle.east > 0 ? sw.lng - oldSw.lng : ne.lng - oldNe.lng).toBeCloseTo(0, 9);
      expect(handle.south > 0 ? ne.lat - oldNe.lat : sw.lat - oldSw.lat).toBeCloseTo(0, 9);
    },
  );
});

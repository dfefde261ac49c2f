import fc from 'fast-check';
import { fitInside } from '../../platform/photo/fit';
import {
  afterDoubleTap,
  atRest,
  dragKind,
  FITTED,
  maxScaleFor,
  resist,
  scaleAround,
  slack,
  turnOf,
  visibleRegion,
} from './geometry';

const seeded = { seed: 7, numRuns: 500 };
const between = (min, max) => fc.integer({ min, max });
const frameOf = (viewport, pixels) => {
  const picture = fitInside(pixels, viewport);
  return { viewport, picture, maxScale: maxScaleFor(pixels.width, picture) };
};
const frames = fc
  .tuple(
    fc.record({ width: between(280, 2000), height: between(280, 2000) }),
    fc.record({ width: between(50, 30_000), height: between(50, 9000) }),
  )
  .map(([viewport, pixels]) => frameOf(viewport, pixels));
const points = fc.record({ x: between(0, 2000), y: between(0, 2000) });
const zooms = fc.record({
  scale: between(1, 2000).map((n) => n / 20),
  x: between(-9000, 9000),
  y: between(-9000, 9000),
});
const phone = frameOf({ width: 390, height: 844 }, { width: 4032, height: 3024 });

test('any zoom comes to rest within its limits, showing a part that lies inside the picture', () => {
  const property = fc.property(frames, zooms, points, (frame, zoom, focus) => {
    const rest = atRest(frame, zoom, focus);
    const room = slack(frame, rest.scale);
    const { x, y, width, height } = visibleRegion(frame, rest);
    expect(rest.scale >= 1 && rest.scale <= frame.maxScale).toBe(true);
    expect(Math.abs(rest.x) <= room.x && Math.abs(rest.y) <= room.y).toBe(true);
    expect(Math.min(x, y) >= 0 && Math.max(x + width, y + height) <= 1 + 1e-9).toBe(true);
  });
  fc.assert(property, seeded);
});

test('scaling keeps the spot under the fingers', () => {
  const property = fc.property(frames, zooms, zooms, points, (frame, zoom, { scale }, focus) => {
    const spot = (at) => (focus.x - frame.viewport.width / 2 - at.x) / at.scale;
    expect(spot(scaleAround(frame, zoom, scale, focus))).toBeCloseTo(spot(zoom), 4);
  });
  fc.assert(property, seeded);
});

test('a double tap fills the screen, and the next returns to fit', () => {
  const zoomed = afterDoubleTap(phone, FITTED, { x: 195, y: 422 });
  expect(zoomed.scale * phone.picture.height).toBeCloseTo(844);
  expect(afterDoubleTap(phone, zoomed, { x: 0, y: 0 })).toEqual(FITTED);
});

test('beyond an edge things move at 35% of the finger', () => {
  expect([resist(50, 0, 100), resist(200, 0, 100), resist(-100, 0, 100)]).toEqual([50, 135, -35]);
});

test.each([
  [-194, 0, 0],
  [-195, 0, 1],
  [-20, -500, 1],
  [20, 500, -1],
  [-300, 600, 0],
])('a drag of %d points released at %d a second turns %d pages', (distance, velocity, pages) => {
  expect(turnOf(distance, velocity, 390)).toBe(pages);
});

test('a zoomed photo turns the page only from its edge, heading outwards', () => {
  const atLeftEdge = { scale: 3, x: slack(phone, 3).x, y: 0 };
  expect([10, -10].map((x) => dragKind(phone, atLeftEdge, { x, y: 0 }))).toEqual(['page', 'pan']);
  expect(dragKind(phone, { scale: 3, x: 0, y: 0 }, { x: 10, y: 0 })).toBe('pan');
  expect(dragKind(phone, FITTED, { x: 0, y: 10 })).toBe('none');
});

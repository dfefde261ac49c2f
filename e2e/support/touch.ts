import type { CDPSession, Page } from '@playwright/test';

type Point = { x: number; y: number };
const sessions = new WeakMap<Page, Promise<CDPSession>>();

/** Real touches, sent as the operating system would send them. */
export async function touchscreen(page: Page) {
  const session = sessions.get(page) ?? page.context().newCDPSession(page);
  sessions.set(page, session);
  const devtools = await session;
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  return {
    down: (points: Point[]) => send('touchStart', points),
    up: () => send('touchEnd', []),
    async glide(from: Point[], to: Point[], steps = 8) {
      for (let step = 1; step <= steps; step++) {
        const part = (a: number, b: number) => a + ((b - a) * step) / steps;
        await send(
          'touchMove',
          from.map(({ x, y }, at) => ({ x: part(x, to[at]?.x ?? x), y: part(y, to[at]?.y ?? y) })),
        );
      }
    },
  };
}

export function centreOf(page: Page): Point {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  return { x: width / 2, y: height / 2 };
}

/** `holdMs` rests the fingers before they move; `restMs` before they lift, which takes the flick out. */
export async function drag(
  page: Page,
  from: Point[],
  to: Point[],
  { holdMs = 0, restMs = 0, steps = 8 } = {},
) {
  const screen = await touchscreen(page);
  await screen.down(from);
  if (holdMs) await page.waitForTimeout(holdMs);
  await screen.glide(from, to, steps);
  for (let rested = 0; rested < restMs; rested += 50) {
    await page.waitForTimeout(50);
    await screen.glide(
      to,
      to.map(({ x, y }) => ({ x, y: y + (rested % 100 ? 0 : 1) })),
      1,
    );
  }
  await screen.up();
}

export function swipe(page: Page, direction: 'left' | 'right') {
  const { x, y } = centreOf(page);
  const reach = x * (direction === 'left' ? 0.7 : -0.7);
  return drag(page, [{ x: x + reach, y }], [{ x: x - reach, y }], { steps: 5 });
}

export function pinch(page: Page, fromGap: number, toGap: number) {
  const { x, y } = centreOf(page);
  const fingers = (gap: number) => [
    { x, y: y - gap / 2 },
    { x, y: y + gap / 2 },
  ];
  return drag(page, fingers(fromGap), fingers(toGap), { steps: 16 });
}

export async function doubleTap(page: Page, point = centreOf(page)) {
  const screen = await touchscreen(page);
  await Promise.all([screen.down([point]), screen.up(), screen.down([point]), screen.up()]);
}

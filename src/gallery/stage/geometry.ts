import type { SettledZoom } from '../../platform/photo/types';
import type { Size } from '../../platform/types';

/** The picture's scale, and its centre's distance from the viewport's, in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A picture fitted into a viewport. */
export interface Frame {
  viewport: Size;
  picture: Size;
  maxScale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
/** Beyond any edge or limit, things follow the finger at this fraction of its speed. */
const RESISTANCE = 0.35;
/** Points a second: a flick this fast turns the page however short it was. */
const FLICK_SPEED = 500;
const LEAST_DOUBLE_TAP_SCALE = 2.5;
const LEAST_MAX_SCALE = 4;

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export function resist(value: number, low: number, high: number): number {
  'worklet';
  const inside = clamp(value, low, high);
  return inside + (value - inside) * RESISTANCE;
}

/** Far enough for one image pixel to a point. */
export function maxScaleFor(pixelWidth: number, picture: Size): number {
  return Math.max(LEAST_MAX_SCALE, pixelWidth / picture.width);
}

/** How far the picture can move each way before its edge comes inside the viewport. */
export function slack({ viewport, picture }: Frame, scale: number): Point {
  'worklet';
  return {
    x: Math.max(0, (picture.width * scale - viewport.width) / 2),
    y: Math.max(0, (picture.height * scale - viewport.height) / 2),
  };
}

/** Scales so that the spot under `focus`, a point in the viewport, stays there. */
export function scaleAround(frame: Frame, zoom: Zoom, scale: number, focus: Point): Zoom {
  'worklet';
  const x = focus.x - frame.viewport.width / 2;
  const y = focus.y - frame.viewport.height / 2;
  const ratio = scale / zoom.scale;
  return { scale, x: x - (x - zoom.x) * ratio, y: y - (y - zoom.y) * ratio };
}

/** The nearest zoom that breaks no limit. */
export function atRest(frame: Frame, zoom: Zoom, focus: Point): Zoom {
  'worklet';
  const { scale, x, y } = scaleAround(frame, zoom, clamp(zoom.scale, 1, frame.maxScale), focus);
  const room = slack(frame, scale);
  return { scale, x: clamp(x, -room.x, room.x), y: clamp(y, -room.y, room.y) };
}

export function afterDoubleTap(frame: Frame, zoom: Zoom, tap: Point): Zoom {
  'worklet';
  if (zoom.scale > 1) return FITTED;
  const { viewport, picture } = frame;
  const filling = Math.max(viewport.width / picture.width, viewport.height / picture.height);
  return atRest(
    frame,
    scaleAround(frame, zoom, Math.max(filling, LEAST_DOUBLE_TAP_SCALE), tap),
    tap,
  );
}

/** A zoomed photo turns the page only in a drag that began at its edge, heading outwards. */
export function dragKind(frame: Frame, zoom: Zoom, moved: Point): 'page' | 'pan' | 'none' {
  'worklet';
  const isSideways = Math.abs(moved.x) >= Math.abs(moved.y);
  const isAtEdge = zoom.x * Math.sign(moved.x) >= slack(frame, zoom.scale).x - 1;
  if (isSideways && isAtEdge) return 'page';
  return zoom.scale > 1 ? 'pan' : 'none';
}

/** -1, 0 or 1 pages onward. A flick back the way it came cancels the turn. */
export function turnOf(distance: number, velocity: number, width: number): number {
  'worklet';
  const isFlick = Math.abs(velocity) >= FLICK_SPEED;
  const turns = isFlick ? velocity * distance > 0 : Math.abs(distance) >= width / 2;
  return turns ? -Math.sign(distance) : 0;
}

export function visibleRegion({ viewport, picture }: Frame, zoom: Zoom): SettledZoom['region'] {
  const span = (seen: number, length: number, shift: number) => {
    const size = Math.min(1, seen / (length * zoom.scale));
    return { size, start: clamp(0.5 - shift / (length * zoom.scale) - size / 2, 0, 1 - size) };
  };
  const across = span(viewport.width, picture.width, zoom.x);
  const down = span(viewport.height, picture.height, zoom.y);
  return { x: across.start, y: down.start, width: across.size, height: down.size };
}

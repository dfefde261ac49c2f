import { clamp, type Point } from '../stage/geometry';

export const GAP = 8;
const IDEAL_CELL = 125;
const LEAST_COLUMNS = 2;

export interface Layout {
  columns: number;
  /** A cell and its gap. */
  pitch: number;
  count: number;
}

export function layoutFor(width: number, count: number): Layout {
  const columns = Math.max(LEAST_COLUMNS, Math.round(width / IDEAL_CELL));
  return { columns, pitch: (width + GAP) / columns, count };
}

export const heightOf = ({ columns, pitch, count }: Layout): number =>
  Math.ceil(count / columns) * pitch;

export function cornerOf({ columns, pitch }: Layout, index: number): Point {
  return { x: (index % columns) * pitch, y: Math.floor(index / columns) * pitch };
}

/** Past the last item where the point is in the last row's empty part or below it. */
export function indexAt({ columns, pitch }: Layout, { x, y }: Point): number {
  'worklet';
  return (
    Math.max(0, Math.floor(y / pitch)) * columns + clamp(Math.floor(x / pitch), 0, columns - 1)
  );
}

export type Point = { x: number; y: number };
export type Grid = { width: number; height: number; rows: number };

const COLUMNS = 7;
const SAMPLE_EVERY = 6;

/** The cells that a straight line crosses, numbered row by row. A fast finger reports few points. */
export function cellsAlong({ width, height, rows }: Grid, from: Point, to: Point): number[] {
  const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / SAMPLE_EVERY) || 1;
  const cells = new Set<number>();
  for (let step = 0; step <= steps; step++) {
    const column = Math.floor(((from.x + ((to.x - from.x) * step) / steps) / width) * COLUMNS);
    const row = Math.floor(((from.y + ((to.y - from.y) * step) / steps) / height) * rows);
    if (column >= 0 && column < COLUMNS && row >= 0 && row < rows) cells.add(row * COLUMNS + column);
  }
  return [...cells];
}

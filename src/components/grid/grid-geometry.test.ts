import { expect, it } from 'vitest';
import { cellsAlong } from './grid-geometry';

const MONTH = { width: 350, height: 400, rows: 5 };

it('finds every cell between two far points, and none outside the grid', () => {
  expect(cellsAlong(MONTH, { x: 210, y: 100 }, { x: 900, y: 100 })).toEqual([11, 12, 13]);
  expect(cellsAlong(MONTH, { x: 10, y: 170 }, { x: 10, y: -50 })).toEqual([14, 7, 0]);
  expect(cellsAlong(MONTH, { x: 349, y: 399 }, { x: 349, y: 399 })).toEqual([34]);
});

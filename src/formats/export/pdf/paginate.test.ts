import { describe, expect, it } from 'vitest';
import { paginate } from './paginate';

const PAGE_HEIGHT = 620;

const weekOf = (people, shiftsADay = 1) => ({
  rows: Array.from({ length: people }, () => ({ days: [Array(shiftsADay).fill({})] })),
});
const rowsByPage = (...weeks) =>
  paginate(weeks, PAGE_HEIGHT).map(({ parts }) => parts.map(({ rows }) => rows.length));

describe('pages', () => {
  it('hold several weeks of a small team', () => {
    expect(rowsByPage(weekOf(8), weekOf(8), weekOf(8))).toEqual([[8, 8], [8]]);
  });

  it('hold one week of 32 people', () => {
    expect(rowsByPage(weekOf(32), weekOf(32))).toEqual([[32], [32]]);
  });

  it('share a week evenly that is too long for one', () => {
    expect(rowsByPage(weekOf(35))).toEqual([[18], [17]]);
    expect(rowsByPage(weekOf(20, 2))).toEqual([[10], [10]]);
  });

  it('lose no row that is higher than a page', () => {
    expect(rowsByPage(weekOf(2, 50))).toEqual([[1], [1]]);
  });
});

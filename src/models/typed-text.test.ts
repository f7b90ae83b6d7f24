import { expect, it } from 'vitest';
import { cutToLength, readDecimal, readHours } from './typed-text';

it.each(['7.5', '7,5', ' 7,50 ', '7:30', '7h30', '7,5 h'])('reads "%s" as seven and a half hours', (text) => {
  expect(readHours(text)).toBe(7.5);
});

it.each(['', 'seven', '1,2,3', '1e3', '0x10'])('does not take "%s" for a number', (text) => {
  expect(readDecimal(text)).toBeNaN();
});

it('never cuts an emoji in half', () => {
  expect(cutToLength(' a🌙b ', 2)).toBe('a🌙');
});

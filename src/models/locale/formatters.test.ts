import { expect, it } from 'vitest';
import { BRITISH_DEVICE } from '../../../test/stand-ins/ports';
import { inEveryTimeZone } from '../../../test/time-zones';
import { createFormatters } from './formatters';
import { deviceLanguage, resolveLocale } from './locale';

const formatIn = (language, device = {}, hourCycle = 'device') =>
  createFormatters(resolveLocale({ language, hourCycle }, { ...BRITISH_DEVICE, ...device }));

const AMERICAN = { tags: ['en-US'], region: 'US', hour12: true };

it('writes hours with the local decimal sign and at most two decimals', () => {
  expect(formatIn('en').hours(450)).toBe('7.5 h');
  expect(formatIn('de').hours(450)).toBe('7,5 h');
  expect(formatIn('en').hours(500)).toBe('8.33 h');
  expect([720, -120, 0, -0.1].map(formatIn('en').signedHours)).toEqual(['+12 h', '−2 h', '0 h', '0 h']);
});

it('follows the device for 12 or 24 hours, unless Settings say otherwise', () => {
  expect(['00:00', '12:00', '22:30'].map(formatIn('de', AMERICAN).time)).toEqual([
    '12:00 AM',
    '12:00 PM',
    '10:30 PM',
  ]);
  expect(formatIn('en', AMERICAN, 'h24').time('22:30')).toBe('22:30');
  expect(['06:00', '22:30'].map(formatIn('en', {}, 'h12').cellTime)).toEqual(['6am', '10:30p']);
});

inEveryTimeZone(() => {
  it('writes ranges in the local order', () => {
    const week = { from: '2027-01-04', to: '2027-01-10' };
    expect(formatIn('en').range(week, 2027)).toBe('4 – 10 January');
    expect(formatIn('en', AMERICAN).range(week, 2027)).toBe('January 4 – 10');
    expect(formatIn('de').range(week, 2027)).toBe('4. – 10. Januar');
    expect(formatIn('en').range({ from: '2026-12-28', to: '2027-01-03' }, 2027)).toBe(
      '28 Dec 2026 – 3 Jan 2027',
    );
  });
});

it('takes the first device language that the app speaks', () => {
  expect(deviceLanguage({ tags: ['pt-BR', 'es-AR', 'en'] })).toBe('es');
  expect(deviceLanguage({ tags: ['ja'] })).toBe('en');
});

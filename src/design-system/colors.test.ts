import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { describe, expect, it } from 'vitest';
import { badgeColors } from './badge-colors';
import { COLORS } from './tokens';

extend([a11y]);

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  it('keeps a badge readable whatever colour a file brings', () => {
    const contrasts = Array.from({ length: 4096 }, (_, color) => {
      const { fill, ink } = badgeColors(`#${color.toString(16).padStart(3, '0')}`, scheme);
      return colord(ink).contrast(fill);
    });
    expect(Math.min(...contrasts)).toBeGreaterThan(6);
  });

  it.each([
    ...['canvas', 'card', 'muted'].flatMap((ground) =>
      ['text', 'secondary', 'tertiary', 'accent'].map((ink) => [ink, ground]),
    ),
    ...['accent', 'success', 'warning', 'danger'].map((meaning) => [meaning, `${meaning}Soft`]),
    ['onAccent', 'accent'],
    ['onAccent', 'success'],
  ])('keeps %s readable on %s', (ink, ground) => {
    expect(colord(COLORS[scheme][ink]).contrast(COLORS[scheme][ground])).toBeGreaterThanOrEqual(4.5);
  });
});

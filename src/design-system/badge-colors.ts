import { colord, extend } from 'colord';
import lch from 'colord/plugins/lch';
import type { Scheme } from './tokens';

extend([lch]);

export type BadgeColors = { fill: string; ink: string };

type Tone = [lightness: number, mostChroma: number];

const TONES: Record<Scheme, { fill: Tone; ink: Tone }> = {
  dark: { fill: [33, 36], ink: [93, 16] },
  light: { fill: [87, 26], ink: [22, 34] },
};

const derived: Record<string, BadgeColors> = {};

function toned(colorHex: string, [lightness, mostChroma]: Tone): string {
  const { c, h } = colord(colorHex).toLch();
  return colord({ l: lightness, c: Math.min(c, mostChroma), h }).toHex();
}

/** Keeps the hue and fixes the lightness, so that any colour from a file stays readable. */
export function badgeColors(colorHex: string, scheme: Scheme): BadgeColors {
  const { fill, ink } = TONES[scheme];
  return (derived[scheme + colorHex] ??= { fill: toned(colorHex, fill), ink: toned(colorHex, ink) });
}

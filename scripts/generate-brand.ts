import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { COLORS } from '@/design-system/tokens';
import { PALETTE } from '@/models/palette';

type Picture = {
  pixels: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  ground?: string;
  lark?: string;
  sun?: string;
  outputDirectory?: string;
};

const WHITE = { lark: '#FFFFFF', sun: '#FFFFFF' };
const NIGHT_SKY = COLORS.dark.accentSoft;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.72, ground: NIGHT_SKY },
  tile: { pixels: 264, share: 0.72, ground: NIGHT_SKY },
  favicon: { pixels: 96, share: 0.86, ground: NIGHT_SKY },
  // Android may cut away all but a central circle.
  'adaptive-icon': { pixels: 1024, share: 0.52 },
  'monochrome-icon': { pixels: 1024, share: 0.52, ...WHITE },
  'notification-icon': { pixels: 96, share: 1, ...WHITE },
  'splash-light': { pixels: 1024, share: 0.52, lark: COLORS.light.accent, sun: PALETTE.orange },
  'icon-192': { pixels: 192, share: 0.72, ground: NIGHT_SKY, outputDirectory: 'public' },
  'icon-512': { pixels: 512, share: 0.72, ground: NIGHT_SKY, outputDirectory: 'public' },
  'icon-maskable': { pixels: 512, share: 0.58, ground: NIGHT_SKY, outputDirectory: 'public' },
};

const shapes = readFileSync('assets/brand/mark.svg', 'utf8').replace(/<\/?svg[^>]*>/g, '');

for (const [name, { pixels, share, ground, lark, sun, outputDirectory = 'assets/brand' }] of Object.entries(
  PICTURES,
)) {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const colours = lark ? `<style>.lark{fill:${lark}}.sun{fill:${sun}}</style>` : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">${colours}${shapes}</svg>`;
  void sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png()
    .toFile(`${outputDirectory}/${name}.png`);
}

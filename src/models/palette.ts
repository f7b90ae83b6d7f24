/** The colours offered for templates and people. Files may bring any other. */
export const PALETTE = {
  green: '#14B88F',
  orange: '#F29A1F',
  indigo: '#5468E8',
  grey: '#7C8794',
  red: '#E5484D',
  pink: '#E255A1',
  purple: '#9B5DE5',
  blue: '#1E9BE0',
  teal: '#12B5CB',
  lime: '#6FB52C',
  yellow: '#D9C21A',
  brown: '#B5703C',
} as const;

export type PaletteName = keyof typeof PALETTE;

/** The least used colour. Grey is kept for rest. */
export function nextColor(taken: readonly { colorHex: string }[]): string {
  const uses = (color: string): number => taken.filter(({ colorHex }) => colorHex === color).length;
  return Object.values<string>(PALETTE)
    .filter((color) => color !== PALETTE.grey)
    .reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

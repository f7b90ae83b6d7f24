/** In points. */
export type Paper = { width: number; height: number; margin: number };

const LETTER_REGIONS = ['US', 'CA', 'MX', 'BZ', 'CL', 'CO', 'CR', 'GT', 'NI', 'PA', 'PH', 'PR', 'SV', 'VE'];
const LETTER = { short: 612, long: 792 };
const A4 = { short: 595, long: 842 };
const MARGIN = 26;

export function paperFor(region: string | undefined, orientation: 'portrait' | 'landscape'): Paper {
  const { short, long } = LETTER_REGIONS.includes(region ?? '') ? LETTER : A4;
  return orientation === 'portrait'
    ? { width: short, height: long, margin: MARGIN }
    : { width: long, height: short, margin: MARGIN };
}

import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { FONTS } from '@/design-system/tokens';

const SOURCE = 'node_modules/wanted-sans/fonts';

// Latin, punctuation, currency signs, arrows and the minus sign.
const RANGES = [
  [0x20, 0x24f],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2190, 0x2194],
  [0x2212, 0x2212],
] as const;

const characters = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

async function cutDown(font: string): Promise<void> {
  const whole = await readFile(`${SOURCE}/ttf/${font}.ttf`);
  await writeFile(`assets/fonts/${font}.ttf`, await subsetFont(whole, characters, { targetFormat: 'sfnt' }));
}

void Promise.all([
  ...Object.values(FONTS).map(cutDown),
  copyFile(`${SOURCE}/OFL.txt`, 'assets/fonts/OFL.txt'),
]);

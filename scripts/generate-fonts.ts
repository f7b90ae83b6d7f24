import { copyFile, readFile, writeFile } from 'node:fs/promises';
import codePointsByIcon from 'lucide-static/font/codepoints.json';
import subsetFont from 'subset-font';
import { FONTS, ICON_FONT } from '@/design-system/tokens';
import { TEMPLATE_ICONS } from '@/models/templates/template';

const TEXT_FONT_DIRECTORY = 'node_modules/wanted-sans/fonts';
const ICON_FONT_DIRECTORY = 'node_modules/lucide-static';
const OUTPUT_DIRECTORY = 'assets/fonts';

// Latin, punctuation, currency signs, arrows and the minus sign.
const CODE_POINT_RANGES = [
  [0x20, 0x24f],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2190, 0x2194],
  [0x2212, 0x2212],
] as const;

const TEXT_CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
);

const LUCIDE_NAMES: Record<string, keyof typeof codePointsByIcon> = {
  ...Object.fromEntries(TEMPLATE_ICONS.map((name) => [name, name])),
  vacation: 'tree-palm',
  sick: 'thermometer',
  permit: 'hourglass',
};

const ICON_CHARACTERS = Object.fromEntries(
  Object.entries(LUCIDE_NAMES).map(([name, lucideName]) => [
    name,
    String.fromCodePoint(codePointsByIcon[lucideName]),
  ]),
);

async function writeFontSubset(
  sourcePath: string,
  fontFamily: string,
  characters: string[],
  dropTables: string[] = [],
): Promise<void> {
  const options = { targetFormat: 'sfnt', dropTables } as const;
  const subset = await subsetFont(await readFile(sourcePath), characters.join(''), options);
  await writeFile(`${OUTPUT_DIRECTORY}/${fontFamily}.ttf`, subset);
}

/** Editors cannot display private-use characters, so the JSON holds them as escape sequences. */
function escapePrivateUseCharacters(json: string): string {
  return json.replace(/\p{Private_Use}/gu, (character) => `\\u${character.charCodeAt(0).toString(16)}`);
}

void Promise.all([
  ...Object.values(FONTS).map((fontFamily) =>
    writeFontSubset(`${TEXT_FONT_DIRECTORY}/ttf/${fontFamily}.ttf`, fontFamily, TEXT_CHARACTERS),
  ),
  copyFile(`${TEXT_FONT_DIRECTORY}/OFL.txt`, `${OUTPUT_DIRECTORY}/OFL.txt`),
  // HarfBuzz cannot subset Lucide's GSUB table, whose ligatures the app does not use.
  writeFontSubset(`${ICON_FONT_DIRECTORY}/font/lucide.ttf`, ICON_FONT, Object.values(ICON_CHARACTERS), [
    'GSUB',
  ]),
  copyFile(`${ICON_FONT_DIRECTORY}/LICENSE`, `${OUTPUT_DIRECTORY}/${ICON_FONT}-LICENSE.txt`),
  writeFile(
    'src/components/glyphs.generated.json',
    `${escapePrivateUseCharacters(JSON.stringify(ICON_CHARACTERS, null, 2))}\n`,
  ),
]);

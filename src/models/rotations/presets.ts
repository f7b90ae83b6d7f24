import type { NewId } from '../changes/change-set';
import { perKey } from '../lists';
import { hasSameTimes } from '../shifts/shift-time';
import { stockTemplate, type StockTemplateKind } from '../templates/stock-templates';
import { findTemplateByName } from '../templates/template';
import type { ShiftTemplate } from '../templates/template-schema';
import type { RotationKit } from './rotation';

const LETTERS: Record<string, StockTemplateKind> = {
  M: 'morning',
  A: 'afternoon',
  N: 'night',
  D: 'longDay',
  n: 'longNight',
  W: 'wholeDay',
  O: 'office',
};

const PITMAN = 'DD--DDD--DD---';

const PRESETS = {
  fourOnFourOff: { cycle: 'DDDD----', crews: [0, 4] },
  fourOnFourOffNights: { cycle: 'DDDD----nnnn----', crews: [0, 4, 8, 12] },
  twoDaysTwoNights: { cycle: 'DDnn----', crews: [0, 2, 4, 6] },
  fourCrews: { cycle: 'MMAANN--', crews: [0, 2, 4, 6] },
  fiveByEight: { cycle: 'MMAANN----', crews: [0, 2, 4, 6, 8] },
  quinta: { cycle: 'MAN--', crews: [0, 1, 2, 3, 4] },
  continental: { cycle: 'MMAAANN--MMMAANN---MMAANNN--', crews: [0, 7, 14, 21] },
  pitman: { cycle: PITMAN, crews: [0, 7] },
  panama: { cycle: PITMAN.repeat(2) + PITMAN.replace(/D/g, 'n').repeat(2), crews: [0, 7, 28, 35] },
  duPont: { cycle: 'nnnn---DDD-nnn---DDDD-------', crews: [0, 7, 14, 21] },
  oneInThree: { cycle: 'W--', crews: [0, 1, 2] },
  twoInSix: { cycle: 'WW----', crews: [0, 2, 4] },
  weekdays: { cycle: 'OOOOO--', crews: [0] },
};

export type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export type PresetWords = { rotation: string; template: (kind: StockTemplateKind) => string };

/** Uses the user's own templates where a name or the times match, and makes the others. */
export function kitFromPreset(
  preset: PresetName,
  templates: readonly ShiftTemplate[],
  words: PresetWords,
  newId: NewId,
): RotationKit {
  const newTemplates: ShiftTemplate[] = [];
  const templateIdFor = perKey((kind: StockTemplateKind) => {
    const stock = stockTemplate(kind, newId(), words.template(kind));
    const own =
      findTemplateByName(templates, stock.name) ??
      templates.find((template) => hasSameTimes({ ...template, breakMin: 0 }, stock));
    if (!own) newTemplates.push(stock);
    return (own ?? stock).id;
  });
  const { cycle, crews } = PRESETS[preset];
  const days = Array.from(cycle, (letter) => templateIdFor(LETTERS[letter] ?? 'rest'));
  return {
    rotation: { id: newId(), name: words.rotation, days, crewOffsets: crews, followers: [] },
    newTemplates,
  };
}

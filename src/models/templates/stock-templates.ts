import { PALETTE } from '../palette';
import type { ShiftTemplate } from './template-schema';

/** Templates that the app can create for the user. Their names come from the user's language. */
export const STOCK_TEMPLATES = {
  morning: { start: '06:00', end: '14:00', colorHex: PALETTE.green, icon: 'sunrise' },
  afternoon: { start: '14:00', end: '22:00', colorHex: PALETTE.orange, icon: 'sun' },
  night: { start: '22:00', end: '06:00', colorHex: PALETTE.indigo, icon: 'moon' },
  rest: { start: '00:00', end: '00:00', colorHex: PALETTE.grey, icon: 'bed' },
  office: { start: '09:00', end: '17:00', colorHex: PALETTE.teal, icon: 'briefcase' },
  longDay: { start: '07:00', end: '19:00', colorHex: PALETTE.blue, icon: 'sun' },
  longNight: { start: '19:00', end: '07:00', colorHex: PALETTE.purple, icon: 'moon-star' },
  wholeDay: { start: '07:00', end: '07:00', colorHex: PALETTE.red, icon: 'clock' },
};

export type StockTemplateKind = keyof typeof STOCK_TEMPLATES;

export function stockTemplate(kind: StockTemplateKind, id: string, name: string): ShiftTemplate {
  return { id, name, ...STOCK_TEMPLATES[kind], breakMin: 0, isRest: kind === 'rest' };
}

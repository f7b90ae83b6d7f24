import { badgeColors } from '@/design-system/badge-colors';
import { CUSTOM_LOOK } from '@/models/day-plan';
import type { Wording } from '@/models/locale/wording';
import { endsNextDay, type Times } from '@/models/shifts/shift-time';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import type { DayEntry } from '../day-entries';
import { markup, type Markup } from './html';

// Colours of one lightness print as one grey, so each template also has a shape, and night shifts are dark.
const SHAPES = '●▲■◆▼★○△□◇▽☆';

export type BadgeContext = { wording: Wording; /** The work templates in use. */ templates: ShiftTemplate[] };

export function badgeStyles(templates: readonly ShiftTemplate[]): string {
  const colors = (colorHex: string, isNight: boolean): string => {
    const { fill, ink } = badgeColors(colorHex, isNight ? 'dark' : 'light');
    return `{ background: ${fill}; color: ${ink} }`;
  };
  const rules = templates.flatMap((template, index) => [
    `.t${index} ${colors(template.colorHex, endsNextDay(template) && template.end !== '00:00')}`,
    `.t${index} span::before { content: '${SHAPES.charAt(index % SHAPES.length)} ' }`,
  ]);
  return [`.work ${colors(CUSTOM_LOOK.colorHex, false)}`, ...rules].join('\n');
}

/** The style that gives badges this height, with the largest type that fits. */
export function badgeSize({ format }: Wording, width: number, height: number): string {
  const longestTimesInEm = format.locale.hour12 ? 7.8 : 6.9;
  const fontSize = Math.min(13, (width - 6) / longestTimesInEm, (height - 2) / 2.1, 3 + height / 3.4);
  return `--badge: ${height.toFixed(1)}pt; font-size: ${fontSize.toFixed(1)}pt`;
}

const timesMarkup = ({ format }: Wording, times: Times): Markup =>
  markup`${format.cellTime(times.start)}–${format.cellTime(times.end)}${endsNextDay(times) && markup`<sup>+1</sup>`}`;

function badgeClass(
  { templates }: BadgeContext,
  { kind, template }: Pick<DayEntry, 'kind' | 'template'>,
): string {
  return kind === 'work' && template ? `badge t${templates.indexOf(template)}` : `badge ${kind}`;
}

export function badge(context: BadgeContext, entry: DayEntry, note?: string): Markup {
  const times = entry.times && markup`<b>${timesMarkup(context.wording, entry.times)}</b>`;
  return markup`<div class="${badgeClass(context, entry)}">${times}<span>${entry.name}</span>${note && markup`<i>${note}</i>`}</div>`;
}

/** Explains only what the page shows. A name that a cell had to cut stands here in full. */
export function legend(context: BadgeContext, entries: readonly DayEntry[]): Markup {
  const { t, format } = context.wording;
  const shown = new Set(entries.map(({ template }) => template));
  const swatch = (look: Pick<DayEntry, 'kind' | 'template'>): Markup =>
    markup`<div class="${badgeClass(context, look)}"><span></span></div>`;
  const templates = context.templates
    .filter((template) => shown.has(template))
    .map((template) => {
      const pause =
        template.breakMin > 0 &&
        ` · ${t('calendar.break', { duration: format.duration(template.breakMin) })}`;
      return markup`<li>${swatch({ kind: 'work', template })}<b>${template.name}</b><span>${timesMarkup(context.wording, template)}${pause}</span></li>`;
    });
  const hasAbsence = entries.some(({ kind }) => kind === 'absence');
  const hasOvernight = entries.some(({ times }) => times && endsNextDay(times));
  return markup`<ul class="legend">${templates}
    ${hasAbsence && markup`<li>${swatch({ kind: 'absence' })}<b>${t('common.absent')}</b></li>`}
    ${hasOvernight && markup`<li><b>+1</b>${t('exporting.print.nextDay')}</li>`}
  </ul>`;
}

import { COLORS } from '@/design-system/tokens';
import type { Paper } from './paper';

/** In points. Pages are filled by these, so text is cut rather than let grow a row. */
export const HEIGHTS = { header: 44, legendLine: 13, dayHead: 26, line: 16, tableGap: 8, smallestBadge: 17 };

const { text, secondary, controlBorder, line, muted, danger, dangerSoft, accent } = COLORS.light;

export const pageStyle = ({ width, height, margin }: Paper): string => `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 9pt/1.1 Helvetica, Roboto, Arial, sans-serif; color: ${text}; -webkit-text-size-adjust: none }
section + section { page-break-before: always }
tr, .legend { page-break-inside: avoid }

header { display: flex; justify-content: space-between; gap: 12pt; height: ${HEIGHTS.header}pt }
header div { min-width: 0 }
header p { font-size: 11pt; line-height: 13pt; font-weight: bold; color: ${accent} }
h1 { font-size: 21pt; line-height: 25pt; letter-spacing: -0.4pt }
aside { flex: none; text-align: right }
aside small { display: block; font-size: 7.5pt; line-height: 13pt; color: ${secondary} }
aside strong { display: block; font-size: 13pt; line-height: 30pt }

table { width: 100%; margin-bottom: ${HEIGHTS.tableGap}pt; table-layout: fixed; border-collapse: collapse }
th, td { border: solid ${controlBorder}; border-width: 0.5pt 0; overflow: hidden }
td + td, th + td { border-left: 0.5pt solid ${line} }
thead th { height: ${HEIGHTS.dayHead}pt; border-width: 0 0 1.5pt; border-color: ${text}; font-size: 9.5pt }
thead small { display: block; padding: 0 1pt; font-size: 6.5pt; line-height: 8pt }
tfoot th, tfoot td { height: ${HEIGHTS.line}pt; border: 0; border-top: 1pt solid ${text}; font-size: 8.5pt; text-align: center }
table .lead { padding: 0 3pt; text-align: left }
table .sum { padding-right: 3pt; text-align: right; font-weight: bold; white-space: nowrap }
tbody .sum { font-size: 0.9em }
thead .lead, thead .sum { font-size: 8pt; color: ${secondary} }
.name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere }
.name.long { font-size: 0.8em }
.weekend { background: ${muted} }
.holiday { background: ${dangerSoft} }
th.holiday, .holiday .date { color: ${danger} }
th.outside, .outside .date { color: ${controlBorder}; font-weight: normal }
td.outside { background: linear-gradient(to top right, white calc(50% - 0.5pt), ${line} 50%, white calc(50% + 0.5pt)) }

.badge { display: flex; flex-direction: column; justify-content: center; height: calc(var(--badge) * 0.92 - 0.75pt);
  margin: calc(var(--badge) * 0.04) 1.5pt; border-radius: calc(var(--badge) * 0.14); text-align: center; line-height: 1 }
.badge > * { flex: none; margin: -0.15em 0; padding: 0.15em 1pt }
.badge span { font-size: 0.8em; line-height: min(1.4em, var(--badge) * 0.38) }
.badge i { font-size: 0.55em }
.badge > *, thead small, .date small, header p, h1 { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
sup { font-size: 0.6em; line-height: 0; vertical-align: 0.45em }
.rest { color: ${secondary} }
.absence { border: 1pt dashed ${accent}; background: white; color: ${accent}; font-weight: bold }

.month tbody td { vertical-align: top }
.month tbody .sum { vertical-align: middle; font-size: 11pt }
.month tbody .lead { color: ${secondary}; font-size: 11pt; font-weight: normal }
.date { display: flex; align-items: baseline; gap: 4pt; height: ${HEIGHTS.line}pt; padding: 3pt 4pt 0; font-size: 11pt; font-weight: bold }
.date small { font-size: 7.5pt }
.totals tbody tr { height: var(--row); font-size: 11pt }
.totals .name { -webkit-line-clamp: 1 }
.totals tbody .sum { font-size: 1em; font-weight: normal }
.totals tfoot th, .totals tfoot td { height: var(--row); font-size: 11pt }

.legend { --badge: 12.5pt; display: flex; flex-wrap: wrap; column-gap: 12pt; font-size: 7.5pt; list-style: none }
.legend li { display: flex; align-items: center; gap: 3pt; height: ${HEIGHTS.legendLine}pt; white-space: nowrap }
.legend .badge { width: 14pt; margin: 0; font-size: 9pt }
.legend .badge span { line-height: 1 }
`;

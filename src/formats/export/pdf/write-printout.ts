import type { Wording } from '@/models/locale/wording';
import { ignoreProgress, type ReportProgress } from '../../progress';
import { soleEmployee, type Roster } from '../roster';
import { rosterFileName } from '../roster-wording';
import { badgeStyles } from './badges';
import { markup } from './html';
import { monthPages } from './month-pages';
import { pageStyle } from './page-style';
import { paperFor, type Paper } from './paper';
import { weekPages } from './week-pages';

// A larger team's week fits one sheet only upright.
const MOST_PEOPLE_IN_LANDSCAPE = 16;

/** The page that the device turns into a PDF. It loads nothing and runs no script. */
export async function writePrintout(
  roster: Roster,
  { wording, now, region }: { wording: Wording; now: Date; region: string | undefined },
  report: ReportProgress = ignoreProgress,
): Promise<Paper & { html: string }> {
  const paper = paperFor(
    region,
    roster.employees.length > MOST_PEOPLE_IN_LANDSCAPE ? 'portrait' : 'landscape',
  );
  const worked = new Set(roster.shifts.map(({ shift, template }) => !shift.isRest && template));
  const templates = roster.data.templates.filter((template) => worked.has(template));
  const context = { wording, now, roster, paper, templates };
  const pages = await (soleEmployee(roster) ? monthPages : weekPages)(context, report);
  const { source } = markup`<!doctype html>
<html lang="${wording.format.locale.language}">
<head>
  <meta charset="utf-8">
  <title>${rosterFileName(wording, roster)}</title>
  <style>${{ source: pageStyle(paper) + badgeStyles(templates) }}</style>
</head>
<body>${pages}</body>
</html>`;
  return { ...paper, html: source };
}

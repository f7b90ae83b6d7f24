import type { Page } from '@playwright/test';
import type { Translate } from '@/content/catalogue';
import type { PlannerData } from '@/models/planner-data';
import { allShifts, groupByMonth } from '@/models/shifts/shift-months';
import { tap, type Scene } from '../browser/scene';

const NEXT_WEEK = '2027-01-11';
const path = `/autofill?date=${NEXT_WEEK}`;

/** Sets each template's daily cover from `counts`, and removes the shifts from `NEXT_WEEK` on. */
const setCover =
  (...counts: number[]) =>
  (data: PlannerData): PlannerData => ({
    ...data,
    templates: data.templates.map((template, index) => ({
      ...template,
      cover: Array<number>(7).fill(counts[index] ?? 0),
    })),
    shifts: groupByMonth(allShifts(data.shifts).filter(({ date }) => date < NEXT_WEEK)),
  });

function setAvailability(data: PlannerData): PlannerData {
  const [morning = '', afternoon = '', night = ''] = data.templates.map(({ id }) => id);
  const availability = {
    templateLimits: { [afternoon]: 2, [night]: 0 },
    unavailableWeekdays: [3 as const],
    unavailableDates: ['2027-01-15'],
    wishes: [
      { date: '2027-01-12', templateId: morning, prefersToWork: true },
      { date: '2027-01-17', prefersToWork: false },
    ],
  };
  return { ...data, employees: data.employees.map((employee) => ({ ...employee, availability })) };
}

const waitForProposal = (page: Page, t: Translate): Promise<void> =>
  page.getByText(t('autofill.inputs')).waitFor();

async function fillTwoWeeks(page: Page, t: Translate): Promise<void> {
  await tap(page, /^2/, 'radio');
  await waitForProposal(page, t);
}

async function addWish(page: Page, t: Translate): Promise<void> {
  await tap(page, t('availability.addDate'));
  await tap(page, t('availability.kind.for'), 'radio');
}

async function addMorningShift(page: Page): Promise<void> {
  await page.getByTestId('add-shift').click();
  await tap(page, 'Morning', 'radio');
}

export default [
  { name: 'autofill-no-cover', path, data: 'team', adjust: setCover() },
  { name: 'autofill-this-week', path: '/autofill', data: 'team', act: waitForProposal },
  { name: 'autofill-filled', path, data: 'team', adjust: setCover(2, 2, 1), act: waitForProposal },
  { name: 'autofill-short', path, data: 'team', adjust: setCover(3, 2, 2), act: fillTwoWeeks },
  {
    name: 'autofill-searching',
    path,
    data: 'team',
    adjust: setCover(2, 2, 1),
    act: (page) => tap(page, /^4/, 'radio'),
  },
  { name: 'autofill-cover', path: '/cover', data: 'team', adjust: setCover(2, 1) },
  { name: 'autofill-cover-empty', path: '/cover', data: 'empty' },
  { name: 'autofill-availability', path: '/availability', data: 'team', adjust: setAvailability },
  { name: 'autofill-availability-wish', path: '/availability', data: 'team', act: addWish },
  { name: 'autofill-rules', path: '/settings/rules', data: 'solo' },
  { name: 'autofill-rules-warning', path: '/?view=day&date=2027-01-09', data: 'solo', act: addMorningShift },
] satisfies Scene[];

import type { PeriodFigures } from '@/models/figures/period-figures';
import type { Wording } from '@/models/locale/wording';
import { PAY_CATEGORIES, type EmployeePay } from '@/models/pay/estimate-pay';
import { hasRate, PREMIUMS } from '@/models/pay/pay-terms';
import type { PlannerData } from '@/models/planner-data';
import { leaveTotals } from '@/models/time-off/leave-totals';
import { HOURS_FORMAT, MONEY_FORMAT } from './cells';

/** A value for each employee. An amount is missing for someone without a rate. */
export type SummaryColumn = { title: string; values: (number | undefined)[]; format?: string };

const hoursColumn = (title: string, minutes: number[]): SummaryColumn => ({
  title,
  values: minutes.map((own) => own / 60),
  format: HOURS_FORMAT,
});

const inHours = ({ t }: Wording, name: string): string => t('exporting.column.inHours', { name });

export function workColumns(
  wording: Wording,
  data: PlannerData,
  { employees, range }: PeriodFigures,
): SummaryColumn[] {
  const { t } = wording;
  const leave = employees.map(({ employee }) => leaveTotals(data, employee, range));
  const leaveColumns = (['vacation', 'sick'] as const).map((type) => ({
    title: t('exporting.column.inDays', { name: t(`common.timeOffType.${type}`) }),
    values: leave.map((own) => own[`${type}Days`]),
  }));
  return [
    { title: t('exporting.shifts'), values: employees.map((own) => own.shifts) },
    hoursColumn(
      t('exporting.column.hours'),
      employees.map((own) => own.minutes),
    ),
    hoursColumn(
      inHours(wording, t('exporting.column.overtime')),
      employees.map((own) => own.overtimeMinutes),
    ),
    { title: t('exporting.column.restDays'), values: employees.map((own) => own.restDays) },
    ...leaveColumns,
    hoursColumn(
      inHours(wording, t('common.timeOffType.permit')),
      leave.map((own) => own.permitMinutes),
    ),
  ];
}

/** Base and overtime hours are among the work columns already. */
export function categoryColumns(wording: Wording, pay: readonly EmployeePay[]): SummaryColumn[] {
  return PREMIUMS.filter((premium) => premium !== 'overtime').map((premium) =>
    hoursColumn(
      inHours(wording, wording.t(`pay.category.${premium}`)),
      pay.map(({ lines }) => lines[premium].minutes),
    ),
  );
}

export function amountColumns(wording: Wording, pay: readonly EmployeePay[]): SummaryColumn[] {
  const { t, format } = wording;
  const moneyColumn = (name: string, centsOf: (own: EmployeePay) => number): SummaryColumn => ({
    title: `${name} (${format.locale.currency})`,
    values: pay.map((own) => (hasRate(own.employee) ? centsOf(own) / 100 : undefined)),
    format: MONEY_FORMAT,
  });
  const unrated = pay.map(({ lines: { base } }) => base.minutes - base.ratedMinutes);
  return [
    ...PAY_CATEGORIES.map((category) =>
      moneyColumn(t(`pay.category.${category}`), ({ lines }) => lines[category].cents),
    ),
    moneyColumn(t('exporting.column.grossPay'), ({ cents }) => cents),
    ...(unrated.some(Boolean)
      ? [hoursColumn(inHours(wording, t('exporting.column.withoutRate')), unrated)]
      : []),
  ];
}

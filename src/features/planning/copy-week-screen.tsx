import { useState, type ReactNode } from 'react';
import { ChangePreview } from '@/components/changes/change-preview';
import { EmployeeSetField } from '@/components/employees/employee-fields';
import { PeriodPager } from '@/components/period/period-pager';
import { goBack, PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Card, Section } from '@/design-system/card';
import { ChipSet } from '@/design-system/chip';
import { changesShifts } from '@/models/changes/change-summary';
import { copyWeek } from '@/models/changes/copy-week';
import type { ConflictChoice } from '@/models/changes/fill-slots';
import { weekRange } from '@/models/dates/date-range';
import { addDays, yearOf, type IsoDate } from '@/models/dates/iso-date';
import { toggled } from '@/models/lists';
import { shiftsIn } from '@/models/shifts/shift-months';
import { useData, usePorts } from '@/store/hooks';
import { ConflictField } from './conflict-field';
import { useApply } from './use-apply';
import { usePlanningStart } from './use-planning-start';

const WEEKS_OFFERED = 6;

export default function CopyWeekScreen(): ReactNode {
  const { t, format } = useWording();
  const { newId } = usePorts();
  const data = useData();
  const apply = useApply();
  const start = usePlanningStart();
  const { weekStart } = data.settings;
  const [employeeIds, setEmployeeIds] = useState(start.employeeIds);
  const workIn = (date: IsoDate): number =>
    shiftsIn(data.shifts, weekRange(date, weekStart)).filter(
      (shift) => !shift.isRest && employeeIds.includes(shift.employeeId),
    ).length;
  // Someone who looks at a mostly empty week wants to fill it from the one before.
  const weekBefore = addDays(start.date, -7);
  const [date, setDate] = useState(() =>
    workIn(start.date) < workIn(weekBefore) / 2 ? weekBefore : start.date,
  );
  const [weeksAhead, setWeeksAhead] = useState([1]);
  const [offered, setOffered] = useState(WEEKS_OFFERED);
  const [conflict, setConflict] = useState<ConflictChoice>('skip');

  const changes = copyWeek(
    data,
    { week: weekRange(date, weekStart), weeksAhead, employeeIds, conflict },
    newId,
  );
  const laterWeeks = Array.from({ length: offered }, (_, index) => ({
    value: index + 1,
    label: format.range(weekRange(addDays(date, 7 * (index + 1)), weekStart), yearOf(start.date)),
  }));

  function copy(): void {
    goBack();
    apply(changes);
  }

  return (
    <PushedScreen
      title={t('bulk.copyTitle')}
      footer={<Button label={t('bulk.copy')} disabled={!changesShifts(changes)} onPress={copy} />}
    >
      <Section title={t('bulk.copyFrom')}>
        <Card bare>
          <PeriodPager
            unit="week"
            date={date}
            onChange={setDate}
            summary={t('common.shifts', { count: workIn(date) })}
          />
        </Card>
      </Section>
      {workIn(date) === 0 && <Banner meaning="accent" message={t('bulk.nothingToCopy')} />}
      <Section title={t('bulk.copyTo')}>
        <ChipSet
          label={t('bulk.copyTo')}
          options={laterWeeks}
          values={weeksAhead}
          onToggle={(ahead) => setWeeksAhead(toggled(weeksAhead, ahead))}
        />
        <Button
          label={t('bulk.laterWeeks')}
          kind="link"
          compact
          onPress={() => setOffered(offered + WEEKS_OFFERED)}
        />
      </Section>
      <EmployeeSetField employees={start.employees} value={employeeIds} onChange={setEmployeeIds} />
      <ConflictField value={conflict} onChange={setConflict} />
      <ChangePreview changes={changes} />
    </PushedScreen>
  );
}

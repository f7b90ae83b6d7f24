import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmployeeSetField } from '@/components/employees/employee-fields';
import { PushedScreen } from '@/components/screen';
import { StarterTemplates } from '@/components/starter-templates';
import { useDraft } from '@/components/use-draft';
import { useWording } from '@/components/use-wording';
import { Card, RowGroup } from '@/design-system/card';
import { SwitchRow } from '@/design-system/row';
import { TextField } from '@/design-system/text-field';
import { addDays, WEEKDAYS } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import { CYCLE_NAME_LENGTH, type Stretch } from '@/models/patterns/cycle';
import type { WeeklyPattern } from '@/models/patterns/pattern-schema';
import { adoptingWorkDays, planWeeklyPattern, workDaysOf } from '@/models/patterns/weekly-pattern';
import { patternDeleted, patternSaved } from '@/store/data-events';
import { useData, usePorts } from '@/store/hooks';
import { CycleScreen } from './cycle-screen';
import { StretchCard } from './stretch-card';
import { useLimitFitting } from './use-limit-fitting';
import { usePlanningStart } from './use-planning-start';
import { WeekdayRows } from './weekday-rows';

export default function WeeklyPatternScreen(): ReactNode {
  const { t, format } = useWording();
  const { newId } = usePorts();
  const data = useData();
  const start = usePlanningStart();
  const original = findById(data.patterns, useLocalSearchParams<{ id?: string }>().id);
  const { draft, change, hasChanges } = useDraft<WeeklyPattern>(
    () => original ?? { id: newId(), name: '', days: WEEKDAYS.map(() => null) },
  );
  const [employeeIds, setEmployeeIds] = useState(start.employeeIds.slice(0, 1));
  const [stretch, setStretch] = useState<Stretch>({
    range: { from: start.date, to: addDays(start.date, 27) },
    conflict: 'skip',
  });
  const [adopts, setAdopts] = useState(false);

  const planned = planWeeklyPattern(data, draft.days, employeeIds, stretch, newId);
  const fitting = useLimitFitting(planned, WEEKDAYS.length);
  const workDays = workDaysOf(data.templates, draft.days);
  const adopters = adoptingWorkDays(
    start.employees.filter(({ id }) => employeeIds.includes(id)),
    workDays,
  );
  const usedNames = new Set(draft.days.flatMap((id) => findById(data.templates, id)?.name ?? []));
  const suggestedName = [...usedNames].join(', ');
  const pattern = { ...draft, name: draft.name.trim() || suggestedName };
  const changes = {
    ...planned,
    patterns: [pattern],
    employees: adopts ? adopters : [],
    settings: fitting.settings,
  };

  if (data.templates.length === 0) {
    return (
      <PushedScreen title={t('patterns.weekly')}>
        <StarterTemplates />
      </PushedScreen>
    );
  }
  return (
    <CycleScreen
      title={t('patterns.weekly')}
      hasChanges={hasChanges}
      outcome={usedNames.size > 0 ? { changes, save: patternSaved(pattern) } : undefined}
      remove={original && patternDeleted(original.id)}
    >
      <Card>
        <TextField
          label={t('common.name')}
          placeholder={suggestedName || t('common.optional')}
          maxLength={CYCLE_NAME_LENGTH}
          value={draft.name}
          onChange={(name) => change({ name })}
        />
        <WeekdayRows templates={data.templates} days={draft.days} onChange={(days) => change({ days })} />
      </Card>
      <EmployeeSetField employees={start.employees} value={employeeIds} onChange={setEmployeeIds} />
      <StretchCard value={stretch} onChange={setStretch} />
      {adopters.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('patterns.adopt')}
            caption={t('patterns.adoptCaption', {
              days: workDays.map((weekday) => format.weekday(weekday, 'weekdayShort')).join(', '),
            })}
            value={adopts}
            onChange={setAdopts}
          />
        </RowGroup>
      )}
      {fitting.offer}
    </CycleScreen>
  );
}

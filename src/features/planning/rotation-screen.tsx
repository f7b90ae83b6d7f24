import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeSetField } from '@/components/employees/employee-fields';
import { useDraft } from '@/components/use-draft';
import { Button } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { SelectField } from '@/design-system/select-field';
import { applyChanges } from '@/models/changes/change-set';
import { findById } from '@/models/lists';
import { cycleDayOn, type Stretch } from '@/models/patterns/cycle';
import { PRESET_NAMES } from '@/models/rotations/presets';
import {
  activeFollowers,
  nextStretch,
  phasesFor,
  planRotation,
  ROTATION_LENGTH,
  type RotationKit,
} from '@/models/rotations/rotation';
import { changesApplied, rotationDeleted } from '@/store/data-events';
import { useData, usePorts, useToday } from '@/store/hooks';
import { CalendarPreview } from './calendar-preview';
import { CycleBuilder } from './cycle-builder';
import { cycleDayName, CycleGrid } from './cycle-grid';
import { CycleScreen } from './cycle-screen';
import { StretchCard } from './stretch-card';
import { useLimitFitting } from './use-limit-fitting';
import { usePlanningStart } from './use-planning-start';
import { usePresetKits } from './use-preset-kits';

function useStartingKit(): RotationKit {
  const params = useLocalSearchParams<{ id?: string; preset?: string }>();
  const { rotations, templates } = useData();
  const kitOf = usePresetKits();
  const [kit] = useState((): RotationKit => {
    const rotation = findById(rotations, params.id);
    const preset = PRESET_NAMES.find((name) => name === params.preset);
    if (rotation) return { rotation, newTemplates: [] };
    if (preset) return kitOf(preset);
    // Building needs a rest template, and work templates for someone who has none.
    const stock = kitOf('quinta');
    const hasWork = templates.some(({ isRest }) => !isRest);
    return {
      rotation: { id: stock.rotation.id, name: '', days: [], followers: [] },
      newTemplates: stock.newTemplates.filter(({ isRest }) => isRest || !hasWork),
    };
  });
  return kit;
}

export default function RotationScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = usePorts();
  const data = useData();
  const today = useToday();
  const start = usePlanningStart();
  const { rotation: original, newTemplates } = useStartingKit();
  const followers = activeFollowers(data, original);
  const { draft, change, hasChanges } = useDraft(() => original);
  const [isBuilding, setBuilding] = useState(original.days.length === 0);
  const [employeeIds, setEmployeeIds] = useState(
    followers.length > 0 ? followers.map(({ employeeId }) => employeeId) : start.employeeIds,
  );
  const [chosenDays, setChosenDays] = useState<Record<string, number>>({});
  const [stretch, setStretch] = useState<Stretch>({ range: nextStretch(followers, today), conflict: 'skip' });

  const rotation = { ...draft, name: draft.name.trim() || t('rotations.myRotation') };
  const templates = [...data.templates, ...newTemplates.filter(({ id }) => !findById(data.templates, id))];
  const cycle = rotation.days.map((id) => findById(templates, id));
  const phases = phasesFor(rotation, employeeIds, chosenDays, today);
  const planned = planRotation(data, { rotation, newTemplates }, phases, stretch, newId);
  const fitting = useLimitFitting(planned, cycle.length);
  const isUsable = cycle.length >= ROTATION_LENGTH.min;
  const save = changesApplied({ add: [], remove: [], templates: planned.templates, rotations: [rotation] });
  const [lead, ...crew] = phases.map(({ employeeId, firstDay }) => ({
    employeeId,
    label: findById(data.employees, employeeId)?.name ?? '',
    value: cycleDayOn(today, firstDay, cycle.length),
    onChange: (day: number) => setChosenDays({ ...chosenDays, [employeeId]: day }),
  }));
  const isOwn = findById(data.employees, lead?.employeeId)?.isSelf;
  const question = isOwn ? t('rotations.youToday') : t('rotations.theyToday', { name: lead?.label ?? '' });

  return (
    <CycleScreen
      title={original.name || t('patterns.newRotation')}
      hasChanges={hasChanges}
      outcome={isUsable ? { changes: { ...planned, settings: fitting.settings }, save } : undefined}
      remove={findById(data.rotations, original.id) && rotationDeleted(original.id)}
    >
      {isBuilding && <CycleBuilder rotation={draft} templates={templates} onChange={change} />}
      {lead && cycle.length > 0 && (
        <Card title={question}>
          <CycleGrid {...lead} label={question} cycle={cycle} />
          {!isBuilding && (
            <Button label={t('rotations.editCycle')} kind="link" compact onPress={() => setBuilding(true)} />
          )}
        </Card>
      )}
      {isUsable && (
        <>
          <EmployeeSetField employees={start.employees} value={employeeIds} onChange={setEmployeeIds} />
          {crew.length > 0 && (
            <Card title={t('rotations.othersToday')}>
              {crew.map(({ employeeId, ...field }) => (
                <SelectField
                  key={employeeId}
                  {...field}
                  options={cycle.map((_, day) => ({ value: day, label: cycleDayName(t, cycle, day) }))}
                />
              ))}
            </Card>
          )}
          {lead && (
            <CalendarPreview
              key={stretch.range.from}
              after={applyChanges(data, planned)}
              employeeId={lead.employeeId}
              from={stretch.range.from}
            />
          )}
          <StretchCard value={stretch} onChange={setStretch} />
          {fitting.offer}
        </>
      )}
    </CycleScreen>
  );
}

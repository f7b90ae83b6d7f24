import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePreview } from '@/components/changes/change-preview';
import { EmployeeSetField } from '@/components/employees/employee-fields';
import { RangeFields } from '@/components/fields/date-time-fields';
import { goBack, PushedScreen } from '@/components/screen';
import { useCommit } from '@/components/use-commit';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { clearRange } from '@/models/changes/clear-range';
import { weekRange } from '@/models/dates/date-range';
import { changesApplied } from '@/store/data-events';
import { useData } from '@/store/hooks';
import { usePlanningStart } from './use-planning-start';

export default function ClearRangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { shifts, settings } = useData();
  const commit = useCommit();
  const start = usePlanningStart();
  const [range, setRange] = useState(weekRange(start.date, settings.weekStart));
  const [employeeIds, setEmployeeIds] = useState(start.employeeIds);
  const changes = clearRange(shifts, range, employeeIds);
  const count = changes.remove.length;

  function clear(): void {
    goBack();
    commit(changesApplied(changes), t('bulk.cleared', { count }));
  }

  return (
    <PushedScreen
      title={t('bulk.clearTitle')}
      footer={
        <Button label={t('bulk.clear', { count })} kind="danger" disabled={count === 0} onPress={clear} />
      }
    >
      <Card>
        <RangeFields value={range} onChange={setRange} />
      </Card>
      <EmployeeSetField employees={start.employees} value={employeeIds} onChange={setEmployeeIds} />
      {count > 0 ? (
        <ChangePreview changes={changes} />
      ) : (
        <Banner meaning="accent" message={t('bulk.nothingToClear')} />
      )}
    </PushedScreen>
  );
}

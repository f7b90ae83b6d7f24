import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ExportExtras } from '@/application/prepare-export';
import { PushedScreen } from '@/components/screen';
import { SystemCalendarSection } from '@/components/system-calendar/system-calendar-section';
import { useWording } from '@/components/use-wording';
import { Footnote, Section } from '@/design-system/card';
import { ProgressBar } from '@/design-system/progress-bar';
import { showToast } from '@/design-system/toast';
import { everyonesRoster, isEmptyRoster, narrowedTo } from '@/formats/export/roster';
import { rosterTotals } from '@/formats/export/roster-wording';
import { findById } from '@/models/lists';
import { useAppSelector, useData } from '@/store/hooks';
import { selectVisibleEmployees } from '@/store/selectors';
import { EmployeesChoice } from './employees-choice';
import { isExportable, type QuickRange } from './export-range';
import { FormatList } from './format-list';
import { NothingPlanned } from './nothing-planned';
import { OwnNameRow } from './own-name-row';
import { RangeChoice } from './range-choice';
import { useAddressRange } from './use-address-range';
import { useExport } from './use-export';

const QUICK_RANGES: QuickRange[] = [
  'lastMonth',
  'thisMonth',
  'nextMonth',
  'thisWeek',
  'nextWeek',
  'thisYear',
];

export function ExportScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const data = useData();
  const [range, setRange] = useAddressRange('month');
  const params = useLocalSearchParams<{ employee?: string }>();
  const initialEmployee = findById(useAppSelector(selectVisibleEmployees), params.employee);
  const [chosenIds, setChosenIds] = useState(initialEmployee && [initialEmployee.id]);
  const [extras, setExtras] = useState<Required<ExportExtras>>({ withAmounts: false, withNotes: false });
  const exporter = useExport(extras);

  const everyone = isExportable(range) ? everyonesRoster(data, range) : undefined;
  const roster = everyone && chosenIds ? narrowedTo(everyone, chosenIds) : everyone;

  return (
    <PushedScreen
      title={t('screens.export')}
      footer={
        exporter.running && <ProgressBar label={t('exporting.preparing')} share={exporter.running.share} />
      }
    >
      <RangeChoice choices={QUICK_RANGES} value={range} onChange={setRange} />
      {everyone && roster && data.settings.teamMode && (
        <EmployeesChoice offered={everyone.employees} chosen={roster.employees} onChange={setChosenIds} />
      )}
      {roster && roster.employees.length > 0 && isEmptyRoster(roster) && <NothingPlanned range={range} />}
      {roster && !isEmptyRoster(roster) && (
        <>
          <Section title={rosterTotals(wording, roster)}>
            <FormatList
              roster={roster}
              exporter={exporter}
              employeeIds={chosenIds}
              extras={extras}
              onChangeExtras={setExtras}
            />
            {roster.leftOut.length > 0 && (
              <Footnote>{t('exporting.leftOut', { count: roster.leftOut.length })}</Footnote>
            )}
          </Section>
          <OwnNameRow roster={roster} />
        </>
      )}
      {roster && (
        <SystemCalendarSection
          range={range}
          employeeIds={roster.employees.map(({ id }) => id)}
          onExportInstead={() =>
            roster.shifts.length > 0 ? exporter.sendFile('ics', roster) : showToast(t('exporting.empty'))
          }
        />
      )}
    </PushedScreen>
  );
}

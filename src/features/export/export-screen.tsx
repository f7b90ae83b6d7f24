import { useState, type ReactNode } from 'react';
import { PushedScreen } from '@/components/screen';
import { SystemCalendarSection } from '@/components/system-calendar/system-calendar-section';
import { useWording } from '@/components/use-wording';
import { Footnote, RowGroup, Section } from '@/design-system/card';
import { ProgressBar } from '@/design-system/progress-bar';
import { CheckRow } from '@/design-system/row';
import { showToast } from '@/design-system/toast';
import { everyonesRoster, hasNotes, isEmptyRoster, narrowedTo } from '@/formats/export/roster';
import { rosterTotals } from '@/formats/export/roster-wording';
import { hasRate } from '@/models/pay/pay-terms';
import { useData } from '@/store/hooks';
import { EmployeesChoice } from './employees-choice';
import { isExportable, type QuickRange } from './export-range';
import { FormatList } from './format-list';
import { NothingPlanned } from './nothing-planned';
import { RangeChoice } from './range-choice';
import { useAddressRange } from './use-address-range';
import { useExport } from './use-export';

const QUICK_RANGES: QuickRange[] = [
  'thisWeek',
  'nextWeek',
  'thisYear',
  'lastMonth',
  'thisMonth',
  'nextMonth',
];

export function ExportScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const data = useData();
  const [range, setRange] = useAddressRange('month');
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [withAmounts, setWithAmounts] = useState(false);
  const [withNotes, setWithNotes] = useState(false);
  const exporter = useExport({ withAmounts, withNotes });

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
            <FormatList roster={roster} exporter={exporter} />
            {roster.leftOut.length > 0 && (
              <Footnote>{t('exporting.leftOut', { count: roster.leftOut.length })}</Footnote>
            )}
          </Section>
          {roster.employees.some(hasRate) && (
            <RowGroup>
              <CheckRow title={t('exporting.withAmounts')} value={withAmounts} onChange={setWithAmounts} />
            </RowGroup>
          )}
          {roster.employees.length === 1 && hasNotes(roster) && (
            <RowGroup>
              <CheckRow
                title={t('exporting.withNotesInShiftFile')}
                value={withNotes}
                onChange={setWithNotes}
              />
            </RowGroup>
          )}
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

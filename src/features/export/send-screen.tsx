import { useLocalSearchParams } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/screen';
import { Button } from '@/design-system/button';
import { Footnote, RowGroup } from '@/design-system/card';
import { SideBySide } from '@/design-system/layout';
import { CheckRow } from '@/design-system/row';
import {
  buildRoster,
  everyonesRoster,
  hasNotes,
  isEmptyRoster,
  narrowedTo,
  type Roster,
} from '@/formats/export/roster';
import { findById } from '@/models/lists';
import { useAppSelector, useData } from '@/store/hooks';
import { selectVisibleEmployees } from '@/store/selectors';
import { isExportable, type QuickRange } from './export-range';
import { NothingPlanned } from './nothing-planned';
import { OwnNameRow } from './own-name-row';
import { RangeChoice } from './range-choice';
import { RecipientList } from './recipient-list';
import { RecipientPreview } from './recipient-preview';
import { useAddressRange } from './use-address-range';
import { useExport } from './use-export';

const QUICK_RANGES: QuickRange[] = ['thisWeek', 'nextWeek', 'thisMonth', 'nextMonth'];

export function SendScreen(): ReactNode {
  const { t } = useTranslation();
  const data = useData();
  // `employee` opens one person's preview. `employees` limits the list to comma-separated ids.
  const params = useLocalSearchParams<{ employee?: string; employees?: string }>();
  const employee = findById(useAppSelector(selectVisibleEmployees), params.employee);
  const [range, setRange] = useAddressRange('week');
  const [withNotes, setWithNotes] = useState(false);
  const exporter = useExport({ withNotes });
  const { running, sendFile, sendText } = exporter;

  function getRoster(): Roster {
    if (employee) return buildRoster(data, range, [employee]);
    const teamRoster = everyonesRoster(data, range);
    return params.employees ? narrowedTo(teamRoster, params.employees.split(',')) : teamRoster;
  }

  const roster = isExportable(range) && getRoster();
  const hasPlans = roster && !isEmptyRoster(roster);

  const printButton = hasPlans && (
    <Button
      kind="secondary"
      compact
      glyph={Printer}
      label={t('exporting.send.print')}
      busy={running?.format === 'pdf'}
      onPress={() => sendFile('pdf', roster)}
    />
  );
  const sendButtons = hasPlans && (
    <SideBySide minWidth={170}>
      {sendText && (
        <Button
          kind="secondary"
          compact
          glyph={MessageSquareText}
          label={t('exporting.send.text')}
          onPress={() => sendText(roster)}
        />
      )}
      <Button
        compact
        glyph={Send}
        label={t('exporting.send.file')}
        busy={!!running}
        testID="send-shiftfile"
        onPress={() => sendFile('shiftfile', roster)}
      />
    </SideBySide>
  );

  return (
    <PushedScreen title={t('exporting.send.title')} footer={employee ? sendButtons : printButton}>
      <RangeChoice choices={QUICK_RANGES} value={range} onChange={setRange} />
      {roster && !hasPlans && <NothingPlanned range={range} />}
      {hasPlans && (
        <>
          {hasNotes(roster) && (
            <RowGroup>
              <CheckRow title={t('exporting.send.withNotes')} value={withNotes} onChange={setWithNotes} />
            </RowGroup>
          )}
          {employee ? (
            <RecipientPreview employee={employee} roster={roster} withNotes={withNotes} />
          ) : (
            <RecipientList key={range.from + range.to} roster={roster} exporter={exporter} />
          )}
          <Footnote>{t('exporting.send.explanation')}</Footnote>
          <OwnNameRow roster={roster} />
        </>
      )}
    </PushedScreen>
  );
}

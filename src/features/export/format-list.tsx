import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportExtras, ExportFormat } from '@/application/prepare-export';
import { LinkRow } from '@/components/link-row';
import { useIsAllowed, useProGate } from '@/components/pro/pro-gate';
import { RowGroup } from '@/design-system/card';
import { Icon, type Glyph } from '@/design-system/icon';
import { Pill } from '@/design-system/pill';
import { CheckRow, Row } from '@/design-system/row';
import { useColors } from '@/design-system/theme';
import { hasNotes, soleEmployee, type Roster } from '@/formats/export/roster';
import { hasRate } from '@/models/pay/pay-terms';
import type { Exporter } from './use-export';

const GLYPHS: Record<ExportFormat, Glyph> = {
  pdf: Printer,
  csv: FileText,
  xlsx: FileSpreadsheet,
  ics: CalendarPlus,
  shiftfile: Send,
};

// The others say something about a period of leave too. An empty shift file clears it on the other phone.
const NEED_SHIFTS: ExportFormat[] = ['csv', 'ics'];

type Props = {
  roster: Roster;
  exporter: Exporter;
  /** The selection to pass on to the Send screen. Undefined selects everyone. */
  employeeIds: string[] | undefined;
  extras: Required<ExportExtras>;
  onChangeExtras: (extras: Required<ExportExtras>) => void;
};

export function FormatList({ roster, exporter, employeeIds, extras, onChangeExtras }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const withPro = useProGate();
  const hasSpreadsheet = useIsAllowed('spreadsheet');
  const isTeam = !soleEmployee(roster);

  function trailing(format: ExportFormat): ReactNode {
    // The system turns it, so it keeps moving through a step that reports no progress.
    if (exporter.running?.format === format) return <ActivityIndicator aria-hidden color={colors.accent} />;
    if (format === 'xlsx' && !hasSpreadsheet) return <Pill label={t('common.pro')} meaning="warning" />;
    return <Icon glyph={Share} size={18} />;
  }

  function row(format: ExportFormat, caption?: string): ReactNode {
    const send = (): void => void exporter.sendFile(format, roster);
    return (
      <Row
        glyph={GLYPHS[format]}
        title={t(`exporting.format.${format}`)}
        caption={caption ?? t(`exporting.about.${format}`)}
        trailing={trailing(format)}
        disabled={!!exporter.running || (roster.shifts.length === 0 && NEED_SHIFTS.includes(format))}
        testID={`export-${format}`}
        onPress={format === 'xlsx' ? () => withPro('spreadsheet', send) : send}
      />
    );
  }

  return (
    <RowGroup>
      {row('pdf', isTeam ? t('exporting.about.teamPdf') : undefined)}
      {row('csv')}
      {row('xlsx')}
      {roster.employees.some(hasRate) && (
        <CheckRow
          title={t('exporting.withAmounts')}
          value={extras.withAmounts}
          onChange={(withAmounts) => onChangeExtras({ ...extras, withAmounts })}
        />
      )}
      {row('ics')}
      {isTeam ? (
        <LinkRow
          href={{ pathname: '/send', params: { ...roster.range, employees: employeeIds?.join(',') } }}
          glyph={GLYPHS.shiftfile}
          title={t('exporting.format.shiftfile')}
          caption={t('exporting.about.teamShiftfile')}
          testID="export-shiftfile"
        />
      ) : (
        row('shiftfile')
      )}
      {!isTeam && hasNotes(roster) && (
        <CheckRow
          title={t('exporting.withNotesInShiftFile')}
          value={extras.withNotes}
          onChange={(withNotes) => onChangeExtras({ ...extras, withNotes })}
        />
      )}
    </RowGroup>
  );
}

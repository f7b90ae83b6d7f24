import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileInput from 'lucide-react-native/icons/file-input';
import Send from 'lucide-react-native/icons/send';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/screen';
import { Banner } from '@/design-system/banner';
import { Card, Footnote, RowGroup, Section } from '@/design-system/card';
import { EmptyState } from '@/design-system/empty-state';
import { ProgressBar } from '@/design-system/progress-bar';
import { Row } from '@/design-system/row';
import { IMPORT_LIMITS, type ImportError } from '@/formats/roster/import-limits';
import { ImportReview } from './import-review';
import { useImportFile } from './use-import-file';

const FORMATS = [
  { format: 'shiftFile', glyph: Send },
  { format: 'sheet', glyph: Table },
  { format: 'calendar', glyph: CalendarDays },
] as const;

function ErrorBanner({ error: { code, location = '' } }: { error: ImportError }): ReactNode {
  const { t } = useTranslation();
  const cause = t(`importing.cause.${code}`, { ...IMPORT_LIMITS, location });
  return (
    <Banner
      meaning="danger"
      message={t('importing.invalid')}
      caption={`${cause} ${t('data.nothingChanged')}`}
      testID="import-error"
    />
  );
}

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { pickFile, progress, latest } = useImportFile();

  if (progress !== undefined) {
    return (
      <PushedScreen title={t('screens.import')}>
        <Card>
          <ProgressBar label={t('importing.reading')} share={progress} />
        </Card>
      </PushedScreen>
    );
  }
  const result = latest?.result;
  if (result?.ok) return <ImportReview key={latest?.requestId} file={result.value} onPickFile={pickFile} />;

  return (
    <PushedScreen title={t('screens.import')}>
      {result && <ErrorBanner error={result.error} />}
      <EmptyState
        glyph={FileInput}
        message={t('importing.intro')}
        actions={[{ label: t('importing.pick'), testID: 'import-pick', onPress: pickFile }]}
      />
      <Section title={t('importing.formats.title')}>
        <RowGroup>
          {FORMATS.map(({ format, glyph }) => (
            <Row
              key={format}
              glyph={glyph}
              title={t(`importing.formats.${format}`)}
              caption={t(`importing.formats.${format}Caption`)}
            />
          ))}
        </RowGroup>
        <Footnote>{t('importing.privacy', IMPORT_LIMITS)}</Footnote>
      </Section>
    </PushedScreen>
  );
}

import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Card, Section } from '@/design-system/card';
import { Column } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import type { SkippedEntry } from '@/models/importing/file-roster';
import { PagedList } from './paged-list';
import { formatSkippedText } from './skipped-text';

export function SkippedSection({ entries }: { entries: SkippedEntry[] }): ReactNode {
  const { t, format } = useWording();
  if (entries.length === 0) return null;
  return (
    <Section title={t('importing.skipped')} count={entries.length}>
      <Card>
        <PagedList items={entries} initialCount={3}>
          {({ rowNumber, text, reason }, index) => (
            <Column key={index} gap="xxs" accessible>
              <Text variant="captionBold" color="warning">
                {t('importing.line', { rowNumber, reason: t(`importing.reason.${reason}`) })}
              </Text>
              <Text variant="caption" color="secondary">
                {formatSkippedText(text, format)}
              </Text>
            </Column>
          )}
        </PagedList>
      </Card>
    </Section>
  );
}

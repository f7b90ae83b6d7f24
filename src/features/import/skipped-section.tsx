import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/design-system/card';
import { Column } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import type { SkippedEntry } from '@/models/importing/file-roster';
import { cutToLength } from '@/models/typed-text';
import { PagedList } from './paged-list';

const MAX_EXCERPT_LENGTH = 120;

export function SkippedSection({ entries }: { entries: SkippedEntry[] }): ReactNode {
  const { t } = useTranslation();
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
                {cutToLength(text.replace(/\s+/g, ' '), MAX_EXCERPT_LENGTH)}
              </Text>
            </Column>
          )}
        </PagedList>
      </Card>
    </Section>
  );
}

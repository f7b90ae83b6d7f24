import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system/button';
import { Card, Footnote, Section } from '@/design-system/card';
import type { CodeAnswer, CodeMatch } from '@/models/importing/match-codes';
import { CodeField } from './code-field';
import { PagedList } from './paged-list';

type Props = { codes: CodeMatch[]; onAnswer: (key: string, answer: CodeAnswer) => void };

export function CodesSection({ codes, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsKnownCodes, setShowsKnownCodes] = useState(false);
  const knownCodes = codes.filter(({ isKnown }) => isKnown);
  const newCodes = codes.filter(({ isKnown }) => !isKnown);
  const visibleCodes = showsKnownCodes ? [...newCodes, ...knownCodes] : newCodes;
  const showKnownButton = knownCodes.length > 0 && !showsKnownCodes && (
    <Button
      label={t('importing.codes.showKnown', { count: knownCodes.length })}
      kind="link"
      compact
      onPress={() => setShowsKnownCodes(true)}
    />
  );
  if (visibleCodes.length === 0) return showKnownButton;
  return (
    <Section title={t('importing.codes.title')}>
      <Card>
        <PagedList items={visibleCodes} initialCount={12}>
          {(code) => (
            <CodeField key={code.key} code={code} onAnswer={(answer) => onAnswer(code.key, answer)} />
          )}
        </PagedList>
        {showKnownButton}
      </Card>
      <Footnote>{t('importing.codes.explanation')}</Footnote>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Footnote, Section } from '@/design-system/card';
import { Segmented } from '@/design-system/segmented';
import type { DateRange } from '@/models/dates/date-range';
import { IMPORT_MODES, type ImportMode } from '@/models/importing/merge-or-replace';
import type { ImportPlan } from '@/models/importing/plan-import';

type Props = { plan: ImportPlan; range: DateRange; onChange: (mode: ImportMode) => void };

export function ModeSection({ plan, range, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const { mode, hasExistingShifts, hasMergeConflict, unmatchedCount, overlapCount } = plan;
  const options = IMPORT_MODES.map((value) => ({ value, label: t(`importing.mode.${value}`) }));
  return (
    <>
      {hasExistingShifts && (
        <Section title={t('importing.mode.title')}>
          <Segmented label={t('importing.mode.title')} options={options} value={mode} onChange={onChange} />
          <Footnote>{t(`importing.mode.${mode}Hint`, { range: format.range(range) })}</Footnote>
        </Section>
      )}
      {mode === 'merge' && hasMergeConflict && (
        <Banner meaning="warning" message={t('importing.mode.conflict')} />
      )}
      {mode === 'merge' && !hasMergeConflict && unmatchedCount > 0 && (
        <Banner
          meaning="warning"
          message={t('importing.mode.unmatched', { count: unmatchedCount })}
          caption={t('importing.mode.unmatchedHint')}
        />
      )}
      {overlapCount > 0 && (
        <Banner meaning="warning" message={t('importing.mode.overlaps', { count: overlapCount })} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '@/design-system/segmented';
import { CONFLICT_CHOICES, type ConflictChoice } from '@/models/changes/fill-slots';

export function ConflictField(props: {
  value: ConflictChoice;
  onChange: (choice: ConflictChoice) => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = CONFLICT_CHOICES.map((value) => ({ value, label: t(`preview.${value}`) }));
  return <SegmentedField label={t('preview.conflict')} options={options} {...props} />;
}

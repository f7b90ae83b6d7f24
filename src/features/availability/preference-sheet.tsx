import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields/date-time-fields';
import { useDraft } from '@/components/use-draft';
import { Button } from '@/design-system/button';
import { Footnote } from '@/design-system/card';
import { ChipChoice } from '@/design-system/chip';
import { SelectField } from '@/design-system/select-field';
import { Sheet } from '@/design-system/sheet';
import { PREFERENCE_KINDS, type DatePreference } from '@/models/availability/date-preferences';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';

type Props = { onAdd: (preference: DatePreference) => void; onClose: () => void };

export function PreferenceSheet({ onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const templates = useAppSelector(selectTemplates).filter(({ isRest }) => !isRest);
  const { draft, change, hasChanges } = useDraft((): DatePreference => ({ date: today, kind: 'cannot' }));
  const isPast = draft.date < today;

  return (
    <Sheet
      title={t('availability.addDate')}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<Button label={t('common.add')} disabled={isPast} onPress={() => onAdd(draft)} />}
    >
      <DateField
        label={t('common.date')}
        error={isPast ? t('availability.pastDate') : undefined}
        value={draft.date}
        onChange={(date) => change({ date })}
      />
      <ChipChoice
        label={t('availability.title')}
        options={PREFERENCE_KINDS.map((value) => ({ value, label: t(`availability.kind.${value}`) }))}
        value={draft.kind}
        onChange={(kind) => change({ kind })}
      />
      {draft.kind !== 'cannot' && (
        <SelectField
          label={t('common.shift')}
          options={[
            { value: '', label: t('availability.anyShift') },
            ...templates.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={draft.templateId ?? ''}
          onChange={(id) => change({ templateId: id || undefined })}
        />
      )}
      <Footnote>{t(draft.kind === 'cannot' ? 'availability.cannotHint' : 'availability.wishHint')}</Footnote>
    </Sheet>
  );
}

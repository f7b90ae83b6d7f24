import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields/date-time-fields';
import { SaveBar } from '@/components/save-bar';
import { useCommit } from '@/components/use-commit';
import { useDraft } from '@/components/use-draft';
import { ask } from '@/design-system/dialog';
import { SwitchRow } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';
import { TextField } from '@/design-system/text-field';
import type { IsoDate } from '@/models/dates/iso-date';
import { HOLIDAY_NAME_BOUNDS, isHolidayName, seriesOf } from '@/models/holidays/holiday-list';
import type { Holiday } from '@/models/holidays/holiday-schema';
import { findById } from '@/models/lists';
import { holidaysDeleted, holidaysSaved } from '@/store/data-events';
import { useData } from '@/store/hooks';

type Props = {
  holiday: Holiday;
  /** Lets the list follow a holiday that was saved into one particular year. */
  onMove: (date: IsoDate) => void;
  onClose: () => void;
};

export function HolidaySheet({ holiday, onMove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { holidays } = useData();
  const commit = useCommit();
  const { draft, change, hasChanges } = useDraft(() => holiday);
  const [wasRefused, setRefused] = useState(false);
  const isSaved = findById(holidays, holiday.id) !== undefined;

  const save = (): void => {
    if (!isHolidayName(draft.name)) return setRefused(true);
    commit(holidaysSaved([{ ...draft, name: draft.name.trim() }]), t('holidays.saved'));
    if (!draft.recurring) onMove(draft.date);
    onClose();
  };

  const remove = async (): Promise<void> => {
    const series = seriesOf(holidays, holiday).map(({ id }) => id);
    const ids =
      series.length === 1
        ? series
        : await ask<string[]>({
            title: t('holidays.deleteTitle', { name: holiday.name }),
            answers: [
              { value: [holiday.id], label: t('holidays.deleteOne'), kind: 'danger' },
              { value: series, label: t('holidays.deleteAll', { dates: series.length }), kind: 'danger' },
            ],
          });
    if (!ids) return;
    commit(holidaysDeleted(ids), t('holidays.deleted'));
    onClose();
  };

  return (
    <Sheet
      title={t(isSaved ? 'holidays.edit' : 'holidays.new')}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<SaveBar onSave={save} onDelete={isSaved ? remove : undefined} />}
    >
      <TextField
        label={t('common.name')}
        value={draft.name}
        onChange={(name) => change({ name })}
        error={
          wasRefused && !isHolidayName(draft.name)
            ? t('common.lengthBetween', HOLIDAY_NAME_BOUNDS)
            : undefined
        }
      />
      <DateField label={t('common.date')} value={draft.date} onChange={(date) => change({ date })} />
      <SwitchRow
        compact
        title={t('holidays.everyYear')}
        caption={draft.date.endsWith('-02-29') ? t('holidays.leapDay') : undefined}
        value={draft.recurring}
        onChange={(recurring) => change({ recurring })}
      />
    </Sheet>
  );
}

import Minus from 'lucide-react-native/icons/minus';
import { Fragment, type ReactNode } from 'react';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { IconTile } from '@/design-system/icon';
import { Column, Inline } from '@/design-system/layout';
import { SelectField } from '@/design-system/select-field';
import { WEEKDAYS } from '@/models/dates/iso-date';
import { lookOfTemplate } from '@/models/day-plan';
import { MONDAY_TO_FRIDAY } from '@/models/employees/employee';
import { findById } from '@/models/lists';
import type { WeeklyPattern } from '@/models/patterns/pattern-schema';
import type { ShiftTemplate } from '@/models/templates/template-schema';

type Days = WeeklyPattern['days'];
type Props = { templates: ShiftTemplate[]; days: Days; onChange: (days: Days) => void };

export function WeekdayRows({ templates, days, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const options = [
    { value: '', label: t('patterns.emptyRow') },
    ...templates.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const [monday = null, ...otherDays] = days;
  const hasOnlyMonday = monday !== null && otherDays.every((id) => id === null);
  const set = (weekdays: readonly number[], id: string | null): void =>
    onChange(days.map((own, index) => (weekdays.includes(index + 1) ? id : own)));

  return (
    <Column gap="sm">
      {WEEKDAYS.map((weekday) => {
        const template = findById(templates, days[weekday - 1]);
        return (
          <Fragment key={weekday}>
            <Inline>
              {template ? (
                <ShiftIcon look={lookOfTemplate(template)} />
              ) : (
                <IconTile glyph={Minus} color="controlBorder" />
              )}
              <Column grow>
                <SelectField
                  label={format.weekday(weekday)}
                  options={options}
                  value={template?.id ?? ''}
                  onChange={(id) => set([weekday], id || null)}
                />
              </Column>
            </Inline>
            {weekday === 1 && hasOnlyMonday && (
              <Button
                label={t('patterns.untilFriday')}
                kind="link"
                compact
                onPress={() => set(MONDAY_TO_FRIDAY, monday)}
              />
            )}
          </Fragment>
        );
      })}
    </Column>
  );
}

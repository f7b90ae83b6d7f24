import type { ReactNode } from 'react';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { Card, Section } from '@/design-system/card';
import { ChipSet } from '@/design-system/chip';
import { Column, Inline } from '@/design-system/layout';
import { SelectField } from '@/design-system/select-field';
import { TEMPLATE_LIMIT_BOUNDS, setTemplateLimit } from '@/models/availability/availability';
import type { Availability } from '@/models/availability/availability-schema';
import { weekdaysFrom } from '@/models/dates/date-range';
import { lookOfTemplate } from '@/models/day-plan';
import { toggled } from '@/models/lists';
import { useAppSelector } from '@/store/hooks';
import { selectSettings, selectTemplates } from '@/store/selectors';

const UNLIMITED = -1;

type Props = { value: Availability; onChange: (availability: Availability) => void };

export function WeekdaysSection({ value, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const { weekStart } = useAppSelector(selectSettings);
  return (
    <Section title={t('availability.weekdays')}>
      <ChipSet
        label={t('availability.weekdays')}
        options={weekdaysFrom(weekStart).map((day) => ({
          value: day,
          label: format.weekday(day, 'weekdayShort'),
        }))}
        values={value.unavailableWeekdays}
        onToggle={(day) =>
          onChange({ ...value, unavailableWeekdays: toggled(value.unavailableWeekdays, day).sort() })
        }
      />
    </Section>
  );
}

export function TemplatesSection({ value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const templates = useAppSelector(selectTemplates).filter(({ isRest }) => !isRest);
  if (templates.length === 0) return null;
  const limits = Array.from({ length: TEMPLATE_LIMIT_BOUNDS.max + 1 }, (_, times) => ({
    value: times,
    label: times === 0 ? t('availability.never') : t('availability.atMost', { times }),
  }));

  return (
    <Section title={t('availability.templates')}>
      <Card>
        {templates.map((template) => (
          <Inline key={template.id} gap="md">
            <ShiftIcon look={lookOfTemplate(template)} />
            <Column grow>
              <SelectField
                label={template.name}
                options={[{ value: UNLIMITED, label: t('availability.unlimited') }, ...limits]}
                value={value.templateLimits[template.id] ?? UNLIMITED}
                onChange={(limit) =>
                  onChange(setTemplateLimit(value, template.id, limit === UNLIMITED ? undefined : limit))
                }
              />
            </Column>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}

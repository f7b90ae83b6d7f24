import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Card, Section } from '@/design-system/card';
import { SegmentedField, type Option } from '@/design-system/segmented';
import { SelectField } from '@/design-system/select-field';
import type { Answers, Question, Questions } from '@/formats/roster/entries/questions';

type Props = { questions: Questions; onAnswer: (answer: Answers) => void };

function toOptions<Value, Preview>(
  { choices }: Question<Value, Preview>,
  formatPreview: (preview: Preview) => string,
): Option<Value>[] {
  return choices.map(({ value, preview }) => ({ value, label: formatPreview(preview) }));
}

export function QuestionsSection({
  questions: { sheet, dateOrder, period, hourCycle },
  onAnswer,
}: Props): ReactNode {
  const { t, format } = useWording();
  if (!sheet && !dateOrder && !period && !hourCycle) return null;
  return (
    <Section title={t('importing.questions.title')}>
      <Card>
        {sheet && (
          <SelectField
            label={t('importing.questions.sheet')}
            options={toOptions(sheet, String)}
            value={sheet.value}
            onChange={(value) => onAnswer({ sheet: value })}
          />
        )}
        {dateOrder && (
          <SegmentedField
            label={t('importing.questions.dateOrder', { example: dateOrder.example ?? '' })}
            options={toOptions(dateOrder, (date) => format.date(date, 'dayMonth'))}
            value={dateOrder.value}
            onChange={(value) => onAnswer({ dateOrder: value, period: undefined })}
          />
        )}
        {period && (
          <SelectField
            label={t('importing.questions.period')}
            hint={t('importing.questions.periodHint')}
            options={toOptions(period, (range) => format.range(range))}
            value={period.value}
            onChange={(value) => onAnswer({ period: value })}
          />
        )}
        {hourCycle && (
          <SegmentedField
            label={t('importing.questions.hourCycle', { example: hourCycle.example ?? '' })}
            options={toOptions(hourCycle, format.times)}
            value={hourCycle.value}
            onChange={(value) => onAnswer({ hourCycle: value })}
          />
        )}
      </Card>
    </Section>
  );
}

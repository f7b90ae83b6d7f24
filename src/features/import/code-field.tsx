import { useState, type ReactNode } from 'react';
import { WorkTimeFields } from '@/components/fields/work-time-fields';
import { useWording } from '@/components/use-wording';
import { Column } from '@/design-system/layout';
import { SelectField } from '@/design-system/select-field';
import type { CodeAnswer, CodeMatch } from '@/models/importing/match-codes';
import { dotted } from '@/models/locale/formatters';
import { readTypedTimes, toTypedTimes, type TypedTimes } from '@/models/shifts/typed-times';
import { STOCK_TEMPLATES } from '@/models/templates/stock-templates';
import { useAppSelector } from '@/store/hooks';
import { selectTemplates } from '@/store/selectors';

type NewTemplateAnswer = Extract<CodeAnswer, { kind: 'times' }>;
type AnswerHandler = (answer: CodeAnswer) => void;

const DEFAULT_NEW_TEMPLATE: NewTemplateAnswer = {
  kind: 'times',
  start: STOCK_TEMPLATES.office.start,
  end: STOCK_TEMPLATES.office.end,
  breakMin: 0,
};

const toOptionValue = (answer: CodeAnswer): string =>
  answer.kind === 'template' ? `template ${answer.templateId}` : answer.kind;

function NewTemplateFields({
  answer,
  onAnswer,
}: {
  answer: NewTemplateAnswer;
  onAnswer: AnswerHandler;
}): ReactNode {
  const [draft, setDraft] = useState(toTypedTimes(answer));

  function updateDraft(changed: Partial<TypedTimes>): void {
    const next = { ...draft, ...changed };
    const parsed = readTypedTimes(next);
    setDraft(next);
    onAnswer({
      kind: 'times',
      start: next.start,
      end: next.end,
      breakMin: parsed.ok ? parsed.value.breakMin : 0,
    });
  }

  return <WorkTimeFields value={draft} onChange={updateDraft} />;
}

export function CodeField({
  code: { text, useCount, meaning },
  onAnswer,
}: {
  code: CodeMatch;
  onAnswer: AnswerHandler;
}): ReactNode {
  const { t, format } = useWording();
  const templates = useAppSelector(selectTemplates);
  const choices: { answer: CodeAnswer; label: string }[] = [
    ...templates.map((template) => ({
      answer: { kind: 'template', templateId: template.id } as const,
      label: dotted(template.name, !template.isRest && format.times(template)),
    })),
    { answer: DEFAULT_NEW_TEMPLATE, label: t('importing.codes.newTemplate') },
    { answer: { kind: 'rest' }, label: t('importing.codes.rest') },
    { answer: { kind: 'vacation' }, label: t('common.timeOffType.vacation') },
    { answer: { kind: 'sick' }, label: t('common.timeOffType.sick') },
    { answer: { kind: 'ignore' }, label: t('importing.codes.ignore') },
  ];
  const options = choices.map(({ answer, label }) => ({ value: toOptionValue(answer), label }));

  function selectOption(value: string): void {
    const choice = choices.find(({ answer }) => toOptionValue(answer) === value);
    if (choice) onAnswer(choice.answer);
  }

  return (
    <Column gap="sm" role="group" aria-label={text}>
      <SelectField
        label={t('importing.codes.label', { code: text, count: useCount })}
        options={meaning ? options : [{ value: '', label: t('importing.choose') }, ...options]}
        value={meaning ? toOptionValue(meaning) : ''}
        onChange={selectOption}
      />
      {meaning?.kind === 'times' && <NewTemplateFields answer={meaning} onAnswer={onAnswer} />}
    </Column>
  );
}

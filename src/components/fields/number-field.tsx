import type { ComponentProps, ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { TextField } from '@/design-system/text-field';
import { accepts, type NumberRule } from '@/models/employees/typed-number';

type Props = ComponentProps<typeof TextField> & { rule: NumberRule; isQuiet?: boolean };

export function NumberField({ rule, isQuiet, ...field }: Props): ReactNode {
  const { t, format } = useWording();
  const error =
    isQuiet || accepts(rule, field.value)
      ? undefined
      : t('common.numberBetween', { min: format.number(rule.min), max: format.number(rule.max) });
  return <TextField inputMode="decimal" maxLength={12} error={error} {...field} />;
}

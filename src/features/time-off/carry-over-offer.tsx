import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system/banner';
import type { Employee } from '@/models/employees/employee-schema';
import { useCarryOver } from './use-carry-over';

/** Last year's remainder is offered until the user answers, and never added unasked. */
export function CarryOverOffer({ employee, year }: { employee: Employee; year: number }): ReactNode {
  const { t } = useTranslation();
  const { carried, remainder, remainderText, carry } = useCarryOver(employee, year);
  if (carried !== undefined || remainder === 0) return null;
  return (
    <Banner
      meaning="accent"
      message={remainderText}
      actions={[
        { label: t('timeOff.carryOver.decline'), onPress: () => carry(0) },
        { label: t('timeOff.carryOver.accept', { year }), onPress: () => carry(remainder) },
      ]}
    />
  );
}

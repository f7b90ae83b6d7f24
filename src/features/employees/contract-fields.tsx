import type { ReactNode } from 'react';
import { NumberField } from '@/components/fields/number-field';
import { useWording } from '@/components/use-wording';
import { Card, Footnote } from '@/design-system/card';
import { ChipSet } from '@/design-system/chip';
import { Column, SideBySide } from '@/design-system/layout';
import { SegmentedField } from '@/design-system/segmented';
import { Text } from '@/design-system/text';
import { weekdaysFrom } from '@/models/dates/date-range';
import { OVERTIME_BASES } from '@/models/employees/employee';
import { CONTRACT_RULES, withDailyHours, type TypedContract } from '@/models/employees/typed-contract';
import { toggled } from '@/models/lists';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

type Props = { value: TypedContract; onChange: (contract: TypedContract) => void };

export function ContractFields({ value, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const { weekStart } = useAppSelector(selectSettings);
  return (
    <Card>
      <SideBySide>
        <NumberField
          label={t('contract.dailyHours')}
          rule={CONTRACT_RULES.contractedHoursDay}
          value={value.contractedHoursDay}
          onChange={(text) => onChange(withDailyHours(value, text, format.typedNumber))}
        />
        <NumberField
          label={t('contract.weeklyHours')}
          rule={CONTRACT_RULES.weeklyHours}
          value={value.weeklyHours}
          onChange={(weeklyHours) => onChange({ ...value, weeklyHours, weekFollowsDay: false })}
        />
      </SideBySide>
      <NumberField
        label={t('contract.vacationDays')}
        rule={CONTRACT_RULES.vacationDaysYear}
        value={value.vacationDaysYear}
        onChange={(vacationDaysYear) => onChange({ ...value, vacationDaysYear })}
      />
      <Column gap="xs">
        <Footnote>{t('contract.workDays')}</Footnote>
        <ChipSet
          label={t('contract.workDays')}
          options={weekdaysFrom(weekStart).map((day) => ({
            value: day,
            label: format.weekday(day, 'weekdayShort'),
          }))}
          values={value.workDays}
          onToggle={(day) => onChange({ ...value, workDays: toggled(value.workDays, day).sort() })}
        />
        {value.workDays.length === 0 && (
          <Text variant="caption" color="danger" role="alert">
            {t('contract.noWorkDays')}
          </Text>
        )}
      </Column>
      <Column gap="xs">
        <SegmentedField
          label={t('contract.overtime')}
          options={OVERTIME_BASES.map((basis) => ({
            value: basis,
            label: t(`contract.overtimeBy.${basis}`),
          }))}
          value={value.overtimeBasis}
          onChange={(overtimeBasis) => onChange({ ...value, overtimeBasis })}
        />
        <Footnote>{t(`contract.overtimeMeans.${value.overtimeBasis}`)}</Footnote>
      </Column>
    </Card>
  );
}

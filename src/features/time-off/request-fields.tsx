import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeField } from '@/components/employees/employee-fields';
import { DateField, RangeFields, TimeField } from '@/components/fields/date-time-fields';
import { Banner } from '@/design-system/banner';
import { RowGroup } from '@/design-system/card';
import { SideBySide } from '@/design-system/layout';
import { SwitchRow } from '@/design-system/row';
import { Segmented } from '@/design-system/segmented';
import { SelectField } from '@/design-system/select-field';
import { TextField } from '@/design-system/text-field';
import { dayRange, type DateRange } from '@/models/dates/date-range';
import type { Employee } from '@/models/employees/employee-schema';
import {
  canBeHalfDay,
  halfDayTimes,
  hasTimes,
  LONGEST_REQUEST_DAYS,
  type RequestDraft,
  type RequestFault,
} from '@/models/time-off/request-draft';
import { TIME_OFF_STATUSES, TIME_OFF_TYPES } from '@/models/time-off/time-off';
import { useData } from '@/store/hooks';

type Props = {
  draft: RequestDraft;
  employee: Employee;
  fault: RequestFault | undefined;
  onChange: (fields: Partial<RequestDraft>) => void;
};

export function RequestFields({ draft, employee, fault, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const data = useData();
  const range: DateRange = { from: draft.from, to: draft.to };

  return (
    <>
      {data.settings.teamMode && (
        <Segmented
          label={t('timeOff.status')}
          options={TIME_OFF_STATUSES.map((value) => ({ value, label: t(`common.timeOffStatus.${value}`) }))}
          value={draft.status}
          onChange={(status) => onChange({ status })}
        />
      )}
      <SideBySide minWidth={150}>
        {data.settings.teamMode && (
          <EmployeeField value={draft.employeeId} onChange={(employeeId) => onChange({ employeeId })} />
        )}
        <SelectField
          label={t('timeOff.type')}
          options={TIME_OFF_TYPES.map((value) => ({ value, label: t(`common.timeOffType.${value}`) }))}
          value={draft.type}
          onChange={(type) => onChange({ type })}
        />
      </SideBySide>
      {draft.type === 'permit' ? (
        <DateField
          label={t('common.date')}
          value={draft.from}
          onChange={(date) => onChange(dayRange(date))}
        />
      ) : (
        <RangeFields value={range} onChange={onChange} />
      )}
      {fault === 'tooLong' && (
        <Banner meaning="danger" message={t('timeOff.tooLong', { max: LONGEST_REQUEST_DAYS })} />
      )}
      {canBeHalfDay(draft) && (
        <RowGroup>
          <SwitchRow
            compact
            title={t('common.halfDay')}
            value={draft.halfDay}
            onChange={(halfDay) => onChange({ halfDay, ...halfDayTimes(data, employee, draft.from) })}
          />
        </RowGroup>
      )}
      {hasTimes(draft) && (
        <SideBySide>
          <TimeField
            label={t('common.start')}
            value={draft.start}
            onChange={(start) => onChange({ start })}
          />
          <TimeField
            label={t('common.end')}
            value={draft.end}
            onChange={(end) => onChange({ end })}
            error={fault === 'sameTimes' ? t('timeOff.sameTimes') : undefined}
          />
        </SideBySide>
      )}
      <TextField
        label={t('common.note')}
        placeholder={t('common.optional')}
        value={draft.note}
        onChange={(note) => onChange({ note })}
      />
    </>
  );
}

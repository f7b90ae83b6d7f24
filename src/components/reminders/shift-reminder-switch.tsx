import type { ReactNode } from 'react';
import { SwitchRow } from '@/design-system/row';
import { wantsReminder } from '@/models/reminders/reminder-plan';
import { leadName } from '@/models/reminders/lead-time';
import type { Shift } from '@/models/shifts/shift-schema';
import { useAppSelector, usePorts } from '@/store/hooks';
import { selectEmployees } from '@/store/selectors';
import { useWording } from '../use-wording';
import { useReminderAccess } from './use-reminder-access';

type Props = {
  shift: Pick<Shift, 'employeeId' | 'remind'> & { isRest?: boolean };
  onChange: (remind: boolean) => void;
};

/** Draws nothing for a rest shift, or where the platform has no reminders. */
export function ShiftReminderSwitch({ shift, onChange }: Props): ReactNode {
  const wording = useWording();
  const { reminders } = usePorts();
  const { areOn, areBlocked, turnOn } = useReminderAccess();
  const employees = useAppSelector(selectEmployees);
  const leadMin = useAppSelector((state) => state.data.settings.reminderLeadMin);
  if (!reminders || shift.isRest) return null;

  const { t } = wording;
  const isWanted = wantsReminder(employees, shift);
  const change = async (remind: boolean): Promise<void> => {
    if ((areOn || (await turnOn())) && remind !== isWanted) onChange(remind);
  };

  return (
    <SwitchRow
      compact
      title={t('reminders.remindMe')}
      caption={areOn || areBlocked ? leadName(wording, leadMin) : t('reminders.turnsAllOn')}
      disabled={areBlocked}
      value={areOn && isWanted}
      onChange={change}
    />
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/employees/avatar';
import { dayBadges, spokenBadges } from '@/components/grid/day-badges';
import { useWording } from '@/components/use-wording';
import { ask, confirm } from '@/design-system/dialog';
import { Row } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';
import { Text } from '@/design-system/text';
import type { ChangeSet } from '@/models/changes/change-set';
import { swap } from '@/models/changes/hand-over';
import { counts, plannedShiftsOn } from '@/models/day-plan';
import type { Employee } from '@/models/employees/employee-schema';
import type { Shift } from '@/models/shifts/shift-schema';
import { isDisplaced, leaveInSlot } from '@/models/time-off/absence';
import { useAppSelector, useData, usePorts } from '@/store/hooks';
import { selectActiveEmployees } from '@/store/selectors';
import { createHandOverChanges } from './editor-changes';

type Props = { shift: Shift; onDone: (changes: ChangeSet, message: string) => void; onClose: () => void };

export function HandOverSheet({ shift, onDone, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { newId } = usePorts();
  const data = useData();
  const others = useAppSelector(selectActiveEmployees).filter(({ id }) => id !== shift.employeeId);

  async function choose({ id, name }: Employee): Promise<void> {
    const swapAnswer = { value: 'swapped', label: t('shift.swap') } as const;
    const handOverAnswer = { value: 'handedOver', label: t('shift.handOver'), kind: 'secondary' } as const;
    // An employee on leave cannot take a shift in return.
    const answers = isDisplaced(data.timeOff, shift) ? [handOverAnswer] : [swapAnswer, handOverAnswer];
    const worksThatDay = plannedShiftsOn(data, shift.date, id).some(counts);
    const outcome = worksThatDay
      ? await ask({ title: t('shift.alreadyWorks', { name }), answers })
      : 'handedOver';
    if (!outcome) return;

    const changes =
      outcome === 'swapped' ? swap(data.shifts, shift, id) : createHandOverChanges(data, shift, id, newId);
    const isOnLeave = leaveInSlot(data.timeOff, { employeeId: id, date: shift.date });
    if (
      isOnLeave &&
      !(await confirm({ title: name, message: t('shift.onLeave'), label: t('shift.saveAnyway') }))
    )
      return;
    onDone(changes, t(`shift.${outcome}`, { name }));
  }

  return (
    <Sheet title={t('shift.swapOrHandOver')} onClose={onClose}>
      <Text color="secondary">{t(others.length > 0 ? 'shift.whoTakesIt' : 'shift.nobodyElse')}</Text>
      <View>
        {others.map((employee) => (
          <Row
            key={employee.id}
            leading={<Avatar employee={employee} />}
            title={employee.name}
            caption={spokenBadges(wording, dayBadges(wording, data, shift.date, employee.id))}
            onPress={() => choose(employee)}
          />
        ))}
      </View>
    </Sheet>
  );
}

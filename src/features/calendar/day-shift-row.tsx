import type { ReactNode } from 'react';
import { ClockChangeBanner } from '@/components/clock-change-banner';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { Row } from '@/design-system/row';
import { Text } from '@/design-system/text';
import type { PlannedShift } from '@/models/day-plan';
import { dotted } from '@/models/locale/formatters';
import { shiftName, shiftTimes } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import { overlapsOf } from '@/models/shifts/overlap';
import { workedMinutes } from '@/models/shifts/shift-time';
import { changesApplied } from '@/store/data-events';
import { useAppDispatch } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';

type Props = { data: PlannerData; planned: PlannedShift; owner: string | undefined; isTail: boolean };

export function DayShiftRow({ data, planned: { shift, look, displaced }, owner, isTail }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const dispatch = useAppDispatch();
  const countsHere = !shift.isRest && !displaced && !isTail;
  const isDisplacedWork = displaced && !shift.isRest;
  const overlaps = overlapsOf(data, shift).length > 0;
  const lines = [
    isTail ? t('calendar.tail', { time: format.time(shift.end) }) : shiftTimes(wording, shift),
    countsHere && shift.breakMin > 0 && t('calendar.break', { duration: format.duration(shift.breakMin) }),
    isDisplacedWork && t('calendar.displaced'),
    overlaps && t('calendar.overlaps'),
    shift.note,
  ];

  return (
    <>
      <Row
        leading={<ShiftIcon look={look} />}
        title={dotted(owner, shiftName(wording, look))}
        caption={lines.filter(Boolean).join('\n')}
        captionColor={overlaps ? 'warning' : undefined}
        struck={isDisplacedWork}
        trailing={
          countsHere ? <Text variant="heading">{format.hours(workedMinutes(shift))}</Text> : undefined
        }
        onPress={() => dispatch(shiftEditorOpened({ shift }))}
      />
      {countsHere && (
        <ClockChangeBanner
          shift={shift}
          onChange={(clockChangeMin) =>
            dispatch(changesApplied({ remove: [shift], add: [{ ...shift, clockChangeMin }] }))
          }
        />
      )}
    </>
  );
}

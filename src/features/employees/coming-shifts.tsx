import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { RowGroup, Section } from '@/design-system/card';
import { Row } from '@/design-system/row';
import { lookOfShift } from '@/models/day-plan';
import { futureShifts } from '@/models/employees/archive';
import type { Employee } from '@/models/employees/employee-schema';
import { capitalised, dotted } from '@/models/locale/formatters';
import { shiftName, shiftTimes } from '@/models/locale/wording';
import { isWorked } from '@/models/time-off/absence';
import { useAppDispatch, useAppSelector, useData, useToday } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';
import { selectNow } from '@/store/selectors';

const SHOWN = 3;

export function ComingShifts({ employee }: { employee: Employee }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const dispatch = useAppDispatch();
  const { shifts, timeOff, templates } = useData();
  const today = useToday();
  const coming = futureShifts(shifts, employee.id, useAppSelector(selectNow))
    .filter((shift) => isWorked(timeOff, shift))
    .slice(0, SHOWN);
  if (employee.archived && coming.length === 0) return null;

  return (
    <Section title={t('people.comingShifts')}>
      <RowGroup>
        {coming.map((shift) => {
          const look = lookOfShift(templates, shift);
          return (
            <Row
              key={shift.id}
              leading={<ShiftIcon look={look} />}
              title={capitalised(format.date(shift.date, 'weekdayDayMonth'))}
              caption={dotted(shiftName(wording, look), shiftTimes(wording, shift))}
              onPress={() => dispatch(shiftEditorOpened({ shift }))}
            />
          );
        })}
        {coming.length === 0 && (
          <Row
            glyph={CalendarPlus}
            title={t('people.planShift')}
            caption={t('people.nothingPlanned')}
            onPress={() => dispatch(shiftEditorOpened({ date: today, employeeId: employee.id }))}
          />
        )}
      </RowGroup>
    </Section>
  );
}

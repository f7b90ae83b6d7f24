import type { ReactNode } from 'react';
import { RotationEnding } from '@/components/rotation-ending';
import { TabScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { RowGroup } from '@/design-system/card';
import { capitalised } from '@/models/locale/formatters';
import { currentOrNextShift } from '@/models/today/next-shift';
import { useAppSelector, useData, useToday } from '@/store/hooks';
import { selectNow, selectSelf } from '@/store/selectors';
import { DayMarks } from './day-marks';
import { DueNotes } from './due-notes';
import { NextDays } from './next-days';
import { NoShiftAhead } from './no-shift-ahead';
import { BoardRow, VacationRow, WeekHoursRow } from './overview-rows';
import { ShiftHero } from './shift-hero';
import { TeamSummary } from './team-summary';

export default function TodayScreen(): ReactNode {
  const { format } = useWording();
  const data = useData();
  const today = useToday();
  const now = useAppSelector(selectNow);
  const self = useAppSelector(selectSelf);
  const { teamMode } = data.settings;
  const shift = currentOrNextShift(data, self.id, now);
  // A manager who works no shifts sees only the team.
  const showsOwnPlan = !teamMode || shift !== undefined;

  return (
    <TabScreen title={capitalised(format.date(today, 'weekdayDayMonth'))}>
      <DayMarks />
      <RotationEnding />
      {teamMode && <TeamSummary now={now} />}
      {showsOwnPlan && (shift ? <ShiftHero shift={shift} now={now} /> : <NoShiftAhead />)}
      {showsOwnPlan && <NextDays employeeId={self.id} />}
      <DueNotes />
      <RowGroup>
        {showsOwnPlan && <WeekHoursRow employee={self} />}
        {showsOwnPlan && <VacationRow employee={self} />}
        <BoardRow />
      </RowGroup>
    </TabScreen>
  );
}

import { router } from 'expo-router';
import type { IsoDate } from '@/models/dates/iso-date';
import { useAppDispatch } from '@/store/hooks';
import { calendarEmployeeChosen } from '@/store/screen-slice';

/** Opens the calendar's Day view, for one employee or for everyone. */
export function useOpenDay(employeeId?: string): (date: IsoDate) => void {
  const dispatch = useAppDispatch();
  return (date) => {
    dispatch(calendarEmployeeChosen(employeeId));
    router.navigate({ pathname: '/', params: { view: 'day', date } });
  };
}

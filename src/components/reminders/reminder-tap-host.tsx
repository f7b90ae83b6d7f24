import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, usePorts } from '@/store/hooks';
import { calendarEmployeeChosen } from '@/store/screen-slice';

/** Opens the day of a tapped reminder. */
export function ReminderTapHost(): ReactNode {
  const { reminders } = usePorts();
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      reminders?.onTap((date) => {
        // The calendar may have been left on someone else's shifts.
        dispatch(calendarEmployeeChosen(undefined));
        if (router.canDismiss()) router.dismissAll();
        router.navigate({ pathname: '/', params: { view: 'day', date } });
      }),
    [reminders, dispatch],
  );
  return null;
}

import type { IsoDate } from '@/models/dates/iso-date';
import type { PlannerData } from '@/models/planner-data';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** Whose days a view draws. Without an employee it draws everyone's. */
export type CalendarScope = { data: PlannerData; employeeId: string | undefined; today: IsoDate };

export type DayActions = { onPress: (date: IsoDate) => void; onHold: (date: IsoDate) => void };

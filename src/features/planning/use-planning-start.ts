import { useLocalSearchParams } from 'expo-router';
import { isIsoDate, type IsoDate } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import { findById } from '@/models/lists';
import { useAppSelector, useToday } from '@/store/hooks';
import { selectActiveEmployees } from '@/store/selectors';

type PlanningStart = { date: IsoDate; employees: Employee[]; employeeIds: string[] };

/** The date and the people that the screen before was showing. */
export function usePlanningStart(): PlanningStart {
  const { date, employee } = useLocalSearchParams<{ date?: string; employee?: string }>();
  const today = useToday();
  const employees = useAppSelector(selectActiveEmployees);
  const chosen = findById(employees, employee);
  return {
    date: isIsoDate(date) ? date : today,
    employees,
    employeeIds: chosen ? [chosen.id] : employees.map(({ id }) => id),
  };
}

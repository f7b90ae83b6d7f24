import { createSelector } from '@reduxjs/toolkit';
import type { IsoDate } from '@/models/dates/iso-date';
import { activeEmployees, newEmployee, visibleEmployees } from '@/models/employees/employee';
import type { Employee } from '@/models/employees/employee-schema';
import { createFormatters } from '@/models/locale/formatters';
import { resolveLocale } from '@/models/locale/locale';
import type { PlannerData } from '@/models/planner-data';
import type { Settings } from '@/models/settings/settings-schema';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import type { RootState } from './root-reducer';

export const selectData = (state: RootState): PlannerData => state.data;
export const selectSettings = (state: RootState): Settings => state.data.settings;
export const selectTeamMode = (state: RootState): boolean => state.data.settings.teamMode;
export const selectTemplates = (state: RootState): ShiftTemplate[] => state.data.templates;
export const selectEmployees = (state: RootState): Employee[] => state.data.employees;
export const selectIsSetUp = (state: RootState): boolean => state.data.employees.length > 0;
export const selectToday = (state: RootState): IsoDate => state.device.today;

/** Moves on once a minute while the app is in front. */
export const selectNow = createSelector([(state: RootState) => state.device.now], (now) => new Date(now));

// Screens draw once more between deleting all data and the return to first run.
const NOBODY = newEmployee('', '');

export const selectSelf = (state: RootState): Employee =>
  state.data.employees.find(({ isSelf }) => isSelf) ?? NOBODY;

export const selectActiveEmployees = createSelector([selectEmployees, selectTeamMode], activeEmployees);
export const selectVisibleEmployees = createSelector([selectEmployees, selectTeamMode], visibleEmployees);

/** Whom a new record is for until the user says otherwise. */
export const selectDefaultEmployee = (state: RootState): Employee =>
  selectActiveEmployees(state)[0] ?? selectSelf(state);

export const selectFormatters = createSelector(
  [
    (state: RootState) => state.data.settings.language,
    (state: RootState) => state.data.settings.hourCycle,
    (state: RootState) => state.data.settings.currency,
    (state: RootState) => state.device.locale,
  ],
  (language, hourCycle, currency, device) =>
    createFormatters(resolveLocale({ language, hourCycle, currency }, device)),
);

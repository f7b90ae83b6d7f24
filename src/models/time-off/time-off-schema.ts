import * as v from 'valibot';
import { dateField, idField, optionalField, timeField } from '../fields';
import { TIME_OFF_STATUSES, TIME_OFF_TYPES } from './time-off';

export const timeOffSchema = v.pipe(
  v.object({
    id: idField,
    employeeId: idField,
    type: v.picklist(TIME_OFF_TYPES),
    startDate: dateField,
    endDate: dateField,
    startTime: optionalField(timeField),
    endTime: optionalField(timeField),
    status: v.picklist(TIME_OFF_STATUSES),
    note: optionalField(v.string()),
    halfDay: optionalField(v.boolean()),
  }),
  v.check(({ startDate, endDate }) => startDate <= endDate),
);

export type TimeOff = v.InferOutput<typeof timeOffSchema>;

import { newEmployee } from '@/models/employees/employee';
import { EMPTY_DATA } from '@/models/planner-data';
import { groupByMonth } from '@/models/shifts/shift-months';

export function countingIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

const nextId = countingIds('built');

export const anEmployee = (fields = {}) => ({ ...newEmployee(nextId(), 'Dana'), ...fields });

export const aTemplate = (fields = {}) => ({
  id: nextId(),
  name: 'Day',
  start: '09:00',
  end: '17:00',
  breakMin: 0,
  colorHex: '#14B88F',
  icon: 'sun',
  isRest: false,
  ...fields,
});

export const ME = anEmployee({ id: 'me', name: 'Me', isSelf: true });
export const MORNING = aTemplate({
  id: 'morning',
  name: 'Morning',
  start: '06:00',
  end: '14:00',
  icon: 'sunrise',
});
export const AFTERNOON = aTemplate({
  id: 'afternoon',
  name: 'Afternoon',
  start: '14:00',
  end: '22:00',
  colorHex: '#F29A1F',
});
export const NIGHT = aTemplate({
  id: 'night',
  name: 'Night',
  start: '22:00',
  end: '06:00',
  colorHex: '#5468E8',
  icon: 'moon',
});
export const REST = aTemplate({
  id: 'rest',
  name: 'Rest',
  start: '00:00',
  end: '00:00',
  colorHex: '#7C8794',
  icon: 'bed',
  isRest: true,
});

export const aShift = (fields = {}) => ({
  id: nextId(),
  employeeId: ME.id,
  date: '2026-09-02',
  start: '09:00',
  end: '17:00',
  breakMin: 0,
  isRest: false,
  ...fields,
});

export const aShiftOf = ({ id, start, end, breakMin, isRest }, date, fields = {}) =>
  aShift({ templateId: id, start, end, breakMin, isRest, date, ...fields });

export const aTimeOff = (startDate, endDate = startDate, fields = {}) => ({
  id: nextId(),
  employeeId: ME.id,
  type: 'vacation',
  status: 'approved',
  startDate,
  endDate,
  ...fields,
});

export const aHoliday = (date, fields = {}) => ({
  id: nextId(),
  name: 'Holiday',
  date,
  recurring: false,
  ...fields,
});

export const aNote = (fields = {}) => ({
  id: nextId(),
  title: 'Order gloves',
  body: '',
  tags: [],
  priority: 'normal',
  checklist: [],
  createdAt: '2026-09-01T08:00:00.000Z',
  ...fields,
});

/** A planner that is set up for "Me" with the four usual templates. Takes its shifts as a flat list. */
export const someData = ({ shifts = [], settings = {}, ...collections } = {}) => ({
  ...EMPTY_DATA,
  employees: [ME],
  templates: [MORNING, AFTERNOON, NIGHT, REST],
  ...collections,
  settings: { ...EMPTY_DATA.settings, ...settings },
  shifts: groupByMonth(shifts),
});

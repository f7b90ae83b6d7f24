import { DEFAULT_WORK_LIMITS } from '../working-time/work-limits';

export const HOUR_CYCLES = ['device', 'h24', 'h12'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const REMINDER_LEAD_BOUNDS = { min: 0, max: 10_080 };

export const DEFAULT_SETTINGS = {
  teamMode: false,
  language: 'en',
  weekStart: 1,
  reminderLeadMin: 60,
  proUnlocked: false,
  hourCycle: 'device',
  theme: 'system',
  remindersOn: false,
  workLimits: DEFAULT_WORK_LIMITS,
} as const;

import type { Reminder } from '@/models/reminders/reminder-plan';
import type { Reminders } from '../ports/reminders';

/** The one pending reminder that belongs to no plan. */
export const TEST_REMINDER_ID = 'test';

export type ReminderScheduler = {
  /** Makes the pending reminders match the plan. Rejects, after trying them all, if any could not be set. */
  match: (plan: readonly Reminder[]) => Promise<void>;
  /** Has the next match set everything again: Android may have dropped its alarms, or now allow exact ones. */
  distrust: () => void;
};

export function reminderScheduler(reminders: Reminders, now: () => Date): ReminderScheduler {
  let scheduled = new Map<string, string>();

  async function match(plan: readonly Reminder[]): Promise<void> {
    const known = scheduled;
    const wanted = new Set([TEST_REMINDER_ID, ...plan.map(({ id }) => id)]);
    const pending = await reminders.pendingIds();

    async function schedule(reminder: Reminder): Promise<void> {
      const { id, at } = reminder;
      const content = JSON.stringify(reminder);
      if (at <= now().getTime() || (known.get(id) === content && pending.includes(id))) return;
      known.delete(id);
      await reminders.schedule(reminder);
      known.set(id, content);
    }

    // Cancelling comes first, to stay within what iOS keeps.
    const outcomes = [
      ...(await Promise.allSettled(
        pending.filter((id) => !wanted.has(id)).map((id) => reminders.cancel(id)),
      )),
      ...(await Promise.allSettled(plan.map(schedule))),
    ];
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }

  return { match, distrust: () => void (scheduled = new Map()) };
}

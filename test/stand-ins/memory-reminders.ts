const IOS_PENDING_LIMIT = 64;

const compareByTime = (first, second) => first.at - second.at || first.id.localeCompare(second.id);

/** An in-memory `Reminders` port with the limits of both platforms. */
export function createMemoryReminders(getNow) {
  const remindersById = new Map();
  const idsWithoutAlarm = new Set();
  let tapListener;

  const getPending = () =>
    [...remindersById.values()].filter(({ at }) => at > getNow().getTime()).sort(compareByTime);

  const port = {
    permissionStatus: 'granted',
    /** The status after the user has answered the system prompt. */
    promptResult: 'granted',
    /** The date of the reminder whose tap launched the app. */
    launchTapDate: undefined,

    /** Returns the pending reminders that the system will deliver. */
    getScheduled: () => getPending().filter(({ id }) => !idsWithoutAlarm.has(id)),
    /** Android cancels the alarms, while expo-notifications still lists them as pending. */
    simulateForceStop: () => remindersById.forEach(({ id }) => idsWithoutAlarm.add(id)),
    emitTap: (date) => tapListener(date),

    permission: async () => port.permissionStatus,
    async requestPermission() {
      if (port.permissionStatus === 'askable') port.permissionStatus = port.promptResult;
      return port.permissionStatus;
    },
    pendingIds: async () => getPending().map(({ id }) => id),
    async schedule(reminder) {
      if (reminder.at <= getNow().getTime())
        throw new Error(`reminder.at ${reminder.at} is not in the future`);
      remindersById.set(reminder.id, reminder);
      idsWithoutAlarm.delete(reminder.id);
      if (remindersById.size > IOS_PENDING_LIMIT)
        for (const { id } of getPending().slice(IOS_PENDING_LIMIT)) remindersById.delete(id);
    },
    async cancel(id) {
      remindersById.delete(id);
    },
    onTap(listener) {
      tapListener = listener;
      if (port.launchTapDate) listener(port.launchTapDate);
      port.launchTapDate = undefined;
      return () => (tapListener = undefined);
    },
    openSettings: async () => undefined,
  };
  return port;
}

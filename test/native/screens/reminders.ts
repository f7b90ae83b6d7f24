import { act, screen } from '@testing-library/react-native';
import { aShiftOf, NIGHT, someData } from '../../builders';
import { createMemoryReminders } from '../../stand-ins/memory-reminders';
import { testPorts } from '../../stand-ins/ports';
import { flushUpdates, pressByName, renderApp, renderShiftEditor, resumeApp } from './app-driver';

const DENIED_BANNER = 'Notifications are blocked';
const SHIFTS = [aShiftOf(NIGHT, '2026-09-02')];

const createReminders = (overrides) => Object.assign(createMemoryReminders(testPorts().now), overrides);
const getSwitch = (name) => screen.getByRole('switch', { name });
const pressMainSwitch = () => pressByName(/Shift reminders/, 'switch');
const getScheduledTitles = (reminders) => reminders.getScheduled().map(({ title }) => title);

async function renderReminderSettings(overrides, settings) {
  const reminders = createReminders(overrides);
  await renderApp('/settings/reminders', someData({ shifts: SHIFTS, settings }), { reminders });
  return reminders;
}

describe('check 10: denied notifications disable the switch and show the banner', () => {
  test('in Settings', async () => {
    await renderReminderSettings({ permissionStatus: 'askable', promptResult: 'denied' });
    await pressMainSwitch();
    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
    expect(getSwitch(/Shift reminders/)).toBeDisabled();
  });

  test('in the shift editor', async () => {
    await renderShiftEditor('2026-09-02', { reminders: createReminders({ permissionStatus: 'denied' }) });
    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
    expect(getSwitch(/Remind me/)).toBeDisabled();
  });
});

describe('notification permission', () => {
  test('it is not requested before the user turns reminders on', async () => {
    const reminders = await renderReminderSettings({ permissionStatus: 'askable' });
    expect(reminders.permissionStatus).toBe('askable');
    await pressMainSwitch();
    expect(reminders.permissionStatus).toBe('granted');
  });

  test('the banner opens the system settings', async () => {
    const openSettings = jest.fn();
    await renderReminderSettings({ permissionStatus: 'denied', openSettings });
    await pressByName('Open system settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('granting it in the system settings clears the banner on resume', async () => {
    const reminders = await renderReminderSettings({ permissionStatus: 'denied' });
    reminders.permissionStatus = 'granted';
    await resumeApp();
    expect(screen.queryByText(DENIED_BANNER)).toBeNull();
    expect(getSwitch(/Shift reminders/)).toBeEnabled();
  });

  test('a first denial shows the banner although Android would prompt again', async () => {
    await renderReminderSettings({ permissionStatus: 'askable', promptResult: 'askable' });
    await pressMainSwitch();
    await resumeApp();
    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
  });

  test('restored settings with reminders on offer the prompt on a new phone', async () => {
    const reminders = await renderReminderSettings({ permissionStatus: 'askable' }, { remindersOn: true });
    await pressByName('Allow notifications');
    expect(getScheduledTitles(reminders)).toEqual(['Night']);
  });
});

describe('reminder settings', () => {
  test('turning reminders on offers the exact-alarm settings', async () => {
    const openExactAlarmSettings = jest.fn();
    await renderReminderSettings({ openExactAlarmSettings });
    await pressMainSwitch();
    await pressByName('Open system settings');
    expect(openExactAlarmSettings).toHaveBeenCalled();
  });

  test('the next reminder is shown', async () => {
    await renderReminderSettings({}, { remindersOn: true });
    expect(screen.getByText(/2 Sept? 2026, 21:00 · Night/)).toBeOnTheScreen();
  });

  test('a test reminder stays scheduled across a resume', async () => {
    const reminders = await renderReminderSettings({}, { remindersOn: true });
    await pressByName(/Send a test/);
    await resumeApp();
    expect(getScheduledTitles(reminders)).toEqual(['Test reminder', 'Night']);
  });
});

describe('a tapped reminder opens its day', () => {
  test.each(['/', '/more', '/settings'])('from %s', async (path) => {
    const reminders = createReminders();
    await renderApp(path, someData({ shifts: SHIFTS }), { reminders });
    act(() => reminders.emitTap('2026-09-02'));
    await flushUpdates();
    expect(screen.getByTestId('day-view')).toHaveTextContent(/Night/);
  });

  test('when the tap launches the app', async () => {
    const reminders = createReminders({ launchTapDate: '2026-09-02' });
    await renderApp('/', someData({ shifts: SHIFTS }), { reminders });
    expect(screen.getByTestId('day-view')).toHaveTextContent(/Night/);
  });
});

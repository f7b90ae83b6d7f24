import { screen } from '@testing-library/react-native';
import { aShiftOf, NIGHT, someData } from '../../builders';
import { createMemoryCalendar } from '../../stand-ins/memory-calendar';
import { pressByName, renderApp } from './app-driver';

async function pressAddToCalendar(overrides) {
  const systemCalendar = Object.assign(createMemoryCalendar(), overrides);
  const data = someData({ shifts: [aShiftOf(NIGHT, '2026-09-02')] });
  await renderApp('/export?from=2026-09-01&to=2026-09-30', data, { systemCalendar });
  await pressByName(/Add to system calendar/);
  return systemCalendar;
}

const getExportButton = () => screen.getByRole('button', { name: 'Export a calendar file' });

describe('adding to the system calendar', () => {
  test('the first use requests permission and writes to the chosen calendar', async () => {
    const { events } = await pressAddToCalendar({ permissionStatus: 'askable' });
    await pressByName(/Work/);
    expect([...events.values()]).toMatchObject([{ title: 'Night', calendarId: '1' }]);
  });

  test('denied permission offers the file export', async () => {
    await pressAddToCalendar({ permissionStatus: 'askable', promptResult: 'denied' });
    expect(screen.getByText(/no access to your calendar/)).toBeOnTheScreen();
    expect(getExportButton()).toBeOnTheScreen();
  });

  test('a phone without a writable calendar offers the file export', async () => {
    await pressAddToCalendar({ writableCalendars: [] });
    expect(screen.getByText(/no system calendar to write to/)).toBeOnTheScreen();
    expect(getExportButton()).toBeOnTheScreen();
  });
});

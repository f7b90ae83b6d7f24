import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';
import { hideToast } from '@/design-system/toast';
import { Shell } from '@/shell/shell';
import { someData } from '../../builders';
import { createMemoryCalendar } from '../../stand-ins/memory-calendar';
import { createMemoryReminders } from '../../stand-ins/memory-reminders';
import { portsHolding, testPorts } from '../../stand-ins/ports';

export const routeContext = getMockContext('src/app');

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
  AppState.addEventListener.mockClear();
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  hideToast();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** Resolves pending promises, dynamic imports included, and runs the timers of the next 300 ms. */
export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(300));

/** Renders the real shell, store and routes on stand-in ports. Without `data` the storage is empty. */
export async function renderApp(path, data, portOverrides = {}) {
  const phonePorts = {
    reminders: createMemoryReminders(testPorts().now),
    systemCalendar: createMemoryCalendar(),
    ...portOverrides,
  };
  const ports = data ? await portsHolding(data, phonePorts) : testPorts(phonePorts);
  render(
    <Shell ports={ports}>
      <ExpoRoot context={routeContext} location={path} />
    </Shell>,
  );
  // The first flush opens the store, and the second loads the route's deferred screen.
  await flushUpdates();
  await flushUpdates();
}

export async function pressByName(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function pressByTestId(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await flushUpdates();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

export async function resumeApp() {
  act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls)
      if (eventName === 'change') listener('active');
  });
  await flushUpdates();
}

export async function renderShiftEditor(date = '2026-09-02', portOverrides) {
  await renderApp(`/?view=day&date=${date}`, someData(), portOverrides);
  await pressByTestId('add-shift');
}

/** Returns the strings rendered outside a Text element. A browser displays them, and a phone reports an error. */
export function findUnwrappedText(nodes = [screen.toJSON()].flat()) {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return /Text|TSpan/.test(node.type) ? [] : findUnwrappedText(node.children ?? []);
  });
}

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { someData } from '../../builders';
import { flushUpdates, pressByName, pressByTestId, renderApp } from './app-driver';

// expo-router is loaded before its testing library mocks expo-linking, so it holds the actual module.
const ExpoLinking = jest.requireActual('expo-linking');

const SHIFT_FILE = JSON.stringify({
  format: 'shiftfile',
  version: 1,
  employee: { name: 'Dana' },
  shifts: [{ date: '2026-09-02', start: '22:00', end: '06:00', breakMin: 30, name: 'Night' }],
});

/** Opens every URI as the shift file, named after the URI's last segment. */
function openUri(uri) {
  const bytes = new TextEncoder().encode(SHIFT_FILE);
  return { name: uri.split('/').at(-1), size: bytes.length, read: async () => bytes };
}

const files = { open: openUri };

/** Each flush covers one step: navigation, loading the screen, and reading the file. */
async function waitForPreview() {
  for (let step = 0; step < 3; step++) await flushUpdates();
}

/** expo-router reads the launch URI from expo-linking on iOS, and from React Native on Android. */
async function launchWithUri(uri, data, ports = { files }) {
  ExpoLinking.getLinkingURL.mockReturnValue(uri);
  Linking.getInitialURL.mockResolvedValue(uri);
  await renderApp(undefined, data, ports);
  await waitForPreview();
}

async function emitUrlEvent(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(() => listener({ url }));
  await waitForPreview();
}

describe('importing', () => {
  beforeEach(() => {
    jest.spyOn(ExpoLinking, 'getLinkingURL');
  });

  afterEach(() => {
    ExpoLinking.getLinkingURL.mockRestore();
    Linking.getInitialURL.mockResolvedValue(null);
  });

  test('a file that launches the app imports into the calendar', async () => {
    await launchWithUri('content://mail/launch.shiftfile', someData());
    await pressByTestId('import-apply');
    expect(screen.getByTestId('day-2026-09-02')).toHaveAccessibleName(/Night/);
  });

  test('a file that launches a fresh install opens after first run', async () => {
    await launchWithUri('file:///Documents/Inbox/fresh.shiftfile');
    await pressByName('Get started');
    await waitForPreview();
    expect(screen.getByText('fresh.shiftfile')).toBeOnTheScreen();
  });

  test('a launch URI that expo-router missed still opens', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('content://mail/late.shiftfile');
    await renderApp('/', someData(), { files });
    await waitForPreview();
    expect(screen.getByText('late.shiftfile')).toBeOnTheScreen();
  });

  test('a file opens while the app is running', async () => {
    await renderApp('/stats', someData(), { files });
    await emitUrlEvent('content://mail/running.shiftfile');
    expect(screen.getByText('running.shiftfile')).toBeOnTheScreen();
  });

  test('a second file replaces the one in the preview', async () => {
    await renderApp('/', someData(), { files });
    await emitUrlEvent('content://mail/first.shiftfile');
    await emitUrlEvent('content://mail/second.shiftfile');
    expect(screen.getByText('second.shiftfile')).toBeOnTheScreen();
  });

  test('a URI that cannot be opened shows the error', async () => {
    const open = () => {
      throw new Error('Permission denied');
    };
    await launchWithUri('content://mail/revoked.shiftfile', someData(), { files: { open } });
    expect(screen.getByTestId('import-error')).toHaveTextContent(/could not be opened/);
  });
});

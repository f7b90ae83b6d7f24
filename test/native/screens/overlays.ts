import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { someData } from '../../builders';
import {
  findUnwrappedText,
  flushUpdates,
  pressByName,
  pressHardwareBack,
  renderApp,
  renderShiftEditor,
} from './app-driver';

/** Sends Back on Android, and VoiceOver's escape gesture on iOS. */
async function dismissOverlay() {
  if (Platform.OS === 'android') return pressHardwareBack();
  fireEvent(screen.getAllByRole('heading')[0], 'accessibilityEscape');
  await flushUpdates();
}

describe('overlays', () => {
  test('the shift editor renders no text outside a Text element', async () => {
    await renderShiftEditor();
    expect(screen.getByTestId('shift-save')).toBeOnTheScreen();
    expect(findUnwrappedText()).toEqual([]);
  });

  test('a sheet hides the screen from screen readers until it is dismissed', async () => {
    await renderShiftEditor();
    expect(screen.queryByTestId('day-view')).toBeNull();
    await dismissOverlay();
    expect(screen.getByTestId('day-view')).toBeOnTheScreen();
  });

  test('a changed form closes only after confirmation', async () => {
    await renderShiftEditor();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Bring keys');
    await dismissOverlay();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await pressByName('Discard');
    expect(screen.getByTestId('day-view')).toBeOnTheScreen();
  });

  test('dismissing a dialog leaves the sheet under it open', async () => {
    await renderShiftEditor();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Bring keys');
    await dismissOverlay();
    await dismissOverlay();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring keys');
  });
});

if (Platform.OS === 'android') {
  test('Back returns from the day view to the month view', async () => {
    await renderApp('/?view=day&date=2026-09-02', someData());
    await pressHardwareBack();
    expect(screen.getByTestId('day-2026-09-15')).toBeOnTheScreen();
  });
}

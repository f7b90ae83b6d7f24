import { screen } from '@testing-library/react-native';
import { translator } from '@/content/translator';
import { DATA_SETS } from '../../../dev/demo/data-sets';
import { generateData } from '../../../dev/demo/generate-data';
import { findUnwrappedText, pressByName, renderApp, routeContext } from './app-driver';

const TEAM_DATA = generateData({ ...DATA_SETS.team, today: '2026-09-01' });

/** Layouts start with `_`, and expo-router's special files with `+`. */
const isScreenFile = (file) => !/\/[_+]/.test(file);

/** `./(tabs)/index.tsx` becomes `/`, and `./employees/[id].tsx` becomes `/employees/[id]`. */
function getRoutePath(file) {
  const segments = file
    .replace(/\.tsx?$/, '')
    .split('/')
    .filter((segment) => segment !== '.' && segment !== 'index' && !segment.startsWith('('));
  return `/${segments.join('/')}`;
}

/** Replaces `[id]` with the id of the last record in the collection that the preceding segment names. */
const insertRecordId = (path) =>
  path.replace(/(\w+)\/\[id\]/, (_, collection) => `${collection}/${TEAM_DATA[collection].at(-1).id}`);

describe('routes', () => {
  test.each(routeContext.keys().filter(isScreenFile).map(getRoutePath))('%s renders', async (path) => {
    await renderApp(insertRecordId(path), TEAM_DATA);

    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryByText(translator.t('screens.notFoundTitle'))).toBeNull();
    expect(screen.queryAllByText(/\b(undefined|NaN)\b|\{\{/)).toHaveLength(0);
    expect(findUnwrappedText()).toEqual([]);
  });

  test('an unknown path links to the calendar', async () => {
    await renderApp('/unknown', TEAM_DATA);
    await pressByName('Go to the calendar');
    expect(screen.getByTestId('day-2026-09-02')).toBeOnTheScreen();
  });

  test('a fresh install shows the calendar only after first run', async () => {
    await renderApp('/');
    expect(screen.queryByTestId('day-2026-09-02')).toBeNull();
    await pressByName(translator.t('firstRun.start'));
    expect(screen.getByTestId('day-2026-09-02')).toBeOnTheScreen();
  });
});

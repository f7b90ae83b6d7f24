import { AFTERNOON, anEmployee, aShiftOf, aTimeOff, ME, MORNING, NIGHT, someData } from '../builders';
import { expect, test } from './fixtures';

const DANA = anEmployee({ id: 'dana', name: 'Dana' });
const LUCA = anEmployee({ id: 'luca', name: 'Luca' });

const createTeamData = (records) =>
  someData({ settings: { teamMode: true }, employees: [ME, DANA, LUCA], ...records });

test('sets cover, fills a week around a vacation, applies it and undoes it', async ({ app }) => {
  const timeOff = [aTimeOff('2026-09-07', '2026-09-09', { employeeId: DANA.id })];
  await app.open('/team?date=2026-09-07', { data: createTeamData({ timeOff }) });
  await app.button('Set cover to auto-fill').click();
  await app.button('Morning: one more every day').click();
  await app.button('Afternoon: one more every day').click();
  await app.field('Afternoon, Sunday').fill('0');
  await app.button('Save').click();

  await app.button('Fill 13 open shifts').click();
  await expect(app.id('preview-added')).toHaveText('13');
  await app.button('Apply').click();

  const workedCells = app.button(/^\w+, .* September.*: .*(Morning|Afternoon)/);
  const vacationCells = app.button(/^Dana, .*Vacation/);
  await expect(workedCells).toHaveCount(13);
  await expect(vacationCells).toHaveCount(3);
  await expect(workedCells.and(vacationCells)).toHaveCount(0);

  await app.id('undo').click();
  await expect(workedCells).toHaveCount(0);
  await app.restart();
  await expect(app.button('Fill 13 open shifts')).toBeVisible();
});

test('copies the cover from a planned week', async ({ app }) => {
  const shifts = [ME, DANA, LUCA].map(({ id }) => aShiftOf(NIGHT, '2026-09-01', { employeeId: id }));
  await app.open('/autofill?date=2026-09-07', { data: createTeamData({ shifts }) });
  await app.button('Set cover').click();
  await app.button(/^Use the numbers of/).click();
  await expect(app.field('Night, Tuesday')).toHaveValue('3');
  await app.button('Save').click();
  await expect(app.id('preview-added')).toHaveText('3');
});

test('explains a shift that saved availability leaves open', async ({ app }) => {
  const templates = [{ ...NIGHT, cover: [0, 3, 0, 0, 0, 0, 0] }];
  await app.open('/autofill?date=2026-09-07', { data: createTeamData({ templates }) });
  await app.button(/^Availability/).click();
  await app.field('Night').selectOption('Never');
  await app.field('Employee').selectOption('Dana');
  await app.button('Add a date').click();
  await app.field('Date').fill('2026-09-08');
  await app.button('Add').click();
  await app.button('Save').click();

  await expect(app.text('2 shifts stay open.')).toBeVisible();
  await app.restart();
  await expect(app.id('open-shifts')).toContainText('Never this shift · Me');
  await expect(app.id('open-shifts')).toContainText('Not available that day · Dana');
});

test('stops a long search with its best result', async ({ app }) => {
  const employees = [
    ME,
    ...Array.from({ length: 49 }, (_, index) => anEmployee({ name: `Person ${index}` })),
  ];
  const templates = [MORNING, AFTERNOON, NIGHT].map((template) => ({ ...template, cover: Array(7).fill(8) }));
  await app.open('/autofill?date=2026-09-07', { data: createTeamData({ employees, templates }) });
  await app.radio('4').click();
  await app.button('Stop and show the best so far').click();
  await expect(app.id('preview-added')).toHaveText('672');
});

test('warns of short rest by the saved limit', async ({ app }) => {
  await app.open('/settings/rules', { data: someData({ shifts: [aShiftOf(MORNING, '2026-09-03')] }) });
  await app.field('Rest between working days, Hours').fill('16,5');
  await app.button('Save').click();

  await app.restart('/?view=day&date=2026-09-02');
  await app.id('add-shift').click();
  await app.radio('Morning').click();
  await expect(app.text('Only 16 h of rest before Thursday’s Morning shift at 06:00.')).toBeVisible();
});

test('saves a shift that has a warning', async ({ app }) => {
  await app.open('/?view=day&date=2026-09-02', {
    data: someData({ shifts: [aShiftOf(MORNING, '2026-09-03')] }),
  });
  await app.id('add-shift').click();
  await app.radio('Night').click();
  await expect(app.text('No rest before Thursday’s Morning shift at 06:00.')).toBeVisible();
  await app.id('shift-save').click();
  await expect(app.id('day-view')).toContainText('Night');
});

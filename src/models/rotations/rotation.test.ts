import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anEmployee, aShift, countingIds, ME, someData } from '../../../test/builders';
import { inEveryTimeZone } from '../../../test/time-zones';
import { applyChanges } from '../changes/change-set';
import { addDays } from '../dates/iso-date';
import { groupBy } from '../lists';
import { allShifts } from '../shifts/shift-months';
import { workedMinutes } from '../shifts/shift-time';
import { kitFromPreset, PRESET_NAMES } from './presets';
import { crewOffsets, nextStretch, phasesFor, planRotation, rotationsRunningOut } from './rotation';

const newId = countingIds();
const kitOf = (preset, templates = []) =>
  kitFromPreset(preset, templates, { rotation: preset, template: (kind) => kind }, newId);

function applied(data, kit, { today, range = nextStretch(kit.rotation.followers, today), chosen = {} }) {
  const phases = phasesFor(
    kit.rotation,
    data.employees.map(({ id }) => id),
    chosen,
    today,
  );
  return applyChanges(data, planRotation(data, kit, phases, { range, conflict: 'skip' }, newId));
}

inEveryTimeZone(() => {
  it.each(PRESET_NAMES.filter((name) => name !== 'weekdays'))(
    '%s gives the same cover every day with its crews',
    (preset) => {
      const kit = kitOf(preset);
      const employees = kit.rotation.crewOffsets.map(() => anEmployee());
      // Every such year holds 29 February 2028 and both clock changes.
      const property = fc.property(fc.nat(360), fc.nat(kit.rotation.days.length - 1), (delay, day) => {
        const today = addDays('2027-03-03', delay);
        const data = applied(someData({ employees, templates: [] }), kit, {
          today,
          chosen: { [employees[0].id]: day },
        });
        const days = [...groupBy(allShifts(data.shifts), ({ date }) => date).values()];
        const covers = new Set(
          days.map((shifts) =>
            shifts
              .map(({ templateId }) => templateId)
              .sort()
              .join(),
          ),
        );
        expect([days.length, covers.size]).toEqual([365, 1]);
      });
      fc.assert(property, { numRuns: 4 });
    },
  );
});

it("creates the templates that a preset needs, and uses the user's own where they fit", () => {
  expect(kitOf('twoDaysTwoNights').newTemplates.map(workedMinutes)).toEqual([720, 720, 0]);
  expect(kitOf('oneInThree').newTemplates.map(workedMinutes)).toEqual([1440, 0]);
  const renamed = someData().templates.map((template) => ({ ...template, name: `My ${template.name}` }));
  expect(kitOf('quinta', renamed)).toMatchObject({
    newTemplates: [],
    rotation: { days: ['morning', 'afternoon', 'night', 'rest', 'rest'] },
  });
});

it("spreads people by the preset's crews, or evenly", () => {
  expect(crewOffsets(kitOf('panama').rotation, 5)).toEqual([0, 7, 28, 35, 0]);
  expect(crewOffsets({ days: Array(9).fill('rest') }, 3)).toEqual([0, 3, 6]);
});

it('puts Monday to Friday on Monday to Friday without being told', () => {
  const data = applied(someData(), kitOf('weekdays'), { today: '2027-01-07' });
  expect(
    allShifts(data.shifts)
      .slice(0, 5)
      .map(({ isRest }) => isRest),
  ).toEqual([false, false, true, true, false]);
});

const quinta = kitOf('quinta', someData().templates);
const january = applied(someData(), quinta, {
  today: '2027-01-07',
  range: { from: '2027-01-07', to: '2027-01-29' },
  chosen: { [ME.id]: 2 },
});

it('keeps its phase when it is extended later', () => {
  const extended = applied(
    january,
    { rotation: january.rotations[0], newTemplates: [] },
    { today: '2027-01-20' },
  );
  const inOneGo = applied(someData(), quinta, {
    today: '2027-01-07',
    range: { from: '2027-01-07', to: '2028-01-07' },
    chosen: { [ME.id]: 2 },
  });
  const plan = ({ shifts }) => allShifts(shifts).map(({ date, templateId }) => `${date} ${templateId}`);
  expect(plan(extended).slice(0, 366)).toEqual(plan(inOneGo));
  expect(plan(extended)[0]).toBe('2027-01-07 night');
});

it('says that it is running out only near its end, and only if nothing follows', () => {
  expect(rotationsRunningOut(january, '2027-01-07')).toEqual([]);
  expect(rotationsRunningOut(january, '2027-01-20')).toMatchObject([{ until: '2027-01-29' }]);
  const followed = applyChanges(january, { add: [aShift({ date: '2027-02-01' })], remove: [] });
  expect(rotationsRunningOut(followed, '2027-01-20')).toEqual([]);
});

import { expect, it } from 'vitest';
import { ignoreProgress } from '../../progress';
import { parseCsv } from './parse-csv';

const parseRows = async (text) => (await parseCsv(text, ignoreProgress)).value[0].rows;

it('reads a quoted cell after a delimiter and a space', async () => {
  expect(await parseRows('2027-04-12, "Lee, Kim", "08:00"')).toEqual([['2027-04-12', 'Lee, Kim', '08:00']]);
});

it('keeps the space before an escaped quote inside a cell', async () => {
  expect(await parseRows('Kim,"keys, ""badge"", pen"')).toEqual([['Kim', 'keys, "badge", pen']]);
});

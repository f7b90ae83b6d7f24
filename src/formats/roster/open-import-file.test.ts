import { strToU8, zipSync } from 'fflate';
import { expect, it, vi } from 'vitest';
import { getImportError, loadFixture } from '../../../test/importing';
import { openImportFile } from './open-import-file';

const buildList = (header, rowCount, buildRow) =>
  [header, ...Array.from({ length: rowCount }, (_, index) => buildRow(index))].join('\n');

it.each([
  ['a price list', 'noDates', loadFixture('not-a-roster.csv')],
  ['a price list in a workbook', 'noDates', loadFixture('not-a-roster.xlsx')],
  ['a letter', 'noDates', 'Dear Kim,\nsee you on 12 April.'],
  ['an empty file', 'noDates', ''],
  ['an empty grid', 'noShifts', 'Name,2027-04-12,2027-04-13\nKim,,'],
  ['Latin-1 text', 'notText', Buffer.from('Name,Date\nJörg,2027-04-12', 'latin1')],
  ['a zip without a workbook', 'notWorkbook', zipSync({ 'data.json': strToU8('{}') })],
  ['an unclosed quote', 'unclosedQuote', 'Date,Shift\n2027-04-12,"N\n2027-04-13,N'],
  ['too many cells', 'cells', `${','.repeat(2000)}${'\n'.repeat(2000)}`],
  ['too many people', 'people', buildList('Name,Date,Shift', 1001, (index) => `P${index},2027-04-12,N`)],
  [
    'too many days of leave',
    'entries',
    buildList('Name,From,To,Absence', 300, (index) => `P${index},2027-01-01,2027-12-31,Sick`),
  ],
])('rejects %s with the code %s', async (_, code, content) => {
  expect(await getImportError(content)).toMatchObject({ code });
});

it('rejects a file above the size limit without reading it', async () => {
  const read = vi.fn();
  const { error } = await openImportFile({ name: 'large', size: 30_000_001, read }, '2027-01-07');
  expect(error).toEqual({ code: 'megabytes' });
  expect(read).not.toHaveBeenCalled();
});

it('rejects a file above the size limit whose reported size is 0', async () => {
  const read = async () => new Uint8Array(30_000_001);
  expect((await openImportFile({ name: 'large', size: 0, read }, '2027-01-07')).error).toEqual({
    code: 'megabytes',
  });
});

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { getImportError, readRoster } from '../../../../test/importing';

const buildWorkbook = async (sheets) => new Uint8Array(await writeExcelFile(sheets).toArrayBuffer());
const buildDateCell = (date) => ({ value: new Date(date), format: 'ddd d' });
const buildTimeCell = (hours) => ({ value: hours / 24, format: 'hh:mm' });
const mergeCells = (cell, columnSpan) => [{ ...cell, columnSpan }, ...Array(columnSpan - 1).fill(null)];

function editPart(zip, path, edit) {
  const parts = unzipSync(zip);
  return zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) });
}

const LIST = [
  ['Date', 'Start', 'End'],
  [buildDateCell('2027-04-12'), buildTimeCell(6 + 1 / 3), buildTimeCell(24)],
];
const GRID = [
  ['Name', 1, 2, 3, 4, 5],
  ['Kim', 'N'],
];
const TWO_MONTHS = [
  { sheet: 'Apr 2027', data: GRID },
  { sheet: 'May 2027', data: GRID },
];

it('reads date and time cells', async () => {
  expect((await readRoster(await buildWorkbook([{ data: LIST }]))).lines).toEqual(['2027-04-12 06:20-00:00']);
});

it('skips a cover sheet without a question', async () => {
  const file = await buildWorkbook([
    { sheet: 'Cover', data: [['Ward 3']] },
    { sheet: 'Shifts', data: LIST },
  ]);
  expect(await readRoster(file)).toMatchObject({ lines: ['2027-04-12 06:20-00:00'], questionKeys: [] });
});

it('reads the selected sheet of several', async () => {
  expect(await readRoster(await buildWorkbook(TWO_MONTHS), { sheet: 1 })).toMatchObject({
    lines: ['Kim 2027-05-01 [N]'],
    questionKeys: ['sheet'],
  });
});

it('ignores hidden sheets', async () => {
  const hideFirstSheet = (xml) => xml.replace('<sheet ', '<sheet state="hidden" ');
  const file = editPart(await buildWorkbook(TWO_MONTHS), 'xl/workbook.xml', hideFirstSheet);
  expect(await readRoster(file)).toMatchObject({ lines: ['Kim 2027-05-01 [N]'], questionKeys: [] });
});

it('applies a merged cell to every day that it covers', async () => {
  const dates = ['2027-04-12', '2027-04-13', '2027-04-14'];
  const data = [
    mergeCells({ value: 'Ward 3' }, 7),
    ['Name', ...dates.flatMap((date) => mergeCells(buildDateCell(date), 2))],
    mergeCells({ value: 'Nurses' }, 7),
    ['Kim', buildTimeCell(6), buildTimeCell(14), ...mergeCells({ value: 'Vacation' }, 4)],
  ];
  expect(await readRoster(await buildWorkbook([{ data }]))).toMatchObject({
    lines: ['Kim 2027-04-12 06:00-14:00', 'Kim 2027-04-13 [Vacation]', 'Kim 2027-04-14 [Vacation]'],
    skipped: [],
  });
});

it('rejects a workbook with a CRC mismatch', async () => {
  const file = Buffer.from(zipSync(unzipSync(await buildWorkbook([{ data: LIST }])), { level: 0 }));
  file.write('46480', file.indexOf('46489'));
  expect(await getImportError(file)).toEqual({ code: 'damaged' });
});

it('rejects a sheet whose bounding rectangle exceeds the cell limit', async () => {
  const addDistantCell = (xml) =>
    xml.replace('</sheetData>', '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>');
  const file = editPart(await buildWorkbook([{ data: LIST }]), 'xl/worksheets/sheet1.xml', addDistantCell);
  expect(await getImportError(file)).toEqual({ code: 'cells' });
});

it('rejects a workbook above the unpacked size limit', async () => {
  const file = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('x') }, { level: 0 }));
  const uncompressedSizeOffset = file.indexOf('PK\x01\x02') + 24;
  file.writeUInt32LE(2e9, uncompressedSizeOffset);
  expect(await getImportError(file)).toEqual({ code: 'unpackedMegabytes' });
});

import { loadFileFormats } from '@/formats/load-file-formats';
import { addDays } from '@/models/dates/iso-date';

// Unlike Vitest, Jest resolves the browser build of fflate, as Metro does. Its async functions need Worker.
test('a 5,000-row workbook opens without Worker', async () => {
  const { openImportFile, writeExcelFile } = await loadFileFormats();
  const rows = Array.from({ length: 5000 }, (_, index) => [
    'Kim',
    addDays('2020-01-01', index),
    '06:00',
    '14:00',
  ]);
  const bytes = new Uint8Array(
    await writeExcelFile([['Name', 'Date', 'Start', 'End'], ...rows]).toArrayBuffer(),
  );

  const opened = await openImportFile(
    { name: 'large.xlsx', size: bytes.length, read: async () => bytes },
    '2026-09-01',
  );

  expect(globalThis.Worker).toBeUndefined();
  expect(opened.value.resolveRoster({}).roster.entries).toHaveLength(5000);
});

// Metro moves a module that two async chunks share into the start bundle. Backup, export and import share these
// libraries, so they are all reached through this one chunk. Load it with `loadFileFormats`.
export { default as ICAL } from 'ical.js';
export { default as Papa } from 'papaparse';
export { default as writeExcelFile } from 'write-excel-file/universal-single-thread';
export { readBackup, writeBackup } from './backup';
export { openImportFile } from './roster/open-import-file';

/** Loads the zip, schema, CSV, XLSX and iCalendar libraries on first use. */
export const loadFileFormats = (): Promise<typeof import('./file-formats')> => import('./file-formats');

export const SHIFT_FILE_HEAD = { format: 'shiftfile', version: 1 } as const;
export const SHIFT_FILE_EXTENSION = 'shiftfile';
export const SHIFT_FILE_MIME_TYPE = 'application/vnd.rotalark.shiftfile+json';

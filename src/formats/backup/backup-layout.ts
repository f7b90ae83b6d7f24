export const BACKUP_ENTRY = 'data.json';

/** For the zip and for what it unpacks to. That is about 400,000 shifts. */
export const BACKUP_LIMIT_MB = 100;

export const BYTES_PER_STEP = 128 * 1024;

export const isPastBackupLimit = (bytes: number): boolean => bytes > BACKUP_LIMIT_MB * 1_000_000;

/** Loaded on first use, because it brings the zip and schema libraries. */
export const loadBackupFormat = (): Promise<typeof import('@/formats/backup')> => import('@/formats/backup');

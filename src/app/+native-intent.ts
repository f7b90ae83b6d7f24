export { redirectSystemPath } from '@/features/import/incoming-file-uri';

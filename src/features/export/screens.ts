// Both load as one chunk. What two chunks share, Metro would load at start.
export { ExportScreen } from './export-screen';
export { SendScreen } from './send-screen';

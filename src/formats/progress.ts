/** Long work awaits this between steps, with its share done from 0 to 1, so that the screen can draw. */
export type ReportProgress = (share: number) => Promise<void> | void;

export const ignoreProgress: ReportProgress = () => undefined;

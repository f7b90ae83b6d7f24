import type { ReportProgress } from '../progress';

/** Works through a long list a slice at a time, and reports progress before each. */
export async function inSteps<Item, Output>(
  items: readonly Item[],
  perStep: number,
  report: ReportProgress,
  work: (slice: Item[]) => Output,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let start = 0; start < items.length; start += perStep) {
    await report(start / items.length);
    outputs.push(work(items.slice(start, start + perStep)));
  }
  return outputs;
}

export const SHIFTS_PER_STEP = 500;

/** Reports one stage of a job as the part of the whole between two shares. */
export const stageOf =
  (report: ReportProgress, from: number, to: number): ReportProgress =>
  (share) =>
    report(from + share * (to - from));

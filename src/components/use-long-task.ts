import { useState } from 'react';
import type { ReportProgress } from '@/formats/progress';

const DRAW_EVERY_MS = 80;

type Work<Value> = (report: ReportProgress) => Promise<Value>;

type LongTask = {
  /** From 0 to 1 while work is running. */
  share: number | undefined;
  run: <Value>(work: Work<Value>) => Promise<Value>;
};

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

async function runPaced<Value>(work: Work<Value>, show: (share: number | undefined) => void): Promise<Value> {
  show(0);
  await letScreenDraw();
  let drawnAt = performance.now();
  const report: ReportProgress = async (share) => {
    if (performance.now() - drawnAt < DRAW_EVERY_MS) return;
    show(share);
    await letScreenDraw();
    drawnAt = performance.now();
  };
  return work(report).finally(() => show(undefined));
}

/** Runs work that reports its progress, and pauses it now and then so that the screen stays alive. */
export function useLongTask(): LongTask {
  const [share, setShare] = useState<number>();
  return { share, run: (work) => runPaced(work, setShare) };
}

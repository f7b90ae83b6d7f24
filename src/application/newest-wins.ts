/**
 * Runs one job at a time. Calls that arrive meanwhile share a single later run, with the newest input.
 */
export function newestWins<Input>(job: (input: Input) => Promise<void>): (input: Input) => Promise<void> {
  let newest: Input;
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  return (input) => {
    newest = input;
    if (!waiting) {
      waiting = running.then(() => {
        waiting = undefined;
        return job(newest);
      });
      running = waiting.catch(() => undefined);
    }
    return waiting;
  };
}

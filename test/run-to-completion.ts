/** Runs a generator synchronously and returns its return value. */
export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

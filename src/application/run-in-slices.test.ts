import { expect, it } from 'vitest';
import { runInSlices } from './run-in-slices';

it('resolves to the return value of the steps', async () => {
  function* computeAnswer() {
    yield;
    return 42;
  }
  expect(await runInSlices(computeAnswer())).toBe(42);
});

it('lets a timer abort steps that never end', async () => {
  const controller = new AbortController();
  function* loopForever() {
    setTimeout(() => controller.abort());
    for (;;) yield;
  }
  expect(await runInSlices(loopForever(), controller.signal)).toBeUndefined();
});

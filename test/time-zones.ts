import { afterAll, beforeAll, describe } from 'vitest';

/** Runs the enclosing suite as on a phone that is set to this zone. */
export function setTimeZone(zone) {
  const original = process.env.TZ;
  beforeAll(() => void (process.env.TZ = zone));
  afterAll(() => void (process.env.TZ = original));
}

export function inEveryTimeZone(suite) {
  describe.each(['America/Toronto', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (zone) => {
    setTimeZone(zone);
    suite(zone);
  });
}

import type { Page } from '@playwright/test';
import { portsHolding } from '../../test/stand-ins/ports';
import type { PlannerData } from '@/models/planner-data';
import { memoryStorage } from '../../test/stand-ins/memory-store';

/** Leaves the data in the browser's storage, as an earlier visit would have. */
export async function seedBrowser(page: Page, origin: string, data: PlannerData, now: Date): Promise<void> {
  const storage = memoryStorage();
  await portsHolding(data, { storage, now: () => now });
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate(
    (items) => {
      for (const [key, value] of items) localStorage.setItem(`rotalark:${key}`, value);
    },
    [...storage.main.items],
  );
}

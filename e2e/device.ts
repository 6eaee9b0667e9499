import type { Page } from '@playwright/test';

import type { Celebrant } from '../src/types/celebrant';
import type { Settings } from '../src/types/settings';

type Tables = { settings?: Partial<Settings>; celebrants?: Celebrant[] };
type Device = Tables & { time?: string };

/** Opens the app on a device with this local time and these stored tables. */
export async function open(page: Page, address: string, device: Device = {}): Promise<void> {
  const { time = '2025-09-11T12:00', ...tables } = device;
  await page.clock.setFixedTime(new Date(`${time}Z`));
  await page.addInitScript((seed) => {
    for (const [key, data] of Object.entries(seed)) {
      localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }, tables);
  await page.goto(address);
}

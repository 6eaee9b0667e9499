import { expect, test } from '@playwright/test';

import { open } from './device';

test('shows the Coptic date and three offices, and opens the Liturgy', async ({ page }) => {
  await open(page, '/', { time: '2025-09-11T12:00' });

  await expect(page.getByTestId('date')).toContainText('1 Thout 1742');
  for (const office of ['vespers', 'matins', 'liturgy']) {
    await expect(page.getByTestId(`office-${office}`)).toContainText(/Psalm \d+/);
  }

  await page.getByTestId('office-liturgy').click();
  await expect(page.getByTestId('row').locator('[lang=de]').first()).toContainText(/\p{L}/u);
});

test("lists Sunday's readings after the eve hour on Saturday", async ({ page }) => {
  await open(page, '/', { time: '2025-09-13T19:00' });
  await expect(page.getByText('Eve of Sunday')).toBeVisible();
  const liturgy = page.getByTestId('office-liturgy');
  const onTheEve = await liturgy.textContent();

  await page.clock.setFixedTime(new Date('2025-09-14T09:00Z'));
  await page.reload();
  await expect(liturgy).toHaveText(onTheEve ?? '');
  await expect(page.getByText('Eve of Sunday')).toBeHidden();
});

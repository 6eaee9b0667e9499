import { expect, test } from '@playwright/test';

test.use({ locale: 'en-GB', timezoneId: 'UTC' });

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openOnSaturdayAfternoon(page) {
  await page.clock.setFixedTime('2025-09-13T17:50:00Z');
  await page.goto('/');
  await expect(page.getByTestId('date')).toContainText('3 Thout 1742');
}

async function passTheEveHour(page) {
  await page.clock.setFixedTime('2025-09-13T18:05:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('the eve begins while the app is open, and an open service keeps its day', async ({
  page,
}) => {
  await openOnSaturdayAfternoon(page);
  await expect(page.getByRole('button', { name: /Tonight’s Vespers/ })).toContainText('Sunday');
  await page.getByTestId('office-matins').click();
  await passTheEveHour(page);
  await expect(page.getByTestId('reader')).toContainText('3 Thout 1742');
  await button(page, 'Back').click();
  await expect(page.getByText('Eve of Sunday')).toBeVisible();
  await button(page, 'The services of Saturday').click();
  await expect(page.getByTestId('date')).toContainText('3 Thout 1742');
});

test('a picked day stays until Today is tapped', async ({ page }) => {
  await openOnSaturdayAfternoon(page);
  await page.getByTestId('date').click();
  await button(page, 'Next year').click();
  await page.getByRole('button', { name: /11 September 2026/ }).click();
  await passTheEveHour(page);
  await expect(page).toHaveURL(/\/day\/2026-09-11$/);
  await expect(page.getByTestId('date')).toContainText('1 Thout 1743');
  await button(page, 'Today').click();
  await expect(page.getByText('Eve of Sunday')).toBeVisible();
});

test('a weekday of Lent has prophecies and no Vespers', async ({ page }) => {
  await page.goto('/day/2027-03-08');
  await expect(page.getByTestId('office-matins')).toContainText('Prophecy');
  await expect(page.getByTestId('office-vespers')).toContainText('Not held on this day');
});

test('a date outside the range and an unknown text are refused', async ({ page }) => {
  await page.goto('/day/2101-01-01');
  await expect(page.getByText('Choose a day from 1900 to 2100.')).toBeVisible();
  await page.goto('/read/no/such/text');
  await expect(page.getByText('There is no such page')).toBeVisible();
});

test('Arabic mirrors the interface without a restart', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Menu').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.keyboard.press('Escape');
  const { x } = await button(page, 'القائمة').boundingBox();
  expect(x).toBeGreaterThan(page.viewportSize().width / 2);
});

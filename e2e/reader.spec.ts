import { expect, type Locator, type Page, test } from '@playwright/test';

import type { Celebrant } from '../src/types/celebrant';
import { open } from './device';

const FATHERS = '/read/common/litany-of-the-fathers';

function rowsWith(page: Page, words: string): Locator {
  return page.getByTestId('row').filter({ hasText: words });
}

function bishop(order: number, nameDe: string, nameCop: string, nameAr: string): Celebrant {
  const names = { nameDe, nameCop, nameAr };
  const createdAt = '2025-09-01T00:00:00Z';
  return { id: nameDe, order, rank: 'bishop', addressForm: 'his grace', createdAt, ...names };
}

test('shows only the chosen languages, in the chosen order', async ({ page }) => {
  await open(page, FATHERS, { settings: { textLangs: ['ar', 'de'] } });
  const row = rowsWith(page, 'Gedenke, o Herr').first();

  const arabic = await row.locator('[lang=ar]').boundingBox();
  const german = await row.locator('[lang=de]').boundingBox();
  expect(arabic?.x).toBeLessThan(german?.x ?? 0);
  await expect(page.getByTestId('reader').locator('[lang=cop]')).toHaveCount(0);
});

test('names neither bishops nor further patriarchs by default', async ({ page }) => {
  await open(page, FATHERS);

  // This row follows the passages in question, so they would have been drawn by now.
  await expect(rowsWith(page, 'Betet für unseren Hohenpriester')).toBeVisible();
  await expect(rowsWith(page, 'im apostolischen Dienst')).toHaveCount(0);
  await expect(rowsWith(page, 'Antiochien')).toHaveCount(0);
});

test('names two bishops in the plural in all three columns', async ({ page }) => {
  const celebrants = [bishop(0, 'Markus', 'Ⲙⲁⲣⲕⲟⲥ', 'مرقس'), bishop(1, 'Lukas', 'Ⲗⲟⲩⲕⲁⲥ', 'لوقا')];
  await open(page, FATHERS, { celebrants });
  const row = rowsWith(page, 'seiner Mitbrüder').first();

  await expect(row.locator('[lang=de]')).toContainText(/Bischöfe.*Markus.*Lukas/);
  await expect(row.locator('[lang=cop]')).toContainText(/ⲛⲉϥⲕⲉ.*Ⲙⲁⲣⲕⲟⲥ.*Ⲗⲟⲩⲕⲁⲥ/);
  await expect(row.locator('[lang=ar]')).toContainText(/شريكيه.*مرقس.*لوقا/);
});

test('names the further patriarchs when that option is on', async ({ page }) => {
  await open(page, FATHERS, { settings: { extraPatriarchs: true } });

  await expect(rowsWith(page, 'Antiochien').first()).toContainText('Eritrea');
});

test('keeps a prayer collapsed after scrolling to the end and back', async ({ page }) => {
  await open(page, '/read/agpeya/prime');
  const reader = page.getByTestId('reader');
  const heading = reader.getByRole('button').filter({ hasText: 'Introduction of every hour' });
  await heading.first().click();
  await expect(heading.first()).toHaveAttribute('aria-expanded', 'false');

  await reader.hover();
  await page.mouse.wheel(0, 1_000_000);
  await expect(heading.first()).not.toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000_000);
    await expect(heading.first()).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(heading.first()).toHaveAttribute('aria-expanded', 'false');
});

test('gives screen readers a Coptic cell as its transliteration', async ({ page }) => {
  await open(page, FATHERS);
  const cell = rowsWith(page, 'Gedenke, o Herr')
    .first()
    .getByRole('img')
    .filter({ has: page.locator('[lang=cop]') });

  await expect(cell).toHaveAccessibleName(/^Ari\P{Script=Coptic}+$/u);
  await expect(cell.locator('[lang=cop]')).toHaveAttribute('aria-hidden', 'true');
});

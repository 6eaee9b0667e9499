import { expect, test } from '@playwright/test';

const BASIL = '/read/euchologion/basil?date=2027-10-17';

test.use({ locale: 'en-GB', viewport: { width: 390, height: 844 } });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const savedRow = (page) => page.evaluate(() => JSON.parse(localStorage.place).data.rowId);

/** The German of the first row that shows more than a sliver below the toolbar. */
function topRow(page) {
  return page.evaluate(() => {
    const shown = (element) => element.checkVisibility({ visibilityProperty: true });
    const reader = [...document.querySelectorAll('[data-testid=reader]')].find(shown);
    const edge = reader.getBoundingClientRect().top + 2;
    const row = [...reader.querySelectorAll('[data-testid=row]')].find((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return top <= edge && bottom > edge;
    });
    return row?.querySelector('[lang=de]').textContent;
  });
}

async function pageDownToText(page) {
  await page.getByTestId('row').first().waitFor();
  await expect(async () => {
    await page.keyboard.press('PageDown');
    await page.waitForTimeout(200);
    expect(await savedRow(page)).toMatch(/Ps\.\d+\.\d+$/);
    expect(await topRow(page)).toBeTruthy();
  }).toPass({ intervals: [0] });
  return topRow(page);
}

for (const width of [320, 390, 1024]) {
  test(`no cell overflows or leaves its row at width ${width}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    await page.goto('/');
    await page.getByTestId('office-liturgy').waitFor();
    for (const fontScale of [0.8, 2]) {
      for (const textLangs of [['cop'], ['ar', 'de'], ['de', 'cop', 'ar']]) {
        await page.evaluate(
          (data) => localStorage.setItem('settings', JSON.stringify({ version: 1, data })),
          { fontScale, textLangs },
        );
        await page.goto('/read/common/creed');
        await page.getByTestId('row').first().waitFor();
        const rows = await page.getByTestId('row').evaluateAll((elements) =>
          elements.map((row) => {
            const cells = [...row.querySelectorAll('[lang=de], [lang=cop], [lang=ar]')];
            const boxes = cells.map((cell) => cell.getBoundingClientRect());
            const shareEdge = (edge) =>
              boxes.every((box) => Math.abs(box[edge] - boxes[0][edge]) < 1);
            return {
              langs: cells.map((cell) => cell.lang),
              overflows: cells.some((cell) => cell.scrollWidth > cell.clientWidth + 1),
              isOnScreen: boxes.every(({ left, right }) => left >= 0 && right <= innerWidth),
              isAligned: shareEdge('top') || shareEdge('left'),
            };
          }),
        );
        for (const row of rows) {
          expect(row).toEqual({
            langs: textLangs,
            overflows: false,
            isOnScreen: true,
            isAligned: true,
          });
        }
      }
    }
  });
}

test('the top row outlasts font size, rotation, columns and a reload', async ({ page }) => {
  test.slow();
  await page.goto('/read/agpeya/prime?date=2027-10-17');
  const row = await pageDownToText(page);
  const expectSameRow = () => expect.poll(() => topRow(page)).toBe(row);

  await button(page, 'Text settings').click();
  for (const step of ['Larger text', 'Smaller text']) {
    for (let count = 0; count < 10; count++) await button(page, step).click();
    await expectSameRow();
  }
  await page.getByRole('checkbox', { name: 'Coptic' }).click();
  await expectSameRow();
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 844, height: 390 });
  await expectSameRow();
  await page.reload();
  await page.getByTestId('row').first().waitFor();
  await expectSameRow();
});

test('the outline jumps to a prayer, and Back returns to it from a link', async ({ page }) => {
  await page.goto(BASIL);
  await page.getByTestId('row').first().waitFor();
  await button(page, 'Outline').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /reconciliation/i })
    .first()
    .click();
  await expect.poll(() => savedRow(page)).toBe('euchologion/basil>reconciliation');

  await page
    .getByRole('button', { name: /Gregory/ })
    .first()
    .click();
  await expect(page).toHaveURL(/read\/euchologion\/gregory.*date=2027-10-17/);
  await expect.poll(() => savedRow(page)).toContain('euchologion/gregory');
  await button(page, 'Back').click();
  await expect.poll(() => savedRow(page)).toBe('euchologion/basil>reconciliation');
});

test('the screen stays awake in the Reader, and may sleep afterwards', async ({ page }) => {
  await page.addInitScript(() => {
    window.locks = 0;
    const request = async () => {
      window.locks++;
      return { release: async () => void window.locks-- };
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  });
  await page.goto(BASIL);
  await expect.poll(() => page.evaluate(() => window.locks)).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate(() => window.locks)).toBe(0);
});

test('the Library finds words, and opens their text at that row', async ({ page }) => {
  await page.goto('/library');
  await page.getByRole('textbox').fill('MENSCHENLIEBENDER');
  await page
    .getByRole('button', { name: /Menschenliebender/ })
    .first()
    .click();
  await page.getByTestId('row').first().waitFor();
  await expect.poll(() => topRow(page)).toContain('Menschenliebender');
});

test('the outline puts the last prayer of a long text on top', async ({ page }) => {
  await page.goto('/read/psalmody/kiahk/midnight?date=2026-12-20');
  await page.getByTestId('row').first().waitFor();
  await button(page, 'Outline').click();
  const entries = page.getByRole('dialog').getByRole('button');
  await expect.poll(() => entries.count()).toBeGreaterThan(30);
  const title = await entries.last().textContent();
  await entries.last().click();
  const reader = page.getByTestId('reader');
  const offset = async () => {
    const heading = await reader.getByRole('heading', { name: title }).last().boundingBox();
    return Math.abs(heading.y - (await reader.boundingBox()).y);
  };
  await expect.poll(offset).toBeLessThan(3);
});

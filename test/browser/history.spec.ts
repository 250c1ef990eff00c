import type { Page } from '@playwright/test';

import { generatePracticeHistory } from '../support/practice-history';
import { expect, expectAccessiblePage, test } from './fixtures';
import { waitForSaves, writeStoredEntries } from './pages/stored-entries';

const NOW = new Date(2027, 11, 30, 18);

let entries: Record<string, string>;

test.beforeAll(async () => {
  entries = await generatePracticeHistory(1, NOW);
});

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  await writeStoredEntries(page, entries);
});

test('Home is accessible', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Pitch Match, 10 of last 10' })).toBeVisible();
  await expectAccessiblePage(page);
});

test('History with charts is accessible', async ({ page }) => {
  await page.goto('/history');
  await expect(page.getByRole('slider')).toHaveCount(2);
  await expectAccessiblePage(page);
});

test('the points of a chart are read by pointer and keyboard', async ({ page }) => {
  await page.goto('/history');
  const chart = page.getByRole('slider', { name: 'Longest tone each month' });
  await chart.locator('svg').click({ position: { x: 33, y: 50 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /s, Jan 2027/);
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /s, Feb 2027/);
});

test("a result deleted from a day's detail stays deleted after a reload", async ({ page }) => {
  await page.goto('/history');
  await page.getByRole('button', { name: /30 December, .* 11 results/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Thursday 30 December' });
  await sheet.getByRole('button', { name: /^Delete .* 17:59/ }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(sheet.getByText(/10 results/)).toBeVisible();
  await expectAccessiblePage(page);
  await waitForSaves(page);
  await page.reload();
  await expect(page.getByRole('button', { name: /30 December, .* 10 results/ })).toBeVisible();
});

test('a stat tile does not break a word when its text is doubled', async ({ page }) => {
  await page.goto('/history');
  const lineCount = await page.getByText('cents stability').evaluate((caption) => {
    caption.style.fontSize = `calc(2 * ${getComputedStyle(caption).fontSize})`;
    const lastWord = new Range();
    lastWord.selectNodeContents(caption.childNodes[0]);
    lastWord.setStart(caption.childNodes[0], 'cents '.length);
    return lastWord.getClientRects().length;
  });
  expect(lineCount).toBe(1);
});

test.describe('the keyboard of What to work on', () => {
  test.use({ hasTouch: true });

  async function locateKeyboardCenter(page: Page) {
    await page.goto('/history');
    const keyboard = page.getByRole('group', { name: 'Piano keyboard' });
    await expect(page.getByRole('slider')).toHaveCount(2);
    await keyboard.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await keyboard.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  test('lets a swipe scroll the screen', async ({ page }) => {
    const { x, y } = await locateKeyboardCenter(page);
    const devTools = await page.context().newCDPSession(page);
    for (const distance of [0, 40, 80, 120, 160, 200]) {
      const type = distance === 0 ? 'touchStart' : 'touchMove';
      await devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x, y: y - distance }],
      });
    }
    const keyboard = page.getByRole('group', { name: 'Piano keyboard' });
    await expect.poll(async () => (await keyboard.boundingBox()).y).toBeLessThan(y - 150);
  });

  test('sounds a tapped key', async ({ page }) => {
    const { x, y } = await locateKeyboardCenter(page);
    const sounds = await page.evaluateHandle(() => {
      const counter = { startCount: 0 };
      const { start } = AudioBufferSourceNode.prototype;
      AudioBufferSourceNode.prototype.start = function (...parameters) {
        counter.startCount++;
        start.apply(this, parameters);
      };
      return counter;
    });
    await page.touchscreen.tap(x, y);
    await expect.poll(() => sounds.jsonValue()).toEqual({ startCount: 1 });
  });
});

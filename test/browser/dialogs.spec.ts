import { expect, test, waitForPaint } from './fixtures';

for (const { name, delayMs, expectedCount } of [
  { name: 'ignores the second half of a double tap', delayMs: 200, expectedCount: 1 },
  { name: 'closes it on a later tap', delayMs: 500, expectedCount: 0 },
]) {
  test(`the backdrop of a sheet ${name}`, async ({ page }) => {
    await page.clock.install({ time: '2027-01-09T10:00:00' });
    await page.goto('/piano');
    const keyButton = page.getByRole('button', { name: 'Key: C major' });
    await keyButton.waitFor();
    await page.clock.pauseAt('2027-01-09T11:00:00');
    await keyButton.click();

    await page.clock.runFor(delayMs);
    await page.mouse.down();
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toHaveCount(expectedCount);
  });
}

test('with reduced motion, a sheet appears in its final position', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/piano');
  const titleYs = await page.evaluateHandle(() => {
    const values = new Set<number>();
    requestAnimationFrame(function sampleTitleY() {
      const title = document.querySelector('[aria-modal] h2');
      if (title !== null) values.add(title.getBoundingClientRect().y);
      requestAnimationFrame(sampleTitleY);
    });
    return values;
  });

  await page.getByRole('button', { name: 'Key: C major' }).press('Enter');
  await page.getByRole('dialog').waitFor();
  await waitForPaint(page);

  expect(await titleYs.evaluate((values) => values.size)).toBe(1);
});

test.describe('the pattern dialog', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/warm-ups');
    await page.getByRole('button', { name: 'New pattern' }).press('Enter');
  });

  test('focuses its first field', async ({ page }) => {
    await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Notes' })).toBeFocused();
  });

  test('keeps focus in a field whose text is rejected', async ({ page }) => {
    const notesField = page.getByRole('textbox', { name: 'Notes' });

    await notesField.press('Enter');

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(notesField).toBeFocused();
  });
});

test.describe('the discard dialog', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/progressions/new');
    await page.getByRole('button', { name: 'I, C major' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  });

  test('is described by its message', async ({ page }) => {
    await expect(page.getByRole('dialog')).toHaveAccessibleDescription(/will be lost/);
  });

  test('fits each label on one line at 320 points', async ({ page }) => {
    const getLabelHeight = (label: string) =>
      page.getByText(label, { exact: true }).evaluate((element) => element.clientHeight);

    expect(await getLabelHeight('Keep editing')).toBe(await getLabelHeight('Discard'));
  });
});

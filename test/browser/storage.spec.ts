import { expect, expectAccessiblePage, test } from './fixtures';
import { waitForSaves } from './pages/stored-entries';

test("a second tab waits, then opens with the first tab's changes", async ({ page, context }) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();
  await expectAccessiblePage(secondPage);

  await page.getByRole('button', { name: 'Do Re Mi' }).click();
  await waitForSaves(page);
  await page.close();
  await expect(secondPage.getByRole('button', { name: 'Do Re Mi', pressed: true })).toBeVisible();
});

test('minutes in a voice tool reach Home and survive a reload', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 8, 12) });
  await page.goto('/?scripted');
  await page.getByRole('button', { name: /^Pitch Monitor/ }).click();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  for (let step = 0; step < 4; step++) await page.clock.fastForward(30_000);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('2 min today')).toBeVisible();
  await waitForSaves(page);
  await page.reload();
  await expect(page.getByText('2 min today')).toBeVisible();
});

import { expect, expectAccessiblePage, test } from './fixtures';
import { waitForSaves } from './pages/stored-entries';

test('a purchase removes the banner and survives a reload', async ({ page }) => {
  const banner = page.getByRole('complementary', { name: 'Advertisement' });
  await page.goto('/');
  await expect(banner).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Premium/ }).click();
  await page.getByRole('button', { name: 'Buy' }).click();
  await expect(page.getByText('You have Premium')).toBeVisible();
  await expectAccessiblePage(page);

  await waitForSaves(page);
  await page.reload();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Voice' })).toBeVisible();
  await expect(banner).toBeHidden();
});

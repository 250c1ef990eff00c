import { expect, expectAccessiblePage, test } from './fixtures';
import { waitForSaves } from './pages/stored-entries';

test('the banner is below the content of Home', async ({ page }) => {
  await page.goto('/');
  const banner = await page.getByRole('complementary', { name: 'Advertisement' }).boundingBox();
  const content = await page.getByRole('main').boundingBox();
  expect(banner.y).toBeGreaterThanOrEqual(content.y + content.height);
});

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

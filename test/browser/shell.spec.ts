import { expect, test } from './fixtures';

test('the document title follows the focused screen', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page).toHaveTitle('Settings · Vocal Pitch Practice');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveTitle('Voice · Vocal Pitch Practice');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page).toHaveTitle('History · Vocal Pitch Practice');
});

test('the selected theme also applies to what the browser draws', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(page.locator('meta[name="theme-color"]').first()).toHaveAttribute(
    'content',
    '#0f1018',
  );
});

test('a page without the secure-context APIs says that it is not secure', async ({ page }) => {
  await page.addInitScript(() => {
    for (const name of ['locks', 'mediaDevices', 'serviceWorker', 'storage', 'wakeLock']) {
      Reflect.deleteProperty(Navigator.prototype, name);
    }
  });
  await page.goto('/monitor');
  await expect(page.getByRole('heading', { name: 'This page is not secure' })).toBeVisible();
});

import { expect, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';
import { RecordingsPage } from './pages/recordings';

test('opening a screen focuses its heading', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Settings' }).press('Enter');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
});

test('going back focuses the control that opened the screen', async ({ page }) => {
  await page.goto('/');
  const tile = page.getByRole('button', { name: /^Recordings/ });
  await tile.press('Enter');

  await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');

  await expect(tile).toBeFocused();
});

test('an arrow key selects and focuses the next tab', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'Voice' }).press('ArrowLeft');

  await expect(page.getByRole('tab', { name: 'History', selected: true })).toBeFocused();
});

test('the controls of an inactive tab are not in the tab order', async ({ page }) => {
  await page.goto('/history');
  await page.getByRole('tab', { name: 'Voice' }).press('Space');
  const lastTile = page.getByRole('button', { name: /^Recordings/ });
  await lastTile.focus();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('tablist').locator(':focus')).toHaveCount(1);
});

test.describe('a rename dialog that was opened from a menu', () => {
  test.beforeEach(async ({ page }) => {
    const app = new RecordingsPage(page);
    await app.open('/record');
    await app.recordTake();
    await app.showList();
    await app.chooseAction('Rename');
  });

  test('focuses its text field', async ({ page }) => {
    await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Name' })).toBeFocused();
  });

  test('returns focus to the menu button', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Name' }).press('Escape');

    await expect(page.getByRole('button', { name: /^More for / })).toBeFocused();
  });
});

test('a button that was disabled while focused regains focus when enabled', async ({ page }) => {
  const range = new ExercisePage(page);
  await range.open('/range');
  await page.getByRole('button', { name: 'Start' }).press('Enter');
  const nextButton = page.getByRole('button', { name: 'Next' });
  await expect(nextButton).not.toBeFocused();

  await range.singNote(45, 1.5);

  await expect(nextButton).toBeFocused();
});

test('removing the focused row keeps focus on the screen', async ({ page }) => {
  await page.goto('/progressions/new?sourceId=pop');
  // This button becomes disabled, so it cannot be the fallback.
  await page.getByRole('button', { name: /^Move up chord 2/ }).press('Enter');

  await page.getByRole('button', { name: /^Remove chord 3/ }).press('Enter');

  await expect(page.getByRole('heading', { name: 'New progression' })).toBeFocused();
});

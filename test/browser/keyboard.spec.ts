import { expect, test, waitForPaint } from './fixtures';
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

  await expect(page.getByRole('tab', { name: 'Voice' })).toBeFocused();
});

test('the tab list is one tab stop', async ({ page }) => {
  await page.goto('/piano');

  await page.getByRole('tab', { name: 'Piano' }).press('Shift+Tab');

  await expect(page.getByRole('button', { name: 'Play Canon' })).toBeFocused();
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

test.describe('a button that becomes disabled while focused', () => {
  test.beforeEach(async ({ page }) => {
    await new ExercisePage(page).open('/range');
    await page.getByRole('button', { name: 'Start' }).press('Enter');
    await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('keeps focus', async ({ page }) => {
    await waitForPaint(page);

    await expect(page.getByRole('button', { name: 'Next' })).toBeFocused();
  });

  test('responds to Enter once it is enabled', async ({ page }) => {
    await new ExercisePage(page).singNote(45, 1.5);
    await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();

    await page.keyboard.press('Enter');

    await expect(page.getByText(/^Sing your highest/).last()).toBeVisible();
  });
});

test.describe('the piano keyboard', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/piano');
    await page.getByRole('button', { name: 'ii, D minor' }).click();
    await page.getByRole('button', { name: /^vii°/ }).press('Tab');
  });

  for (const { keys, expectedName } of [
    { keys: [], expectedName: 'D4, finger 1' },
    { keys: ['ArrowRight'], expectedName: 'E flat 4' },
    { keys: ['Home', 'ArrowLeft'], expectedName: 'C4' },
    { keys: ['End'], expectedName: 'B5' },
    { keys: ['Home', 'Tab'], expectedName: /^Root/ },
    { keys: ['End', 'Shift+Tab'], expectedName: /^vii°/ },
  ]) {
    test(`${['Tab', ...keys].join(', ')} focuses ${expectedName}`, async ({ page }) => {
      for (const key of keys) await page.keyboard.press(key);

      await expect(page.locator(':focus')).toHaveAccessibleName(expectedName);
    });
  }
});

test('a chord that is moved down keeps focus on its button', async ({ page }) => {
  await page.goto('/progressions/new?sourceId=pop');

  await page.getByRole('button', { name: /^Move down chord 1/ }).press('Enter');

  await expect(page.getByRole('button', { name: /^Move down chord 2/ })).toBeFocused();
});

test('removing the focused row keeps focus on the screen', async ({ page }) => {
  await page.goto('/progressions/new?sourceId=pop');
  // This button becomes disabled, so it cannot be the fallback.
  await page.getByRole('button', { name: /^Move up chord 2/ }).press('Enter');

  await page.getByRole('button', { name: /^Remove chord 3/ }).press('Enter');

  await expect(page.getByRole('heading', { name: 'New progression' })).toBeFocused();
});

import { PART } from '../support/track-fixtures';
import { expect, expectAccessiblePage, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';
import { RecordingsPage } from './pages/recordings';
import { createTrackFile, TracksPage } from './pages/tracks-page';

/** The screens and dialogs that no feature's own spec checks. */
const VIEWS = [
  { name: 'an empty History', path: '/history', text: 'Unlock with Premium' },
  { name: 'the Premium offer', path: '/premium', text: 'Buy' },
  { name: 'the Pitch Match setup', path: '/match', text: 'Pick a note to sing back' },
  { name: 'the Scale setup', path: '/scale', text: 'Start on' },
  { name: 'a running scale', path: '/scale', button: 'Start', text: 'Note 1 of 8' },
  { name: 'the list of warm-ups', path: '/warm-ups', text: 'New pattern' },
  { name: 'the list of progressions', path: '/progressions', text: 'Build your first progression' },
  { name: 'the key picker', path: '/scale', button: 'Key: C major', text: 'Choose a key' },
  { name: 'the style sheet', path: '/progressions/pop', button: 'Style', text: 'Playing style' },
  { name: 'the delay sheet', path: '/settings', button: 'Set by ear', text: 'Tap on each click' },
];

for (const { name, path, button, text } of VIEWS) {
  test(`${name} is accessible`, async ({ page }) => {
    const app = new ExercisePage(page);
    await app.open(path);
    if (button) await app.pressButton(button);
    await app.expectText(text);

    await expectAccessiblePage(page);
  });
}

test('the menu and the rename dialog of a take are accessible', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/record');
  await app.recordTake();
  await app.showList();

  await app.getButton(/^More for /).click();
  await expectAccessiblePage(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Rename' }).click();
  await expectAccessiblePage(page);
});

test('the loop sheet is accessible', async ({ page }) => {
  const tracks = new TracksPage(page);
  await page.goto('/tracks?scripted');
  await tracks.addTrack(createTrackFile('Part.wav', PART));
  await expect(tracks.getButton('Play')).toBeEnabled();
  await tracks.getButton('Loop from here').click();
  await tracks.clickSeekBar(0.5);
  await tracks.getButton(/ to here$/).click();
  await tracks.getButton(/^Loop 0:00–/).click();
  await expect(page.getByRole('dialog', { name: 'Loop' })).toBeVisible();

  await expectAccessiblePage(page);
});

test('decorative icons are hidden from screen readers', async ({ page }) => {
  await page.goto('/premium');
  const content = page.getByRole('region', { name: 'Premium' });

  await expect(content.locator('svg').first()).toBeVisible();
  await expect(content.getByRole('img')).toHaveCount(0);
});

test('a live region is inserted empty, so that its first message is a change', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Piano' }).waitFor();
  const regionTexts = await page.evaluateHandle(() => {
    const texts = new Set<string>();
    new MutationObserver(() => {
      document.querySelectorAll('[aria-live]').forEach((region) => texts.add(region.textContent));
    }).observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  await page.getByRole('tab', { name: 'Piano' }).click();

  await expect
    .poll(() => regionTexts.evaluate((texts) => [...texts]))
    .toEqual(['', 'C, finger 1. E, finger 3. G, finger 5']);
});

test('a saved take is an alert', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/record');

  await app.recordTake();

  await expect(page.getByRole('alert')).toContainText('Take saved');
});

test('Range Check asks for a note only once it listens', async ({ page }) => {
  const app = new ExercisePage(page);
  const liveRegion = page.locator('[aria-live="polite"]');
  await app.open('/range');
  await app.expectText('Step 1 of 2');
  await expect(liveRegion).toHaveCount(0);

  await app.pressButton('Start');

  await expect(liveRegion).toHaveText('Sing your lowest comfortable note');
});

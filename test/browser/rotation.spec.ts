import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';
import { RecordingsPage } from './pages/recordings';
import { Singer } from './pages/singer';
import { createTrackFile, TracksPage } from './pages/tracks-page';

/** Sings A3 without a gap in portrait, landscape and portrait, for `durationSec` in each. */
async function singThroughRotations(page: Page, durationSec: number) {
  for (const [width, height] of [
    [390, 844],
    [844, 390],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await new Singer(page).singFast([{ midi: 57, durationSec }]);
  }
}

test('a take keeps every sample across rotations', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/monitor');
  await app.startTake();

  await singThroughRotations(page, 1);
  await app.getButton('Stop recording').click();

  await expect(app.getButton(/^Take saved/)).toBeVisible();
  expect(await app.decodeDurationsSec()).toEqual([3]);
});

test('a long tone continues across rotations', async ({ page }) => {
  const longTone = new ExercisePage(page);
  await longTone.open('/long-tone');
  await longTone.singer.setClockPaused(true);
  await longTone.pressButton('Start');

  await singThroughRotations(page, 1.5);
  await longTone.pressButton('Stop');

  await longTone.expectText('Your long tone on A3');
  await longTone.expectText(/^4\.[45] s$/);
});

test('a Pitch Match hold continues across rotations', async ({ page }) => {
  const match = new ExercisePage(page);
  await match.open('/match', { note: '57' });
  await match.pressButton('Start');
  await match.expectText('Your turn: sing it');
  await match.singer.setClockPaused(true);

  await singThroughRotations(page, 0.9);

  await match.expectText('Matched. Well done!');
});

test('the speed sheet of a track stays open across rotations', async ({ page }) => {
  const tracks = new TracksPage(page);
  await page.goto('/tracks?scripted');
  await tracks.addTrack(createTrackFile('Part.wav', [{ midi: 57, durationSec: 2 }]));
  await tracks.getButton('Speed 100%').click();

  await singThroughRotations(page, 0.1);

  await expect(page.getByRole('dialog', { name: 'Slow down or speed up' })).toBeVisible();
});

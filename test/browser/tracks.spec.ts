import { readFileSync } from 'node:fs';

import { PART } from '../support/track-fixtures';
import { expect, expectAccessiblePage, test } from './fixtures';
import { Singer } from './pages/singer';
import { waitForSaves } from './pages/stored-entries';
import { createTrackFile, TracksPage } from './pages/tracks-page';

/** 64 s long. Silence is quick to analyze. */
const TRACK_FILE = createTrackFile('Étude #2 100%.MP3', [...PART, { midi: null, durationSec: 56 }]);

let tracks: TracksPage;

test.beforeEach(async ({ page }) => {
  // Players are not in the document, so this keeps each one that has played.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.playedElements = new Set();
    HTMLMediaElement.prototype.play = function () {
      globalThis.playedElements.add(this);
      return play.call(this);
    };
  });
  await page.goto('/tracks?scripted');
  tracks = new TracksPage(page);
});

function listPlayingElements(page) {
  return page.evaluate(() =>
    [...globalThis.playedElements]
      .filter(({ paused }) => !paused)
      .map(({ currentTime, playbackRate, preservesPitch }) => ({
        currentTime,
        playbackRate,
        preservesPitch,
      })),
  );
}

async function openTrack() {
  await tracks.addTrack(TRACK_FILE);
  await expect(tracks.getButton('Play')).toBeEnabled();
}

test('a misnamed WAV file is imported and guides the singer', async ({ page }) => {
  await openTrack();

  await new Singer(page).startSinging([{ midi: 64, durationSec: 60 }]);

  await expect(page.getByRole('heading', { name: 'Étude #2 100%' })).toBeVisible();
  await expect(page.getByText('Go lower · 2 semitones')).toBeVisible();
  await expectAccessiblePage(page);
});

test('an MP3 file without an extension is imported and decoded', async ({ page }) => {
  await tracks.addTrack({ name: 'Middle C', buffer: readFileSync('assets/piano/piano-60.mp3') });

  await expect(page.getByText(/^This track has no melody/)).toBeVisible();
});

test('a text file named .mp3 is refused and leaves nothing', async ({ page }) => {
  await tracks.addTrack({ name: 'lyrics.mp3', buffer: Buffer.from('Oh Shenandoah') });

  await expect(page.getByRole('alert')).toContainText("This file can't be played");
  await expect.poll(() => tracks.listStoredFiles()).toEqual([]);
  await expectAccessiblePage(page);
});

test('a loop that was set on the waveform wraps after a reload', async ({ page }) => {
  await openTrack();
  await tracks.clickSeekBar(42.5 / 64);
  await tracks.getButton('Loop from here').click();
  await tracks.clickSeekBar(50.5 / 64);
  await tracks.getButton('Loop 0:42 to here').click();
  await tracks.getButton('Play').click();
  await expect(tracks.getSeekBar()).toHaveAttribute('aria-valuenow', /4[3-9]/);

  await waitForSaves(page);
  await page.goto(`${page.url()}?scripted`);
  await expect(tracks.getButton('Play')).toBeEnabled();
  await expect(tracks.getSeekBar()).toHaveAttribute('aria-valuenow', '42');
  await tracks.getSeekBar().press('ArrowRight');
  await expect(tracks.getSeekBar()).toHaveAttribute('aria-valuenow', '47');
  await tracks.getButton('Play').click();

  await expect(tracks.getSeekBar()).toHaveAttribute('aria-valuenow', /4[2-6]/);
});

test('a slowed track keeps its pitch', async ({ page }) => {
  await openTrack();
  await tracks.getButton('Play').click();

  await tracks.getButton('Speed 100%').click();
  await tracks.getButton('80%').click();

  await expect
    .poll(() => listPlayingElements(page))
    .toMatchObject([{ playbackRate: 0.8, preservesPitch: true }]);
});

test('removing an output that was listed after the screen opened pauses the track', async ({
  page,
}) => {
  await page.evaluate(() => {
    globalThis.outputs = { count: 1, listedCount: 0 };
    navigator.mediaDevices.enumerateDevices = async () => {
      globalThis.outputs.listedCount = globalThis.outputs.count;
      return Array(globalThis.outputs.count).fill({ kind: 'audiooutput' });
    };
  });
  await openTrack();
  await tracks.getButton('Play').click();
  await page.evaluate(() => (globalThis.outputs.count = 3));
  await page.waitForFunction(() => globalThis.outputs.listedCount === 3);
  expect(await listPlayingElements(page)).toHaveLength(1);

  await page.evaluate(() => {
    globalThis.outputs.count = 2;
    navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
  });

  await expect.poll(() => listPlayingElements(page)).toEqual([]);
});

async function recordAndReviewWithTrack(page) {
  await tracks.getButton('Play').click();
  await tracks.getButton('Record').click();
  await expect(page.getByText(/^Recording 0:0[3-9]/)).toBeVisible();
  await tracks.getButton('Stop recording').click();

  await tracks.getButton(/^Take saved/).click();
  await tracks.getButton('With track').click();
  await tracks.getButton('Play').click();
}

test('a loud track is lowered under a quiet take', async ({ page }) => {
  const loudPart = PART.map((segment) => ({ ...segment, durationSec: 6, rms: 0.21 }));
  await tracks.addTrack(createTrackFile('Loud.wav', loudPart));
  await expect(page.getByText('Follow the guide')).toBeVisible();
  await new Singer(page).startSinging([{ midi: 62, durationSec: 60, rms: 0.03 }]);

  await recordAndReviewWithTrack(page);

  await expect
    .poll(() => page.evaluate(() => [...globalThis.playedElements].map(({ volume }) => volume)))
    .toContainEqual(expect.closeTo(0.1, 1));
});

test('a take plays back with the passage that it was sung to', async ({ page }) => {
  await openTrack();
  await tracks.clickSeekBar(0.5);

  await recordAndReviewWithTrack(page);

  await expect
    .poll(async () => (await listPlayingElements(page)).map(({ currentTime }) => currentTime > 31))
    .toEqual(expect.arrayContaining([false, true]));
});

test('deleting a track removes its files', async ({ page }) => {
  await openTrack();
  await tracks.getButton('All tracks').click();

  await tracks.getButton(/^More for/).click();
  await tracks.getButton('Delete').click();
  await expect(page.getByText('Delete this track?')).toBeVisible();
  await tracks.getButton('Delete').click();

  await expect(page.getByText('Add your first track')).toBeVisible();
  await expect.poll(() => tracks.listStoredFiles()).toEqual([]);
});

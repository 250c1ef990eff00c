import type { Page } from '@playwright/test';

import { PART } from '../support/track-fixtures';
import { collectProblems, expect, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';
import { PianoPage } from './pages/piano-page';
import { RecordingsPage } from './pages/recordings';
import { createTrackFile, TracksPage } from './pages/tracks-page';
import { startSiteServer } from './site-server';

let page: Page;
let app: ExercisePage;
let problems: string[];

// The tests share one page, so they run in order in one worker.
test.describe.configure({ mode: 'default' });

// Visits Home once, then removes both the server and the network.
test.beforeAll(async ({ browser }) => {
  const server = await startSiteServer();
  page = await browser.newPage({ baseURL: server.url });
  app = new ExercisePage(page);
  await page.goto('/?offline-cache');
  await expect(page.getByRole('complementary', { name: 'Advertisement' })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  server.stop();
  await page.context().setOffline(true);
  problems = collectProblems(page);
});

test.afterEach(() => expect(problems.splice(0)).toEqual([]));
test.afterAll(() => page.close());

async function completeRangeCheck() {
  await app.open('/range');
  await app.pressButton('Start');
  for (const midi of [45, 64]) {
    await app.singNote(midi, 1.5);
    await app.pressButton('Next');
  }
}

test.describe('acceptance check 11: with the network off', () => {
  test('the banner collapses', async () => {
    await expect(page.getByRole('heading', { name: 'Voice' })).toBeVisible();
    await expect(page.getByRole('complementary', { name: 'Advertisement' })).toBeHidden();
  });

  test('Pitch Monitor shows the note', async () => {
    await app.open('/monitor');
    await app.singer.startSinging([{ midi: 69, durationSec: 60 }]);
    await expect(page.getByRole('img', { name: 'A4' })).toBeVisible();
  });

  test('Long Tone gives a result', async () => {
    await app.open('/long-tone');
    await app.pressButton('Start');
    await app.singNote(57, 2);
    await app.expectText('Your long tone on A3');
  });

  test('Range Check gives a result', async () => {
    await completeRangeCheck();
    await app.expectText('Baritone');
  });

  test('Pitch Match accepts the note', async () => {
    await app.open('/match', { note: '57' });
    await app.pressButton('Start');
    await app.singAfterTone(57, 2.5);
    await app.expectText('Matched. Well done!');
  });

  test('Scale advances', async () => {
    await app.open('/scale');
    await app.pressButton('C3');
    await app.pressButton('Start');
    await app.singAfterTone(48, 1.3);
    await app.expectText('Note 2 of 8');
  });

  test('a routine starts', async () => {
    await completeRangeCheck();
    await app.pressButton('Back');
    await app.pressButton('Start Daily routine');
    await app.expectText(/Round 1 of/);
  });

  test('the Recorder saves a take', async () => {
    const recordings = new RecordingsPage(page);
    await recordings.open('/record');
    await recordings.recordTake();
    await recordings.showList();
    await expect(recordings.getRows()).toHaveCount(1);
  });

  test('Sing with Track plays an imported file', async () => {
    const tracks = new TracksPage(page);
    await app.open('/tracks');
    await tracks.addTrack(createTrackFile('Part.wav', PART));
    await tracks.getButton('Play').click();
    await expect(tracks.getSeekBar()).not.toHaveAttribute('aria-valuenow', '0');
  });

  test('the piano sounds', async () => {
    const piano = new PianoPage(page);
    await piano.open('/piano');
    await piano.expectButtonToSound('I, C major', [60, 64, 67]);
  });
});

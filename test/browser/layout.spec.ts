import type { Page } from '@playwright/test';

import { warmUpResultsTable } from '../../src/storage/results';
import { openStorage } from '../../src/storage/storage';
import { MIN_TOUCH_SIZE } from '../../src/ui/theme';
import { createFakeDatabase } from '../stand-ins/fake-database';
import { buildWarmUp } from '../support/result-builders';
import { PART } from '../support/track-fixtures';
import { expect, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';
import { RecordingsPage } from './pages/recordings';
import { openEmptyPage, waitForSaves, writeStoredEntries } from './pages/stored-entries';
import { createTrackFile, TracksPage } from './pages/tracks-page';

/** Reloads the current screen with its rows intact and every stored file gone. */
async function reloadWithoutFiles(page: Page) {
  const { pathname } = new URL(page.url());
  await waitForSaves(page);
  await openEmptyPage(page);
  // A file stays locked until the worker of the previous page has ended.
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for (const name of await Array.fromAsync(root.keys())) {
        await root.removeEntry(name, { recursive: true });
      }
    }),
  ).toPass();
  await page.goto(`${pathname}?scripted`);
}

test('a title beside two actions is centered', async ({ page }) => {
  const takes = new RecordingsPage(page);
  await takes.open('/record');
  await takes.recordTake();
  await takes.getButton(/^Take saved/).click();

  const { x, width } = await page.getByRole('heading', { name: /\d:\d\d$/ }).boundingBox();

  expect(x + width / 2).toBeCloseTo(page.viewportSize().width / 2, 0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a calendar day is as wide as a touch target', async ({ page }) => {
    await page.goto('/history');
    const { width } = await page.getByRole('button', { name: /day 1 / }).boundingBox();
    expect(width).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
  });

  test('the Long Tone result fits without scrolling', async ({ page }) => {
    const longTone = new ExercisePage(page);
    await longTone.open('/long-tone');
    await longTone.pressButton('Start');
    await longTone.singNote(57, 3);
    const graph = page.getByRole('img', { name: 'Graph of your pitch over the whole note' });
    await expect(graph).toBeInViewport({ ratio: 1 });
  });

  test('a range with the longest note names fits one line', async ({ page }) => {
    const app = new ExercisePage(page);
    await app.open('/settings');
    await app.pressButton('Do Re Mi');
    await app.pressButton('Back');
    await page.getByRole('button', { name: /^Range Check/ }).click();
    await app.pressButton('Start');
    for (const midi of [44, 68]) {
      await app.singNote(midi, 1.5);
      await app.pressButton('Next');
    }
    await app.expectText('Your comfortable range');

    const getNoteY = async (name: string) =>
      (await page.getByRole('img', { name, exact: true }).boundingBox()).y;
    expect(await getNoteY('Sol sharp 4')).toBe(await getNoteY('Sol sharp 2'));
  });
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('a built-in progression is in view under the empty list', async ({ page }) => {
    await page.goto('/progressions');
    await expect(page.getByRole('button', { name: 'Play Pop' })).toBeInViewport({ ratio: 1 });
  });

  test('an unreadable take has its retry button in view', async ({ page }) => {
    const takes = new RecordingsPage(page);
    await takes.open('/record');
    await takes.recordTake();
    await takes.getButton(/^Take saved/).click();
    await page.waitForURL(/recordings\//);

    await reloadWithoutFiles(page);

    await expect(page.getByText(/^This take can’t be played/)).toBeVisible();
    await expect(takes.getButton('Try again')).toBeInViewport({ ratio: 1 });
  });

  test('an unplayable track offers no loop', async ({ page }) => {
    const tracks = new TracksPage(page);
    await page.goto('/tracks?scripted');
    await tracks.addTrack(createTrackFile('Alto.wav', PART));
    await page.waitForURL(/tracks\//);

    await reloadWithoutFiles(page);

    await expect(page.getByText("This file can't be played")).toBeVisible();
    await expect(tracks.getButton('Loop from here')).toBeHidden();
  });

  test('History puts the locked charts and the advice in different columns', async ({ page }) => {
    const database = createFakeDatabase();
    const storage = await openStorage(database);
    const notes = Array(6).fill({ targetMidi: 60, settledCents: -30, isHit: false });
    storage
      .getMonthlyTable(warmUpResultsTable)
      .putRow(buildWarmUp('2026-01-05T10:00:00Z', { notes }));
    await storage.flush();
    await writeStoredEntries(page, database.takeSnapshot());

    await page.goto('/history');

    const advice = await page.getByText('What to work on').boundingBox();
    const charts = await page.getByText('Progress charts').boundingBox();
    expect(charts.x).toBeLessThan(advice.x);
  });

  test('the tempo is in view under the keyboard', async ({ page }) => {
    await page.goto('/progressions/pop');
    await expect(page.getByRole('group', { name: 'Tempo' })).toBeInViewport({ ratio: 1 });
  });
});

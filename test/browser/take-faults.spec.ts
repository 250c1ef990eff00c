import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { RecordingsPage } from './pages/recordings';
import { setStorageQuota } from './storage-quota';

const BYTES_PER_SEC = 2 * 44_100;

async function openRecorder(page: Page) {
  const app = new RecordingsPage(page);
  await app.open('/record');
  return app;
}

async function recordSilence(app: RecordingsPage, durationSec: number) {
  await app.startTake();
  await app.singer.singFast([{ midi: null, durationSec }]);
}

/** Returns the decoded duration of the only take, having seen it listed and playing. */
async function playOnlyTake(app: RecordingsPage) {
  await app.showList();
  await expect(app.getRows()).toHaveCount(1);
  await app.getButton(/^Play /).click();
  await expect(app.getButton(/^Pause /)).toBeVisible();
  return (await app.decodeDurationsSec())[0];
}

test('a microphone unplugged at 95 s leaves a take of 95 s', async ({ page }) => {
  const app = await openRecorder(page);
  await recordSilence(app, 95);

  await app.singer.interruptCapture('device-changed');

  await expect(app.getButton(/^Take saved · 1:35, .*unplugged/)).toBeVisible();
  expect(await playOnlyTake(app)).toBe(95);
});

test('a tab that crashes at 60 s leaves a take of at least 58 s', async ({ page, context }) => {
  const crashingPage = await context.newPage();
  const crashingApp = await openRecorder(crashingPage);
  // Accelerated sound can outrun the disk, so the last seconds pass in real time.
  await recordSilence(crashingApp, 56);
  await expect.poll(() => crashingApp.getTakeBytes()).toBeGreaterThan(56 * BYTES_PER_SEC);
  await crashingApp.singer.setClockPaused(false);
  await expect(crashingPage.getByRole('timer')).toHaveText(/^1:/);

  const session = await context.newCDPSession(crashingPage);
  await Promise.race([
    crashingPage.waitForEvent('crash'),
    Promise.allSettled([session.send('Page.crash')]),
  ]);
  const app = await openRecorder(page);

  await expect(app.getButton(/^Take recovered/)).toBeVisible();
  expect(await playOnlyTake(app)).toBeGreaterThanOrEqual(58);
});

test('storage that fills after a minute leaves all that was written', async ({ page }) => {
  const app = await openRecorder(page);
  await setStorageQuota(page, 1_300_000 + 60 * BYTES_PER_SEC);

  await recordSilence(app, 68);

  await expect(app.getButton(/^Take saved · 1:0\d, Not enough storage/)).toBeVisible();
  expect(await playOnlyTake(app)).toBeGreaterThanOrEqual(60);
});

test('full storage refuses to record', async ({ page }) => {
  const app = await openRecorder(page);
  await setStorageQuota(page, 200_000);

  await app.getButton('Record').click();

  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect.poll(() => app.listStoredFiles()).toEqual([]);
});

test('a take whose row was never saved is recovered whole', async ({ page }) => {
  const app = await openRecorder(page);
  await recordSilence(app, 20.3);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = function () {
      return this.count();
    };
  });
  await app.getButton('Stop recording').click();
  await expect(app.getButton(/^Take saved/)).toBeVisible();

  await app.open('/record');

  await expect(app.getButton(/^Take recovered · 0:20/)).toBeVisible();
  expect(await playOnlyTake(app)).toBe(20.3);
});

import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import { expect, expectAccessiblePage, test } from './fixtures';
import { RecordingsPage } from './pages/recordings';

test('acceptance check 4: a free take stops at 6:00 with a notice', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/record');
  await app.startTake();

  await app.singer.singFast([{ midi: null, durationSec: 330 }]);
  await expect(page.getByText('Recording stops in 0:30')).toBeVisible();
  await app.singer.singFast([{ midi: null, durationSec: 35 }]);

  await expect(
    app.getButton(/^Take saved · 6:00, Recording stopped at the 6:00 limit/),
  ).toBeVisible();
  expect(await app.decodeDurationsSec()).toEqual([360]);
  await expectAccessiblePage(page);
});

test('acceptance check 6: search lists only the renamed take', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/record');
  await app.recordTake();
  await app.recordTake();
  await app.showList();
  await expect(app.getRows()).toHaveCount(2);

  await app.renameTake('Warmup');
  await page.getByRole('searchbox').fill('warm');

  await expect(app.getRows()).toHaveText([/^Warmup/]);
  await expectAccessiblePage(page);
});

test('a browser without a share sheet downloads the take under its name', async ({ page }) => {
  const app = new RecordingsPage(page);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'canShare'));
  await app.open('/record', { isPremium: true });
  await app.recordTake([{ midi: 57, durationSec: 2 }]);
  await app.showList();
  await app.renameTake('../Verse 1/2 <b>');
  await expect(app.getRows()).toContainText('../Verse 1/2 <b>');

  const [download] = await Promise.all([page.waitForEvent('download'), app.chooseAction('Export')]);

  expect(download.suggestedFilename()).toBe('Verse 1-2 -b.wav');
  expect(new WaveFile(readFileSync(await download.path())).getSamples().length).toBe(88_200);
});

test('a swipe offers Delete, which leaves no file', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/record');
  await app.recordTake();
  await app.showList();

  await app.getRows().dragTo(app.getButton(/^Play /), { steps: 10 });
  await page.getByText('Delete').click();
  await app.confirmDeletion();

  await expect(page.getByText('No takes yet — tap record')).toBeVisible();
  await expect.poll(() => app.listStoredFiles()).toEqual([]);
});

test('review of a take from Pitch Monitor plays the note that was flat', async ({ page }) => {
  const app = new RecordingsPage(page);
  await app.open('/monitor');
  await app.recordTake([
    { midi: 57, durationSec: 3 },
    { midi: null, durationSec: 58 },
    { midi: 51.7, durationSec: 1 },
    { midi: null, durationSec: 20 },
  ]);
  await app.getButton(/^Take saved/).click();
  await expect(page.getByText('E3–A3')).toBeVisible();
  await expectAccessiblePage(page);

  await app.getButton(/^E3 was flat, −30 cents/).click();

  await expect(app.getButton('Pause')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^1:0\d/);
});

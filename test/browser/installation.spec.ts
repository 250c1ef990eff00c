import { appendFile, cp } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { RecordingsPage } from './pages/recordings';
import { SITE_DIRECTORY, startSiteServer } from './site-server';

test('Chromium can install the site as an app', async ({
  playwright,
  launchOptions,
  baseURL,
}, testInfo) => {
  // An incognito context, which is the default, cannot install apps.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    { ...launchOptions, baseURL },
  );
  const page = await context.newPage();
  await page.goto('/');
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect(installabilityErrors).toEqual([]);
});

test('an update that arrives during a take waits', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('site');
  await cp(SITE_DIRECTORY, directory, { recursive: true });
  const server = await startSiteServer(directory);
  await page.goto(`${server.url}/?offline-cache`);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const recordings = new RecordingsPage(page);
  await recordings.open(`${server.url}/record`);
  await recordings.startTake();

  await appendFile(`${directory}/service-worker.js`, '\n// New version');
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((value) => value.update());
  const getWaitingState = () => registration.evaluate((value) => value.waiting?.state);
  await expect.poll(getWaitingState).toBe('installed');
  server.stop();

  await recordings.singer.singFast([{ midi: 57, durationSec: 2 }]);
  await recordings.getButton('Stop recording').click();
  await expect(recordings.getButton(/^Take saved/)).toBeVisible();
  expect(await getWaitingState()).toBe('installed');
});

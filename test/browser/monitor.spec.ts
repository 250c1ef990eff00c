import { expect, expectAccessiblePage } from './fixtures';
import { MediaTracks } from './pages/media-tracks';
import { MonitorPage } from './pages/monitor-page';
import { Singer } from './pages/singer';
import { createWavMicrophoneTest } from './wav-microphone';

const SINE_440_HZ = { midi: 69, durationSec: 30, timbre: [1] };

const test = createWavMicrophoneTest([SINE_440_HZ]);

test('acceptance check 1: a denied microphone shows how to allow it', async ({ page, context }) => {
  const monitor = new MonitorPage(page);
  await context.clearPermissions();
  await page.goto('/monitor');
  await monitor.getButton('Allow microphone').click();
  await expect(page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
  await expect(page.getByText(/allow the microphone for this site/)).toBeVisible();
  await expectAccessiblePage(page);

  await context.grantPermissions(['microphone']);
  await monitor.getButton('Try again').click();
  await expect(monitor.getNote('A4')).toBeVisible();
});

test('acceptance check 2: a 440 Hz tone reads A4 within 5 cents', async ({ page }) => {
  const monitor = new MonitorPage(page);
  await page.goto('/monitor');
  await expect(monitor.getNote('A4')).toBeVisible();
  await expect(monitor.getIntonation()).toHaveText(/^In tune · [+−]?[0-5] cents?$/);
  await expectAccessiblePage(page);
});

test('acceptance check 3: with A4 at 442 Hz, a 440 Hz tone reads −8 cents', async ({ page }) => {
  const monitor = new MonitorPage(page);
  await page.goto('/settings');
  await monitor.getButton('Increase Tuning (A4)').click();
  await monitor.getButton('Increase Tuning (A4)').click();
  await monitor.getButton('Back').click();
  await page.getByText('Pitch Monitor').click();
  await expect(monitor.getNote('A4')).toBeVisible();
  await expect(monitor.getIntonation()).toHaveText(/^In tune · −[789] cents$/);
});

for (const buttonName of ['Stop', 'Back']) {
  test(`${buttonName} frees the microphone`, async ({ page }) => {
    const monitor = new MonitorPage(page);
    const tracks = new MediaTracks(page);
    await tracks.startObserving();
    await page.goto('/monitor');
    await expect(monitor.getNote('A4')).toBeVisible();
    await monitor.getButton(buttonName).click();
    await expect.poll(() => tracks.getStates()).toEqual(['ended']);
  });
}

test('leaving while the microphone is still opening frees it', async ({ page }) => {
  const tracks = new MediaTracks(page);
  await tracks.startObserving({ isOpeningHeld: true });
  await page.goto('/monitor');
  await expect.poll(() => tracks.getStates()).toEqual(['live']);
  await new MonitorPage(page).getButton('Back').click();
  await expect(page).toHaveURL('/');
  await tracks.finishOpening();
  await expect.poll(() => tracks.getStates()).toEqual(['ended']);
});

test('a note with vibrato reads in tune, with its rate and width', async ({ page }) => {
  const monitor = new MonitorPage(page);
  const singer = new Singer(page);
  await page.goto('/monitor?scripted');
  await singer.setClockPaused(true);
  await singer.singFast([{ midi: 69, durationSec: 2, vibrato: { rateHz: 6, widthCents: 70 } }]);
  await expect(monitor.getNote('A4')).toBeVisible();
  await expect(monitor.getIntonation()).toContainText('In tune');
  await expect(page.getByText(/vibrato (5\.9|6\.[01]) Hz ±(6[5-9]|7[0-5])$/)).toBeVisible();
});

test('the cents follow a change within one note', async ({ page }) => {
  const monitor = new MonitorPage(page);
  const singer = new Singer(page);
  await page.goto('/monitor?scripted');
  await singer.setClockPaused(true);
  await singer.singFast([{ midi: 69.2, durationSec: 1 }]);
  await expect(monitor.getIntonation()).toHaveText('Sharp · +20 cents');
  await singer.singFast([{ midi: 69.4, durationSec: 1 }]);
  await expect(monitor.getIntonation()).toHaveText('Sharp · +40 cents');
});

test('the line grows with each tenth of a second', async ({ page }) => {
  const singer = new Singer(page);
  const graph = page.getByRole('img', { name: /^Graph of your pitch/ });
  const newestPath = graph.locator('path').last();
  await page.goto('/monitor?scripted');
  await singer.setClockPaused(true);
  await singer.singFast([{ midi: 69, durationSec: 0.5 }]);
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    const previousPathData = await newestPath.getAttribute('d');
    await singer.singFast([{ midi: 69, durationSec: 0.1 }]);
    await expect(newestPath).not.toHaveAttribute('d', previousPathData);
  }
});

test('the level meter in Settings follows the microphone', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Test microphone' }).click();
  // 0.1 RMS is −20 dB, two thirds of the meter's 60 dB, which it reports in tenths.
  await expect(page.getByRole('progressbar', { name: 'Microphone level' })).toHaveAttribute(
    'aria-valuenow',
    '70',
  );
  await expectAccessiblePage(page);
});

test('an unplugged microphone is reported, and works again once it is back', async ({ page }) => {
  const monitor = new MonitorPage(page);
  const singer = new Singer(page);
  await page.goto('/monitor?scripted');
  await singer.interruptCapture('device-changed');
  await singer.setFailure('not-found');
  await monitor.getButton('Resume').click();
  await expect(page.getByRole('heading', { name: 'No microphone found' })).toBeVisible();

  await singer.setFailure(null);
  await monitor.getButton('Try again').click();
  await expect.poll(() => singer.isMicrophoneOpen()).toBe(true);
});

test('the keyboard focus stays on the control that stops and starts listening', async ({
  page,
}) => {
  const monitor = new MonitorPage(page);
  await page.goto('/monitor');
  await monitor.getButton('Stop').press('Space');
  await expect(monitor.getButton('Start')).toBeFocused();
});

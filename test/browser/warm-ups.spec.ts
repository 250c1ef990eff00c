import { rangeResultsTable } from '../../src/storage/results';
import { openStorage } from '../../src/storage/storage';
import { createFakeDatabase } from '../stand-ins/fake-database';
import { buildRange } from '../support/result-builders';
import { expect, expectAccessiblePage, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';
import { writeStoredEntries } from './pages/stored-entries';

/** F3, a target in several parts of a routine for A2–E4. */
const SUNG_MIDI = 53;

async function createEntriesWithRange() {
  const database = createFakeDatabase();
  const storage = await openStorage(database);
  storage.getMonthlyTable(rangeResultsTable).putRow(buildRange('2026-01-05T10:00:00Z'));
  await storage.flush();
  return database.takeSnapshot();
}

/** Runs in the page. */
function setOnlyOutput(label: string) {
  const devices = [{ kind: 'audiooutput', label } as MediaDeviceInfo];
  navigator.mediaDevices.enumerateDevices = () => Promise.resolve(devices);
  navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
}

test.describe('with a saved range', () => {
  test.beforeEach(async ({ page }) => writeStoredEntries(page, await createEntriesWithRange()));

  test('a routine runs from one tap to its summary, and reaches History', async ({ page }) => {
    const app = new ExercisePage(page);
    await app.open('/warm-ups', { 'capture-clock': '' });
    await app.singer.setClockPaused(true);
    await app.pressButton('Start Quick routine');
    await app.singNote(SUNG_MIDI, 400);
    await app.expectText('It went best on F3.');
    await expect(page.getByText(/^\d+% in tune$/)).toHaveCount(5);
    await expectAccessiblePage(page);

    await app.pressButton('Done');
    await app.pressButton('Back');
    await page.getByRole('tab', { name: 'History' }).click();
    await app.expectText(/^Quick routine · \d+%$/);
    await app.expectText(/^\d days? · [1-6] min$/);
  });

  test('an interruption pauses a routine, which continues in the same result', async ({ page }) => {
    const app = new ExercisePage(page);
    await app.open('/', { 'capture-clock': '' });
    await app.singer.setClockPaused(true);
    await app.pressButton('Start Daily routine');
    await app.singNote(SUNG_MIDI, 17);
    await app.singer.interruptCapture();
    await app.expectText('Paused');
    await expectAccessiblePage(page);

    await app.pressButton('Continue');
    await app.singNote(SUNG_MIDI, 12);
    await app.pressButton('Pause');
    await app.pressButton('Finish');
    await app.pressButton('Done');
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByText(/^Warm-ups · /)).toHaveText([/ of 2 notes /]);
  });

  test('singing over a progression names the chord tone', async ({ page }) => {
    const app = new ExercisePage(page);
    await app.open('/progressions/pop', { 'capture-clock': '' });
    await app.singer.setClockPaused(true);
    await app.pressButton('Sing');
    await app.expectText(/Please wear headphones/);
    await app.pressButton('Start');
    await app.expectText('Stay quiet for a sound check…');
    await app.singer.singFast([{ midi: null, durationSec: 3 }]);
    await app.expectText('Sing any note of the chord');
    await app.singer.singFast([{ midi: 52, durationSec: 1 }]);
    await app.expectText('You’re singing the third');
    await expectAccessiblePage(page);
  });

  test('the sound check is repeated when speakers replace the headphones', async ({ page }) => {
    const app = new ExercisePage(page);
    await page.addInitScript(setOnlyOutput, 'Headphones');
    await app.open('/progressions/pop/sing', { 'capture-clock': '' });
    await app.singer.setClockPaused(true);
    await app.pressButton('Start');
    await app.expectText('Stay quiet for a sound check…');
    await app.singer.singFast([{ midi: null, durationSec: 3 }]);
    await app.expectText('Sing any note of the chord');

    await page.evaluate(setOnlyOutput, 'Speakers');

    await app.expectText('Stay quiet for a sound check…');
  });
});

test('an own pattern is typed, saved and started near a comfortable note', async ({ page }) => {
  const app = new ExercisePage(page);
  await app.open('/warm-ups', { 'capture-clock': '' });
  await app.singer.setClockPaused(true);
  await app.pressButton('New pattern');
  await page.getByRole('textbox', { name: 'Notes' }).fill('1-b3');
  await expectAccessiblePage(page);
  await app.pressButton('Save');
  await app.pressButton('My pattern, 1 flat 3');
  await app.pressButton('Use this note');
  await expectAccessiblePage(page);
  await app.pressButton('Start');
  await app.expectText('Round 1 of 21 · E♭ minor');
  await app.singer.singFast([{ midi: null, durationSec: 3 }]);
  await app.expectText('Listen…');
});

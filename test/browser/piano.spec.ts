import { expect, expectAccessiblePage, test } from './fixtures';
import { PianoPage } from './pages/piano-page';

let piano: PianoPage;

test.use({ hasTouch: true });
test.beforeEach(({ page }) => {
  piano = new PianoPage(page);
});

test('acceptance check 9: V of G major shows D, F♯ and A with fingers 1, 3 and 5', async ({
  page,
}) => {
  await piano.open('/piano');
  await piano.pressButtons('Key: C major', 'G major');
  await piano.expectButtonToSound('V, D major', [62, 66, 69]);
  await piano.expectFingering(['D4, finger 1', 'F sharp 4, finger 3', 'A4, finger 5']);
  await expectAccessiblePage(page);
});

test('acceptance check 10: a saved progression is listed and plays after a relaunch', async ({
  page,
}) => {
  await piano.open('/progressions');
  await expect(page.getByText('Build your first progression')).toBeVisible();
  await piano.pressButtons('New progression', 'I, C major', 'IV, F major', 'V, G major');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mine');
  await expectAccessiblePage(page);
  await piano.pressButtons('Save');
  await expect(piano.getButton('Mine, C – F – G I – IV – V')).toBeVisible();

  await expect(page).toHaveURL('/progressions');
  await page.reload();
  await piano.expectButtonToSound('Play Mine', [60, 64, 67]);
  await expectAccessiblePage(page);
});

test('three simultaneous touches sound three notes', async () => {
  await piano.open('/piano');
  await piano.holdKeysByTouch('D4', 'F sharp 4', 'B4');
  await piano.waitForSoundingNotes([62, 66, 71]);
});

test('a mouse slide plays each key once and holds only the last', async ({ page }) => {
  await piano.open('/piano');
  const start = await piano.getKeyPoint('C4');
  const end = await piano.getKeyPoint('F4');
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await piano.waitForSoundingNotes([65]);
  expect(await piano.getLatenciesMs()).toHaveLength(4);
});

test('computer keys play the keyboard', async ({ page }) => {
  await piano.open('/piano');
  await page.keyboard.down('z');
  await page.keyboard.down('g');
  await piano.waitForSoundingNotes([60, 66]);
});

test('computer keys are silent while a dialog is open', async ({ page }) => {
  await piano.open('/piano');
  await piano.pressButtons('Key: C major');
  await piano.getButton('G major').press('z');
  expect(await piano.getLatenciesMs()).toEqual([]);
});

test('Enter plays the focused key', async () => {
  await piano.open('/piano');
  await piano.getButton('D4').press('Enter');
  expect(await piano.getLatenciesMs()).toHaveLength(1);
});

test('practice mode advances after the right keys are clicked', async ({ page }) => {
  await piano.open('/progressions/pop');
  await piano.pressButtons('Practise');
  await piano.clickKeys('C4', 'E4', 'G4');
  await piano.expectFingering(['G4, finger 1', 'B4, finger 3', 'D5, finger 5']);
  await expectAccessiblePage(page);
});

test('dragging a row by its handle reorders the chords', async ({ page }) => {
  await piano.open('/progressions/new?sourceId=pop');
  const row = await piano.getButton('Change chord 1, C major').boundingBox();
  await page.mouse.move(row.x - 20, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x - 20, row.y + 20 + 2.3 * row.height, { steps: 10 });
  await page.mouse.up();
  await expect(piano.getButton('Change chord 3, C major')).toBeVisible();
});

test('the browser’s Back button asks before discarding an edit', async ({ page }) => {
  await piano.open('/progressions');
  await piano.pressButtons('New progression', 'I, C major');
  await page.goBack();
  await piano.pressButtons('Keep editing');
  await expect(piano.getButton('Change chord 1, C major')).toBeVisible();
});

test('closing the tab asks before discarding an edit', async ({ page }) => {
  await piano.open('/progressions/new');
  await piano.pressButtons('I, C major');
  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await dialog).type()).toBe('beforeunload');
});

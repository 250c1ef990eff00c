import { expect, expectAccessiblePage, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';

test('acceptance check 7: A2 then E4 is 19 semitones and baritone, also in History', async ({
  page,
}) => {
  const range = new ExercisePage(page);
  await range.open('/range');
  await range.pressButton('Start');
  await range.singNote(45, 1.5);
  await range.pressButton('Next');
  await range.singNote(64, 1.5);
  await range.pressButton('Next');

  await range.expectText('19');
  await range.expectText('Baritone');
  await expectAccessiblePage(page);

  await range.reloadOnHistory('A2–E4 · baritone');
  await expect(page.getByRole('listitem')).toContainText(/A2–E4 · baritone.*19 semitones/);
});

test('acceptance check 12: a saved 12 s long tone is in History with its stability', async ({
  page,
}) => {
  const longTone = new ExercisePage(page);
  await longTone.open('/long-tone');
  await longTone.pressButton('Start');
  await longTone.singNote(57, 12);

  await longTone.expectText('Your long tone on A3');
  await expectAccessiblePage(page);
  await longTone.pressButton('Save');

  await longTone.reloadOnHistory('Best 12.0 s');
  await expect(page.getByRole('listitem')).toContainText(/12\.0 s.*±\d cents?/);
});

test('a Pitch Match that is moved down an octave and matched survives a reload', async ({
  page,
}) => {
  const match = new ExercisePage(page);
  await match.open('/match', { note: '69' });
  await match.pressButton('Start');
  await match.singAfterTone(57, 1);
  await match.pressButton('Move to A3');
  await match.singAfterTone(57, 2.5);

  await match.expectText('Matched. Well done!');
  await expectAccessiblePage(page);

  await match.reloadOnHistory(/^1 of/);
  await expect(page.getByRole('listitem')).toContainText(/A3.*matched/i);
});

test('Long Tone keeps the keyboard focus from Start to Save', async ({ page }) => {
  const longTone = new ExercisePage(page);
  await longTone.open('/long-tone');
  await page.getByRole('button', { name: 'Start' }).press('Enter');
  await longTone.singNote(57, 1.5);
  await expect(page.getByRole('button', { name: 'Save' })).toBeFocused();
});

const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 1024, height: 768 },
];

for (const [naming, name] of [
  [/C D E/, 'G sharp 3'],
  [/Do Re Mi/, 'Sol sharp 3'],
] as const) {
  test(`the target ${name} is not truncated in a narrow column`, async ({ page }) => {
    const longTone = new ExercisePage(page);
    await longTone.open('/settings');
    await page.getByRole('button', { name: naming }).click();
    await longTone.pressButton('Back');
    await page.getByRole('button', { name: /^Long Tone/ }).click();
    await longTone.pressButton('Choose a note');
    const target = page.getByRole('img', { name });
    const getOverflow = () => target.evaluate((text) => text.scrollWidth - text.clientWidth);
    for (const size of WINDOW_SIZES) {
      await page.setViewportSize(size);
      await page.getByRole('button', { name }).click();
      await expect.poll(getOverflow, { message: `overflow at width ${size.width}` }).toBe(0);
    }
  });
}

test('a whole scale scores 8 of 8 and survives a reload', async ({ page }) => {
  const scale = new ExercisePage(page);
  await scale.open('/scale');
  await scale.pressButton('C3');
  await scale.pressButton('Start');
  for (const [index, midi] of [48, 50, 52, 53, 55, 57, 59, 60].entries()) {
    await scale.expectText(`Note ${index + 1} of 8`);
    await scale.singAfterTone(midi, 1.3);
  }

  await scale.expectText('8 of 8');
  await expectAccessiblePage(page);

  await scale.reloadOnHistory('C major · 8 of 8');
  await expect(page.getByRole('listitem')).toContainText('C major · 8 of 8');
});

test('the scale ladder keeps its names in view beside Skip in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const scale = new ExercisePage(page);
  await scale.open('/scale');
  await scale.pressButton('Start');
  await scale.expectText('Your turn: sing it');
  await scale.singer.singFast([{ midi: null, durationSec: 11 }]);
  await scale.expectText('Skip');
  const firstStep = page.getByRole('img', { name: /, now$/ });
  await expect(firstStep.getByText('C')).toBeInViewport({ ratio: 0.9 });
});

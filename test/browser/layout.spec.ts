import { MIN_TOUCH_SIZE } from '../../src/ui/theme';
import { expect, test } from './fixtures';
import { ExercisePage } from './pages/exercise-page';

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
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('a built-in progression is in view under the empty list', async ({ page }) => {
    await page.goto('/progressions');
    await expect(page.getByRole('button', { name: 'Play Pop' })).toBeInViewport({ ratio: 1 });
  });

  test('the tempo is in view under the keyboard', async ({ page }) => {
    await page.goto('/progressions/pop');
    await expect(page.getByRole('group', { name: 'Tempo' })).toBeInViewport({ ratio: 1 });
  });
});

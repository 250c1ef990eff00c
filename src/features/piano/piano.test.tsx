import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButtons, renderApp } from '../../../test/render-app';
import { recordAnnouncements } from '../../../test/support/announcements';
import { getPianoMidis } from '../../../test/support/piano';
import { getFingering } from '../../../test/support/piano-screen';
import { practiceDaysTable } from '../../storage/practice-days';

/** Lays the keyboard out with white keys 20 points wide. */
async function renderKeyboard() {
  const { speaker } = (await renderApp('/piano')).services;
  const layout = { width: 280, height: 100 };
  fireEvent(screen.getByLabelText('Piano keyboard'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  return { speaker, handlers: getByGestureTestId('keyboard').handlers };
}

describe('Piano tab', () => {
  test('shows and plays the left hand’s second inversion', async () => {
    const { services } = await renderApp('/piano');
    await pressButtons('2nd inversion', 'Left hand');
    await advanceTime(400);
    expect(getFingering()).toEqual(['G3, finger 5', 'C4, finger 2', 'E4, finger 1']);
    expect(getPianoMidis(services.speaker.getActiveSounds())).toEqual([55, 60, 64]);
  });

  test('returns from the third inversion to root position when sevenths are turned off', async () => {
    await renderApp('/piano');
    await pressButtons('Sevenths', '3rd inversion', 'Sevenths');
    expect(screen.getByText('C · E · G')).toBeVisible();
  });

  test('tells a screen reader the fingering of the selected chord', async () => {
    await renderApp('/piano');
    const listAnnouncements = recordAnnouncements();
    await pressButtons('V, G major');
    expect(listAnnouncements()).toEqual(['G, finger 1. B, finger 3. D, finger 5']);
  });

  test('follows the naming setting', async () => {
    const { storage } = await renderApp('/piano');
    act(() => storage.settings.update({ naming: 'fixed-do' }));
    expect(screen.getByText('Do · Mi · Sol')).toBeVisible();
  });

  test.each([
    ['rests on the edge of a key plays one note', [21, 19, 22], [60]],
    ['slides on plays the next key', [21, 26], [60, 62]],
  ])('a finger that %s', async (_description, xPositions, expected) => {
    const { speaker, handlers } = await renderKeyboard();
    act(() => handlers.onTouchesDown({ changedTouches: [{ id: 0, x: 19, y: 90 }] }));
    for (const x of xPositions) {
      act(() => handlers.onTouchesMove({ changedTouches: [{ id: 0, x, y: 90 }] }));
    }
    expect(getPianoMidis(speaker.getPlayedSounds())).toEqual(expected);
  });

  test('selects no seventh chip while a triad of a progression plays', async () => {
    await renderApp('/piano');
    await pressButtons('Sevenths', 'Play Pop');
    expect(screen.getByLabelText(/^Imaj7/)).not.toBeSelected();
  });

  test('releases every touched key when the system cancels the gesture', async () => {
    const { speaker, handlers } = await renderKeyboard();
    const changedTouches = [10, 50, 90].map((x, id) => ({ id, x, y: 90 }));

    act(() => handlers.onTouchesDown({ changedTouches }));
    expect(getPianoMidis(speaker.getActiveSounds())).toEqual([60, 64, 67]);
    act(() => handlers.onFinalize());
    await advanceTime(400);
    expect(speaker.getActiveSounds()).toEqual([]);
  });

  test('counts playing, but not idle time, as practice', async () => {
    const { storage } = await renderApp('/piano');
    await advanceTime(60_000);
    await pressButtons('Play Pop');
    await advanceTime(30_000);
    await pressButtons('Stop Pop');
    await advanceTime(60_000);
    const days = await storage.getMonthlyTable(practiceDaysTable).loadRows('2027-01');
    expect(days).toMatchObject([{ minutes: 0.5, tools: ['piano'] }]);
  });
});

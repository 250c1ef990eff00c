import { synthesizeMusic } from '../../../dev/synthetic-music';
import {
  getSungFraction,
  isSungNote,
  runLeakScene,
  selectFrames,
} from '../../../test/support/leak-scene';

const CHANGE_SEC = 3;
const SEEDS = [1, 2, 3];

/** A value that steps from `before` to `after` at `CHANGE_SEC`. */
function createStep(before: number, after: number) {
  return (timeSec: number) => (timeSec < CHANGE_SEC ? before : after);
}

function runSeek(distanceSec: number, seed = 1) {
  const getShiftSec = createStep(0, distanceSec);
  return runLeakScene({
    seed,
    durationSec: 5,
    getPositionSec: (timeSec) => timeSec + getShiftSec(timeSec),
  });
}

describe.each(SEEDS)('with music %i', (seed) => {
  test.each([-2.3456, 0.0517, 4.1234])('is right 0.5 s after a seek by %f s', (distanceSec) => {
    const { frames } = runSeek(distanceSec, seed);
    expect(
      getSungFraction(selectFrames(frames, CHANGE_SEC + 0.5, CHANGE_SEC + 1.5)),
    ).toBeGreaterThan(0.97);
  });

  test.each([
    [0.4, 1.5],
    [1.5, 0.4],
    [0, 1.5],
    [1.5, 0],
  ])('is right 2 s after the volume changes from %f to %f', (before, after) => {
    const { frames } = runLeakScene({ seed, durationSec: 7, getVolume: createStep(before, after) });
    expect(getSungFraction(selectFrames(frames, CHANGE_SEC + 2))).toBeGreaterThan(0.97);
  });

  test.each([
    [0.05, 0.4503],
    [0.4503, 0.05],
    [0.1, 0.1027],
  ])('is right 2 s after the delay changes from %f to %f s', (before, after) => {
    const { frames } = runLeakScene({
      seed,
      durationSec: 7,
      getDelaySec: createStep(before, after),
    });
    expect(getSungFraction(selectFrames(frames, CHANGE_SEC + 2))).toBeGreaterThan(0.97);
  });

  test('shows no wrong note while it locks on after a seek', () => {
    const { frames } = runSeek(-2.3456, seed);
    const shownFrames = selectFrames(frames, CHANGE_SEC, 4).filter(({ pitch }) => pitch !== null);
    expect(shownFrames.filter((frame) => !isSungNote(frame))).toEqual([]);
  });
});

test('holds through 100 ppm of clock drift for 5 minutes', () => {
  const { frames, statuses } = runLeakScene({
    durationSec: 300,
    getDelaySec: (timeSec) => 0.1 + 100e-6 * timeSec,
  });
  expect(statuses).toEqual(['detecting', 'cancelling']);
  expect(getSungFraction(frames)).toBeGreaterThan(0.99);
});

test('waits for a track that starts with silence', () => {
  const track = synthesizeMusic({ sampleRate: 8000, durationSec: 5 }).fill(0, 0, 3 * 8000);
  const { frames, statuses } = runLeakScene({ track, durationSec: 5 });
  expect(statuses).toEqual(['detecting', 'cancelling']);
  expect(getSungFraction(selectFrames(frames, 0.1, 2.8))).toBe(1);
});

describe('with a pause from 3 to 5 s', () => {
  function getPositionSec(timeSec: number) {
    if (timeSec < 3) return timeSec;
    return timeSec < 5 ? null : timeSec - 2;
  }
  const { frames } = runLeakScene({ durationSec: 7, getPositionSec });

  test('follows the singer during the pause', () => {
    expect(getSungFraction(selectFrames(frames, 3.5, 4.9))).toBe(1);
  });

  test('is right 0.5 s after the track resumes', () => {
    expect(getSungFraction(selectFrames(frames, 5.5))).toBeGreaterThan(0.97);
  });
});

test('keeps the filter after a seek when the best offset differs by only 1 ms', () => {
  // With this music the first lock is 1 ms off, which the filter absorbs.
  const { statuses } = runSeek(-2.3456, 5);
  expect(statuses).toEqual(['detecting', 'cancelling', 'locking', 'cancelling']);
});

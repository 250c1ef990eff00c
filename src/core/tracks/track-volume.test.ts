import { getTrackVolume } from './track-volume';

test.each([
  ['a loud track is lowered under the voice', [0.04], [0.28], 0.1],
  ['a quiet track plays at full volume', [0.1], [0.02], 1],
  ['a knock in the take is ignored', [...Array(19).fill(0.04), 0.9], [0.28], 0.1],
  ['a silent take leaves the track audible', [0], [0.28], 0.05],
  ['a track without levels is assumed to be loud', [0.04], [], 0.14],
])('%s', (_, takeLevels, trackLevels, expectedVolume) => {
  expect(getTrackVolume(takeLevels, trackLevels)).toBeCloseTo(expectedVolume);
});

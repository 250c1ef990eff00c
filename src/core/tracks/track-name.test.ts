import { deriveTrackName } from './track-name';

test.each([
  ['Ave verum.MP3', 'Ave verum'],
  ['bass.wav.mp3', 'bass'],
  ['St.Paul', 'St.Paul'],
  ['E\u0301tude', 'Étude'],
  ['.mp3', 'Untitled track'],
  [`${'🎵'.repeat(70)}.ogg`, '🎵'.repeat(60)],
])('names the file %j %j', (fileName, expected) => {
  expect(deriveTrackName(fileName)).toBe(expected);
});

import { trackVoice } from '../../../test/support/track-pitch';
import { buildPitchWindow, EMPTY_PITCH_WINDOW } from './pitch-window';

const FRAMES = trackVoice([{ midi: 57, durationSec: 2 }]);

test('a wider window reuses whole segments and rebuilds the one that was cut', () => {
  const previous = buildPitchWindow(FRAMES.slice(0, 150), EMPTY_PITCH_WINDOW);

  const { segments } = buildPitchWindow(FRAMES, previous);

  expect(segments[0]).toBe(previous.segments[0]);
  expect(segments).toEqual(buildPitchWindow(FRAMES, EMPTY_PITCH_WINDOW).segments);
});

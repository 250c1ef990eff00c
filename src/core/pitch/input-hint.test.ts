import { createInputHintDetector } from './input-hint';
import { FRAME_INTERVAL_SEC } from './pitch-frame';

const SILENCE_RMS = 0.01;

function detectHint(...spans: { durationSec: number; rms: number; isClipping?: boolean }[]) {
  const detector = createInputHintDetector();
  for (const { durationSec, rms, isClipping = false } of spans) {
    for (let index = 0; index < durationSec / FRAME_INTERVAL_SEC; index++) {
      detector.pushFrame({ timeSec: 0, pitch: null, rms, isClipping }, SILENCE_RMS);
    }
  }
  return detector.getHint();
}

const CLIPPED_NOTE = { durationSec: 0.5, rms: 0.7, isClipping: true };

it('gives no hint in a silent room', () => {
  expect(detectHint({ durationSec: 5, rms: 0.001 })).toBeNull();
});

it('gives no hint for a note that fades through the silence gate', () => {
  expect(detectHint({ durationSec: 3, rms: 0.1 }, { durationSec: 0.5, rms: 0.007 })).toBeNull();
});

it('reports sound that rises above the room but stays under the silence gate', () => {
  expect(detectHint({ durationSec: 1, rms: 0.001 }, { durationSec: 2, rms: 0.007 })).toBe(
    'too-quiet',
  );
});

it('gives no hint for steady noise just under the silence gate', () => {
  expect(detectHint({ durationSec: 5, rms: 0.007 })).toBeNull();
});

it('does not take the zeros of a starting device for the noise floor', () => {
  expect(detectHint({ durationSec: 0.3, rms: 0 }, { durationSec: 5, rms: 0.007 })).toBeNull();
});

it('adapts to steady noise that starts later', () => {
  expect(detectHint({ durationSec: 1, rms: 0.001 }, { durationSec: 18, rms: 0.007 })).toBeNull();
});

it('ignores a single clipped consonant', () => {
  expect(detectHint({ ...CLIPPED_NOTE, durationSec: 0.05 })).toBeNull();
});

it('keeps a clipping hint long enough to be read', () => {
  expect(detectHint(CLIPPED_NOTE, { durationSec: 1.5, rms: 0.1 })).toBe('clipping');
});

it('clears a hint after its cause has gone', () => {
  expect(detectHint(CLIPPED_NOTE, { durationSec: 2.5, rms: 0.1 })).toBeNull();
});

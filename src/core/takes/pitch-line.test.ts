import { decodeFrames, encodeFrame } from './pitch-line';

const FRAME = { timeSec: 0, pitch: null, rms: 0.25, isClipping: false };

test('a pitch survives a round trip to within a tenth of a cent', () => {
  const pitch = { midi: 90.1234, centerMidi: 89.8765, noteMidi: 90, vibrato: null };

  const [decoded] = decodeFrames(encodeFrame({ ...FRAME, pitch }), 0);

  expect(decoded.pitch).toEqual({ ...pitch, midi: 90.124, centerMidi: 89.876 });
});

test('a frame without pitch keeps its level', () => {
  expect(decodeFrames(encodeFrame(FRAME), 0)).toEqual([{ ...FRAME, rms: expect.closeTo(0.25, 4) }]);
});

test('an unverified pitch stays unverified', () => {
  const [decoded] = decodeFrames(encodeFrame({ ...FRAME, unverifiedMidi: 60.5 }), 0);

  expect(decoded).toMatchObject({ pitch: null, unverifiedMidi: 60.5 });
});

test('times count from firstFrameIndex, and an incomplete frame is ignored', () => {
  const times = decodeFrames(new Uint8Array(19), 150).map(({ timeSec }) => timeSec);

  expect(times).toEqual([1.5, 1.51]);
});

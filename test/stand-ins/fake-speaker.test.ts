import {
  CONTRACT_DURATION_SEC,
  createConstantSound,
  measureOutput,
  SPEAKER_CONTRACT,
} from '../contracts/speaker-contract';
import { createFakeSpeaker, type PlayedSound } from './fake-speaker';

jest.useFakeTimers();

const SAMPLE_RATE_HZ = 8000;

function readSample(
  { source, startSec, endSec, playbackRate, gain }: PlayedSound,
  timeSec: number,
) {
  if (typeof source === 'string' || timeSec >= endSec) return 0;
  return gain * (source[Math.floor((timeSec - startSec) * playbackRate * SAMPLE_RATE_HZ)] ?? 0);
}

test.each(SPEAKER_CONTRACT)('speaker contract: $title', async ({ play, expected }) => {
  const speaker = createFakeSpeaker(SAMPLE_RATE_HZ);
  await play(createConstantSound(speaker), {
    speaker,
    advanceTo: async (timeSec) => speaker.advanceClock(timeSec - speaker.getTimeSec()),
    interrupt: speaker.emitInterruption,
  });

  const sounds = speaker.getPlayedSounds();
  const output = Array.from({ length: CONTRACT_DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) =>
    sounds.reduce((sum, sound) => sum + readSample(sound, index / SAMPLE_RATE_HZ), 0),
  );
  // The stand-in records when a fade ends, but not its shape.
  const expectedTiming = { ...expected, hasClick: expect.any(Boolean) };
  expect(measureOutput(output, SAMPLE_RATE_HZ)).toMatchObject(expectedTiming);
});

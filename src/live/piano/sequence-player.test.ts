import fc from 'fast-check';

import { createTestPiano, getPianoMidis } from '../../../test/support/piano';
import type { Sequence } from '../../core/sound/sequence';
import { DAMPER_FADE_SEC } from './sampler';
import type { SequenceSettings } from './scheduler';

jest.useFakeTimers();

const MIDIS = [60, 62, 64, 65];
const SEQUENCE: Sequence = {
  events: MIDIS.map((midi, startBeat) => ({ kind: 'note', midi, startBeat, durationBeats: 1 })),
  lengthBeats: MIDIS.length,
};
const SETTINGS: SequenceSettings = { sequence: SEQUENCE, tempoBpm: 60, isLooping: true };

async function startSequence(settings: Partial<SequenceSettings> = {}) {
  const setup = await createTestPiano();
  const onEnd = jest.fn();
  const player = setup.piano.playSequence({ ...SETTINGS, ...settings, onEnd });
  await jest.advanceTimersByTimeAsync(0);
  return { ...setup, player, onEnd };
}

afterEach(() => jest.clearAllTimers());

test('700 beats at 140 BPM with 200 ms stalls end at 300 s, each beat within 1 ms', async () => {
  const { speaker } = await startSequence({ tempoBpm: 140 });
  while (speaker.getTimeSec() < 301) {
    speaker.advanceClock(0.2);
    jest.advanceTimersByTime(50);
  }

  const sounds = speaker.getPlayedSounds().slice(0, 700);
  const originSec = sounds[0].startSec;
  const errorsSec = sounds.map(({ startSec }, beat) => startSec - originSec - (beat * 60) / 140);
  expect(Math.max(...errorsSec.map(Math.abs))).toBeLessThan(0.001);
  expect(sounds[699].endSec - DAMPER_FADE_SEC - originSec).toBeCloseTo(300, 3);
});

test('tempo changes neither repeat nor drop a note, and leave no gap', async () => {
  const changeArbitrary = fc.record({
    tempoBpm: fc.integer({ min: 40, max: 200 }),
    delayMs: fc.integer({ min: 0, max: 2000 }),
  });
  const property = fc.asyncProperty(fc.array(changeArbitrary), async (changes) => {
    const { speaker, player } = await startSequence();
    for (const { tempoBpm, delayMs } of changes) {
      jest.advanceTimersByTime(delayMs);
      player.updateSettings({ ...SETTINGS, tempoBpm });
    }
    jest.advanceTimersByTime(7000);

    const sounds = speaker.getPlayedSounds();
    expect(sounds.length).toBeGreaterThan(MIDIS.length);
    expect(getPianoMidis(sounds)).toEqual(sounds.map((_, index) => MIDIS[index % MIDIS.length]));
    sounds.slice(1).forEach(({ startSec }, index) => {
      expect(startSec).toBeCloseTo(sounds[index].endSec - DAMPER_FADE_SEC, 6);
    });
    player.stop();
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('a tempo change sets the interval between later notes', async () => {
  const { speaker, player } = await startSequence();
  player.updateSettings({ ...SETTINGS, tempoBpm: 120 });
  jest.advanceTimersByTime(2000);
  const [, second, third] = speaker.getPlayedSounds();
  expect(third.startSec - second.startSec).toBeCloseTo(0.5, 6);
});

test('skips the notes that a long stall has missed', async () => {
  const { speaker } = await startSequence();
  speaker.advanceClock(3.2);
  jest.advanceTimersByTime(50);
  expect(getPianoMidis(speaker.getPlayedSounds())).toEqual([60, 65]);
});

test('plays the count-in only before the first iteration', async () => {
  const click = { kind: 'click', isAccented: true, startBeat: -1, durationBeats: 0.25 } as const;
  const { speaker } = await startSequence({
    sequence: { ...SEQUENCE, events: [click, ...SEQUENCE.events] },
  });
  jest.advanceTimersByTime(12_000);
  const clicks = speaker.getPlayedSounds().filter(({ source }) => typeof source !== 'string');
  expect(clicks).toEqual([speaker.getPlayedSounds()[0]]);
});

test('finishes the current iteration when looping is turned off', async () => {
  const { speaker, player, onEnd } = await startSequence();
  jest.advanceTimersByTime(5000);
  player.updateSettings({ ...SETTINGS, isLooping: false });
  jest.advanceTimersByTime(10_000);
  expect(getPianoMidis(speaker.getPlayedSounds())).toEqual([...MIDIS, ...MIDIS]);
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test('the audible beat lags by the output delay', async () => {
  const { player, storage } = await startSequence();
  const undelayedBeat = Number(player.getAudibleBeat());
  storage.settings.update({ outputDelayMs: 250 });
  expect(player.getAudibleBeat()).toBeCloseTo(undelayedBeat - 0.25, 6);
});

test('plays nothing when stopped before the samples have loaded', async () => {
  const { piano, speaker } = await createTestPiano();
  piano.playSequence(SETTINGS).stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect(speaker.getPlayedSounds()).toEqual([]);
});

type Setup = Awaited<ReturnType<typeof startSequence>>;

test.each([
  ['stop', ({ player }: Setup) => player.stop(), []],
  ['an interruption', ({ speaker }: Setup) => speaker.emitInterruption(), [['interrupted']]],
  [
    'the background',
    (setup: Setup) => setup.appLifecycle.setState('background'),
    [['interrupted']],
  ],
])('%s silences playing and scheduled notes', async (_cause, trigger, expectedEndCalls) => {
  const setup = await startSequence();
  jest.advanceTimersByTime(900);
  trigger(setup);
  jest.advanceTimersByTime(400);
  expect(setup.speaker.getActiveSounds()).toEqual([]);
  jest.advanceTimersByTime(5000);
  expect(getPianoMidis(setup.speaker.getPlayedSounds())).toEqual([60]);
  expect(setup.onEnd.mock.calls).toEqual(expectedEndCalls);
});

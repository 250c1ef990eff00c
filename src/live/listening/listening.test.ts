import { synthesizeVoice } from '../../../dev/synthetic-voice';
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { flushPromises } from '../../../test/support/flush-promises';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { openStorage } from '../../storage/storage';
import { createListening } from './listening';

async function setUpListening() {
  const services = createFakeServices();
  const storage = await openStorage(services.database);
  const listening = createListening({ services, storage });
  const { microphone, appLifecycle } = services;
  const frames: PitchFrame[] = [];
  listening.subscribeToFrames((frame) => frames.push(frame));

  async function acquireLease() {
    const handlers = { onOpen: jest.fn(), onEnd: jest.fn() };
    const release = listening.acquireMicrophone(handlers);
    await flushPromises();
    return { ...handlers, release };
  }

  function singNote(midi: number, durationSec: number, rms?: number) {
    const samples = synthesizeVoice([{ midi, durationSec, rms }], microphone);
    microphone.pushSamples(samples);
    return samples;
  }

  return { listening, storage, microphone, appLifecycle, frames, acquireLease, singNote };
}

describe('leases', () => {
  it('keeps the microphone open until the last one is released', async () => {
    const { microphone, acquireLease } = await setUpListening();
    const [first, second] = await Promise.all([acquireLease(), acquireLease()]);
    first.release();
    first.release();
    expect(microphone.isOpen()).toBe(true);
    second.release();
    expect(microphone.isOpen()).toBe(false);
  });

  it('reports the sample rate to a lease that joins an open capture', async () => {
    const { acquireLease } = await setUpListening();
    await acquireLease();
    expect((await acquireLease()).onOpen.mock.calls).toEqual([[44_100]]);
  });

  it('closes a microphone that was released while opening', async () => {
    const { listening, microphone } = await setUpListening();
    listening.acquireMicrophone()();
    await flushPromises();
    expect(microphone.isOpen()).toBe(false);
  });

  it('reuses a pending opening for the next lease', async () => {
    const { listening, acquireLease } = await setUpListening();
    listening.acquireMicrophone()();
    expect((await acquireLease()).onOpen).toHaveBeenCalledTimes(1);
  });

  it('ends a lease with the reason that opening failed', async () => {
    const { microphone, acquireLease } = await setUpListening();
    microphone.failure = 'not-found';
    expect((await acquireLease()).onEnd.mock.calls).toEqual([['not-found']]);
  });

  it('ends every lease on an interruption', async () => {
    const { microphone, acquireLease } = await setUpListening();
    const leases = [await acquireLease(), await acquireLease()];
    microphone.interruptCapture('device-changed');
    for (const { onEnd } of leases) expect(onEnd.mock.calls).toEqual([['device-changed']]);
  });

  it('releases the microphone when the phone app goes to the background', async () => {
    const { microphone, appLifecycle, acquireLease } = await setUpListening();
    const { onEnd } = await acquireLease();
    appLifecycle.setState('background');
    expect(onEnd.mock.calls).toEqual([['background']]);
    expect(microphone.isOpen()).toBe(false);
  });

  it('releases a microphone that finishes opening in the background', async () => {
    const { microphone, appLifecycle, acquireLease } = await setUpListening();
    const pendingLease = acquireLease();
    appLifecycle.setState('background');
    await pendingLease;
    expect(microphone.isOpen()).toBe(false);
  });

  it('opens after a permission prompt that backgrounded the app', async () => {
    const { microphone, appLifecycle, acquireLease } = await setUpListening();
    const pendingLease = acquireLease();
    appLifecycle.setState('background');
    appLifecycle.setState('foreground');
    await pendingLease;
    expect(microphone.isOpen()).toBe(true);
  });

  it('keeps listening in a hidden tab', async () => {
    const { microphone, appLifecycle, acquireLease } = await setUpListening();
    await acquireLease();
    appLifecycle.setState('hidden');
    expect(microphone.isOpen()).toBe(true);
  });
});

describe('frames', () => {
  it.each([44_100, 48_000])('reads A4 from a %i Hz microphone', async (sampleRate) => {
    const { microphone, frames, acquireLease, singNote } = await setUpListening();
    microphone.sampleRate = sampleRate;
    await acquireLease();
    singNote(69, 0.5);
    expect(frames.at(-1)?.pitch?.centerMidi).toBeCloseTo(69, 1);
  });

  it('delivers the buffered frames before an interruption ends the leases', async () => {
    const { listening, microphone, frames, singNote } = await setUpListening();
    let lastTimeSec: number | undefined;
    listening.acquireMicrophone({ onEnd: () => (lastTimeSec = frames.at(-1)?.timeSec) });
    await flushPromises();
    singNote(69, 1);
    microphone.interruptCapture();
    expect(lastTimeSec).toBeGreaterThan(0.98);
  });

  it('restarts the clock with each opening', async () => {
    const { listening, acquireLease, singNote } = await setUpListening();
    const { release } = await acquireLease();
    singNote(69, 1);
    release();
    await acquireLease();
    singNote(69, 0.5);
    expect(listening.getTimeSec()).toBe(0.5);
  });

  it('applies a new sensitivity to the open capture', async () => {
    const { storage, frames, acquireLease, singNote } = await setUpListening();
    await acquireLease();
    singNote(69, 0.5, 0.004);
    expect(frames.at(-1)?.pitch).toBeNull();
    storage.settings.update({ sensitivity: 1 });
    singNote(69, 0.5, 0.004);
    expect(frames.at(-1)?.pitch?.noteMidi).toBe(69);
  });

  it('keeps frame times continuous when the tracker is replaced', async () => {
    const { storage, frames, acquireLease, singNote } = await setUpListening();
    await acquireLease();
    singNote(69, 0.503);
    storage.settings.update({ a4Hz: 442 });
    singNote(69, 0.5);
    const gapsSec = frames.slice(1).map((frame, index) => frame.timeSec - frames[index].timeSec);
    expect(Math.min(...gapsSec)).toBeGreaterThan(0);
    expect(Math.max(...gapsSec)).toBeLessThan(0.02);
  });

  it('gives sample subscribers the unprocessed sound while the stage is overridden', async () => {
    const { listening, frames, acquireLease, singNote } = await setUpListening();
    const deliveredSamples: number[] = [];
    listening.subscribeToSamples((samples) => deliveredSamples.push(...samples));
    listening.overrideFrameStage(() => ({ pushSamples: jest.fn(), flushFrames: jest.fn() }));
    await acquireLease();
    const samples = singNote(69, 0.2);
    expect(deliveredSamples).toEqual([...samples]);
    expect(frames).toEqual([]);
  });

  it('returns to the plain tracker when an override is removed', async () => {
    const { listening, frames, acquireLease, singNote } = await setUpListening();
    const silentStage = { pushSamples: jest.fn(), flushFrames: jest.fn() };
    const restoreTracker = listening.overrideFrameStage(() => silentStage);
    await acquireLease();
    singNote(69, 1);
    restoreTracker();
    singNote(69, 0.2);
    expect(frames[0].timeSec).toBe(1);
  });
});

describe('readout', () => {
  it('refreshes about every 50 ms during a held note', async () => {
    const { listening, acquireLease, singNote } = await setUpListening();
    await acquireLease();
    singNote(69, 0.5);
    const onRefresh = jest.fn();
    listening.readoutStore.subscribe(onRefresh);
    singNote(69, 1);
    // Every second chunk of 23 ms.
    expect(onRefresh).toHaveBeenCalledTimes(21);
  });

  it('refreshes with the newest frame', async () => {
    const { listening, frames, acquireLease, singNote } = await setUpListening();
    await acquireLease();
    const isNewestByRefresh = [];
    listening.readoutStore.subscribe(({ frame }) =>
      isNewestByRefresh.push(frame === frames.at(-1)),
    );
    singNote(69, 0.5);
    expect(new Set(isNewestByRefresh)).toEqual(new Set([true]));
  });

  it('is cleared when the microphone closes', async () => {
    const { listening, acquireLease, singNote } = await setUpListening();
    const { release } = await acquireLease();
    singNote(69, 0.5);
    release();
    expect(listening.readoutStore.getState().frame).toBeNull();
  });
});

it('delivers a chunk although a frame listener throws', async () => {
  const { listening, microphone, acquireLease, singNote } = await setUpListening();
  await acquireLease();
  singNote(57, 0.5);
  const onSamples = jest.fn();
  listening.subscribeToSamples(onSamples);
  listening.subscribeToFrames(() => {
    throw new Error('Listener failure');
  });
  expect(() => microphone.pushSamples(new Float32Array(1024))).toThrow('Listener failure');
  expect(onSamples).toHaveBeenCalledTimes(1);
});

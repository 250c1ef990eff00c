// Runs inside Chromium: renders the app's speaker, sampler and scheduler offline.
import { createRealFft } from '../../../src/core/dsp/real-fft';
import { listIntegers } from '../../../src/core/math/numbers';
import { createProgressionDraft } from '../../../src/core/model/progression';
import { convertMidiToHz } from '../../../src/core/music/tuning';
import { arrangeProgression } from '../../../src/core/piano/arrangement';
import { getKeyChords } from '../../../src/core/piano/chords';
import { HANDS } from '../../../src/core/piano/fingering';
import type { Sequence } from '../../../src/core/sound/sequence';
import { loadSampler, type Sampler } from '../../../src/live/piano/sampler';
import { createScheduler } from '../../../src/live/piano/scheduler';
import { LIMITER_THRESHOLD } from '../../../src/platform/speaker/limiter';
import {
  CONTRACT_DURATION_SEC,
  createConstantSound,
  measureOutput,
  SPEAKER_CONTRACT,
} from '../../contracts/speaker-contract';
import { createOfflineSpeaker } from './offline-speaker';

const FFT_SIZE = 65_536;
const fft = createRealFft(FFT_SIZE);

async function renderPiano(durationSec: number, rateHz: number, play: (sampler: Sampler) => void) {
  const { speaker, renderOutput } = createOfflineSpeaker(durationSec, rateHz);
  play(await loadSampler(speaker));
  return renderOutput();
}

const getPeak = (samples: Float32Array) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** Returns the power-weighted deviation of the spectrum within a semitone of partials 1 to 3. */
function measureCents(samples: Float32Array, rateHz: number, expectedHz: number) {
  const windowed = new Float32Array(FFT_SIZE);
  windowed.set(
    samples.map((sample, index) => sample * Math.sin((Math.PI * index) / samples.length)),
  );
  const real = new Float32Array(FFT_SIZE / 2 + 1);
  const imaginary = new Float32Array(FFT_SIZE / 2 + 1);
  fft.transformForward(windowed, real, imaginary);

  let totalPower = 0;
  let weightedCents = 0;
  for (const partial of [1, 2, 3]) {
    const centerBin = (partial * expectedHz * FFT_SIZE) / rateHz;
    for (const bin of listIntegers(Math.round(0.94 * centerBin), Math.round(1.06 * centerBin))) {
      const power = real[bin] ** 2 + imaginary[bin] ** 2;
      totalPower += power;
      weightedCents += power * 1200 * Math.log2(bin / centerBin);
    }
  }
  return weightedCents / totalPower;
}

export async function runContractCase(caseIndex: number) {
  const harness = createOfflineSpeaker(CONTRACT_DURATION_SEC, 48_000);
  await SPEAKER_CONTRACT[caseIndex].play(createConstantSound(harness.speaker), harness);
  return measureOutput([...(await harness.renderOutput())], 48_000);
}

/** Returns the error in cents of the first second of every key from B1 to G6. */
export async function measureTuning({ a4Hz, rateHz }: { a4Hz: number; rateHz: number }) {
  const errors = [];
  for (const midi of listIntegers(35, 91)) {
    const samples = await renderPiano(1, rateHz, (sampler) => sampler.playNote(midi, { a4Hz }));
    errors.push({ midi, cents: measureCents(samples, rateHz, convertMidiToHz(midi, a4Hz)) });
  }
  return errors;
}

/**
 * Plays the sevenths of every major key on the beat at 200 BPM, with bass and click, and strikes
 * `touchedMidis` on the first beat of each bar. Returns the worst levels of any key and hand.
 */
export async function measureArrangementLevels(touchedMidis: number[]) {
  const peaks = [];
  const limitedRatios = [];
  for (const root of listIntegers(0, 11)) {
    for (const hand of HANDS) {
      const sequence = arrangeProgression(
        {
          ...createProgressionDraft({ root, mode: 'major' }),
          chords: getKeyChords('major', 'seventh'),
          beatsPerChord: 2,
        },
        {
          pattern: 'on-beat',
          hand,
          isSmooth: true,
          hasBass: true,
          hasClick: true,
          hasCountIn: false,
        },
      );
      for (let startBeat = 0; startBeat < sequence.lengthBeats; startBeat += 4) {
        for (const midi of touchedMidis) {
          sequence.events.push({ kind: 'note', midi, startBeat, durationBeats: 4 });
        }
      }
      const samples = await renderPiano(5, 48_000, (sampler) => {
        const scheduler = createScheduler(
          { sequence, tempoBpm: 200, isLooping: false },
          0,
          (event, startSec) =>
            event.kind === 'click'
              ? sampler.playClick(event.isAccented, startSec)
              : sampler.playNote(event.midi, { a4Hz: 440, startSec }),
        );
        listIntegers(0, 50).forEach((tickIndex) => scheduler.scheduleAhead(tickIndex / 10));
      });
      const limitedSamples = samples.filter((sample) => Math.abs(sample) > LIMITER_THRESHOLD);
      peaks.push(getPeak(samples));
      limitedRatios.push(limitedSamples.length / samples.length);
    }
  }
  return { peak: Math.max(...peaks), limitedRatio: Math.max(...limitedRatios) };
}

/** Loops one click a beat at 140 BPM, waking the scheduler only every 225 ms. */
export async function measureStalledOnsetsSec(durationSec: number) {
  const rateHz = 8000;
  const { speaker, advanceTo, renderOutput } = createOfflineSpeaker(durationSec, rateHz);
  const pulse = speaker.createSound(new Float32Array(8).fill(0.5));
  const sequence: Sequence = {
    events: listIntegers(0, 3).map((startBeat) => ({
      kind: 'click',
      isAccented: false,
      startBeat,
      durationBeats: 0.25,
    })),
    lengthBeats: 4,
  };
  const scheduler = createScheduler(
    { sequence, tempoBpm: 140, isLooping: true },
    0,
    (_event, startSec) => pulse.play({ startSec }),
  );
  for (let timeSec = 0; timeSec < durationSec; timeSec += 0.225) {
    await advanceTo(timeSec);
    scheduler.scheduleAhead(speaker.getTimeSec());
  }

  const samples = await renderOutput();
  const onsetsSec: number[] = [];
  samples.forEach((sample, index) => {
    if (sample > 0.25 && samples[index - 1] <= 0.25) onsetsSec.push(index / rateHz);
  });
  return onsetsSec;
}

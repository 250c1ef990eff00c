import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScheduledSound } from '../../ports/speaker';
import type { Dependencies } from '../dependencies';
import { DAMPER_FADE_SEC, loadSampler, type Sampler } from './sampler';
import {
  createSequencePlayer,
  type SequenceOptions,
  type SequencePlayer,
  type SequencePlayerControls,
} from './sequence-player';

export interface Piano {
  /** `hasFailed` is true while the samples cannot be loaded or the output cannot start. */
  statusStore: StoreApi<{ hasFailed: boolean }>;
  /** Decodes the samples, so that the first note is not delayed. Never rejects. */
  preloadSamples: () => Promise<void>;
  pressKey: (midi: number) => void;
  releaseKey: (midi: number) => void;
  /** Releases the previous chord and lets this one decay. */
  playChord: (midis: number[]) => void;
  /** Interrupts the previous sequence. */
  playSequence: (options: SequenceOptions) => SequencePlayer;
  /** Silences the piano. Other sounds on the speaker continue. */
  stopAll: () => void;
}

export function createPiano(dependencies: Dependencies): Piano {
  const { speaker, appLifecycle } = dependencies.services;
  const { settings } = dependencies.storage;
  const statusStore = createStore(() => ({ hasFailed: false }));
  const keySounds = new Map<number, ScheduledSound>();
  let chordMidis: number[] = [];
  let sequencePlayer: SequencePlayerControls | undefined;
  let sampler: Sampler | undefined;
  let samplerPromise: Promise<Sampler> | undefined;
  /** Keys pressed while the samples are loading. */
  const pendingMidis = new Set<number>();

  async function getSampler(): Promise<Sampler> {
    try {
      sampler = await (samplerPromise ??= loadSampler(speaker));
      return sampler;
    } catch (error) {
      samplerPromise = undefined;
      throw error;
    }
  }

  async function startOutput(): Promise<Sampler> {
    const [loadedSampler] = await Promise.all([getSampler(), speaker.resume()]);
    statusStore.setState({ hasFailed: false });
    return loadedSampler;
  }

  function handleFailure(): void {
    stopAll();
    statusStore.setState({ hasFailed: true });
  }

  function playPendingKeys(loadedSampler: Sampler): void {
    const { a4Hz } = settings.get();
    pendingMidis.forEach((midi) => keySounds.set(midi, loadedSampler.playNote(midi, { a4Hz })));
    pendingMidis.clear();
  }

  function pressKey(midi: number): void {
    releaseKey(midi);
    pendingMidis.add(midi);
    startOutput().then(playPendingKeys, handleFailure);
    if (sampler) playPendingKeys(sampler);
  }

  function releaseKey(midi: number): void {
    pendingMidis.delete(midi);
    keySounds.get(midi)?.release({ fadeSec: DAMPER_FADE_SEC });
    keySounds.delete(midi);
  }

  function stopAll(): void {
    [...keySounds.keys(), ...pendingMidis].forEach(releaseKey);
    sequencePlayer?.interrupt();
  }

  speaker.onInterruption(stopAll);
  appLifecycle.subscribeToState((state) => {
    if (state === 'background') stopAll();
  });

  return {
    statusStore,
    async preloadSamples() {
      await getSampler().catch(handleFailure);
    },
    pressKey,
    releaseKey,
    playChord(midis) {
      chordMidis.forEach(releaseKey);
      chordMidis = midis;
      midis.forEach(pressKey);
    },
    playSequence(options) {
      sequencePlayer?.interrupt();
      sequencePlayer = createSequencePlayer(dependencies, options);
      startOutput().then(sequencePlayer.start, handleFailure);
      return sequencePlayer;
    },
    stopAll,
  };
}

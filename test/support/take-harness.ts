import { WaveFile } from 'wavefile';

import { synthesizeVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import type { Recording } from '../../src/core/model/recording';
import { createListening } from '../../src/live/listening/listening';
import { createRecorder, type TakeSource } from '../../src/live/takes/recorder';
import type { RecorderState } from '../../src/live/takes/recorder-state';
import { createTakeLibrary } from '../../src/live/takes/take-library';
import { createTonePlayer } from '../../src/live/tones/tone-player';
import type { Services } from '../../src/ports/services';
import { recordingsTable } from '../../src/storage/recordings';
import { openStorage } from '../../src/storage/storage';
import { createFakeDatabase } from '../stand-ins/fake-database';
import { createFakeFiles } from '../stand-ins/fake-files';
import { createFakeServices } from '../stand-ins/fake-services';

/** The real recorder and take library, without screens, over stand-ins or the given adapters. */
export async function launchTakeHarness<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const services = Object.assign(createFakeServices(), overrides);
  const storage = await openStorage(services.database);
  const listening = createListening({ services, storage });
  const takeLibrary = createTakeLibrary({ services, storage, listening });
  const tonePlayer = createTonePlayer({ services, storage });
  const recorder = createRecorder({ services, storage, listening, takeLibrary, tonePlayer });

  function waitForStatus(...statuses: RecorderState['status'][]) {
    return new Promise<RecorderState>((resolve) => {
      const checkState = (state: RecorderState) => {
        if (!statuses.includes(state.status)) return;
        unsubscribe();
        resolve(state);
      };
      const unsubscribe = recorder.store.subscribe(checkState);
      checkState(recorder.store.getState());
    });
  }

  async function startTake(source: TakeSource = { sourceTool: 'recorder' }) {
    recorder.start(source);
    await waitForStatus('recording', 'idle');
  }

  async function waitForOutcome() {
    return (await waitForStatus('idle')).outcome;
  }

  async function waitForTake() {
    const outcome = await waitForOutcome();
    if (!outcome?.take) throw new Error(`No take was saved; reason: ${outcome?.reason}`);
    return outcome.take;
  }

  function singSegments(segments: VoiceSegment[]) {
    const { sampleRate } = services.microphone;
    services.microphone.pushSamples(synthesizeVoice(segments, { sampleRate }));
  }

  /** Sings A3, and lets pending writes settle after each second. */
  async function singFor(durationSec: number) {
    const { sampleRate } = services.microphone;
    const second = synthesizeVoice([{ midi: 57, durationSec: 1 }], { sampleRate });
    for (let index = 0; index < durationSec; index++) {
      services.microphone.pushSamples(second);
      await new Promise(setImmediate);
    }
  }

  async function recordTake(
    segments: VoiceSegment[] = [{ midi: 57, durationSec: 1 }],
    source?: TakeSource,
  ) {
    await startTake(source);
    singSegments(segments);
    recorder.stop();
    return waitForTake();
  }

  async function loadTakeTable() {
    await takeLibrary.reconcileRows();
    return storage.loadTable(recordingsTable);
  }

  /** Decodes with a library that shares no code with the app. */
  async function decodeTake({ fileUri }: Recording) {
    const wav = new WaveFile(await services.files.read(fileUri));
    const { sampleRate, blockAlign } = wav.fmt as { sampleRate: number; blockAlign: number };
    const { chunkSize } = wav.data as { chunkSize: number };
    return { wav, sampleRate, durationSec: chunkSize / blockAlign / sampleRate };
  }

  return {
    services,
    storage,
    listening,
    takeLibrary,
    tonePlayer,
    recorder,
    startTake,
    singSegments,
    singFor,
    waitForOutcome,
    waitForTake,
    recordTake,
    decodeTake,
    loadTakeTable,
    /** Lets background saves and cleanup finish. Needs real timers. */
    waitForCleanup: () => new Promise(setImmediate),
    listTakes: async () => (await loadTakeTable()).getRows(),
    /** For long takes whose pitch line does not matter to the test. */
    disableTracker: () =>
      listening.overrideFrameStage(() => ({ pushSamples() {}, flushFrames() {} })),
  };
}

/** Kills the process behind `services` and returns stand-ins that hold what was durable. */
export function killProcess({
  files,
  database,
  generateId,
}: ReturnType<typeof createFakeServices>) {
  files.kill();
  return {
    files: createFakeFiles(files.disk),
    database: createFakeDatabase(database.takeSnapshot()),
    generateId,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageFullError } from '../../core/errors/storage-full-error';
import type { Recording, SourceTool } from '../../core/model/recording';
import { getTakeLimitSec } from '../../core/model/tier-limits';
import type { TakeMetadata } from '../../core/takes/take-paths';
import { recordingsTable } from '../../storage/recordings';
import type { Dependencies } from '../dependencies';
import type { Listening } from '../listening/listening';
import type { TonePlayer } from '../tones/tone-player';
import { createOwnSoundMask } from './own-sound-mask';
import { clearMarker, getMarkerPath } from './pending-marker';
import { IDLE_RECORDER_STATE, type RecorderState, type TakeEndReason } from './recorder-state';
import { captureTake } from './take-capture';
import type { TakeLibrary } from './take-library';
import { openTakeWriter, type TakeWriter } from './take-writer';

const DOUBLE_TAP_SEC = 0.5;

export interface TakeSource {
  sourceTool: SourceTool;
  trackId?: string | null;
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Does nothing unless the recorder is idle. A refusal is reported as an outcome. */
  start(source: TakeSource): void;
  /** Does nothing unless a take is starting or being recorded. */
  stop(reason?: 'stopped' | 'left'): void;
  /** Starts or stops a take for a button that does both, ignoring the second tap of a double tap. */
  toggle(source: TakeSource): void;
  /** Exact duration of the take under way, counted in samples. */
  getElapsedSec(): number;
  /**
   * Leaves the pitch line empty whenever `isAudible` holds, so that review does not score the app's
   * own sound. Applies until the returned function is called and the sound has decayed.
   */
  excludeOwnSound(isAudible: () => boolean): () => void;
  dismissOutcome(): void;
}

interface RecorderDependencies extends Dependencies {
  listening: Listening;
  takeLibrary: TakeLibrary;
  tonePlayer: TonePlayer;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { services, storage, listening, takeLibrary, tonePlayer } = dependencies;
  const store = createStore(() => IDLE_RECORDER_STATE);
  const ownSoundMask = createOwnSoundMask(storage, tonePlayer);
  let activeWriter: TakeWriter | null = null;
  let stopCapture: (() => void) | null = null;
  let endReason: TakeEndReason = 'stopped';
  let lastToggleSec = -Infinity;

  const getElapsedSec = (): number => activeWriter?.getDurationSec() ?? 0;

  function endTake(reason: TakeEndReason = 'stopped'): void {
    const { status } = store.getState();
    if (status === 'idle' || status === 'saving') return;
    endReason = reason;
    store.setState({ status: 'saving' });
    stopCapture?.();
  }

  function handleStorageError(error: unknown): void {
    endTake();
    endReason = error instanceof StorageFullError ? 'storage-full' : 'storage-error';
  }

  function publishProgress(): void {
    const { status, elapsedSec } = store.getState();
    const wholeSec = Math.floor(getElapsedSec());
    if (status === 'starting' || (status === 'recording' && wholeSec !== elapsedSec)) {
      store.setState({ status: 'recording', elapsedSec: wholeSec });
    }
  }

  function captureUntilEnd(writer: TakeWriter, limitSec: number): Promise<void> {
    ownSoundMask.resetDecay();
    const { isOwnSound } = ownSoundMask;
    return new Promise((resolve) => {
      const options = { limitSec, isOwnSound, onProgress: publishProgress, onEnd: endTake };
      const releaseCapture = captureTake(listening, writer, options);
      stopCapture = () => {
        releaseCapture();
        resolve();
      };
      // A store listener may have ended the take while `captureTake` was running.
      if (store.getState().status === 'saving') stopCapture();
    });
  }

  async function recordTake(metadata: TakeMetadata, limitSec: number): Promise<Recording | null> {
    takeLibrary.excludeFromRecovery(metadata.id);
    const table = await storage.loadTable(recordingsTable);
    activeWriter = await openTakeWriter(services.files, metadata, handleStorageError);
    if (store.getState().status === 'starting') await captureUntilEnd(activeWriter, limitSec);
    const take = await activeWriter.finishTake();
    if (take !== null) table.putRow(take);
    return take;
  }

  async function runTake({ sourceTool, trackId = null }: TakeSource): Promise<void> {
    const id = services.generateId();
    const metadata = { id, startDate: services.clock.getDate(), sourceTool, trackId };
    const limitSec = getTakeLimitSec(storage.settings.get().isPremium);
    store.setState({ ...IDLE_RECORDER_STATE, status: 'starting', takeId: id, limitSec });

    const allowUnload = services.appLifecycle.preventUnload();
    const take = await recordTake(metadata, limitSec).catch(handleStorageError);
    allowUnload();

    const needsRecovery = take === undefined && activeWriter !== null;
    if (!needsRecovery) void clearMarker(dependencies, getMarkerPath(id));
    activeWriter = null;
    stopCapture = null;
    store.setState({ ...IDLE_RECORDER_STATE, outcome: { reason: endReason, take: take ?? null } });
  }

  function startRecording(source: TakeSource): void {
    if (store.getState().status === 'idle') void runTake(source);
  }

  return {
    store,
    start: startRecording,
    stop: endTake,
    toggle(source) {
      const nowSec = services.clock.getDate().getTime() / 1000;
      const sinceToggleSec = Math.max(Math.abs(nowSec - lastToggleSec), getElapsedSec());
      if (sinceToggleSec < DOUBLE_TAP_SEC) return;
      lastToggleSec = nowSec;
      if (store.getState().status === 'idle') startRecording(source);
      else endTake();
    },
    getElapsedSec,
    excludeOwnSound: ownSoundMask.addSource,
    dismissOutcome: () => store.setState({ outcome: null }),
  };
}

import type { Recording } from '../../core/model/recording';
import type { CaptureEndReason } from '../listening/shared-capture';

export type TakeEndReason =
  CaptureEndReason | 'stopped' | 'left' | 'limit' | 'storage-full' | 'storage-error';

export interface TakeOutcome {
  reason: TakeEndReason;
  /** Null if nothing was recorded. */
  take: Recording | null;
}

export interface RecorderState {
  status: 'idle' | 'starting' | 'recording' | 'saving';
  /** Id of the take under way; null when idle. */
  takeId: string | null;
  /** Whole seconds, so that subscribers render once a second. */
  elapsedSec: number;
  /** Fixed when the take starts. */
  limitSec: number;
  /** How the last take ended, until it is dismissed or the next one starts. */
  outcome: TakeOutcome | null;
}

export const IDLE_RECORDER_STATE: RecorderState = {
  status: 'idle',
  takeId: null,
  elapsedSec: 0,
  limitSec: 0,
  outcome: null,
};

import type { TimeRange } from '../../core/playback/time-range';

export interface PlaybackState {
  /** The loaded file, relative to app storage. */
  path: string | null;
  status: 'idle' | 'loading' | 'paused' | 'playing' | 'failed';
  durationSec: number;
  loop: TimeRange | null;
  rate: number;
}

export const IDLE_PLAYBACK_STATE: PlaybackState = {
  path: null,
  status: 'idle',
  durationSec: 0,
  loop: null,
  rate: 1,
};

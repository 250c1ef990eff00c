import type { Track } from '../../../core/tracks/track';

export interface TrackProps {
  track: Track;
  /** Stable between renders. */
  onUpdateTrack: (changes: Partial<Track>) => void;
}

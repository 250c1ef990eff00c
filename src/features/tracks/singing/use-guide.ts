import { useMemo } from 'react';

import { convertHzToMidi, convertMidiToHz, STANDARD_A4_HZ } from '../../../core/music/tuning';
import type { Pitch } from '../../../core/pitch/pitch-frame';
import {
  createGuideJudge,
  type GuideJudge,
  type GuideOffset,
} from '../../../core/tracks/guide-judge';
import type { GuideNote } from '../../../core/tracks/guide-note';
import { locateInTrack } from '../../../core/tracks/timeline';
import { useSettings } from '../../../live/storage/use-settings';
import type { TrackFollower } from '../../../live/tracks/track-follower';

export interface Guide {
  /** On the MIDI scale of the A4 setting, like the singer's pitch. */
  notes: readonly GuideNote[];
  follower: TrackFollower;
  judge: GuideJudge;
  comparePitch: (pitch: Pitch, timeSec: number) => GuideOffset | null;
}

/** Null if there are no notes to follow. */
export function useGuide(
  storedNotes: readonly GuideNote[] | undefined,
  follower: TrackFollower,
): Guide | null {
  const { a4Hz } = useSettings();
  return useMemo<Guide | null>(() => {
    if (!storedNotes?.length) return null;
    const notes = storedNotes.map((note) => ({
      ...note,
      midi: convertHzToMidi(convertMidiToHz(note.midi, STANDARD_A4_HZ), a4Hz),
    }));
    const judge = createGuideJudge(notes);
    return {
      notes,
      follower,
      judge,
      comparePitch(pitch, timeSec) {
        const point = locateInTrack(follower.store.getState().timeline, timeSec);
        return point && judge.comparePitch(point, pitch.centerMidi);
      },
    };
  }, [storedNotes, follower, a4Hz]);
}

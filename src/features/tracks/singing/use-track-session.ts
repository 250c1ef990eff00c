import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { Playback } from '../../../live/playback/playback';
import { useOutputDevice } from '../../../live/playback/use-output-device';
import { useRuntime } from '../../../live/runtime-context';
import { recordAlignments } from '../../../live/tracks/take-alignment';
import { createTrackFollower, type TrackFollower } from '../../../live/tracks/track-follower';
import type { OutputDevice } from '../../../ports/audio-route';
import { useVoiceSession, type VoiceSession } from '../../../widgets/voice-tool/use-voice-session';

interface TrackSession {
  session: VoiceSession;
  follower: TrackFollower;
  /** Null until the system has reported it. */
  output: OutputDevice | null;
}

/** Connects the track's playback to the microphone, the recorder and the audio route. */
export function useTrackSession(playback: Playback): TrackSession {
  const runtime = useRuntime();
  const session = useVoiceSession({ onEnd: playback.pause });
  const { startListening } = session;
  const [follower] = useState(() => createTrackFollower(runtime, playback));
  const output = useOutputDevice(playback.pause);

  // After an interruption, Play also resumes listening.
  useEffect(
    () =>
      playback.store.subscribe(({ status }) => {
        if (status === 'playing') startListening();
      }),
    [playback, startListening],
  );

  useFocusEffect(follower.startFollowing);
  useFocusEffect(useCallback(() => recordAlignments(runtime, follower), [runtime, follower]));

  return { session, follower, output };
}

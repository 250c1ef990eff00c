import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { Progression } from '../../core/model/progression';
import { arrangeProgression, getChordIndexAtBeat } from '../../core/piano/arrangement';
import { getFirstBeat } from '../../core/sound/sequence';
import { pianoSetupDocument } from '../../storage/piano-setup';
import { useRuntime } from '../runtime-context';
import { useDocument } from '../storage/use-document';
import type { SequencePlayer } from './sequence-player';

export interface ProgressionPosition {
  /** Index of the chord that is heard now. */
  chordIndex: number;
  isCountIn: boolean;
  /** 1-based beat within the count-in or the chord. */
  beatNumber: number;
}

/** Plays `progression` with the stored piano setup for as long as it is not null. */
export function useProgressionPlayback(
  progression: Progression | null,
  onEnd: () => void,
): ProgressionPosition | null {
  const { piano, services } = useRuntime();
  const [setup] = useDocument(pianoSetupDocument);
  const [wholeBeat, setWholeBeat] = useState(-Infinity);
  const playerRef = useRef<SequencePlayer | null>(null);

  const settings = useMemo(
    () =>
      progression && {
        sequence: arrangeProgression(progression, setup),
        tempoBpm: progression.tempoBpm,
        isLooping: setup.isLooping,
      },
    [progression, setup],
  );

  const startPlayer = useEffectEvent(() => {
    const onProgress = (beat: number): void => setWholeBeat(Math.floor(beat));
    return settings && piano.playSequence({ ...settings, onProgress, onEnd });
  });

  // These changes restart the progression. All others apply while it plays.
  const restartKey =
    progression &&
    [progression.id, progression.keyRoot, progression.mode, settings?.sequence.lengthBeats].join();

  useEffect(() => {
    const player = startPlayer();
    playerRef.current = player;
    if (player === null) return undefined;
    const releaseWakeLock = services.wakeLock.acquireLock();
    return () => {
      player.stop();
      releaseWakeLock();
      setWholeBeat(-Infinity);
    };
  }, [restartKey, services]);

  useEffect(() => {
    if (settings) playerRef.current?.updateSettings(settings);
  }, [settings]);

  if (progression === null || settings === null) return null;
  const firstBeat = getFirstBeat(settings.sequence);
  const beat = Math.max(wholeBeat, firstBeat);
  return {
    chordIndex: getChordIndexAtBeat(progression, beat),
    isCountIn: beat < 0,
    beatNumber: (beat < 0 ? beat - firstBeat : beat % progression.beatsPerChord) + 1,
  };
}

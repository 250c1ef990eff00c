import { useEffect, useState } from 'react';

import { createPitchlessStageFactory, startLeakProbe } from '../../../live/piano/leak-probe';
import { useRuntime } from '../../../live/runtime-context';
import type { AudioOutput } from '../../../ports/audio-route';
import type { VoiceSession } from '../../../widgets/voice-tool/use-voice-session';

export type PianoLeakStatus = 'unknown' | 'leak' | 'no-leak';

export interface PianoLeak {
  /** Null until the system has reported it. */
  output: AudioOutput | null;
  status: PianoLeakStatus;
  repeatProbe: () => void;
}

function getStatus(output: AudioOutput | null, probeStatus: PianoLeakStatus): PianoLeakStatus {
  if (output === 'headphones') return 'no-leak';
  return output === 'loudspeaker' ? 'leak' : probeStatus;
}

/**
 * Finds out whether the microphone hears the piano, and removes the pitch from every frame while
 * it does. An unknown output is probed at each start, with a note of `pitchClass`.
 */
export function usePianoLeak(
  { isListening, stopListening }: VoiceSession,
  pitchClass: number,
): PianoLeak {
  const runtime = useRuntime();
  const [output, setOutput] = useState<AudioOutput | null>(null);
  const [probeStatus, setProbeStatus] = useState<PianoLeakStatus>('unknown');
  const canProbe = isListening && output === 'unknown';
  if (!canProbe && probeStatus !== 'unknown') setProbeStatus('unknown');
  const status = getStatus(output, probeStatus);

  useEffect(() => {
    const listener = { onOutput: setOutput, onDisconnect: stopListening };
    return runtime.services.audioRoute.subscribeToOutput(listener);
  }, [runtime, stopListening]);

  useEffect(() => {
    if (!isListening || status === 'no-leak') return undefined;
    if (status === 'leak')
      return runtime.listening.overrideFrameStage(createPitchlessStageFactory());
    return startLeakProbe(runtime, {
      pitchClass,
      onResult: (hasLeak) => setProbeStatus(hasLeak ? 'leak' : 'no-leak'),
      onInterruption: stopListening,
    });
  }, [runtime, isListening, status, pitchClass, stopListening]);

  return { output, status, repeatProbe: () => setProbeStatus('unknown') };
}

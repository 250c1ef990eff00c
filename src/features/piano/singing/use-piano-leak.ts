import { useEffect, useState } from 'react';

import { createPitchlessStageFactory, startLeakProbe } from '../../../live/piano/leak-probe';
import { useOutputDevice } from '../../../live/playback/use-output-device';
import { useRuntime } from '../../../live/runtime-context';
import type { AudioOutput, OutputDevice } from '../../../ports/audio-route';
import type { VoiceSession } from '../../../widgets/voice-tool/use-voice-session';

export type PianoLeakStatus = 'unknown' | 'leak' | 'no-leak';

export interface PianoLeak {
  /** Null until the system has reported it. */
  output: AudioOutput | null;
  status: PianoLeakStatus;
  repeatProbe: () => void;
}

interface ProbeResult {
  device: OutputDevice | null;
  status: PianoLeakStatus;
}

function getStatus(device: OutputDevice | null, probeResult: ProbeResult | null): PianoLeakStatus {
  if (device?.kind === 'headphones') return 'no-leak';
  if (device?.kind === 'loudspeaker') return 'leak';
  return probeResult?.device === device ? probeResult.status : 'unknown';
}

/**
 * Finds out whether the microphone hears the piano, and removes the pitch from every frame while
 * it does. An unknown output is probed with a note of `pitchClass`, at each start and at each
 * change of device.
 */
export function usePianoLeak(
  { isListening, stopListening }: VoiceSession,
  pitchClass: number,
): PianoLeak {
  const runtime = useRuntime();
  const device = useOutputDevice(stopListening);
  const [probeResult, setProbeResult] = useState<ProbeResult | null>(null);
  if (!isListening && probeResult !== null) setProbeResult(null);
  const status = getStatus(device, probeResult);
  const mayLeak = isListening && status !== 'no-leak';

  // A take goes on after Stop, when frames have a pitch again and the last chord still rings.
  useEffect(
    () => (mayLeak ? runtime.recorder.excludeOwnSound(() => true) : undefined),
    [runtime, mayLeak],
  );

  useEffect(() => {
    if (!mayLeak) return undefined;
    if (status === 'leak')
      return runtime.listening.overrideFrameStage(createPitchlessStageFactory());
    return startLeakProbe(runtime, {
      pitchClass,
      onResult: (hasLeak) => setProbeResult({ device, status: hasLeak ? 'leak' : 'no-leak' }),
      onInterruption: stopListening,
    });
  }, [runtime, mayLeak, device, status, pitchClass, stopListening]);

  return { output: device?.kind ?? null, status, repeatProbe: () => setProbeResult(null) };
}

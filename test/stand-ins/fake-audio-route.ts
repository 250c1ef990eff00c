import type { AudioOutput, OutputListener } from '../../src/ports/audio-route';

export function createFakeAudioRoute() {
  const listeners = new Set<OutputListener>();
  let currentOutput: AudioOutput = 'headphones';
  return {
    subscribeToOutput(listener: OutputListener) {
      listeners.add(listener);
      listener.onOutput({ kind: currentOutput });
      return () => void listeners.delete(listener);
    },
    /** Each call is a change of device. A change to the loudspeaker also reports a disconnection. */
    setOutput(output: AudioOutput) {
      currentOutput = output;
      for (const listener of listeners) {
        if (output === 'loudspeaker') listener.onDisconnect();
        listener.onOutput({ kind: output });
      }
    },
  };
}

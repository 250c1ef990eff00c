// Fakes the native AudioContext under react-native-audio-api: buffer sources, gains and a renderer.
import './audio-api';
import type { createNativeBuffer } from './audio-api-buffer';

interface ParamEvent {
  timeSec: number;
  getValue(timeSec: number): number;
}

function createParam(initialValue: number) {
  let events: ParamEvent[] = [];
  const getValueAt = (timeSec: number) =>
    events.findLast((event) => event.timeSec <= timeSec)?.getValue(timeSec) ?? initialValue;
  const insertEvent = (event: ParamEvent) => {
    events = [...events, event].sort((first, second) => first.timeSec - second.timeSec);
  };
  return {
    value: initialValue,
    getValueAt,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime: (value: number, timeSec: number) =>
      insertEvent({ timeSec, getValue: () => value }),
    /** Like the native queue, fixes the start value at insertion. */
    setTargetAtTime(target: number, startSec: number, timeConstantSec: number) {
      const difference = getValueAt(startSec) - target;
      insertEvent({
        timeSec: startSec,
        getValue: (timeSec) =>
          target + difference * Math.exp((startSec - timeSec) / timeConstantSec),
      });
    },
    cancelScheduledValues(cancelSec: number) {
      events = events.filter((event) => event.timeSec < cancelSec);
    },
  };
}

const createGain = () => ({ gain: createParam(1), connect: () => undefined });

function createBufferSource(sampleRate: number) {
  const playbackRate = createParam(1);
  let samples: Float32Array = new Float32Array(0);
  let gainNode: ReturnType<typeof createGain>;
  let startSec = Infinity;
  let stopSec = Infinity;
  let readIndex = 0;
  return {
    playbackRate,
    detune: createParam(0),
    setBuffer(buffer: ReturnType<typeof createNativeBuffer>) {
      samples = buffer.getChannelData(0).slice();
    },
    connect(destination: typeof gainNode) {
      gainNode = destination;
    },
    start(whenSec: number, offsetSec: number) {
      startSec = whenSec;
      readIndex = offsetSec * sampleRate;
    },
    stop(whenSec: number) {
      stopSec = whenSec;
    },
    /** Like the native node, ignores the buffer's own sample rate. */
    renderSample(timeSec: number) {
      if (timeSec < startSec || timeSec >= stopSec) return 0;
      const sample = samples[Math.round(readIndex)] ?? 0;
      readIndex += playbackRate.getValueAt(timeSec);
      return sample * gainNode.gain.getValueAt(timeSec);
    },
  };
}

function createNativeContext(sampleRate: number) {
  const sources: ReturnType<typeof createBufferSource>[] = [];
  let frameIndex = 0;
  return {
    sampleRate,
    state: 'suspended',
    destination: {},
    get currentTime() {
      return frameIndex / sampleRate;
    },
    async resume() {
      this.state = 'running';
    },
    async suspend() {
      this.state = 'suspended';
    },
    createGain,
    createBufferSource() {
      const source = createBufferSource(sampleRate);
      sources.push(source);
      return source;
    },
    /** Advances the clock and returns the output. A suspended context does neither. */
    renderOutput(durationSec: number) {
      const frameCount = this.state === 'running' ? Math.round(durationSec * sampleRate) : 0;
      return Array.from({ length: frameCount }, () => {
        const timeSec = frameIndex++ / sampleRate;
        return sources.reduce((sum, source) => sum + source.renderSample(timeSec), 0);
      });
    },
  };
}

/** The contexts created during the current test. */
export const nativeContexts: ReturnType<typeof createNativeContext>[] = [];

beforeEach(() => {
  nativeContexts.length = 0;
});

Object.assign(globalThis, {
  createAudioContext(sampleRate: number) {
    const context = createNativeContext(sampleRate);
    nativeContexts.push(context);
    return context;
  },
});

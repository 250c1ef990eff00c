// Fakes the native AudioContext under react-native-audio-api: its nodes and a renderer.
import { clamp } from '../../src/core/math/numbers';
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

type SampleRenderer = (timeSec: number) => number;

function createNode(processSample: (input: number, timeSec: number) => number) {
  const inputs: SampleRenderer[] = [];
  const sumInputs = (timeSec: number) => inputs.reduce((sum, render) => sum + render(timeSec), 0);
  const renderSample = (timeSec: number) => processSample(sumInputs(timeSec), timeSec);
  return {
    inputs,
    renderSample,
    connect: (destination: { inputs: SampleRenderer[] }) => destination.inputs.push(renderSample),
  };
}

function createGain() {
  const gain = createParam(1);
  return { gain, ...createNode((input, timeSec) => input * gain.getValueAt(timeSec)) };
}

function createWaveShaper() {
  let curve: Float32Array = Float32Array.of(-1, 1);
  return {
    setCurve(nextCurve: Float32Array) {
      curve = nextCurve;
    },
    ...createNode((input) => {
      const position = ((curve.length - 1) * (clamp(input, -1, 1) + 1)) / 2;
      const [lower, upper] = [curve[Math.floor(position)], curve[Math.ceil(position)]];
      return lower + (upper - lower) * (position % 1);
    }),
  };
}

function createBufferSource(sampleRate: number) {
  const playbackRate = createParam(1);
  let samples: Float32Array = new Float32Array(0);
  let startSec = Infinity;
  let stopSec = Infinity;
  let readIndex = 0;
  return {
    playbackRate,
    detune: createParam(0),
    setBuffer(buffer: ReturnType<typeof createNativeBuffer>) {
      samples = buffer.getChannelData(0).slice();
    },
    start(whenSec: number, offsetSec: number) {
      startSec = whenSec;
      readIndex = offsetSec * sampleRate;
    },
    stop(whenSec: number) {
      stopSec = whenSec;
    },
    // Like the native node, ignores the buffer's own sample rate.
    ...createNode((_input, timeSec) => {
      if (timeSec < startSec || timeSec >= stopSec) return 0;
      const sample = samples[Math.round(readIndex)] ?? 0;
      readIndex += playbackRate.getValueAt(timeSec);
      return sample;
    }),
  };
}

function createNativeContext(sampleRate: number) {
  const destination = createNode((input) => input);
  let frameIndex = 0;
  return {
    sampleRate,
    state: 'suspended',
    destination,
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
    createWaveShaper,
    createBufferSource: () => createBufferSource(sampleRate),
    /** Advances the clock and returns the output. A suspended context does neither. */
    renderOutput(durationSec: number) {
      const frameCount = this.state === 'running' ? Math.round(durationSec * sampleRate) : 0;
      return Array.from({ length: frameCount }, () =>
        destination.renderSample(frameIndex++ / sampleRate),
      );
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

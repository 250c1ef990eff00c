// Fakes the browser objects under the microphone adapter. The real worklet source runs in it.
import { resolveObjectURL } from 'node:buffer';
import { runInNewContext } from 'node:vm';

const RENDER_QUANTUM_LENGTH = 128;

class FakePort extends EventTarget {
  isStarted = false;
  start() {
    this.isStarted = true;
  }
  postMessage(data: Float32Array) {
    if (this.isStarted) this.dispatchEvent(new MessageEvent('message', { data: data.slice() }));
  }
}

class FakeTrack extends EventTarget {
  readyState = 'live';
  stop() {
    this.readyState = 'ended';
  }
}

interface Processor {
  port: FakePort;
  process(inputs: Float32Array[][]): boolean;
}

/** Installs the fake globals and returns the state that tests read and set. */
export function installBrowserMicrophone() {
  const processorClasses = new Map<string, new () => Processor>();
  let connectedProcessor: Processor | null = null;

  const browser = {
    sampleRate: 48_000,
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    /** The name of the DOMException with which `getUserMedia` rejects. */
    errorName: null as string | null,
    constraints: null as unknown,
    track: null as FakeTrack | null,
    pushSamples(samples: Float32Array) {
      for (let offset = 0; offset < samples.length; offset += RENDER_QUANTUM_LENGTH) {
        connectedProcessor?.process([[samples.subarray(offset, offset + RENDER_QUANTUM_LENGTH)]]);
      }
    },
  };

  async function getUserMedia(constraints: unknown) {
    if (browser.permission === 'prompt') {
      browser.promptCount++;
      browser.permission = browser.promptAnswer;
    }
    const errorName = browser.permission === 'denied' ? 'NotAllowedError' : browser.errorName;
    if (errorName !== null) throw new DOMException('getUserMedia failed', errorName);
    const track = new FakeTrack();
    Object.assign(browser, { constraints, track });
    return { getAudioTracks: () => [track] };
  }

  async function addModule(url: string) {
    runInNewContext((await resolveObjectURL(url)?.text()) ?? '', {
      registerProcessor: processorClasses.set.bind(processorClasses),
      AudioWorkletProcessor: class {
        port = new FakePort();
      },
    });
  }

  class AudioWorkletNode {
    processor: Processor;
    port: FakePort;
    connect = jest.fn();
    constructor(_context: unknown, name: string) {
      const ProcessorClass = processorClasses.get(name);
      if (ProcessorClass === undefined) throw new Error(`Processor ${name} is not registered`);
      this.processor = new ProcessorClass();
      this.port = this.processor.port;
    }
  }

  class AudioContext extends EventTarget {
    sampleRate = browser.sampleRate;
    audioWorklet = { addModule };
    close = jest.fn();
    createMediaStreamSource = () => ({
      connect(node: AudioWorkletNode) {
        connectedProcessor = node.processor;
        return node;
      },
    });
  }

  const navigator = {
    mediaDevices: { getUserMedia },
    permissions: { query: async () => ({ state: browser.permission }) },
  };
  Object.defineProperty(globalThis, 'navigator', { value: navigator, configurable: true });
  Object.assign(globalThis, { AudioContext, AudioWorkletNode });
  return browser;
}

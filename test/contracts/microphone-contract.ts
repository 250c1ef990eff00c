import type {
  Capture,
  CaptureInterruption,
  Microphone,
  MicrophonePermission,
} from '../../src/ports/microphone';

/** Controls the fake hardware and operating system under an adapter. */
interface MicrophoneHarness {
  microphone: Microphone;
  setPermission(permission: MicrophonePermission, promptAnswer?: MicrophonePermission): void;
  getPromptCount(): number;
  setSampleRate(sampleRate: number): void;
  pushSamples(samples: Float32Array): void;
  isDeviceInUse(): boolean;
  beginCall(): void;
  endCall(): void;
  unplugDevice(): void;
}

/** A whole number of chunks for every adapter at 48 kHz. */
const RAMP = Float32Array.from({ length: 18_432 }, (_, index) => index / 18_432);

export function describeMicrophoneContract(createHarness: () => MicrophoneHarness) {
  describe('Microphone contract', () => {
    let harness: MicrophoneHarness;
    let chunks: Float32Array[];
    let interruptions: CaptureInterruption[];

    const tryOpenCapture = () =>
      harness.microphone.openCapture({
        onSamples: (samples) => chunks.push(samples),
        onInterruption: (reason) => interruptions.push(reason),
      });

    async function openCapture(): Promise<Capture> {
      const result = await tryOpenCapture();
      if (result.status === 'failed') throw new Error(`openCapture failed: ${result.failure}`);
      return result.capture;
    }

    const getDeliveredSamples = () => chunks.flatMap((chunk) => [...chunk]);

    beforeEach(() => {
      jest.useFakeTimers();
      harness = createHarness();
      chunks = [];
      interruptions = [];
    });

    afterEach(() => {
      harness.beginCall();
      jest.useRealTimers();
    });

    it.each(['granted', 'undetermined', 'denied'] as const)(
      'reports the permission as %s without prompting',
      async (permission) => {
        harness.setPermission(permission);
        expect(await harness.microphone.getPermission()).toBe(permission);
        expect(harness.getPromptCount()).toBe(0);
      },
    );

    it('prompts once and opens when the user allows access', async () => {
      harness.setPermission('undetermined', 'granted');
      await openCapture();
      expect(harness.getPromptCount()).toBe(1);
      expect(harness.isDeviceInUse()).toBe(true);
    });

    it('fails with permission-denied when the user refuses', async () => {
      harness.setPermission('undetermined', 'denied');
      expect(await tryOpenCapture()).toEqual({ status: 'failed', failure: 'permission-denied' });
    });

    it('fails with not-found when there is no input', async () => {
      harness.unplugDevice();
      expect(await tryOpenCapture()).toEqual({ status: 'failed', failure: 'not-found' });
    });

    it('fails with busy during a call', async () => {
      harness.beginCall();
      expect(await tryOpenCapture()).toEqual({ status: 'failed', failure: 'busy' });
    });

    it.each([44_100, 48_000])('reports the true rate of %i Hz', async (sampleRate) => {
      harness.setSampleRate(sampleRate);
      expect((await openCapture()).sampleRate).toBe(sampleRate);
    });

    it('delivers every sample unchanged and in order', async () => {
      await openCapture();
      harness.pushSamples(RAMP);
      expect(getDeliveredSamples()).toEqual([...RAMP]);
    });

    it('delivers chunks of at most 25 ms', async () => {
      const { sampleRate } = await openCapture();
      harness.pushSamples(RAMP);
      expect(chunks[0].length / sampleRate).toBeLessThanOrEqual(0.025);
    });

    it('releases the device on close', async () => {
      (await openCapture()).close();
      expect(harness.isDeviceInUse()).toBe(false);
    });

    it('calls no handler after close', async () => {
      (await openCapture()).close();
      harness.pushSamples(RAMP);
      harness.beginCall();
      await jest.advanceTimersByTimeAsync(5000);
      expect({ chunks, interruptions }).toEqual({ chunks: [], interruptions: [] });
    });

    it('leaves a new capture running when an old one is closed again', async () => {
      const firstCapture = await openCapture();
      firstCapture.close();
      await openCapture();
      firstCapture.close();
      await jest.advanceTimersByTimeAsync(0);
      harness.pushSamples(RAMP);
      expect(getDeliveredSamples()).toHaveLength(RAMP.length);
    });

    it('reports a call once and releases the device', async () => {
      await openCapture();
      harness.beginCall();
      await jest.advanceTimersByTimeAsync(5000);
      expect(interruptions).toEqual(['interrupted']);
      expect(harness.isDeviceInUse()).toBe(false);
    });

    it('opens again after a call', async () => {
      await openCapture();
      harness.beginCall();
      harness.endCall();
      await openCapture();
      harness.pushSamples(RAMP);
      expect(getDeliveredSamples()).toHaveLength(RAMP.length);
    });

    it('reports an unplugged input once and releases the device', async () => {
      await openCapture();
      harness.unplugDevice();
      await jest.advanceTimersByTimeAsync(5000);
      expect(interruptions).toEqual(['device-changed']);
      expect(harness.isDeviceInUse()).toBe(false);
    });
  });
}

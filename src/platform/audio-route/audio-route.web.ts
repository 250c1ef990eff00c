import type { AudioRoute } from '../../ports/audio-route';

/** A page sees all outputs only once it has the microphone, and no event reports that change. */
const POLL_INTERVAL_MS = 1000;

interface DeviceSummary {
  outputCount: number;
  /** Empty without microphone access. Includes inputs, since Android lists a headset only as one. */
  labels: string;
}

async function summarizeDevices(): Promise<DeviceSummary> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return {
    outputCount: devices.filter(({ kind }) => kind === 'audiooutput').length,
    labels: devices.map(({ label }) => label).join(''),
  };
}

/** A browser reports that its devices changed, but never what kind of device an output is. */
export function createAudioRoute(): AudioRoute {
  return {
    subscribeToOutput({ onOutput, onDisconnect }) {
      onOutput({ kind: 'unknown' });
      // An insecure page has no `mediaDevices`.
      if (!window.isSecureContext) return () => undefined;

      let latestSummary = summarizeDevices();
      function detectChange(): void {
        const previousSummary = latestSummary;
        latestSummary = summarizeDevices();
        void Promise.all([previousSummary, latestSummary]).then(([before, after]) => {
          if (after.outputCount < before.outputCount) onDisconnect();
          if (before.labels !== '' && after.labels !== before.labels) onOutput({ kind: 'unknown' });
        });
      }

      const timer = setInterval(detectChange, POLL_INTERVAL_MS);
      navigator.mediaDevices.addEventListener('devicechange', detectChange);
      return () => {
        clearInterval(timer);
        navigator.mediaDevices.removeEventListener('devicechange', detectChange);
      };
    },
  };
}

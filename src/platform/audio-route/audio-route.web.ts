import type { AudioRoute } from '../../ports/audio-route';

/** A page sees all outputs only once it has the microphone, and no event reports that change. */
const POLL_INTERVAL_MS = 1000;

async function countOutputs(): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'audiooutput').length;
}

/** A browser reports that an output was removed, but never what kind of device an output is. */
export function createAudioRoute(): AudioRoute {
  return {
    subscribeToOutput({ onOutput, onDisconnect }) {
      onOutput('unknown');
      // An insecure page has no `mediaDevices`.
      if (!window.isSecureContext) return () => undefined;

      let latestCount = countOutputs();
      function detectDisconnection(): void {
        const previousCount = latestCount;
        latestCount = countOutputs();
        void Promise.all([previousCount, latestCount]).then(([before, after]) => {
          if (after < before) onDisconnect();
        });
      }

      const timer = setInterval(detectDisconnection, POLL_INTERVAL_MS);
      navigator.mediaDevices.addEventListener('devicechange', detectDisconnection);
      return () => {
        clearInterval(timer);
        navigator.mediaDevices.removeEventListener('devicechange', detectDisconnection);
      };
    },
  };
}

import type { AudioRoute } from '../../ports/audio-route';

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
      function handleDeviceChange(): void {
        const previousCount = latestCount;
        latestCount = countOutputs();
        void Promise.all([previousCount, latestCount]).then(([before, after]) => {
          if (after < before) onDisconnect();
        });
      }

      navigator.mediaDevices.addEventListener('devicechange', handleDeviceChange);
      return () => navigator.mediaDevices.removeEventListener('devicechange', handleDeviceChange);
    },
  };
}

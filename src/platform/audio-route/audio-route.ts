import { AudioManager } from 'react-native-audio-api';

import type { AudioOutput, AudioRoute } from '../../ports/audio-route';

/** react-native-audio-api sends no route event on Android. */
const POLL_INTERVAL_MS = 250;

/** iOS port types, then Android categories. Android's type 22 is a USB headset, 23 a hearing aid. */
const HEADPHONE_CATEGORIES = [
  ...['Headphones'],
  ...['Wired Headset', 'Wired Headphones', 'Other (22)', 'Other (23)'],
];

/** Android's type 11 is a USB device, 26 and 27 are Bluetooth LE. */
const OTHER_EXTERNAL_CATEGORIES = [
  ...['BluetoothA2DPOutput', 'BluetoothLE', 'BluetoothHFP', 'USBAudio', 'AirPlay', 'CarAudio'],
  ...['Bluetooth A2DP', 'Other (11)', 'Other (26)', 'Other (27)'],
];

/** On iOS these are the outputs in use. Android plays through an external one if it has any. */
async function getExternalOutputs(): Promise<AudioOutput[]> {
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  return availableOutputs.flatMap(({ category }): AudioOutput[] => {
    if (HEADPHONE_CATEGORIES.includes(category)) return ['headphones'];
    return OTHER_EXTERNAL_CATEGORIES.includes(category) ? ['unknown'] : [];
  });
}

export function createAudioRoute(): AudioRoute {
  return {
    subscribeToOutput({ onOutput, onDisconnect }) {
      let previous: { output: AudioOutput; deviceCount: number } | null = null;
      let isSubscribed = true;

      async function pollOutputs(): Promise<void> {
        const outputs = await getExternalOutputs();
        if (!isSubscribed) return;
        const output = outputs.includes('unknown') ? 'unknown' : (outputs[0] ?? 'loudspeaker');
        if (previous && outputs.length < previous.deviceCount) onDisconnect();
        if (output !== previous?.output) onOutput(output);
        previous = { output, deviceCount: outputs.length };
      }

      const timer = setInterval(() => void pollOutputs(), POLL_INTERVAL_MS);
      void pollOutputs();
      return () => {
        isSubscribed = false;
        clearInterval(timer);
      };
    },
  };
}

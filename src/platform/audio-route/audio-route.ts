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

interface ExternalOutput {
  id: string;
  kind: AudioOutput;
}

/** On iOS these are the outputs in use. Android plays through an external one if it has any. */
async function getExternalOutputs(): Promise<ExternalOutput[]> {
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  return availableOutputs.flatMap(({ id, category }): ExternalOutput[] => {
    if (HEADPHONE_CATEGORIES.includes(category)) return [{ id, kind: 'headphones' }];
    return OTHER_EXTERNAL_CATEGORIES.includes(category) ? [{ id, kind: 'unknown' }] : [];
  });
}

export function createAudioRoute(): AudioRoute {
  return {
    subscribeToOutput({ onOutput, onDisconnect }) {
      let previousIds: string[] | null = null;
      let isSubscribed = true;

      async function pollOutputs(): Promise<void> {
        const outputs = await getExternalOutputs();
        if (!isSubscribed) return;
        const ids = outputs.map(({ id }) => id);
        const kinds = outputs.map(({ kind }) => kind);
        const kind = kinds.includes('unknown') ? 'unknown' : (kinds[0] ?? 'loudspeaker');
        if (previousIds && ids.length < previousIds.length) onDisconnect();
        if (ids.join() !== previousIds?.join()) onOutput({ kind });
        previousIds = ids;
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

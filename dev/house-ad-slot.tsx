import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import bannerImage from '../assets/house-banner.png';
import { createEmitter } from '../src/core/events/emitter';
import type { AdEvent, AdSlot } from '../src/ports/ad-slot';

function HouseBanner(): ReactNode {
  return (
    <Image
      source={bannerImage}
      accessible
      accessibilityLabel="Advertisement: Premium has longer takes, progress charts and no ads"
      style={{ width: 320, height: 50, maxWidth: '100%' }}
      resizeMode="contain"
    />
  );
}

/** Shows a bundled image. Like an ad network, it fails while the device is offline. */
export function createHouseAdSlot(): AdSlot {
  const events = createEmitter<AdEvent>();

  function reportNetworkState({ isConnected }: NetworkState): void {
    events.emit(isConnected ? 'loaded' : 'failed');
  }

  addNetworkStateListener(reportNetworkState);
  return {
    load: () => void getNetworkStateAsync().then(reportNetworkState, () => events.emit('failed')),
    subscribe: events.subscribe,
    BannerView: HouseBanner,
  };
}

import { Text } from 'react-native';

import { createEmitter } from '../../src/core/events/emitter';

export function createFakeAdSlot(loadResult: 'loaded' | 'failed') {
  const events = createEmitter();
  return {
    load: jest.fn(() => events.emit(loadResult)),
    subscribe: events.subscribe,
    emitEvent: events.emit,
    BannerView: () => <Text>Test banner</Text>,
  };
}

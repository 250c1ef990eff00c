type Callback = (event: unknown) => void;

const subscriptions = new Map<string, { eventName: string; callback: Callback }>();
let subscriptionCount = 0;

/** The native event registry of react-native-audio-api. */
export const nativeEventEmitter = {
  addAudioEventListener(eventName: string, callback: Callback) {
    const subscriptionId = String(++subscriptionCount);
    subscriptions.set(subscriptionId, { eventName, callback });
    return subscriptionId;
  },
  removeAudioEventListener(_eventName: string, subscriptionId: string) {
    subscriptions.delete(subscriptionId);
  },
  emitEvent(eventName: string, event: unknown) {
    for (const subscription of subscriptions.values()) {
      if (subscription.eventName === eventName) subscription.callback(event);
    }
  },
};

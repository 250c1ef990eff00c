import type { ComponentType } from 'react';

export type AdEvent = 'loaded' | 'failed';

export interface AdSlot {
  /** Requests an ad. The result arrives as an event, and a later event can replace it. */
  load(): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (event: AdEvent) => void): () => void;
  /** Mounted only while the latest event is `loaded`. */
  BannerView: ComponentType;
}

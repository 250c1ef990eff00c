import type { Store } from 'tinybase/store';

import type { SaveQueue } from './save-queue';
import type { StoreLoader } from './store-loader';

/** What tables and documents are built on. */
export interface StorageContext {
  launchStore: Store;
  loadStore: StoreLoader;
  saveQueue: SaveQueue;
}

import type { Services } from '../ports/services';
import type { Storage } from '../storage/storage';

/** What every long-lived controller is constructed from. */
export interface Dependencies {
  services: Services;
  storage: Storage;
}

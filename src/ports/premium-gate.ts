import type { Settings } from '../core/model/settings';

export interface PremiumStatus {
  productId: 'premium';
  owned: boolean;
}

export interface PurchaseResult extends PremiumStatus {
  /** With `owned: false`, distinguishes the user's cancellation from the store's refusal. */
  isCanceled?: boolean;
}

/** The app store. A call rejects on a store error, whose `message` is shown to the user. */
export interface PremiumGate {
  getStatus(): Promise<PremiumStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PremiumStatus>;
}

export interface SettingsStore {
  get(): Settings;
  update(changes: Partial<Settings>): void;
}

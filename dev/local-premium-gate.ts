import type { PremiumGate, PremiumStatus, SettingsStore } from '../src/ports/premium-gate';

/** A store that approves every purchase and keeps the result in Settings. */
export function createLocalPremiumGate(settings: SettingsStore): PremiumGate {
  async function getStatus(): Promise<PremiumStatus> {
    return { productId: 'premium', owned: settings.get().isPremium };
  }

  return {
    getStatus,
    restore: getStatus,
    purchase() {
      settings.update({ isPremium: true, lastReceiptCheck: new Date().toISOString() });
      return getStatus();
    },
  };
}

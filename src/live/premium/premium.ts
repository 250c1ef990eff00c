import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PremiumGate, PurchaseResult } from '../../ports/premium-gate';
import type { Dependencies } from '../dependencies';

const REQUEST_TIMEOUT_MS = 15_000;

export type PremiumRequest = 'purchase' | 'restore';

export type PremiumOutcome =
  | { type: 'purchased' | 'restored' | 'canceled' | 'refused' | 'not-owned' | 'timeout' }
  | { type: 'error'; message: string };

interface PremiumState {
  pendingRequest: PremiumRequest | null;
  outcome: PremiumOutcome | null;
}

/** Purchases. The status itself is cached in `settings.isPremium`. */
export interface Premium {
  /** False when the entry point passed no gate. */
  isAvailable: boolean;
  store: StoreApi<PremiumState>;
  sendRequest(request: PremiumRequest): Promise<void>;
  clearOutcome(): void;
}

function getOutcome(request: PremiumRequest, result: PurchaseResult): PremiumOutcome {
  if (request === 'restore') return { type: result.owned ? 'restored' : 'not-owned' };
  if (result.owned) return { type: 'purchased' };
  return { type: result.isCanceled ? 'canceled' : 'refused' };
}

export function createPremium({ services, storage }: Dependencies): Premium {
  const gate = services.createPremiumGate?.(storage.settings);
  const store = createStore<PremiumState>(() => ({ pendingRequest: null, outcome: null }));
  let hasUnlockedSinceLaunch = false;
  let latestRequestId = 0;

  function cacheStatus(isPremium: boolean): void {
    storage.settings.update({
      isPremium,
      lastReceiptCheck: services.clock.getDate().toISOString(),
    });
  }

  async function refreshStatus(availableGate: PremiumGate): Promise<void> {
    try {
      const { owned } = await availableGate.getStatus();
      // A slow response predates a purchase that finished in the meantime.
      if (!hasUnlockedSinceLaunch) cacheStatus(owned);
    } catch {
      // The cached status stays in force while the store is unreachable.
    }
  }

  async function sendRequest(request: PremiumRequest): Promise<void> {
    if (gate === undefined || store.getState().pendingRequest !== null) return;
    const requestId = ++latestRequestId;

    function reportOutcome(outcome: PremiumOutcome): void {
      if (requestId === latestRequestId) store.setState({ pendingRequest: null, outcome });
    }

    store.setState({ pendingRequest: request, outcome: null });
    // The request outlives its timeout, so a late success still unlocks Premium.
    const timeoutId = setTimeout(() => reportOutcome({ type: 'timeout' }), REQUEST_TIMEOUT_MS);
    try {
      const result = await gate[request]();
      if (result.owned) {
        hasUnlockedSinceLaunch = true;
        cacheStatus(true);
        // A success supersedes any retry that is still pending.
        latestRequestId = requestId;
      }
      reportOutcome(getOutcome(request, result));
    } catch (error) {
      reportOutcome({
        type: 'error',
        message: error instanceof Error ? error.message : String(error),
      });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  if (gate !== undefined) void refreshStatus(gate);

  return {
    isAvailable: gate !== undefined,
    store,
    sendRequest,
    clearOutcome: () => store.setState({ outcome: null }),
  };
}

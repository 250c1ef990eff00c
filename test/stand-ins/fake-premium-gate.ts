/** Approves every purchase. A test replaces a method to make the store refuse, fail or hang. */
export function createFakePremiumGate({ owned = false } = {}) {
  const gate = {
    owned,
    getStatus: async () => ({ productId: 'premium' as const, owned: gate.owned }),
    restore: async () => ({ productId: 'premium' as const, owned: gate.owned }),
    async purchase() {
      gate.owned = true;
      return { productId: 'premium' as const, owned: true };
    },
  };
  return gate;
}

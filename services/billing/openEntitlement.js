import { ENTITLEMENT_GRACE_MS } from "../../constants/limits.js";
import { FREE } from "./createSandboxBilling.js";

const CACHE_KEY = "entitlement";

/** What the user has paid for, cached so that it holds offline for a week. */
export async function openEntitlement({ billing, preferences, clock }) {
  let cached = JSON.parse(await preferences.getItem(CACHE_KEY));

  function current() {
    const now = clock.now();
    const isPremium =
      cached?.tier === "premium" &&
      now < cached.expiresAt &&
      now - cached.lastCheckedAt < ENTITLEMENT_GRACE_MS;
    return isPremium ? cached : FREE;
  }

  async function remember(entitlement) {
    cached = { ...entitlement, lastCheckedAt: clock.now() };
    await preferences.setItem(CACHE_KEY, JSON.stringify(cached));
    return current();
  }

  return {
    current,
    modelTier: () => (current().tier === "premium" ? "advanced" : "standard"),

    /** An unreachable store leaves the cache to age. With no purchase there is nothing to verify. */
    refresh: async () => (cached ? billing.getEntitlement().then(remember, current) : FREE),

    async purchase(planId) {
      const bought = await billing.purchase(planId);
      return bought && remember(bought);
    },
    restore: async () => remember(await billing.restore()),
    async forget() {
      cached = null;
      await preferences.removeItem(CACHE_KEY);
    }
  };
}

import { TAG_BACKOFF_MS } from "../../constants/limits.js";

const [FIRST_PAUSE_MS, LONGEST_PAUSE_MS] = TAG_BACKOFF_MS;
const SHORTEST_PAUSE_MS = 1000;

/** Whether the backend is failing, and when one waiting job may next probe it. */
export function createServerHealth(clock) {
  const health = {
    failingSince: null,
    probeAt: 0,

    noteSuccess() {
      health.failingSince = null;
      health.probeAt = 0;
    },

    /** Pauses grow with the outage, unless the server said how long to wait. */
    noteFailure(waitMs) {
      const now = clock.now();
      health.failingSince ??= now;
      const pauseMs = waitMs ?? Math.max(FIRST_PAUSE_MS, now - health.failingSince);
      health.probeAt = now + Math.min(LONGEST_PAUSE_MS, Math.max(SHORTEST_PAUSE_MS, pauseMs));
    },

    probeNow() {
      health.probeAt = 0;
    }
  };
  return health;
}

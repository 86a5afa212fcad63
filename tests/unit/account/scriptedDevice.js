import { setImmediate as nextTurn } from "node:timers/promises";
import { openNodeDevice } from "../../support/nodeDevice.js";

/** Lets everything finish that needs no timer and no file. */
export async function settle() {
  for (let turn = 0; turn < 5; turn++) await nextTurn();
}

function createClock() {
  const timers = new Set();
  let time = Date.parse("2030-01-01T00:00:00Z");
  return {
    timers,
    now: () => time,
    jump: (ms) => (time += ms),
    setTimeout(callback, delay) {
      const timer = { at: time + delay, callback };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    async advance(ms) {
      const end = time + ms;
      for (;;) {
        await settle();
        const [timer] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        time = timer?.at ?? end;
        if (!timer) return;
        timers.delete(timer);
        timer.callback();
      }
    }
  };
}

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    listeners,
    isOnline: async () => isOnline,
    onChange: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
    set(value) {
      isOnline = value;
      [...listeners].forEach((listener) => listener());
      return settle();
    }
  };
}

export const status = (code, headers) => () => Response.json({}, { status: code, headers });
export const unreachable = () => Promise.reject(new TypeError("fetch failed"));
export const hang = () => new Promise(() => {});

/** Accounts as the API keeps them. `answers[path]` replaces the answer of one call. */
function createBackend() {
  const installIds = new Set();
  const tokens = new Map();
  const calls = [];
  const ownerOf = ({ headers }) => tokens.get(headers.Authorization.replace("Bearer ", ""));
  const answers = {
    "/auth/anonymous"({ body }) {
      const { installId } = JSON.parse(body);
      const token = `token-${calls.length}`;
      installIds.add(installId);
      tokens.set(token, installId);
      return Response.json({ token });
    },
    "/account": (init) => (installIds.delete(ownerOf(init)), new Response(null, { status: 204 })),
    "/tag": status(200)
  };

  async function fetch(url, init) {
    const path = url.replace("http://backend.test", "");
    calls.push({ path, ...init });
    const isAllowed = path === "/auth/anonymous" || installIds.has(ownerOf(init));
    return isAllowed ? answers[path](init) : status(401)();
  }

  const callsTo = (path) => calls.filter((call) => call.path === path);
  return { fetch, answers, installIds, tokens, calls, callsTo };
}

/** A device whose clock, connection and backend the test controls. */
export async function openScriptedDevice(t, beforeClose = () => {}) {
  const [clock, network, backend] = [createClock(), createNetwork(), createBackend()];
  const backendUrl = "http://backend.test/";
  const device = await openNodeDevice({ clock, network, fetch: backend.fetch, backendUrl });
  t.after(async () => {
    await beforeClose();
    await device.close();
  });
  return { device, clock, network, backend };
}

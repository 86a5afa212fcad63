import { AppState } from "react-native";

const WORK_BETWEEN_PAUSES_MS = 30;
let lastPause = 0;

/**
 * Awaited inside long synchronous work, so that the interface gets a turn now and then. Android
 * stops timers in the background, where there is no interface to wait for anyway.
 */
export default async function pace() {
  const isDue = Math.abs(Date.now() - lastPause) >= WORK_BETWEEN_PAUSES_MS;
  if (!isDue || AppState.currentState !== "active") return;
  let leaving;
  await new Promise((resolve) => {
    setTimeout(resolve, 0);
    leaving = AppState.addEventListener("change", resolve);
  });
  leaving.remove();
  lastPause = Date.now();
}

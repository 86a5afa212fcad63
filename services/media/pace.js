const WORK_BETWEEN_PAUSES_MS = 30;

/** Returns `pace()`, to await inside a long loop so that the interface gets a turn now and then. */
export default function createPace() {
  let since = Date.now();
  return async function pace() {
    if (Date.now() - since < WORK_BETWEEN_PAUSES_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    since = Date.now();
  };
}

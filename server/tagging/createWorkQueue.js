/** Runs `concurrency` jobs at once and lets `length` more wait, first come first served. */
export function createWorkQueue({ concurrency, length }) {
  const waiting = new Set();
  let running = 0;

  function waitForPlace(signal) {
    return new Promise((resolve, reject) => {
      const leave = () => {
        waiting.delete(takePlace);
        reject(signal.reason);
      };
      const takePlace = () => {
        waiting.delete(takePlace);
        signal.removeEventListener("abort", leave);
        resolve();
      };
      waiting.add(takePlace);
      signal.addEventListener("abort", leave, { once: true });
    });
  }

  function passPlaceOn() {
    const [next] = waiting;
    if (next) next();
    else running--;
  }

  return {
    isFull: () => waiting.size >= length,
    load: () => ({ running, waiting: waiting.size }),

    /** An abort frees a waiting job at once. A running job keeps its place until it has stopped. */
    async run(work, signal) {
      signal.throwIfAborted();
      if (running < concurrency) running++;
      else await waitForPlace(signal);
      try {
        return await work();
      } finally {
        passPlaceOn();
      }
    }
  };
}

/**
 * Runs `work(signal)`, and rejects as soon as `ms` have passed or the caller's `signal` aborts.
 * The timer is the device's, because Hermes has neither AbortSignal.timeout nor AbortSignal.any.
 */
export async function withDeadline({ clock, ms, signal }, work) {
  const controller = new AbortController();
  let abort;
  const aborted = new Promise((_, reject) => {
    abort = () => {
      reject(new Error("The request was cancelled or took too long"));
      controller.abort();
    };
  });
  const timer = clock.setTimeout(abort, ms);
  signal?.addEventListener("abort", abort);
  if (signal?.aborted) abort();
  try {
    return await Promise.race([aborted, work(controller.signal)]);
  } finally {
    clock.clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

import { Worker } from "node:worker_threads";

/** In a worker: answers calls to `methods[name](argument, signal)`. */
export function answerCalls(port, methods) {
  const running = new Map();
  port.on("message", async ({ id, method, argument }) => {
    if (!method) return running.get(id)?.abort();
    running.set(id, new AbortController());
    try {
      port.postMessage({ id, result: await methods[method](argument, running.get(id).signal) });
    } catch ({ message, code, name, stack }) {
      port.postMessage({ id, failure: { message, code, name, stack } });
    } finally {
      running.delete(id);
    }
  });
}

/** Calls into a worker thread, which starts at the first call and again after a crash. */
export function createWorkerCaller(url, workerData) {
  const pending = new Map();
  let worker;
  let nextId = 0;

  function start() {
    // Flags such as --test or --input-type belong to the main script.
    const thread = new Worker(url, { workerData, execArgv: [] });
    let cause;
    thread.on("message", ({ id, result, failure }) => {
      if (failure) pending.get(id).reject(Object.assign(new Error(), failure));
      else pending.get(id).resolve(result);
    });
    thread.on("error", (error) => (cause = error));
    thread.on("exit", () => {
      worker = null;
      for (const { reject } of pending.values()) reject(cause ?? new Error("The tagger stopped."));
    });
    return thread;
  }

  return {
    /** An aborted call settles only when the worker has left it, so its core is really free. */
    async call(method, argument, signal) {
      signal?.throwIfAborted();
      worker ??= start();
      const id = nextId++;
      const abort = () => worker?.postMessage({ id });
      signal?.addEventListener("abort", abort);
      try {
        return await new Promise((resolve, reject) => {
          pending.set(id, { resolve, reject });
          worker.postMessage({ id, method, argument });
        });
      } finally {
        pending.delete(id);
        signal?.removeEventListener("abort", abort);
      }
    },
    stop: () => worker?.terminate()
  };
}

import { Worker } from "node:worker_threads";

/** In a worker: answers calls to `methods[name](argument, signal)`, one at a time, in order. */
export function answerCalls(port, methods) {
  const unanswered = new Map();
  let last = Promise.resolve();

  async function answer({ id, method, argument }) {
    const { signal } = unanswered.get(id);
    try {
      signal.throwIfAborted();
      port.postMessage({ id, result: await methods[method](argument, signal) });
    } catch ({ message, code, name, stack }) {
      port.postMessage({ id, failure: { message, code, name, stack } });
    }
    unanswered.delete(id);
  }

  port.on("message", (call) => {
    if (!call.method) return unanswered.get(call.id)?.abort();
    unanswered.set(call.id, new AbortController());
    last = last.then(() => answer(call));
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

import createDatabase from "../services/library/createDatabase.js";
import Refusal from "../services/Refusal.js";

const WORKER_URL = "/databaseWorker.js?sqlite3.dir=/sqlite";
const LOCK_NAME = "library";
/** A reload frees the lock well within this, so it never looks like another tab. */
const OTHER_TAB_NOTICE_MS = 700;

/** Resolves once this tab has the library to itself, which it then keeps until it closes. */
function takeLock(onWaitingForOtherTab) {
  return new Promise((resolve, reject) => {
    const giveUp = new AbortController();
    const notice = setTimeout(
      onWaitingForOtherTab ?? (() => giveUp.abort(new Refusal("openInAnotherTab"))),
      OTHER_TAB_NOTICE_MS
    );
    const hold = () => {
      clearTimeout(notice);
      return new Promise((release) => resolve(release));
    };
    navigator.locks.request(LOCK_NAME, { signal: giveUp.signal }, hold).catch(reject);
  });
}

/** The database takes turns, so there is only ever one question out. */
function connectTo(worker) {
  let waiting;
  let failure;
  worker.onmessage = ({ data }) =>
    data.error ? waiting.reject(new Error(data.error)) : waiting.resolve(data.result);
  worker.onerror = (event) => {
    failure = new Error(event.message ?? "The database worker could not be loaded");
    waiting?.reject(failure);
  };
  return (action, sql, params) =>
    new Promise((resolve, reject) => {
      if (failure) throw failure;
      waiting = { resolve, reject };
      worker.postMessage({ action, sql, params });
    });
}

export default async function openDatabase({ onWaitingForOtherTab }) {
  // Both are missing on a page that is neither https nor localhost.
  if (!navigator.locks || !navigator.storage?.getDirectory) throw new Refusal("storageUnavailable");

  // public/index.html starts the first one.
  const worker = globalThis.earlyDatabaseWorker ?? new Worker(WORKER_URL);
  delete globalThis.earlyDatabaseWorker;
  const ask = connectTo(worker);
  let releaseLock;
  function close() {
    worker.terminate();
    releaseLock?.();
  }

  try {
    releaseLock = await takeLock(onWaitingForOtherTab);
    await ask("open");
  } catch (cause) {
    close();
    throw cause instanceof Refusal ? cause : new Refusal("storageUnavailable", {}, { cause });
  }
  return createDatabase({
    all: (sql, params) => ask("all", sql, params),
    run: (sql, params) => ask("run", sql, params),
    exec: (sql) => ask("exec", sql),
    close
  });
}

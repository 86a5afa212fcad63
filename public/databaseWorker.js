// SQLite on the browser's private file system, which only a worker can use synchronously.
// The page holds the lock that makes this the only such worker: see platform/database.web.js.
/* global sqlite3InitModule */

const POOL_FOLDER = "database";
const MAX_KEPT_STATEMENTS = 200;
const BUSY_FILE_RETRIES = 100;
const BUSY_FILE_WAIT_MS = 50;

// The pool reports a full disk to SQLite as any other I/O error, and logs the real one.
let lastStorageError;
self.sqlite3ApiConfig = {
  warn() {},
  error: (...parts) => (lastStorageError = parts.find((part) => part instanceof Error))
};

const poolFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, { create: true });

const { getFileHandle } = FileSystemDirectoryHandle.prototype;
Object.assign(FileSystemDirectoryHandle.prototype, {
  // A pool that fails to start, for any reason, would delete its folder and the library with it.
  async removeEntry() {},

  // The pool probes the browser with a new file at each start, which fails once storage is full,
  // just when the library must open so that items can be deleted. It gets one lasting file.
  async getFileHandle(name, options) {
    if (!name.startsWith(".opfs-sahpool-sync-check"))
      return getFileHandle.call(this, name, options);
    return getFileHandle.call(await poolFolder(), "probe", options);
  }
});

importScripts("sqlite/sqlite3.js");

async function* filesUnder(folder) {
  for await (const entry of folder.values()) {
    if (entry.kind === "file") yield entry;
    else yield* filesUnder(entry);
  }
}

/** After a reload, the last page's worker can keep its files a moment longer than the lock. */
async function waitForFiles() {
  const pool = await poolFolder();
  for (let retries = BUSY_FILE_RETRIES; ; retries--) {
    try {
      for await (const file of filesUnder(pool)) (await file.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      if (error.name !== "NoModificationAllowedError" || retries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, BUSY_FILE_WAIT_MS));
    }
  }
}

/**
 * The pool always claims that someone holds the write lock. SQLite then takes the journal of a
 * killed page for a live one and never rolls it back, which corrupts the database.
 */
function allowRollbackAfterCrash({ capi, wasm }, db) {
  const scope = wasm.scopedAllocPush();
  const file = wasm.scopedAllocPtr();
  capi.sqlite3_file_control(db.pointer, "main", capi.SQLITE_FCNTL_FILE_POINTER, file);
  const methods = new capi.sqlite3_io_methods(new capi.sqlite3_file(wasm.peekPtr(file)).$pMethods);
  wasm.scopedAllocPop(scope);
  methods.installMethod("xCheckReservedLock", (_file, isLocked) => {
    wasm.poke32(isLocked, 0);
    return capi.SQLITE_OK;
  });
}

// Compiled while the page waits for the lock.
const loading = sqlite3InitModule();
const statements = new Map();
let db;

function withStatement(sql, params, work) {
  if (!statements.has(sql)) {
    if (statements.size >= MAX_KEPT_STATEMENTS) {
      statements.forEach((statement) => statement.finalize());
      statements.clear();
    }
    statements.set(sql, db.prepare(sql));
  }
  const statement = statements.get(sql);
  try {
    if (params.length > 0) statement.bind(params);
    const result = work(statement);
    statement.reset(true);
    return result;
  } catch (error) {
    statements.delete(sql);
    statement.finalize();
    throw error;
  }
}

const actions = {
  async open() {
    const [sqlite] = await Promise.all([loading, waitForFiles()]);
    const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_FOLDER, initialCapacity: 3 });
    db = new pool.OpfsSAHPoolDb("/library.db");
    allowRollbackAfterCrash(sqlite, db);
    db.exec("PRAGMA locking_mode = EXCLUSIVE");
  },

  all: (sql, params) =>
    withStatement(sql, params, (statement) => {
      const rows = [];
      let columns;
      while (statement.step()) {
        columns ??= statement.getColumnNames();
        const row = {};
        columns.forEach((column, index) => (row[column] = statement.get(index)));
        rows.push(row);
      }
      return rows;
    }),

  run: (sql, params) =>
    withStatement(sql, params, (statement) => {
      while (statement.step());
      return { changes: db.changes() };
    }),

  exec: (sql) => void db.exec(sql)
};

self.onmessage = async ({ data: { action, sql, params } }) => {
  lastStorageError = undefined;
  try {
    self.postMessage({ result: await actions[action](sql, params) });
  } catch (error) {
    self.postMessage({ error: [error, lastStorageError].filter(Boolean).join("; ") });
  }
};

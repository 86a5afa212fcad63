import { rebuildSearchIndex } from "../search/searchIndex.js";
import { isDatabaseDamage } from "./failures.js";
import { IN_LIST } from "./sql.js";

export const TEMPORARY_FOLDER = "tmp";
const FOLDERS = ["media", "thumbs", TEMPORARY_FOLDER];

export const originalPath = (name, extension) => `media/${name}.${extension}`;
export const thumbnailPath = (name) => `thumbs/${name}.jpg`;

export const markLoose = (tx, paths) =>
  tx.run("INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?)", [
    JSON.stringify(paths)
  ]);

export const unmarkLoose = (tx, paths) =>
  tx.run(`DELETE FROM looseFiles WHERE path ${IN_LIST}`, [JSON.stringify(paths)]);

/**
 * Keeps the files and the database in step, whenever the process is killed.
 *
 * Every file belongs either to an item or to the looseFiles table, and moves between the two in
 * the transaction that adds or deletes the item. Loose files are removed at once, or at the next
 * launch. So launching never scans a folder, and no file is removed merely for being unknown.
 */
export default function createStorage({ db, files, uuid }) {
  const launchFolder = `${TEMPORARY_FOLDER}/${uuid()}`;
  const writes = new Set();
  const exportFolders = [];
  let erasing = Promise.resolve();
  let erasures = 0;

  /** A transaction that survives a damaged search index, which the tables can rebuild. */
  async function change(work) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (!isDatabaseDamage(error)) throw error;
      await rebuildSearchIndex(db);
      return db.transaction(work);
    }
  }

  /** Runs work that writes files, never at the same time as `erase`. Must not be nested. */
  function writing(work) {
    const write = erasing.then(work);
    const forget = () => writes.delete(write);
    writes.add(write);
    write.then(forget, forget);
    return write;
  }

  /** Removes those of these files that are loose. One that will not go is left for a later try. */
  async function removeLoose(paths) {
    const loose = await db.all(`SELECT path FROM looseFiles WHERE path ${IN_LIST}`, [
      JSON.stringify(paths)
    ]);
    const removed = [];
    for (const { path } of loose) {
      await files.remove(path).then(
        () => removed.push(path),
        () => {}
      );
    }
    if (removed.length > 0) await unmarkLoose(db, removed);
  }

  /** Returns a function that says whether everything has been erased since this call. */
  function watchErasure() {
    const before = erasures;
    return () => erasures !== before;
  }

  return {
    change,
    writing,
    removeLoose,
    watchErasure,

    /** A path that lasts no longer than this launch. */
    temporaryPath: (name) => `${launchFolder}/${name}`,

    /** Notes a finished export's folder. It holds every item, so any deletion removes it. */
    keepExport: (folder) => exportFolders.push(folder),

    async removeExports() {
      for (const folder of exportFolders.splice(0)) await files.remove(folder);
    },

    /**
     * Runs `write()`, which creates `paths`, and then `commit(tx, written)`, which calls
     * `unmarkLoose` on those that it gave to an item. The rest are removed.
     */
    async addFiles({ paths, write, beforeCommit, commit }) {
      const wasErased = watchErasure();
      try {
        const written = await writing(() => markLoose(db, paths).then(write));
        await beforeCommit?.();
        return await change((tx) => {
          if (wasErased()) throw new Error("The library was erased during the save");
          return commit(tx, written);
        });
      } finally {
        await removeLoose(paths).catch(() => {});
      }
    },

    /** Removes what earlier launches left. Call it before anything is saved. */
    async sweep() {
      const loose = await db.all("SELECT path FROM looseFiles");
      if (loose.length > 0) await removeLoose(loose.map(({ path }) => path));
      for (const name of await files.list(TEMPORARY_FOLDER)) {
        const path = `${TEMPORARY_FOLDER}/${name}`;
        if (path !== launchFolder) await files.remove(path);
      }
    },

    /** Runs `clearTables(removeFolders)` once writes have ended, and holds new ones back. */
    erase(clearTables) {
      erasures += 1;
      const removeFolders = async () => {
        for (const folder of FOLDERS) await files.remove(folder);
      };
      const done = Promise.allSettled([erasing, ...writes]).then(() => clearTables(removeFolders));
      erasing = done.catch(() => {});
      return done;
    }
  };
}

import { clearSearchIndex, unindexItem } from "../search/searchIndex.js";
import { fillCovers } from "./collections.js";
import { markLoose } from "./createStorage.js";
import { isDiskFull } from "./failures.js";
import { getItems, pathsOf } from "./items.js";
import { noteScrub, scrub, scrubIfQuick } from "./scrub.js";
import { IN_LIST } from "./sql.js";

const CLEAR_TABLES = `
  INSERT OR IGNORE INTO looseFiles
    SELECT localPath FROM items WHERE localPath IS NOT NULL
    UNION ALL SELECT thumbPath FROM items WHERE thumbPath IS NOT NULL;
  DELETE FROM collectionItems;
  DELETE FROM collections;
  DELETE FROM tags;
  DELETE FROM removedTags;
  DELETE FROM tagJobs;
  DELETE FROM items;
  DELETE FROM chores;
  DELETE FROM recentSearches;
`;

export default function createRemover({ device, events, storage }) {
  const { db, files } = device;

  /** Deleting is how a full disk gets room, but SQLite needs some to record it. Then files go first. */
  async function changeEvenIfFull(work, removeFiles) {
    try {
      return await storage.change(work);
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      await removeFiles();
      return storage.change(work);
    }
  }

  function announce(ids) {
    events.emit({ type: "itemsRemoved", ids });
    events.emit({ type: "collectionsChanged" });
  }

  async function deleteItems(ids) {
    const paths = await changeEvenIfFull(
      async (tx) => {
        const items = await getItems(tx, ids);
        for (const item of items) await unindexItem(tx, item.id);
        await markLoose(tx, pathsOf(items));
        await tx.run(`DELETE FROM items WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
        await fillCovers(tx);
        await noteScrub(tx);
        return pathsOf(items);
      },
      async () => {
        for (const path of pathsOf(await getItems(db, ids))) await files.remove(path);
      }
    );
    announce(ids);
    await storage.removeLoose(paths);
    for (const id of ids) await files.remove(storage.temporaryPath(id));
    await storage.removeExports();
    await files.forgetCachedPictures(ids);
    await scrubIfQuick(db);
  }

  const eraseEverything = () =>
    storage.erase(async (removeFolders) => {
      await changeEvenIfFull(async (tx) => {
        await tx.exec(CLEAR_TABLES);
        await clearSearchIndex(tx);
        await noteScrub(tx);
      }, removeFolders);
      announce();
      await removeFolders();
      await files.clearCaches();
      await db.run("DELETE FROM looseFiles");
      await scrub(db);
    });

  return { deleteItems, eraseEverything };
}

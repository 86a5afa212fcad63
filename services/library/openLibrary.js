import exportArchive from "../archive/exportArchive.js";
import importArchive from "../archive/importArchive.js";
import createLinks from "../links/createLinks.js";
import { ensureSearchIndex, indexItem } from "../search/searchIndex.js";
import { createCollections } from "./collections.js";
import createCopies from "./createCopies.js";
import createIntake from "./createIntake.js";
import createRemover from "./createRemover.js";
import createSaver from "./createSaver.js";
import createStorage from "./createStorage.js";
import { asRefusal, refusing } from "./failures.js";
import * as items from "./items.js";
import migrate from "./migrate.js";
import { restoreOrder } from "./order.js";
import { scrub, scrubIfQuick } from "./scrub.js";
import { addUserTag, removeTag } from "./tags.js";

async function prepareDatabase(db) {
  try {
    await migrate(db);
    await ensureSearchIndex(db);
  } catch (error) {
    throw asRefusal(error);
  }
}

function createEditor({ device, events, storage }) {
  const { db, clock, uuid } = device;
  const announce = (id) => events.emit({ type: "itemsChanged", ids: [id] });

  async function editTags(id, edit) {
    await storage.change(async (tx) => {
      await edit(tx);
      await indexItem(tx, id);
    });
    announce(id);
  }

  return {
    addTag: (id, label, language = "en") =>
      editTags(id, (tx) => addUserTag(tx, id, label, language, uuid)),
    removeTag: (id, tagId) => editTags(id, (tx) => removeTag(tx, id, tagId)),
    async recordSend(id) {
      await db.run("UPDATE items SET sendCount = sendCount + 1, lastSentAt = ? WHERE id = ?", [
        clock.now(),
        id
      ]);
      announce(id);
    }
  };
}

/** Opens the device's library. Whatever fails here or later fails with a Refusal. */
export async function openLibrary({ device, events }) {
  const { db } = device;
  await prepareDatabase(db);

  const storage = createStorage(device);
  const base = { device, events, storage };
  const saver = createSaver(base);
  const remover = createRemover(base);
  const links = createLinks({ ...base, saver, remover });
  const intake = createIntake({ ...base, saver, links });
  const { copyForSending, withFrames } = createCopies(base);

  // What a killed launch left undone. It is tried again next time, and nothing waits for it.
  const tidied = Promise.allSettled([storage.sweep(), restoreOrder(base), scrubIfQuick(db)]);
  device.onBackground(() => scrub(db));
  links.keepCompleting();

  return {
    ...refusing({
      listItems: (page) => items.listItems(db, page),
      countItems: (filter) => items.countItems(db, filter),
      getItems: (ids) => items.getItems(db, ids),
      getItem: (id) => items.getItem(db, id),
      mostSent: (limit) => items.mostSent(db, limit),
      failedItemIds: () => items.failedItemIds(db),
      ...intake,
      ...createEditor(base),
      ...remover,
      copyForSending,
      exportArchive: (options) => exportArchive(base, options),
      importArchive: (file, options) =>
        device.files.withIncoming(file, Infinity, (reference) =>
          importArchive({ ...base, saver }, reference, options)
        )
    }),
    collections: refusing(createCollections(base)),
    links: { completePreview: links.completePreview },
    withFrames,
    tidied
  };
}

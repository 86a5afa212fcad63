import {
  LINK_PREVIEW_TRIES,
  LINK_SAVE_WAIT_MS,
  MAX_LINK_TITLE_LENGTH
} from "../../constants/limits.js";
import createTurns from "../createTurns.js";
import { addToCollection } from "../library/collections.js";
import { unmarkLoose } from "../library/createStorage.js";
import { findItem, findSame, pathsOf, queueForTagging } from "../library/items.js";
import { updateItem } from "../library/sql.js";
import { cutTo, tidyLine } from "../library/text.js";
import { indexItem } from "../search/searchIndex.js";
import fetchPreview from "./fetchPreview.js";
import { linkKeyOf, plainTitleOf, siteOf } from "./urls.js";

const tidyTitle = (title) => cutTo(tidyLine(title), MAX_LINK_TITLE_LENGTH);

/** The columns that any item saved from a link has. */
export function sourceColumns(url, title) {
  const given = tidyTitle(title);
  // Some apps give the link as its own title, and titles are sent for tagging.
  const isAddress = given.includes("://") || given.includes(`${siteOf(url)}/`);
  const linkTitle = given && !isAddress ? given : plainTitleOf(url);
  return { sourceUrl: url, sourceApp: siteOf(url), linkKey: linkKeyOf(url), linkTitle };
}

export const linkColumns = (url, title) => ({
  ...sourceColumns(url, title),
  mediaType: "link",
  fingerprint: `link:${linkKeyOf(url)}`
});

/** What a link takes of the file that was fetched for it. As a mere preview, a video is not kept. */
function fileColumns({ fingerprint, columns }, becomesMedia) {
  if (becomesMedia) return { ...columns, fingerprint };
  if (columns.mediaType === "video") return { thumbPath: columns.thumbPath };
  return { ...columns, mediaType: "link" };
}

/**
 * A link is saved at once, as a row with no file, so that nothing depends on the network. Its
 * preview is added when the site answers. A link straight to a file then becomes that media.
 */
export default function createLinks({ device, events, storage, saver, remover }) {
  const { db, files, clock, network, uuid } = device;
  const fetching = new Map();
  const inTurn = createTurns();

  async function record(tx, id, preview, media) {
    const before = await findItem(tx, id);
    if (!before) return {};
    const changes = { previewTriesLeft: preview.isFinal ? 0 : before.previewTriesLeft - 1 };
    if (tidyTitle(preview.title)) {
      changes.linkTitle = sourceColumns(before.sourceUrl, preview.title).linkTitle;
    }
    const same = preview.file === "media" && media && (await findSame(tx, media));
    if (media) {
      Object.assign(changes, fileColumns(media, preview.file === "media" && !same));
      await unmarkLoose(tx, pathsOf([changes]));
    }
    const hasNews = media || (changes.linkTitle ?? before.linkTitle) !== before.linkTitle;
    // A link that was tagged while it was bare is tagged again.
    const isQueued = hasNews && (await queueForTagging(tx, id, clock.now(), false));
    if (isQueued) Object.assign(changes, { tagStatus: "pending", tagAttempts: 0 });
    const item = await updateItem(tx, id, changes);
    await indexItem(tx, id);
    return { item, same, isQueued };
  }

  async function recordWithFile(id, preview, path) {
    const media = await saver.prepareMedia(await files.reference(path));
    return storage.addFiles({
      ...media,
      commit: (tx, columns) => record(tx, id, preview, { ...media, columns })
    });
  }

  async function fetchAndRecord(id) {
    const item = await findItem(db, id);
    if (!(item?.previewTriesLeft > 0) || !(await network.isOnline())) return { item };
    const path = storage.temporaryPath(uuid());
    try {
      const preview = await fetchPreview(device, item.sourceUrl, path);
      // Losing the connection is not the site's failure, and uses up no try.
      if (!preview.isFinal && !(await network.isOnline())) return { item };
      const result =
        (preview.file && (await recordWithFile(id, preview, path).catch(() => null))) ||
        (await storage.change((tx) => record(tx, id, preview)));
      events.emit({ type: "itemsChanged", ids: [id] });
      if (result.item?.thumbPath) events.emit({ type: "collectionsChanged" });
      if (result.isQueued) events.emit({ type: "tagJobsAdded" });
      return result;
    } finally {
      await files.remove(path);
    }
  }

  /** Resolves to `{ item?, same? }` and never throws. Callers at the same time share one fetch. */
  function complete(id) {
    if (!fetching.has(id)) {
      const completion = fetchAndRecord(id).catch(() => ({}));
      fetching.set(
        id,
        completion.finally(() => fetching.delete(id))
      );
    }
    return fetching.get(id);
  }

  function completeBriefly(id) {
    return new Promise((resolve) => {
      const timer = clock.setTimeout(() => resolve({}), LINK_SAVE_WAIT_MS);
      complete(id)
        .then(resolve)
        .then(() => clock.clearTimeout(timer));
    });
  }

  async function save(url, title, options) {
    const row = { ...linkColumns(url, title), previewTriesLeft: LINK_PREVIEW_TRIES };
    const saved = await saver.saveRow(row, options);
    if (saved.outcome === "duplicate") return saved;

    const { item = saved.item, same } = await completeBriefly(saved.item.id);
    if (!same) return { ...saved, item };
    if (options.collectionId) {
      await storage.change((tx) =>
        addToCollection(tx, options.collectionId, [same.id], clock.now())
      );
    }
    await remover.deleteItems([item.id]);
    return { outcome: "duplicate", item: same };
  }

  async function completeWaiting() {
    const waiting = await db.all(
      "SELECT id FROM items WHERE previewTriesLeft > 0 ORDER BY seq DESC"
    );
    for (const { id } of waiting) await complete(id);
  }

  return {
    save,
    completePreview: async (item) => (await complete(item.id)).item ?? item,

    /** Fetches missing previews now, and whenever the connection or the app comes back. */
    keepCompleting() {
      const run = () => void inTurn(completeWaiting).catch(() => {});
      network.onChange(run);
      run();
    }
  };
}

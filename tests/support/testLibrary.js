import { existsSync, readdirSync } from "node:fs";
import { join, relative } from "node:path";
import { createEvents } from "../../services/events.js";
import { openLibrary } from "../../services/library/openLibrary.js";
import { replaceAiTags } from "../../services/library/tags.js";
import { indexItem } from "../../services/search/searchIndex.js";
import { openNodeDevice } from "./nodeDevice.js";
import { pictures } from "./nodeMedia.js";
import { numberedPicture } from "./sampleMedia.js";

export const bytesOf = async (blob) => Buffer.from(await blob.arrayBuffer());
export const incomingOf = (bytes, name = "file") => ({ file: new File([bytes], name) });
export const numbered = async (number) =>
  incomingOf(await numberedPicture(number), `${number}.png`);

/** Stands in for ffmpeg, which a test machine need not have. Chromium's tests decode videos. */
const videos = {
  open: async () => ({
    frameAt: async () => pictures.open(new Blob([await numberedPicture(0)])),
    close() {}
  })
};

/** Every file below a folder, as sorted relative paths. */
export function filesUnder(folder) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort();
}

/**
 * A library on a Node device that has no network unless given a `fetch`, closed when `t` ends.
 * `adapt(device)` may alter the device first.
 */
export async function openTestLibrary(t, { adapt, ...overrides } = {}) {
  const device = await openNodeDevice({
    fetch: () => Promise.reject(new TypeError("No network")),
    videos,
    ...overrides
  });
  t.after(device.close);
  await adapt?.(device);
  const events = createEvents();
  const heard = [];
  events.subscribe((event) => heard.push(event));
  const library = await openLibrary({ device, events });
  await library.tidied;

  return {
    device,
    library,
    heard,
    storedFiles: () => filesUnder(join(device.directory, "files")),
    read: async (path) => bytesOf(await device.files.reference(path)),
    all: () => library.listItems({ limit: -1 }),
    add: async (number, options) => (await library.save(await numbered(number), options)).item,

    /** Stores a result as the tag queue does. A tag is a label or `[label, labelEn]`. */
    tagAsAi: (id, labels, text = null) =>
      device.db.transaction(async (tx) => {
        const tags = labels.map((names) => {
          const [label, labelEn = label] = [names].flat();
          return { label, labelEn, language: "en", confidence: 0.5 };
        });
        await replaceAiTags(tx, id, tags, device.uuid);
        await tx.run(
          "UPDATE items SET tagStatus = 'tagged', modelTier = 'standard', extractedText = ? WHERE id = ?",
          [text, id]
        );
        await tx.run("DELETE FROM tagJobs WHERE itemId = ?", [id]);
        await indexItem(tx, id);
      }),

    labelsOf: async (id) => (await library.getItem(id)).tags.map((tag) => tag.label)
  };
}

import decoding from "../media/decoding.js";
import { formatOf, FORMATS } from "../media/formats.js";
import { makeFrames, makeStill } from "../media/stills.js";

const NAME_SUFFIX_LENGTH = 8;

/** The temporary copies of an item that leave the library: to be sent, or to be tagged. */
export default function createCopies({ device, storage }) {
  const { files, uuid } = device;

  async function render(item, make) {
    const reference = await files.reference(item.localPath);
    const media = { ...item, reference, format: formatOf(item.mimeType) };
    return decoding(media, () => make(device, media));
  }

  const writeCopy = (path, bytes) =>
    storage.writing(() => files.write(path, bytes)).then(() => files.reference(path));

  /** The original, byte for byte, or with `asStill` a JPEG or PNG that any clipboard takes. */
  async function copyForSending(item, { asStill = false } = {}) {
    const original = formatOf(item.mimeType);
    const isOriginal = !asStill || (original === FORMATS.png && item.mediaType === "image");
    const { extension, mimeType } = isOriginal ? original : FORMATS.jpeg;
    const name = `meme-${item.id.slice(0, NAME_SUFFIX_LENGTH)}.${extension}`;
    // In the item's own folder, which is removed with the item.
    const path = storage.temporaryPath(`${item.id}/${isOriginal ? "original" : "still"}/${name}`);
    const reference = isOriginal
      ? await storage.writing(() => files.lend(item.localPath, path))
      : await writeCopy(path, await render(item, makeStill));
    return { reference, name, mimeType, itemId: item.id };
  }

  /** Calls `work` with references to the item's zero to three JPEG frames, then removes them. */
  async function withFrames(item, work) {
    if (!item.localPath) return work([]);
    const folder = storage.temporaryPath(uuid());
    try {
      const frames = [];
      for (const bytes of await render(item, makeFrames)) {
        frames.push(await writeCopy(`${folder}/frame-${frames.length + 1}.jpg`, bytes));
      }
      return await work(frames);
    } finally {
      await files.remove(folder).catch(() => {});
    }
  }

  return { copyForSending, withFrames };
}

import decoding from "../media/decoding.js";
import examine from "../media/examine.js";
import fingerprint from "../media/fingerprint.js";
import { makeThumbnail } from "../media/stills.js";
import { originalPath, thumbnailPath } from "./createStorage.js";

/** Checks a file, and says how to put it and its thumbnail into the library's folders. */
export default function createMediaWriter(device) {
  const { files, uuid } = device;

  async function writeThumbnail(media, thumbPath) {
    const { thumbnail, ...columns } = await decoding(media, () => makeThumbnail(device, media));
    await files.write(thumbPath, thumbnail);
    return columns;
  }

  /** Returns `{ fingerprint, paths, write() -> the item's media columns }`, or refuses. */
  return async function prepare(reference) {
    const media = await examine(device, reference);
    const name = uuid();
    const localPath = originalPath(name, media.format.extension);
    const thumbPath = thumbnailPath(name);

    async function write() {
      const copying = files.copy(reference, localPath);
      // A video is read from the copy: iOS picks its decoder by the extension, and ours is right.
      const source = media.format.isVideo
        ? copying.then(() => files.reference(localPath))
        : Promise.resolve(reference);
      const drawing = source.then((from) =>
        writeThumbnail({ ...media, reference: from }, thumbPath)
      );
      // Neither may still be writing when a failure of the other is cleaned up.
      await Promise.allSettled([copying, drawing]);
      await copying;
      return {
        ...(await drawing),
        mediaType: media.mediaType,
        mimeType: media.format.mimeType,
        durationSec: media.durationSec,
        localPath,
        thumbPath
      };
    }

    return {
      fingerprint: await fingerprint(device, reference),
      paths: [localPath, thumbPath],
      write
    };
  };
}

import createTurns from "../createTurns.js";
import examine, { decoding } from "../media/examine.js";
import fingerprint from "../media/fingerprint.js";
import { makeThumbnail } from "../media/stills.js";
import { originalPath, thumbnailPath } from "./createStorage.js";

/** Decoded, this is 100 MB. Several at once would be too much for a phone. */
const LARGE_PICTURE_PIXELS = 25e6;

/** Checks a file, and says how to put it and its thumbnail into the library's folders. */
export default function createMediaWriter(device) {
  const { files, uuid } = device;
  const inTurn = createTurns();

  async function writeThumbnail(media, thumbPath) {
    const decode = () => decoding(media, () => makeThumbnail(device, media));
    const isLarge = media.width * media.height > LARGE_PICTURE_PIXELS;
    const { thumbnail, ...columns } = await (isLarge ? inTurn(decode) : decode());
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
      await files.copy(reference, localPath);
      // From the copy, since iOS picks a video's decoder by its extension and ours is right.
      const copy = { ...media, reference: await files.reference(localPath) };
      return {
        ...(await writeThumbnail(copy, thumbPath)),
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

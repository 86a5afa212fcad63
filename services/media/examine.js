import {
  MAX_FILE_MEGABYTES,
  MAX_PICTURE_MEGAPIXELS,
  MAX_VIDEO_MINUTES
} from "../../constants/limits.js";
import Refusal from "../Refusal.js";
import { createByteReader, MEGABYTE } from "./bytes.js";
import decoding from "./decoding.js";
import readHeader from "./readHeader.js";

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;

// A sound track runs a few frames past the picture, and players still show such a video as 5:00.
const MAX_VIDEO_SECONDS = MAX_VIDEO_MINUTES * 60 + 0.5;

/**
 * Says what a file is and checks it against the limits, without copying or decoding it.
 * Returns its header with a `mediaType`, or throws a Refusal.
 */
export default async function examine({ files, videos }, reference) {
  if (reference.size > MAX_FILE_BYTES) {
    throw new Refusal("fileTooLarge", { megabytes: MAX_FILE_MEGABYTES });
  }
  const header = await readHeader(createByteReader(files, reference));
  if (header.width * header.height > MAX_PICTURE_MEGAPIXELS * 1e6) {
    throw new Refusal("pictureTooLarge", { megapixels: MAX_PICTURE_MEGAPIXELS });
  }
  if (!header.format.isVideo) return { ...header, mediaType: header.isAnimated ? "gif" : "image" };

  const durationSec =
    header.durationSec ?? (await decoding(header, () => videos.measure(reference, header.format)));
  if (durationSec > MAX_VIDEO_SECONDS) {
    throw new Refusal("videoTooLong", { minutes: MAX_VIDEO_MINUTES });
  }
  return { ...header, durationSec, mediaType: "video" };
}

import sharp from "sharp";
import { FRAME_LONG_EDGE } from "../../constants/limits.js";
import ApiError from "../ApiError.js";

// Twice what the app sends, so that a picture sent by hand rarely needs scaling first.
export const MAX_FRAME_EDGE = 2 * FRAME_LONG_EDGE;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Checks a frame from its header alone; no pixel is decoded. */
export async function checkFrame(frame, index) {
  const name = `Frame ${index + 1}`;
  if (!frame.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new ApiError("NOT_JPEG", `${name} is not a JPEG.`);
  }
  const { width, height } = await sharp(frame, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ApiError("DAMAGED_FRAME", `${name} is a damaged JPEG.`);
    });
  if (Math.max(width, height) > MAX_FRAME_EDGE) {
    const message = `${name} is ${width}×${height} pixels; the limit is ${MAX_FRAME_EDGE} a side.`;
    throw new ApiError("TOO_MANY_PIXELS", message);
  }
}

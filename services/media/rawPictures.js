import { viewOf } from "./bytes.js";
import { greyLevelOf } from "./pixels.js";

// Work on `{ rgba, width, height }`, for phones, which have no canvas.
// `pace()` is awaited now and then, to let the interface run.

const BMP_HEADER_BYTES = 54;

/** The pixels at the centres of a grid of `size`. */
export function samplePixels({ rgba, width, height }, size) {
  const sample = new Uint8Array(size.width * size.height * 4);
  for (let y = 0, to = 0; y < size.height; y++) {
    const row = Math.floor(((y + 0.5) * height) / size.height) * width;
    for (let x = 0; x < size.width; x++) {
      const from = 4 * (row + Math.floor(((x + 0.5) * width) / size.width));
      for (let channel = 0; channel < 4; channel++) sample[to++] = rgba[from + channel];
    }
  }
  return sample;
}

/** The picture over its backdrop as a 24-bit BMP, which needs no compression and no checksum. */
export async function flattenToBmp({ rgba, width, height }, backdrop, pace) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = viewOf(bmp);
  header.setUint16(0, 0x424d);
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);

  const behind = greyLevelOf(backdrop);
  for (let y = 0, from = 0; y < height; y++) {
    let to = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x++, from += 4) {
      const alpha = rgba[from + 3] / 255;
      const showing = behind * (1 - alpha) + 0.5;
      bmp[to++] = rgba[from + 2] * alpha + showing;
      bmp[to++] = rgba[from + 1] * alpha + showing;
      bmp[to++] = rgba[from] * alpha + showing;
    }
    await pace?.();
  }
  return bmp;
}

import sharp from "sharp";

// libvips would otherwise keep recent pictures in memory, and the server keeps nothing.
sharp.cache(false);

async function decode(jpeg, index) {
  try {
    const { data, info } = await sharp(jpeg)
      .removeAlpha()
      .toColourspace("srgb")
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch {
    const message = `Frame ${index + 1} is a damaged JPEG.`;
    throw Object.assign(new Error(message), { code: "DAMAGED_FRAME" });
  }
}

/** JPEGs to `{ data, width, height }` in RGB. A repeated frame is kept once. */
export async function decodeFrames(jpegs) {
  const frames = await Promise.all(jpegs.map(decode));
  return frames.filter(
    (_, index) => jpegs.findIndex((other) => Buffer.compare(other, jpegs[index]) === 0) === index
  );
}

/** A region of a frame, squashed to the square that the model takes. */
export function squash({ data, width, height }, side, region = { left: 0, top: 0, width, height }) {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .extract(region)
    .resize(side, side, { fit: "fill", kernel: "cubic" })
    .raw()
    .toBuffer();
}

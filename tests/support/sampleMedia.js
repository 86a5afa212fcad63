import { readFileSync } from "node:fs";
import omggif from "omggif";
import sharp from "sharp";

// Pictures made of flat colours, so that a test can say what it expects to see and where.

export const COLOURS = {
  black: [0, 0, 0],
  white: [255, 255, 255],
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255]
};

/** A sharp image of `background`, or transparent, with `blocks` of `[colour, left, top, width, height]`. */
export function drawing(width, height, background, ...blocks) {
  const rectangles = [[background ?? "none", 0, 0, width, height], ...blocks].map(
    ([fill, x, y, w, h]) => `<rect fill="${fill}" x="${x}" y="${y}" width="${w}" height="${h}"/>`
  );
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}">${rectangles.join("")}</svg>`)
  );
}

/** A small PNG that differs for each number. */
export const numberedPicture = (number) =>
  drawing(48, 32, `#${(number + 1).toString(16).padStart(6, "0")}`, ["white", 4, 4, 8, 8])
    .png()
    .toBuffer();

/** Frames are `{ colour, at?: [left, top, width, height], disposal?, hasHoles? }`. */
export function gifOf(width, height, frames) {
  const names = Object.keys(COLOURS);
  const palette = Array.from({ length: 8 }, (_, index) => {
    const [red, green, blue] = COLOURS[names[index]] ?? COLOURS.black;
    return (red << 16) | (green << 8) | blue;
  });
  const hole = 7;
  const bytes = [];
  const writer = new omggif.GifWriter(bytes, width, height, { palette, loop: 0 });
  for (const { colour, at = [0, 0, width, height], disposal = 1, hasHoles, mark } of frames) {
    const pixels = Array.from({ length: at[2] * at[3] }, (_, index) => {
      if (mark && index < 4 * at[2]) return names.indexOf(mark);
      return hasHoles && index % 3 === 0 ? hole : names.indexOf(colour);
    });
    writer.addFrame(...at, pixels, { delay: 10, disposal, transparent: hasHoles ? hole : null });
  }
  return Buffer.from(bytes.slice(0, writer.end()));
}

export const videoFixture = (name) =>
  readFileSync(new URL(`../fixtures/videos/${name}`, import.meta.url));

/** The name of the colour at a point given in fractions of the picture's size. */
export async function colourAt(picture, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const start =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  const isNear = (rgb) => rgb.every((value, index) => Math.abs(value - data[start + index]) < 70);
  return Object.keys(COLOURS).find((name) => isNear(COLOURS[name])) ?? "other";
}

/** A PNG whose header claims this size, for limits that must hold before decoding. */
export async function pngClaiming(width, height) {
  const png = await numberedPicture(0);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

/** An AVIF relabelled as a HEIC, which neither Chromium nor sharp then has a decoder for. */
export async function undecodableHeic() {
  const avif = await drawing(64, 64, "red").avif({ effort: 0 }).toBuffer();
  const text = avif.toString("latin1").replaceAll("avif", "heic").replaceAll("av01", "hvc1");
  return Buffer.from(text, "latin1");
}

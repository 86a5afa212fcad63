import assert from "node:assert/strict";
import sharp from "sharp";
import {
  colourAt,
  drawing,
  gifOf,
  numberedPicture,
  pngClaiming,
  undecodableHeic
} from "./sampleMedia.js";

// What every device must make of these files. Node, Chromium and the phone twins all run them.
// `check` gets `{ item, thumbnail, frames }`, with the pictures as Buffers.

const coloursOf = (pictures, x, y) => Promise.all(pictures.map((bytes) => colourAt(bytes, x, y)));
const lettering = (colour) => drawing(300, 100, null, [colour, 100, 30, 100, 40]).png().toBuffer();

const onBackdrop = (ink, backdrop) => ({
  name: `${ink} lettering on nothing is put on ${backdrop}`,
  make: () => lettering(ink),
  async check({ thumbnail, frames }) {
    assert.deepEqual(await coloursOf([thumbnail, ...frames]), [ink, ink]);
    assert.deepEqual(await coloursOf([thumbnail, ...frames], 0.05, 0.05), [backdrop, backdrop]);
  }
});

const still = (format, mimeType) => ({
  name: `a still ${format} is a picture`,
  make: () => drawing(120, 80, "lime").toFormat(format, { effort: 1 }).toBuffer(),
  async check({ item, frames }) {
    assert.deepEqual(
      [item.mediaType, item.mimeType, item.width, item.height],
      ["image", mimeType, 120, 80]
    );
    assert.deepEqual(await coloursOf(frames), ["lime"]);
  }
});

export const SAVED_CASES = [
  onBackdrop("black", "white"),
  onBackdrop("white", "black"),
  still("webp", "image/webp"),
  still("avif", "image/avif"),
  {
    name: "a photo on its side is upright, and its frame has no EXIF",
    make: () =>
      drawing(240, 400, "blue", ["red", 0, 0, 120, 400])
        .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "10/1 20/1 30/1" } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer(),
    async check({ item, thumbnail, frames }) {
      assert.deepEqual([item.width, item.height], [400, 240]);
      assert.deepEqual(await coloursOf([thumbnail, ...frames], 0.5, 0.2), ["red", "red"]);
      assert.equal((await sharp(frames[0]).metadata()).exif, undefined);
    }
  },
  {
    name: "a large photo's frame is a JPEG of 1024 px",
    make: () => drawing(3000, 1500, "red").jpeg().toBuffer(),
    async check({ frames }) {
      const { format, width, height } = await sharp(frames[0]).metadata();
      assert.deepEqual([frames.length, format, width, height], [1, "jpeg", 1024, 512]);
    }
  },
  {
    name: "a tall screenshot is sent in slices, and its tile shows the top",
    make: () =>
      drawing(400, 3600, "lime", ["red", 0, 0, 400, 1200], ["blue", 0, 2400, 400, 1200])
        .png()
        .toBuffer(),
    async check({ thumbnail, frames }) {
      assert.deepEqual(await coloursOf([thumbnail, ...frames]), ["red", "red", "lime", "blue"]);
    }
  },
  {
    name: "a GIF that starts blank has a tile and frames that are not",
    make: () =>
      gifOf(60, 40, [
        { colour: "black" },
        { colour: "red", mark: "white" },
        { colour: "blue", mark: "white" }
      ]),
    async check({ item, thumbnail, frames }) {
      assert.equal(item.mediaType, "gif");
      assert.deepEqual(await coloursOf([thumbnail, ...frames]), ["red", "red", "red", "blue"]);
    }
  },
  {
    name: "a GIF that stores only its changes gives whole frames",
    make: () =>
      gifOf(60, 40, [
        { colour: "red", mark: "white" },
        { colour: "lime", at: [20, 10, 20, 20] },
        { colour: "blue", at: [20, 10, 20, 20] }
      ]),
    async check({ frames }) {
      assert.deepEqual(await coloursOf(frames), ["red", "lime", "blue"]);
      assert.deepEqual(await coloursOf(frames, 0.1, 0.9), ["red", "red", "red"]);
    }
  },
  {
    name: "an animated WebP is a GIF",
    make: () =>
      sharp(gifOf(60, 40, [{ colour: "red", mark: "white" }, { colour: "blue" }]), {
        animated: true
      })
        .webp()
        .toBuffer(),
    async check({ item, thumbnail }) {
      assert.deepEqual([item.mediaType, item.mimeType], ["gif", "image/webp"]);
      assert.equal(await colourAt(thumbnail), "red");
    }
  }
];

const cutShort = async (making, length) => (await making).subarray(0, length);

/** `[name, make, code, details]` */
export const REFUSED_CASES = [
  ["an empty file", async () => Buffer.alloc(0), "damagedFile", {}],
  [
    "a JPEG cut in its header",
    () => cutShort(drawing(99, 99, "red").jpeg().toBuffer(), 60),
    "damagedFile",
    {}
  ],
  ["a PNG cut in its pixels", () => cutShort(numberedPicture(0), -40), "damagedFile", {}],
  ["a PDF", async () => Buffer.from("%PDF-1.4\n%%EOF"), "unsupportedType", {}],
  ["an SVG", async () => Buffer.from("<svg></svg>"), "unsupportedType", {}],
  [
    "an AVI",
    async () => Buffer.from("RIFF\0\0\0\0AVI LIST"),
    "unsupportedFormat",
    { format: "AVI" }
  ],
  ["a HEIC with no decoder", undecodableHeic, "unsupportedFormat", { format: "HEIC" }],
  [
    "a picture of 101 megapixels",
    () => pngClaiming(10100, 10000),
    "pictureTooLarge",
    { megapixels: 100 }
  ]
];

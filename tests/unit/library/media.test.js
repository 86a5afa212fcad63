import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { createByteReader } from "../../../services/media/bytes.js";
import { fitWithin, slicesOf, thumbnailView } from "../../../services/media/geometry.js";
import { openGif } from "../../../services/media/gifFrames.js";
import readHeader from "../../../services/media/readHeader.js";
import Refusal from "../../../services/Refusal.js";
import createNodeFiles from "../../support/nodeFiles.js";
import { COLOURS, drawing, gifOf, videoFixture } from "../../support/sampleMedia.js";

const SEEDED = { seed: 5 };
const side = (max) => fc.integer({ min: 1, max });
const headerOf = (bytes) => readHeader(createByteReader(createNodeFiles(""), new Blob([bytes])));

const ENCODINGS = [
  ["image/jpeg", (image) => image.jpeg()],
  ["image/jpeg", (image) => image.withMetadata().jpeg({ progressive: true })],
  ["image/png", (image) => image.png()],
  ["image/gif", (image) => image.gif()],
  ["image/webp", (image) => image.webp()],
  ["image/webp", (image) => image.webp({ lossless: true })],
  ["image/webp", (image) => image.withMetadata().webp()],
  ["image/tiff", (image) => image.tiff()],
  ["image/avif", (image) => image.avif({ effort: 0 })]
];

test("a header gives the format and size that the encoder was given", async () => {
  for (const [mimeType, encode] of ENCODINGS) {
    await fc.assert(
      fc.asyncProperty(side(300), side(300), async (width, height) => {
        const header = await headerOf(await encode(drawing(width, height, "red")).toBuffer());
        assert.deepEqual(
          [header.format.mimeType, header.width, header.height],
          [mimeType, width, height]
        );
      }),
      { ...SEEDED, numRuns: 5 }
    );
  }
});

test("a video's header gives its length and codec, unless it is fragmented", async () => {
  const { format, codec, durationSec } = await headerOf(videoFixture("motion-jpeg.mov"));
  assert.deepEqual([format.name, codec, durationSec], ["MOV", "Motion JPEG", 1]);
  assert.equal((await headerOf(videoFixture("too-long-fragmented.mp4"))).durationSec, undefined);
});

test("a GIF is as large as its first frame, whatever its header claims", async () => {
  const gif = gifOf(30, 20, [{ colour: "red" }]);
  gif.writeUInt32LE(0x10001, 6);
  const { width, height } = await headerOf(gif);
  assert.deepEqual([width, height], [30, 20]);
});

test("a mangled file gets a header or a Refusal, never another error", async () => {
  const samples = await Promise.all(
    ENCODINGS.map(([, encode]) => encode(drawing(9, 9, "red")).toBuffer())
  );
  samples.push(videoFixture("colours.mp4"), videoFixture("motion-jpeg.mov"));
  const edits = fc.array(fc.tuple(fc.nat(2000), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      edits,
      side(4000),
      async (sample, changes, length) => {
        const bytes = Buffer.from(sample.subarray(0, length));
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        await headerOf(bytes).catch((error) => assert.ok(error instanceof Refusal, error));
      }
    ),
    { ...SEEDED, numRuns: 1500 }
  );
});

test("slices cover the picture and overlap, and no still is empty or too large", () => {
  fc.assert(
    fc.property(side(5000), side(40000), (width, height) => {
      const slices = slicesOf({ width, height });
      const bottomOf = (slice) => slice.top + slice.height;
      assert.ok(slices.length <= 3 && slices[0].top === 0 && bottomOf(slices.at(-1)) === height);
      slices.slice(1).forEach((slice, index) => assert.ok(slice.top <= bottomOf(slices[index])));
      const thumbnail = thumbnailView({ width, height });
      assert.ok(thumbnail.region.height <= height);
      for (const size of [thumbnail.size, ...slices.map((slice) => fitWithin(slice, 1024))]) {
        assert.ok([size.width, size.height].every((edge) => edge >= 1 && edge <= 1024));
      }
    }),
    { ...SEEDED, numRuns: 500 }
  );
});

test("a phone's screenshot is sent whole", () => {
  assert.equal(slicesOf({ width: 1080, height: 2400 }).length, 1);
});

const gifFile = (bytes) => ({ size: bytes.length, bytes: async () => bytes });

test("GIF frames, asked for in any order, are those that libvips composes", async () => {
  const frame = fc.record({
    colour: fc.constantFrom(...Object.keys(COLOURS)),
    at: fc.oneof(fc.constant([0, 0, 8, 8]), fc.tuple(fc.nat(4), fc.nat(4), side(4), side(4))),
    disposal: side(3),
    hasHoles: fc.boolean()
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(frame, { maxLength: 6 }),
      fc.array(fc.nat(), { minLength: 4 }),
      async (rest, asks) => {
        // Decoders differ over an opaque GIF's background, so this one starts with holes.
        const bytes = gifOf(8, 8, [
          { colour: "red", hasHoles: true },
          ...rest.map(clearingToNothing)
        ]);
        const gif = await openGif(gifFile(bytes));
        for (const page of asks.map((ask) => ask % gif.frameCount)) {
          const expected = await sharp(bytes, { page }).ensureAlpha().raw().toBuffer();
          assert.deepEqual(Buffer.from((await gif.frame(page)).rgba), expected);
        }
      }
    ),
    { ...SEEDED, numRuns: 60 }
  );
});

/** libvips clears an opaque frame to the background colour; browsers and phones, to nothing. */
const clearingToNothing = (frame) => ({
  ...frame,
  hasHoles: frame.hasHoles || frame.disposal === 2
});

test("a GIF that JavaScript cannot or should not decode is left to the phone", async () => {
  const gif = gifOf(8, 8, [{ colour: "red" }]);
  assert.equal(await openGif(gifFile(gif.subarray(0, 20))), null);
  assert.equal(await openGif({ size: 60e6 }), null);
});

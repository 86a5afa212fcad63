import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { findBlobs, forEachRun } from "../../../server/tagger/text/blobs.js";
import { cleanLine } from "../../../server/tagger/text/cleanLine.js";
import { boundsOf, resize } from "../../../server/tagger/text/pixels.js";

const side = fc.integer({ min: 1, max: 14 });
const rasters = (channels) =>
  fc.tuple(side, side).chain(([width, height]) => {
    const length = width * height * channels;
    const data = fc.uint8Array({ minLength: length, maxLength: length });
    return data.map((bytes) => ({ data: bytes, width, height }));
  });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const boxes = fc.record({
  x: between(-5, 20),
  y: between(-5, 20),
  width: between(1, 30),
  height: between(3, 30),
  angle: between(-2, 2)
});

function floodFill({ data, width, height }, level) {
  const seen = new Set();
  const spread = (x, y) => {
    const pixel = y * width + x;
    if (x < 0 || y < 0 || x >= width || y >= height || seen.has(pixel) || data[pixel] <= level)
      return [];
    seen.add(pixel);
    return [
      pixel,
      ...spread(x + 1, y),
      ...spread(x - 1, y),
      ...spread(x, y + 1),
      ...spread(x, y - 1)
    ];
  };
  return Array.from(data, (_, pixel) => spread(pixel % width, Math.floor(pixel / width)))
    .filter((pixels) => pixels.length > 0)
    .map((pixels) => pixels.sort((a, b) => a - b));
}

test("blobs are the areas that a flood fill finds, less the short ones", () => {
  const property = fc.property(rasters(1), fc.integer({ min: 1, max: 3 }), (plane, minHeight) => {
    const found = findBlobs(plane, 110, minHeight).map((blob) => {
      const pixels = [];
      forEachRun(blob, (y, start, end) => {
        for (let x = start; x < end; x++) pixels.push(y * plane.width + x);
      });
      assert.equal(blob.area, pixels.length);
      return pixels;
    });
    const rowsOf = (pixels) => new Set(pixels.map((pixel) => Math.floor(pixel / plane.width))).size;
    assert.deepEqual(
      found,
      floodFill(plane, 110).filter((pixels) => rowsOf(pixels) >= minHeight)
    );
  });
  fc.assert(property, { seed: 1 });
});

test("resizing to the same size changes nothing", () => {
  const property = fc.property(rasters(3), (frame) =>
    assert.deepEqual(resize(frame, frame.width, frame.height), frame)
  );
  fc.assert(property, { seed: 1 });
});

test("a box's bounds are whole pixels inside the frame", () => {
  const property = fc.property(boxes, side, side, (box, width, height) => {
    const bounds = boundsOf(box, { width, height });
    assert.ok(Object.values(bounds).every((value) => Number.isInteger(value) && value >= 0));
    assert.ok(bounds.width > 0 && bounds.left + bounds.width <= width);
    assert.ok(bounds.height > 0 && bounds.top + bounds.height <= height);
  });
  fc.assert(property, { seed: 1 });
});

test("cleaning any box of any picture gives whole planes", () => {
  const property = fc.property(rasters(3), boxes, (frame, box) => {
    for (const { data, width, height, from, to } of cleanLine(frame, box)) {
      assert.equal(data.length, width * height);
      assert.ok(from < to && data.includes(255));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

import { edgeContrast, encloses, extentOf, findBlobs, forEachRun } from "./blobs.js";
import { clamp, cutOut, darkness, lightness, toPlane } from "./pixels.js";

const LINE_HEIGHT = 56;
const MAX_LINE_WIDTH = 2400;
const PAD_X = 20;
const PAD_Y = 12;
// Shares of the way from the line's faintest value to its strongest.
const LEVELS = [0.5, 0.68, 0.84];
const MIN_PEAK = +process.env.MP || 0.68;
const MIN_RANGE = 30;

const colourfulness = (red, green, blue) => Math.max(red, green, blue) - Math.min(red, green, blue);

/**
 * Tesseract reads only dark text on plain white. This separates a line's letters from the picture
 * in several ways, and returns each as a plane, the most text-like first.
 */
export function cleanLine(frame, box) {
  const width = clamp(Math.round((LINE_HEIGHT * box.width) / box.height), 8, MAX_LINE_WIDTH);
  const padded = {
    ...box,
    width: box.width * (1 + (2 * PAD_X) / width),
    height: box.height * (1 + (2 * PAD_Y) / LINE_HEIGHT)
  };
  const crop = cutOut(frame, padded, width + 2 * PAD_X, LINE_HEIGHT + 2 * PAD_Y);
  const outside = pixelsOutside(frame, padded, crop);
  const inkOf = (valueOf) => findInk(toPlane(crop, valueOf), outside);

  const [first, second] = rank([inkOf(lightness), inkOf(darkness)].filter(Boolean));
  const others = [inkOf(colourfulness), first && inkOf(nearness(colourOf(first, crop)))];
  const rest = [second, ...others].filter(Boolean).sort((a, b) => b.score - a.score);
  const worthReading = (ink) => ink && (!first || ink.coverage > 0.5 * first.coverage);
  return [first, ...rest].filter(worthReading).map(draw);
}

/** Letters come before the outline around them, though the outline has more edge. */
function rank(inks) {
  const [a, b] = inks.sort((one, other) => other.score - one.score);
  if (!b || b.coverage < 0.66 * a.coverage) return inks;
  const inside = b.blobs.filter((inner) => a.blobs.some((outer) => encloses(outer, inner)));
  return areaOf(inside) > 0.5 * areaOf(b.blobs) ? [b, a] : inks;
}

/** The blobs of a plane that may be letters: strong, within the line, and apart from the scenery. */
function findInk(plane, outside) {
  const [faint, strong] = rangeOf(plane);
  if (strong - faint < MIN_RANGE) return null;
  const at = (share) => faint + share * (strong - faint);
  // A letter cut by the frame's edge must not look like scenery that runs out of the crop.
  for (const pixel of outside) plane.data[pixel] = 0;

  const taken = new Uint8Array(plane.data.length);
  const found = [];
  // A letter that bleeds into the scenery at one level comes free at a higher one.
  for (const level of LEVELS) {
    for (const blob of findBlobs(plane, at(level))) {
      const [y, x] = blob.runs;
      if (taken[y * plane.width + x] || !isInLine(blob, plane)) continue;
      if (peakOf(blob, plane) < at(MIN_PEAK)) continue;
      forEachRun(blob, (row, start, end) =>
        taken.fill(1, row * plane.width + start, row * plane.width + end)
      );
      blob.contrast = edgeContrast(blob, plane, 3);
      found.push(blob);
    }
  }
  const typical = weightedMean(found, (blob) => blob.contrast);
  const sharp = found.filter((blob) => blob.contrast > (+process.env.CT || 0.5) * typical);
  const blobs = sharp.filter((blob) => !isCounter(blob, sharp, taken, plane.width));
  if (blobs.length === 0) return null;
  const coverage = coverageOf(blobs, plane);
  return { plane, blobs, coverage, score: coverage * typical, from: at(0.25), to: at(0.85) };
}

function rangeOf({ data, width, height }) {
  const counts = new Uint32Array(256);
  const [top, bottom] = [PAD_Y + 8, height - PAD_Y - 8];
  for (let y = top; y < bottom; y++) {
    for (let x = PAD_X; x < width - PAD_X; x++) counts[data[y * width + x]]++;
  }
  const total = (bottom - top) * (width - 2 * PAD_X);
  return [0.04, 0.97].map((share) => {
    let seen = 0;
    return counts.findIndex((count) => (seen += count) >= share * total);
  });
}

function isInLine({ left, top, right, bottom, area }, { width, height }) {
  const touchesEdge = left === 0 || top === 0 || right === width || bottom === height;
  const overlapsLine = bottom > PAD_Y + 1 && top < height - PAD_Y - 1;
  return !touchesEdge && overlapsLine && right > PAD_X && left < width - PAD_X && area > 3;
}

function peakOf(blob, { data, width }) {
  let peak = 0;
  forEachRun(blob, (y, start, end) => {
    for (let x = start; x < end; x++) peak = Math.max(peak, data[y * width + x]);
  });
  return peak;
}

/** Scenery seen through the hole of an outlined letter: the letter lies on all four sides of it. */
function isCounter(blob, blobs, taken, width) {
  const outer = blobs.find((other) => encloses(other, blob));
  if (!outer) return false;
  const [x, y] = [(blob.left + blob.right) >> 1, (blob.top + blob.bottom) >> 1];
  const anyTaken = (from, to, indexOf) => {
    for (let i = from; i < to; i++) if (taken[indexOf(i)]) return true;
    return false;
  };
  const [across, down] = [(i) => y * width + i, (i) => i * width + x];
  return (
    anyTaken(outer.left, blob.left, across) &&
    anyTaken(blob.right, outer.right, across) &&
    anyTaken(outer.top, blob.top, down) &&
    anyTaken(blob.bottom, outer.bottom, down)
  );
}

/** The share of the line's length that has ink near its middle. */
function coverageOf(blobs, { width, height }) {
  const inked = new Uint8Array(width);
  for (const blob of blobs) {
    forEachRun(blob, (y, start, end) => {
      if (Math.abs(y - height / 2) < LINE_HEIGHT / 3) inked.fill(1, start, end);
    });
  }
  return inked.reduce((sum, value) => sum + value, 0) / (width - 2 * PAD_X);
}

function colourOf({ blobs, plane, to }, crop) {
  const sums = [0, 0, 0];
  let count = 0;
  for (const blob of blobs) {
    forEachRun(blob, (y, start, end) => {
      for (let pixel = y * crop.width + start; pixel < y * crop.width + end; pixel++) {
        if (plane.data[pixel] < to) continue;
        for (let c = 0; c < 3; c++) sums[c] += crop.data[pixel * 3 + c];
        count++;
      }
    });
  }
  return sums.map((sum) => sum / (count || 1));
}

const nearness =
  ([r, g, b]) =>
  (red, green, blue) =>
    255 - 1.2 * Math.sqrt((red - r) ** 2 + (green - g) ** 2 + (blue - b) ** 2);

function pixelsOutside(frame, box, crop) {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const pixels = [];
  for (let row = 0; row < crop.height; row++) {
    const down = ((row + 0.5) / crop.height - 0.5) * box.height;
    for (let column = 0; column < crop.width; column++) {
      const along = ((column + 0.5) / crop.width - 0.5) * box.width;
      const x = box.x + along * cos - down * sin;
      const y = box.y + along * sin + down * cos;
      const isOutside = x < 0 || y < 0 || x > frame.width || y > frame.height;
      if (isOutside) pixels.push(row * crop.width + column);
    }
  }
  return pixels;
}

/** The ink in shades of grey on white, with the margins that Tesseract was trained on. */
function draw({ plane, blobs, from, to }) {
  const extent = extentOf(blobs);
  const margin = Math.round((+process.env.MG || 0.12) * (extent.bottom - extent.top)) + 1;
  const width = extent.right - extent.left + 2 * margin;
  const height = extent.bottom - extent.top + 2 * margin;
  const data = new Uint8ClampedArray(width * height).fill(255);
  for (const blob of blobs) {
    // One pixel beyond the blob, for its soft edge.
    forEachRun(blob, (row, start, end) => {
      for (let y = row - 1; y <= row + 1; y++) {
        for (let x = start - 1; x <= end; x++) {
          const strength = (plane.data[y * plane.width + x] - from) / (to - from);
          data[(y - extent.top + margin) * width + x - extent.left + margin] = 255 * (1 - strength);
        }
      }
    });
  }
  const shareAt = (x) => (x - margin + extent.left - PAD_X) / (plane.width - 2 * PAD_X);
  return { data, width, height, shareAt };
}

const areaOf = (blobs) => blobs.reduce((sum, blob) => sum + blob.area, 0);

const weightedMean = (blobs, valueOf) =>
  blobs.reduce((sum, blob) => sum + blob.area * valueOf(blob), 0) / (areaOf(blobs) || 1);

import { edgeContrast, encloses, findBlobs, forEachRun, heightOf, widthOf } from "./blobs.js";

// Shares of the way from the line's faintest value to its strongest.
const LEVELS = [0.5, 0.68, 0.84, 0.93];
const MIN_PEAK = 0.68;
const MAX_DULLNESS = 0.06;
const MAX_THICKNESS = 1.7;
const MIN_RANGE = 30;
const DOT_AREA = 60;
const MIN_SHARPNESS = 0.4;

/**
 * The blobs of a line's plane that may be letters: strong, within the line, and apart from the
 * scenery. `core` is the line's extent in the plane, and `outside` lists the pixels beyond the frame.
 * Gives null where the plane shows nothing.
 */
export function findInk(plane, core, outside) {
  const [faint, strong] = rangeOf(plane, core);
  const range = strong - faint;
  if (range < MIN_RANGE) return null;
  // A letter cut by the frame's edge must not look like scenery that runs out of the crop.
  for (const pixel of outside) plane.data[pixel] = 0;

  const mask = new Uint8Array(plane.data.length);
  const found = [];
  let usualMean, usualThickness;
  // A letter that bleeds into the scenery at one level comes free at a higher one.
  for (const level of LEVELS) {
    const fresh = findBlobs(plane, faint + level * range)
      .filter(
        (blob) => !mask[blob.runs[0] * plane.width + blob.runs[1]] && isInLine(blob, plane, core)
      )
      .map((blob) => Object.assign(blob, measure(blob, plane, faint + level * range)))
      .filter(({ peak }) => peak >= faint + MIN_PEAK * range);
    usualMean ??= median(fresh, ({ mean }) => mean);
    usualThickness ??= median(fresh, ({ thickness }) => thickness);
    for (const blob of fresh) {
      if (blob.thickness > MAX_THICKNESS * usualThickness) continue;
      if (blob.area > DOT_AREA && blob.mean < usualMean - MAX_DULLNESS * range) continue;
      forEachRun(blob, (y, start, end) =>
        mask.fill(1, y * plane.width + start, y * plane.width + end)
      );
      found.push(Object.assign(blob, { contrast: edgeContrast(blob, plane, 3) }));
    }
  }

  const contrast = median(found, (blob) => blob.contrast);
  const sharp = found.filter((blob) => blob.contrast > MIN_SHARPNESS * contrast);
  const blobs = sharp.filter((blob) => !isCounter(blob, sharp, mask, plane.width));
  if (blobs.length === 0) return null;
  const coverage = coverageOf(blobs, plane, core);
  const [from, to] = [faint + 0.3 * range, faint + 0.85 * range];
  return { plane, blobs, mask, coverage, score: coverage * contrast, from, to };
}

/** The share of one ink's strokes that have the other ink on both sides, as a fill has its outline. */
export function shareFlanked(ink, { mask, plane: { width } }) {
  const isNear = (pixel, step) => mask[pixel] || mask[pixel + step] || mask[pixel + 2 * step];
  let [flanked, total] = [0, 0];
  for (const blob of ink.blobs) {
    forEachRun(blob, (y, start, end) => {
      const row = y * width;
      const isApart = !mask[row + ((start + end) >> 1)];
      if (isApart && isNear(row + start - 1, -1) && isNear(row + end, 1)) flanked++;
      total++;
    });
  }
  return flanked / total;
}

function rangeOf({ data, width }, core) {
  const counts = new Uint32Array(256);
  const inset = Math.round(heightOf(core) / 7);
  for (let y = core.top + inset; y < core.bottom - inset; y++) {
    for (let x = core.left; x < core.right; x++) counts[data[y * width + x]]++;
  }
  const total = (heightOf(core) - 2 * inset) * widthOf(core);
  return [0.04, 0.97].map((share) => {
    let seen = 0;
    return counts.findIndex((count) => (seen += count) >= share * total);
  });
}

function isInLine({ left, top, right, bottom, area }, { width, height }, core) {
  const touchesEdge = left === 0 || top === 0 || right === width || bottom === height;
  const overlapsLine = bottom > core.top + 1 && top < core.bottom - 1;
  return !touchesEdge && overlapsLine && right > core.left && left < core.right && area > 3;
}

/** A stroke's `thickness` is its area over half its `edge`, the length of its outline. */
function measure(blob, { data, width }, level) {
  let [peak, sum, edge] = [0, 0, 0];
  forEachRun(blob, (y, start, end) => {
    edge += 2;
    for (let pixel = y * width + start; pixel < y * width + end; pixel++) {
      peak = Math.max(peak, data[pixel]);
      sum += data[pixel];
      if (data[pixel - width] <= level) edge += 2;
    }
  });
  return { peak, mean: sum / blob.area, edge, thickness: (2 * blob.area) / edge };
}

/** Scenery seen through the hole of an outlined letter. A wide blob there is the bar of a Θ. */
function isCounter(blob, blobs, mask, width) {
  const outer = blobs.find((other) => encloses(other, blob));
  if (!outer || widthOf(blob) > 1.5 * heightOf(blob)) return false;
  const [x, y] = [(blob.left + blob.right) >> 1, (blob.top + blob.bottom) >> 1];
  const hasInk = (from, to, pixelAt) => {
    for (let i = from; i < to; i++) if (mask[pixelAt(i)]) return true;
    return false;
  };
  const [across, down] = [(i) => y * width + i, (i) => i * width + x];
  return (
    hasInk(outer.left, blob.left, across) &&
    hasInk(blob.right, outer.right, across) &&
    hasInk(outer.top, blob.top, down) &&
    hasInk(blob.bottom, outer.bottom, down)
  );
}

/** The share of the line's length that has ink near its middle. */
function coverageOf(blobs, { width, height }, core) {
  const inked = new Uint8Array(width);
  for (const blob of blobs) {
    forEachRun(blob, (y, start, end) => {
      if (Math.abs(y - height / 2) < heightOf(core) / 3) inked.fill(1, start, end);
    });
  }
  return inked.reduce((sum, value) => sum + value, 0) / widthOf(core);
}

/** Weighted by outline, so that neither specks nor a large patch of scenery decide. */
function median(blobs, valueOf) {
  let left = blobs.reduce((sum, blob) => sum + blob.edge, 0) / 2;
  const sorted = [...blobs].sort((a, b) => valueOf(a) - valueOf(b));
  const middle = sorted.find((blob) => (left -= blob.edge) <= 0);
  return middle && valueOf(middle);
}

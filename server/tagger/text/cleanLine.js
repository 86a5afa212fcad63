import { extentOf, forEachRun, heightOf, widthOf } from "./blobs.js";
import { findInk, shareFlanked } from "./findInk.js";
import { clamp, cutOut, darkness, lightness, toPlane } from "./pixels.js";

const LINE_HEIGHT = 56;
const MAX_LINE_WIDTH = 2400;
const PAD_X = 20;
const PAD_Y = 12;
// In line heights. Tesseract's slips change with the margin, so the cleanings take turns with two.
const MARGINS = [0.07, 0.2];

const colourfulness = (red, green, blue) => Math.max(red, green, blue) - Math.min(red, green, blue);

/**
 * Tesseract reads only dark text on plain white. This separates a line's letters from the picture
 * in several ways and returns each as a plane, the most text-like first. A plane's `from` and `to`
 * say which part of the box it shows, in shares of the box's length.
 */
export function cleanLine(frame, box, stretch = 1) {
  const width = clamp(
    Math.round((stretch * LINE_HEIGHT * box.width) / box.height),
    8,
    MAX_LINE_WIDTH
  );
  const padded = {
    ...box,
    width: box.width * (1 + (2 * PAD_X) / width),
    height: box.height * (1 + (2 * PAD_Y) / LINE_HEIGHT)
  };
  const crop = cutOut(frame, padded, width + 2 * PAD_X, LINE_HEIGHT + 2 * PAD_Y);
  const core = { left: PAD_X, top: PAD_Y, right: PAD_X + width, bottom: PAD_Y + LINE_HEIGHT };
  const outside = pixelsOutside(frame, padded, crop);
  const inkOf = (valueOf) => findInk(toPlane(crop, valueOf), core, outside);

  const [first, ...others] = rank([lightness, darkness, colourfulness].map(inkOf).filter(Boolean));
  if (!first) return [];
  // Knowing the letters' colour, a second look leaves out more of the scenery.
  const byColour = inkOf(nearness(colourOf(first, crop)));
  return [first, byColour, ...others]
    .filter((ink) => ink?.coverage > 0.5 * first.coverage)
    .map((ink, index) => draw(ink, core, MARGINS[index % 2]));
}

/** Letters come before the outline around them, though the outline has more edge. */
function rank(inks) {
  const [top, ...rest] = inks.sort((a, b) => b.score - a.score);
  const fill = rest.find(
    (ink) =>
      ink.coverage > 0.62 * top.coverage && shareFlanked(ink, top) > shareFlanked(top, ink) + 0.1
  );
  return fill ? [fill, ...rest.filter((ink) => ink !== fill), top] : inks;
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

/** The ink in shades of grey on white, with the narrow margins that Tesseract was trained on. */
function draw({ plane, blobs, from, to }, core, marginShare) {
  const extent = extentOf(blobs);
  const margin = Math.round(marginShare * heightOf(extent)) + 1;
  const [left, top] = [extent.left - margin, extent.top - margin];
  const [width, height] = [widthOf(extent) + 2 * margin, heightOf(extent) + 2 * margin];
  const data = new Uint8ClampedArray(width * height).fill(255);
  for (const blob of blobs) {
    // One pixel beyond the blob, for its soft edge.
    forEachRun(blob, (row, start, end) => {
      for (let y = row - 1; y <= row + 1; y++) {
        for (let x = start - 1; x <= end; x++) {
          const strength = (plane.data[y * plane.width + x] - from) / (to - from);
          data[(y - top) * width + x - left] = 255 * (1 - strength);
        }
      }
    });
  }
  const shareAt = (x) => (x - core.left) / widthOf(core);
  return { data, width, height, from: shareAt(left), to: shareAt(left + width) };
}

/** Up to `length` line heights of a cleaned line, from a share of its box, cut between letters. */
export function partOf(plane, share, length) {
  const scale = plane.width / (plane.to - plane.from);
  const most = length * plane.height;
  const left = clamp(Math.round((share - plane.from) * scale), 0, plane.width - 1);
  let right = plane.width;
  if (right - left > 1.25 * most) {
    right = left + most;
    while (right > left + most / 2 && !(isBlank(plane, right - 1) && isBlank(plane, right - 2)))
      right--;
  }
  const width = right - left;
  if (width === plane.width || width < plane.height) return plane;
  const data = new Uint8Array(width * plane.height);
  for (let y = 0; y < plane.height; y++) {
    data.set(plane.data.subarray(y * plane.width + left, y * plane.width + right), y * width);
  }
  return {
    data,
    width,
    height: plane.height,
    from: plane.from + left / scale,
    to: plane.from + right / scale
  };
}

export function isBlank({ data, width, height }, x) {
  for (let y = 0; y < height; y++) if (data[y * width + x] < 128) return false;
  return true;
}

import { findBlobs, forEachRun } from "./blobs.js";
import { openPaddleSession } from "./paddleSession.js";
import { resize } from "./pixels.js";

// Captions are large, so a small map finds them, at a quarter of the cost. Small print gets a second.
const QUICK_PIXELS = 200_000;
const FINE_PIXELS = 640_000;
const SMALL_PRINT_HEIGHT = 13;
const MAX_ENLARGEMENT = 2;
const TEXT_LEVEL = 0.25;
const FAINT_LEVEL = 0.01;
const MIN_FAINT_SHARE = 0.07;
const MIN_LINE_SCORE = 0.5;
const UNSHRINK_RATIO = 1.5;

export async function openPaddleDetector(path, threads) {
  const network = await openPaddleSession(path, {
    threads,
    mean: [0.485, 0.456, 0.406],
    deviation: [0.229, 0.224, 0.225]
  });

  async function findAtScale(frame, scale) {
    const side = (length) => Math.max(32, Math.round((length * scale) / 32) * 32);
    const [width, height] = [side(frame.width), side(frame.height)];
    const { data } = await network.run(resize(frame, width, height));
    const map = { data, width, height };
    const boxes = findBlobs(map, TEXT_LEVEL)
      .filter((blob) => blob.area >= 8 && meanOver(map, blob) >= MIN_LINE_SCORE)
      .map((blob) => fitBox(blob, frame.width / width, frame.height / height));
    const faintShare =
      data.reduce((count, value) => count + (value > FAINT_LEVEL), 0) / data.length;
    return { boxes, faintShare };
  }

  /** The box of each line of text in a frame. */
  async function findLines(frame) {
    const scaleFor = (pixels, most) =>
      Math.min(most, Math.sqrt(pixels / (frame.width * frame.height)));
    const quick = scaleFor(QUICK_PIXELS, MAX_ENLARGEMENT);
    const fine = scaleFor(FINE_PIXELS, 1.25);
    const { boxes, faintShare } = await findAtScale(frame, quick);
    const smallPrint = boxes.filter((box) => box.height * quick < SMALL_PRINT_HEIGHT);
    // One or two small lines are a watermark. Print too small to find leaves a haze on the map.
    const needsFine = smallPrint.length > 2 || (boxes.length === 0 && faintShare > MIN_FAINT_SHARE);
    return needsFine && fine > quick * 1.2 ? (await findAtScale(frame, fine)).boxes : boxes;
  }

  return { findLines, close: network.close };
}

function meanOver(map, blob) {
  let sum = 0;
  forEachRun(blob, (y, start, end) => {
    for (let x = start; x < end; x++) sum += map.data[y * map.width + x];
  });
  return sum / blob.area;
}

/** The network marks a shrunken core of each line. This is the line's full box, in frame pixels. */
function fitBox(blob, scaleX, scaleY) {
  const corners = [];
  forEachRun(blob, (y, start, end) => {
    for (const x of [start, end]) {
      corners.push([x * scaleX, y * scaleY], [x * scaleX, (y + 1) * scaleY]);
    }
  });
  const areaOf = (box) => box.width * box.height;
  const level = boxAtAngle(corners, 0);
  const sloped = boxAtAngle(corners, slopeOf(blob, scaleX, scaleY));
  const core = areaOf(sloped) < 0.9 * areaOf(level) ? sloped : level;
  const margin = (UNSHRINK_RATIO * areaOf(core)) / (core.width + core.height);
  return { ...core, width: core.width + margin, height: core.height + margin };
}

/** The direction of the blob's longest or shortest axis, whichever is nearer to level. */
function slopeOf(blob, scaleX, scaleY) {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  forEachRun(blob, (row, start, end) => {
    for (let column = start; column < end; column++) {
      const [x, y] = [column * scaleX, row * scaleY];
      sumX += x;
      sumY += y;
      sumXX += x * x;
      sumYY += y * y;
      sumXY += x * y;
    }
  });
  const spreadX = sumXX - sumX ** 2 / blob.area;
  const spreadY = sumYY - sumY ** 2 / blob.area;
  const together = sumXY - (sumX * sumY) / blob.area;
  return Math.atan((2 * together) / (spreadX - spreadY)) / 2 || 0;
}

function boxAtAngle(points, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [x, y] of points) {
    const [along, down] = [x * cos + y * sin, y * cos - x * sin];
    [left, right] = [Math.min(left, along), Math.max(right, along)];
    [top, bottom] = [Math.min(top, down), Math.max(bottom, down)];
  }
  const [along, down] = [(left + right) / 2, (top + bottom) / 2];
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    width: right - left,
    height: bottom - top,
    angle
  };
}

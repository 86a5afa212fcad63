import { edgeContrast, extentOf, findBlobs, heightOf, overlap, widthOf } from "./blobs.js";
import { darkness, lightness, resize, toPlane } from "./pixels.js";

const LEVELS = [90, 135, 180, 225];
const MAX_PIXELS = 1024 * 1024;
const MIN_LETTER_HEIGHT = 6;
const MIN_CONTRAST = 45;
const MAX_LETTERS = 4000;
const MIN_SCORE = 120;

/**
 * Finds lines without a network: rows of sharp, letter-sized blobs that stand on one baseline.
 * Returns their boxes, the most text-like first. Some are scenery, which reading then rejects.
 */
export function findLinesByShape(frame) {
  const shrink = Math.max(1, Math.sqrt((frame.width * frame.height) / MAX_PIXELS));
  const picture =
    shrink > 1
      ? resize(frame, Math.ceil(frame.width / shrink), Math.ceil(frame.height / shrink))
      : frame;
  const rows = [lightness, darkness].flatMap((valueOf) => {
    const plane = toPlane(picture, valueOf);
    return LEVELS.flatMap((level) => joinIntoRows(lettersAt(plane, level)).map(describe));
  });
  const chosen = [];
  for (const row of rows.filter(({ score }) => score > MIN_SCORE).sort(byScore)) {
    const rival = chosen.find((other) => overlap(other, row) > 0.4);
    if (!rival) chosen.push(row);
    // Each level may free other letters of the same line.
    else if (row.letters > 2 && isSameLine(rival, row)) {
      rival.left = Math.min(rival.left, row.left);
      rival.right = Math.max(rival.right, row.right);
    }
  }
  return joinNeighbours(chosen).map((row) => boxOf(row, shrink));
}

const byScore = (a, b) => b.score - a.score;

function lettersAt(plane, level) {
  const letters = [];
  for (const blob of findBlobs(plane, level, MIN_LETTER_HEIGHT)) {
    const [width, height] = [widthOf(blob), heightOf(blob)];
    if (height > plane.height * 0.7 || width > height * 9) continue;
    if (blob.area < 0.15 * width * height) continue;
    blob.contrast = edgeContrast(blob, plane, height > 40 ? 3 : 2);
    if (blob.contrast > MIN_CONTRAST) letters.push(blob);
  }
  return letters.slice(0, MAX_LETTERS);
}

function joinIntoRows(letters) {
  const rows = [];
  let open = [];
  for (const letter of letters.sort((a, b) => a.left - b.left)) {
    open = open.filter((row) => letter.left - row.at(-1).right < 3 * heightOf(row.at(-1)));
    const fitting = open.filter((row) => row.slice(-2).some((last) => follows(letter, last)));
    const longest = fitting.sort((a, b) => b.length - a.length)[0];
    if (longest) longest.push(letter);
    else open.push(rows[rows.push([letter]) - 1]);
  }
  return rows.filter((row) => row.length > 1);
}

function follows(letter, last) {
  const taller = Math.max(heightOf(letter), heightOf(last));
  const shorter = Math.min(heightOf(letter), heightOf(last));
  const shared = Math.min(letter.bottom, last.bottom) - Math.max(letter.top, last.top);
  const gap = letter.left - last.right;
  return taller < 2 * shorter && shared > 0.7 * shorter && gap < 1.2 * taller && gap > -shorter / 2;
}

function describe(letters) {
  let score = 0;
  for (let i = 1; i < letters.length; i++) {
    const [letter, last] = [letters[i], letters[i - 1]];
    const step = Math.min(Math.abs(letter.bottom - last.bottom), Math.abs(letter.top - last.top));
    if (step > 0.08 * heightOf(letter) + 1) continue;
    // Touching letters make one wide blob.
    const count = Math.max(1, (widthOf(letter) + widthOf(last)) / 2 / heightOf(letter));
    score += count * Math.min(letter.contrast, last.contrast);
  }
  const extent = extentOf(letters);
  return { ...extent, letters: letters.length, score: score * Math.sqrt(heightOf(extent) / 20) };
}

function isSameLine(a, b) {
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return shared > 0.7 * Math.max(heightOf(a), heightOf(b));
}

function joinNeighbours(rows) {
  const lines = [];
  for (const row of rows) {
    const gapTo = (other) => Math.max(other.left - row.right, row.left - other.right);
    const line = lines.find((other) => isSameLine(other, row) && gapTo(other) < heightOf(row));
    if (line) Object.assign(line, extentOf([line, row]));
    else lines.push(row);
  }
  return lines;
}

/** With room for accents, and for the marks at either end that are too small to be letters. */
function boxOf(row, scale) {
  return {
    x: ((row.left + row.right) / 2) * scale,
    y: ((row.top + row.bottom) / 2) * scale,
    width: (widthOf(row) + heightOf(row)) * scale,
    height: 1.35 * heightOf(row) * scale,
    angle: 0
  };
}

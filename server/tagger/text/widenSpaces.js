import { isBlank } from "./cleanLine.js";

const SPACE_WIDTH = 0.45;

/** A cleaned line with its spaces made wide. Tesseract misses the narrow ones of meme fonts. */
export function widenSpaces(plane) {
  const gaps = gapsOf(plane);
  const widths = gaps.map(({ width }) => width).sort((a, b) => a - b);
  const betweenLetters = widths[Math.floor(widths.length * 0.4)];
  const widest = Math.min(widths.at(-1), 0.7 * plane.height);
  const least = Math.max(1.6 * betweenLetters + 1, 0.14 * plane.height, 0.6 * widest);
  const wanted = Math.round(SPACE_WIDTH * plane.height);
  const spaces = gaps.filter(({ width }) => width >= least && width < wanted);

  const width = spaces.reduce((sum, space) => sum + wanted - space.width, plane.width);
  const data = new Uint8Array(width * plane.height).fill(255);
  let [from, shift] = [0, 0];
  for (const space of [...spaces, { middle: plane.width }]) {
    for (let y = 0; y < plane.height; y++) {
      const row = plane.data.subarray(y * plane.width + from, y * plane.width + space.middle);
      data.set(row, y * width + from + shift);
    }
    from = space.middle;
    shift += wanted - space.width;
  }
  return { ...plane, data, width };
}

function gapsOf(plane) {
  const gaps = [];
  let lastInk = null;
  for (let x = 0; x < plane.width; x++) {
    if (isBlank(plane, x)) continue;
    if (lastInk !== null && x > lastInk + 1) {
      gaps.push({ width: x - lastInk - 1, middle: (x + lastInk + 1) >> 1 });
    }
    lastInk = x;
  }
  return gaps;
}

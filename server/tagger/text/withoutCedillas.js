import { findBlobs, forEachRun, heightOf, widthOf } from "./blobs.js";

/**
 * A cleaned line without the hooks under ç and ş, which the English data reads as g and $. A hook
 * hangs under the middle of its letter; the tails of g, j, p, q and y all reach a side.
 */
export function withoutCedillas(plane) {
  const ink = { ...plane, data: plane.data.map((value) => 255 - value) };
  const letters = findBlobs(ink, 127).filter((blob) => heightOf(blob) > 0.35 * plane.height);
  const baseline = letters.map(({ bottom }) => bottom).sort((a, b) => a - b)[
    Math.floor(letters.length / 3)
  ];
  const data = plane.data.slice();
  for (const letter of letters) {
    if (letter.bottom < baseline + 0.1 * plane.height) continue;
    let [left, right] = [Infinity, 0];
    forEachRun(letter, (y, start, end) => {
      if (y > baseline + 1) [left, right] = [Math.min(left, start), Math.max(right, end)];
    });
    const inset = 0.14 * widthOf(letter);
    if (left < letter.left + inset || right > letter.right - inset) continue;
    for (let y = baseline + 1; y < plane.height; y++) {
      data.fill(255, y * plane.width + letter.left, y * plane.width + letter.right);
    }
  }
  return { ...plane, data };
}

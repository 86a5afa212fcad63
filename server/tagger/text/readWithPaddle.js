import { aspectOf } from "./pixels.js";
import { bestOf, countLetters, readingOf } from "./reading.js";

const MIN_LINE_HEIGHT = 7;
const UPRIGHT_ASPECT = 1.8;
// Lengths are in line heights.
const MAX_LENGTH = 48;
const GLANCE_LENGTH = 4;
// A screenshot's plain print reads as well squeezed, in two thirds of the time. Captions do not.
const DENSE_LENGTH = 150;
const DENSE_SQUEEZE = 0.65;

/** Every frame's lines as { frame, box, reading, engine }. The largest print is read first. */
export async function readWithPaddle(frames, { detector, recogniser, budget }) {
  const found = [];
  for (const frame of frames) {
    const boxes = (await detector.findLines(frame)).filter(
      (box) => thicknessOf(box) >= MIN_LINE_HEIGHT
    );
    const isDense = boxes.reduce((sum, box) => sum + aspectOf(box), 0) > DENSE_LENGTH;
    found.push(...boxes.map((box) => ({ frame, box, squeeze: isDense ? DENSE_SQUEEZE : 1 })));
  }

  async function read({ frame, squeeze }, box) {
    const length = Math.min(MAX_LENGTH, aspectOf(box) * (aspectOf(box) > 6 ? squeeze : 1));
    if (!(await budget.spendOnPaddle(length))) return null;
    return { frame, box, engine: "paddle", reading: await recogniser.readLine(frame, box, length) };
  }

  const lines = [];
  for (const line of found.sort((a, b) => thicknessOf(b.box) - thicknessOf(a.box))) {
    // On a page in a script that PP-OCR passes over, a glance shows that a line is one more of them.
    if (
      lines.filter(isBlank).length > 3 + lines.length / 2 &&
      aspectOf(line.box) > 2 * GLANCE_LENGTH
    ) {
      const glance = await read(line, { ...line.box, width: GLANCE_LENGTH * line.box.height });
      if (glance && isBlank(glance)) {
        lines.push({ ...glance, box: line.box, reading: { ...readingOf([]), longestGap: 1 } });
        continue;
      }
    }
    const attempts = [];
    for (const box of directionsOf(line.box)) attempts.push(await read(line, box));
    if (attempts[0]) lines.push(bestOf(attempts.filter(Boolean), merit));
  }
  return lines;
}

const thicknessOf = (box) => Math.min(box.width, box.height);
// Text that PP-OCR knows gives it a letter or more for each line height.
const isBlank = ({ reading, box }) => countLetters(reading.text) < 0.3 * aspectOf(box);
const merit = ({ reading }) => reading.confidence ** 4 * countLetters(reading.text);

/** A tall box is a column of Chinese or Japanese, or a line on its side. */
function directionsOf(box) {
  if (box.height < UPRIGHT_ASPECT * box.width) return [box];
  return [Math.PI / 2, -Math.PI / 2].map((turn) => ({
    ...box,
    width: box.height,
    height: box.width,
    angle: box.angle + turn
  }));
}

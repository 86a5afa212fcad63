import { overlap } from "./blobs.js";
import { cleanLine } from "./cleanLine.js";
import { findLinesByShape } from "./findLinesByShape.js";
import { aspectOf } from "./pixels.js";
import { bestOf, countLetters } from "./reading.js";
import { widenSpaces } from "./widenSpaces.js";
import { withoutCedillas } from "./withoutCedillas.js";

const SURE = 0.95;
const LIKELY = 0.8;
const HOPELESS = 0.6;
const MAX_MISSES = 6;
// Meme fonts are narrower than the print that Tesseract learned from.
const STRETCH = 1.2;

/** Every frame's lines as { frame, box, reading, engine }, from Tesseract's English data alone. */
export async function readWithEnglishData(frames, { tesseract, budget }) {
  const queues = frames.map((frame) => ({ frame, boxes: findLinesByShape(frame), misses: 0 }));
  const lines = [];
  // The frames take turns, so that each gets its share of the budget.
  for (let turn = 0; queues.some(({ boxes }) => turn < boxes.length); turn++) {
    for (const queue of queues) {
      const { frame, boxes } = queue;
      if (turn >= boxes.length || queue.misses >= MAX_MISSES) continue;
      const reading = await readLine(frame, boxes[turn], tesseract, budget);
      // The boxes come best first, so a run of misses means that only scenery is left.
      const isHit = reading?.confidence > LIKELY && countLetters(reading.text) > 2;
      queue.misses = isHit ? 0 : queue.misses + 1;
      if (reading) lines.push({ frame, box: boxes[turn], engine: "english", reading });
    }
  }
  return lines.filter((line) => !lines.some((other) => supersedes(other, line)));
}

async function readLine(frame, box, tesseract, budget) {
  const readings = [];
  for (const plane of cleanLine(frame, box, STRETCH)) {
    if (!(await budget.spendOnTesseract(aspectOf(plane)))) break;
    readings.push(tesseract.readLine(widenSpaces(withoutCedillas(plane)), "eng"));
    const best = Math.max(...readings.map(({ confidence }) => confidence));
    if (best >= SURE || (readings.length > 1 && best < HOPELESS)) break;
  }
  return readings.length > 0 ? bestOf(readings, merit) : null;
}

const merit = ({ confidence, text }) => confidence ** 8 * countLetters(text);

/** A box of scenery can take in part of a line, which is then read twice. */
function supersedes(line, other) {
  const extentOf = ({ box: { x, y, width, height } }) => ({
    left: x - width / 2,
    right: x + width / 2,
    top: y - height / 2,
    bottom: y + height / 2
  });
  if (line.frame !== other.frame || merit(line.reading) <= merit(other.reading)) return false;
  const shared = overlap(extentOf(line), extentOf(other));
  const lettersOf = ({ reading }) => reading.text.replace(/\s/g, "");
  return shared > 0.5 || (shared > 0.1 && lettersOf(line).includes(lettersOf(other).slice(0, -1)));
}

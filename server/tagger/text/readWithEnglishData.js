import { cleanLine } from "./cleanLine.js";
import { findLinesByShape } from "./findLinesByShape.js";
import { bestOf, countLetters } from "./reading.js";

const SURE = +process.env.SURE || 0.95;
const HOPELESS = 0.6;
const MAX_MISSES = 6;

/** Every frame's lines as { frame, box, reading }, with nothing but Tesseract's English data. */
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
      queue.misses =
        reading?.confidence > 0.8 && countLetters(reading.text) > 2 ? 0 : queue.misses + 1;
      if (reading) lines.push({ frame, box: boxes[turn], engine: "english", reading });
    }
  }
  return lines;
}

async function readLine(frame, box, tesseract, budget) {
  const readings = [];
  for (const plane of cleanLine(frame, box)) {
    if (!(await budget.spendOnTesseract(plane))) break;
    readings.push(tesseract.readLine(plane, "eng"));
    const best = Math.max(...readings.map(({ confidence }) => confidence));
    if (best >= SURE || (readings.length > 1 && best < HOPELESS)) break;
  }
  if (readings.length === 0) return null;
  return bestOf(readings, ({ confidence, text }) => confidence ** 8 * countLetters(text));
}

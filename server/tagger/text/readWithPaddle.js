import { bestOf, countLetters } from "./reading.js";

const MIN_LINE_HEIGHT = 7;
const UPRIGHT_ASPECT = 1.8;

/** Every frame's lines as { frame, box, reading }. The largest print is read first. */
export async function readWithPaddle(frames, { detector, recogniser, budget }) {
  const found = [];
  for (const frame of frames) {
    for (const box of await detector.findLines(frame)) found.push({ frame, box });
  }
  const thickness = ({ box }) => Math.min(box.width, box.height);
  const lines = [];
  for (const { frame, box } of found.sort((a, b) => thickness(b) - thickness(a))) {
    if (thickness({ box }) < MIN_LINE_HEIGHT) break;
    const attempts = [];
    for (const turned of directionsOf(box)) {
      if (!(await budget.spendOnPaddle(turned))) break;
      attempts.push({
        frame,
        box: turned,
        engine: "paddle",
        reading: await recogniser.readLine(frame, turned)
      });
    }
    if (attempts.length === 0) continue;
    lines.push(
      bestOf(attempts, ({ reading }) => reading.confidence ** 4 * countLetters(reading.text))
    );
  }
  return lines;
}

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

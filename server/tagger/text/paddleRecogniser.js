import { readFile } from "node:fs/promises";
import yaml from "js-yaml";
import { openPaddleSession } from "./paddleSession.js";
import { cutOut } from "./pixels.js";
import { mean, readingOf } from "./reading.js";

const LINE_HEIGHT = 48;
const BLANK = 0;
// In tight meme fonts the space rarely wins its step, but it always stands out from nothing.
const SPACE_LEVEL = 0.02;

/** The characters in PaddlePaddle's inference.yml. The failsafe schema keeps 0 and ~ as strings. */
export async function readCharacters(path) {
  const settings = yaml.load(await readFile(path, "utf8"), { schema: yaml.FAILSAFE_SCHEMA });
  return [...settings.PostProcess.character_dict];
}

export async function openPaddleRecogniser(modelPath, characters, threads) {
  const classes = ["", ...characters, " "];
  const half = [0.5, 0.5, 0.5];
  const network = await openPaddleSession(modelPath, { threads, mean: half, deviation: half });

  /** Reads a box, resampled to be `length` line heights long. */
  async function readLine(frame, box, length) {
    const width = Math.max(32, Math.round(LINE_HEIGHT * length));
    const { data, dims } = await network.run(cutOut(frame, box, width, LINE_HEIGHT));
    if (dims[2] !== classes.length)
      throw new Error(`${modelPath} does not match its inference.yml`);
    return decodeSteps(data, classes);
  }

  return { readLine, close: network.close };
}

/**
 * Turns each step's class probabilities into a reading. The first class is the blank between
 * characters and the last is the space. `longestGap` is the largest share of the line in which
 * nothing was read: PP-OCR passes over the scripts that it does not know.
 */
export function decodeSteps(probabilities, classes) {
  const space = classes.length - 1;
  const steps = probabilities.length / classes.length;
  const words = [];
  let previous = BLANK;
  let startsWord = true;
  let lastRead = 0;
  let longestGap = 0;
  for (let step = 0; step < steps; step++) {
    const row = probabilities.subarray(step * classes.length, (step + 1) * classes.length);
    const best = likeliest(row);
    if (best === space || (best === BLANK && row[space] > SPACE_LEVEL)) {
      startsWord = true;
    } else if (best !== BLANK && best !== previous) {
      if (startsWord) words.push({ text: "", scores: [], from: step / steps });
      startsWord = false;
      const word = words.at(-1);
      word.text += classes[best];
      word.scores.push(row[best]);
      word.to = (step + 1) / steps;
      longestGap = Math.max(longestGap, step - lastRead);
      lastRead = step;
    } else if (best !== BLANK) {
      const { scores } = words.at(-1);
      scores.push(Math.max(scores.pop(), row[best]));
    }
    previous = best;
  }
  const scored = words.map(({ scores, ...word }) => ({ ...word, confidence: mean(scores) }));
  return { ...readingOf(scored), longestGap: Math.max(longestGap, steps - lastRead) / steps };
}

function likeliest(row) {
  let best = 0;
  for (let i = 1; i < row.length && row[best] <= 0.5; i++) if (row[i] > row[best]) best = i;
  return best;
}

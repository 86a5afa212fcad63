import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { createBudget } from "./createBudget.js";
import { detectLanguage } from "./detectLanguage.js";
import { dropNoise } from "./dropNoise.js";
import { mergeFrames } from "./mergeFrames.js";
import { PADDLE_FILES, tesseractFile } from "./modelFiles.js";
import { openPaddleDetector } from "./paddleDetector.js";
import { openPaddleRecogniser } from "./paddleRecogniser.js";
import { boundsOf } from "./pixels.js";
import { inReadingOrder } from "./readingOrder.js";
import { readOtherScripts } from "./readOtherScripts.js";
import { readWithEnglishData } from "./readWithEnglishData.js";
import { readWithPaddle } from "./readWithPaddle.js";
import { PADDLE_SCRIPTS, TESSERACT_LANGUAGES, TESSERACT_SCRIPTS, VIETNAMESE } from "./scripts.js";
import { openTesseract } from "./tesseract.js";

/** Reads the text of an item's frames with whichever text models are in `modelsDir`. */
export async function createTextReader({ modelsDir, threads = 1 }) {
  const pathOf = (file) => join(modelsDir, file.path);
  const isPresent = (file) => existsSync(pathOf(file));
  const tesseract = await openTesseract();
  let detector, recogniser;

  // Without PP-OCR nothing finds the lines of other scripts, so their data would be of no use.
  const hasPaddle = Object.values(PADDLE_FILES).every(isPresent);
  if (hasPaddle) {
    const { detector: lines, recogniser: letters, characters } = PADDLE_FILES;
    detector = await openPaddleDetector(pathOf(lines), threads);
    recogniser = await openPaddleRecogniser(pathOf(letters), pathOf(characters), threads);
    for (const language of TESSERACT_LANGUAGES) {
      const file = tesseractFile(language);
      if (isPresent(file)) tesseract.load(language, await readFile(pathOf(file)));
    }
  }

  async function readLines(frames, languageHint, budget) {
    if (!hasPaddle) return readWithEnglishData(frames, { tesseract, budget });
    const lines = await readWithPaddle(frames, { detector, recogniser, budget });
    await readOtherScripts(lines, { tesseract, budget, languageHint });
    return lines;
  }

  async function read(frames, { languageHint, signal } = {}) {
    signal?.throwIfAborted();
    const lines = await readLines(frames, languageHint, createBudget(signal));
    if (process.env.DEBUG_OCR)
      for (const l of lines)
        console.log(
          "  =",
          l.box.height | 0,
          (l.box.width / l.box.height).toFixed(1),
          l.reading.confidence.toFixed(2),
          l.reading.text
        );
    const linesByFrame = frames.map((frame) => lines.filter((line) => line.frame === frame));
    const kept = linesByFrame.map((found) => inReadingOrder(dropNoise(found)));
    const text = mergeFrames(kept.map((found) => found.map(({ reading }) => reading)))
      .join("\n")
      .normalize("NFC");
    // PP-OCR's boxes hold text even where it could not be read; those found by shape may not.
    const boxes = (hasPaddle ? linesByFrame : kept).map((found) =>
      found.map(({ box, frame }) => boundsOf(box, frame))
    );
    return { text, language: detectLanguage(text, languageHint), boxes };
  }

  async function close() {
    tesseract.close();
    await Promise.all([detector?.close(), recogniser?.close()]);
  }

  const unreadableScripts = [...TESSERACT_SCRIPTS, VIETNAMESE]
    .filter(({ models }) => !Object.values(models).some(tesseract.has))
    .map(({ name }) => name)
    .concat(hasPaddle ? [] : PADDLE_SCRIPTS);

  return { read, unreadableScripts, close };
}

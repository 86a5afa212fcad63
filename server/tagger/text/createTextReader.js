import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { createBudget } from "./createBudget.js";
import { detectLanguage } from "./detectLanguage.js";
import { dropNoise } from "./dropNoise.js";
import { mendText } from "./mendText.js";
import { mergeFrames } from "./mergeFrames.js";
import { PADDLE_FILES, tesseractFile } from "./modelFiles.js";
import { openPaddleDetector } from "./paddleDetector.js";
import { openPaddleRecogniser, readCharacters } from "./paddleRecogniser.js";
import { aspectOf, boundsOf } from "./pixels.js";
import { readingOf } from "./reading.js";
import { inReadingOrder } from "./readingOrder.js";
import { readOtherScripts } from "./readOtherScripts.js";
import { readWithEnglishData } from "./readWithEnglishData.js";
import { readWithPaddle } from "./readWithPaddle.js";
import { restoreLatinWords } from "./restoreLatinWords.js";
import { PADDLE_SCRIPTS, TESSERACT_LANGUAGES, TESSERACT_SCRIPTS, VIETNAMESE } from "./scripts.js";
import { openTesseract } from "./tesseract.js";

// Below this, what the English data read may be another script's letters taken for Latin ones.
const MIN_TRUST = 0.8;

/** Reads the text of an item's frames with whichever text models are in `modelsDir`. */
export async function createTextReader({ modelsDir, threads = 1 }) {
  const pathOf = (file) => join(modelsDir, file.path);
  const isPresent = (file) => existsSync(pathOf(file));
  const load = (file, open) =>
    open(pathOf(file)).catch((cause) => {
      throw new Error(`${pathOf(file)} cannot be loaded. Delete it to have it downloaded again.`, {
        cause
      });
    });
  const tesseract = await openTesseract();
  let detector, recogniser;

  // Without PP-OCR nothing finds the lines of other scripts, so their data would be of no use.
  const hasPaddle = Object.values(PADDLE_FILES).every(isPresent);
  if (hasPaddle) {
    const characters = await load(PADDLE_FILES.characters, readCharacters);
    detector = await load(PADDLE_FILES.detector, (path) => openPaddleDetector(path, threads));
    recogniser = await load(PADDLE_FILES.recogniser, (path) =>
      openPaddleRecogniser(path, characters, threads)
    );
    for (const language of TESSERACT_LANGUAGES.filter((name) => isPresent(tesseractFile(name)))) {
      await load(tesseractFile(language), async (path) =>
        tesseract.load(language, await readFile(path))
      );
    }
  }

  async function readLines(frames, languageHint, budget) {
    if (!hasPaddle) return readWithEnglishData(frames, { tesseract, budget });
    const lines = await readWithPaddle(frames, { detector, recogniser, budget });
    await readOtherScripts(lines, { tesseract, budget, languageHint });
    await restoreLatinWords(lines, { recogniser, budget });
    return lines;
  }

  async function read(frames, { languageHint, signal } = {}) {
    signal?.throwIfAborted();
    const lines = await readLines(frames, languageHint, createBudget(signal));
    const linesByFrame = frames.map((frame) => lines.filter((line) => line.frame === frame));
    const kept = linesByFrame.map((found) => inReadingOrder(dropNoise(found)));
    const text = mergeFrames(kept.map((found) => found.map(({ reading }) => reading)))
      .map(mendText)
      .join("\n");
    // A long box from PP-OCR holds text even if that could not be read. One found by shape may not.
    const boxes = linesByFrame.map((found, index) =>
      found
        .filter(
          ({ box }) =>
            (hasPaddle && aspectOf(box) > 2) || kept[index].some((line) => line.box === box)
        )
        .map(({ box, frame }) => boundsOf(box, frame))
    );
    const isTrusted =
      hasPaddle || readingOf(kept.flat().map(({ reading }) => reading)).confidence >= MIN_TRUST;
    return { text, language: isTrusted ? detectLanguage(text, languageHint) : null, boxes };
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

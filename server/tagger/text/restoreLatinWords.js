import { aspectOf } from "./pixels.js";
import { countLetters, readingOf } from "./reading.js";
import { mayBeLookalikes, sureLatinWords } from "./scriptClues.js";
import { VIETNAMESE } from "./scripts.js";

const WEAK_WORD = 0.8;
const MIN_WORD_LENGTH = 1.2;
// In line heights, since Tesseract places a word only roughly.
const SLACK = 0.3;

/**
 * PP-OCR passes over a whole line of another script, with any Latin name in it, and Tesseract makes
 * noise of that name. Shown the one word alone, PP-OCR reads it.
 */
export async function restoreLatinWords(lines, { recogniser, budget }) {
  for (const line of lines.filter(({ script }) => script && script !== VIETNAMESE)) {
    const words = [];
    for (const word of line.reading.words) {
      const box = boxOfWord(line.box, word);
      const length = aspectOf(box);
      const isSuspect = isWeak(word) && length > MIN_WORD_LENGTH + 2 * SLACK;
      const second =
        isSuspect && (await budget.spendOnPaddle(length))
          ? sureLatinWords(await recogniser.readLine(line.frame, box, length))
          : [];
      const latin = second.filter(
        ({ text }) => !(line.script.resemblesLatin && mayBeLookalikes(text))
      );
      words.push(...(latin.length > 0 ? latin : [word]));
    }
    line.reading = readingOf(words);
  }
}

/** Latin letters may also come out as confident digits and signs. */
const isWeak = ({ text, confidence }) =>
  confidence < WEAK_WORD || countLetters(text) < text.length / 2;

function boxOfWord(box, { from, to }) {
  const shift = ((from + to) / 2 - 0.5) * box.width;
  return {
    ...box,
    x: box.x + shift * Math.cos(box.angle),
    y: box.y + shift * Math.sin(box.angle),
    width: (to - from) * box.width + 2 * SLACK * box.height
  };
}

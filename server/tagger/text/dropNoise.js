import { countLetters, countOf, readingOf } from "./reading.js";
import { hasUnreadGap } from "./scriptClues.js";

// Tesseract is less sure of a right reading than PP-OCR is of a wrong one.
const MIN_CONFIDENCE = { paddle: 0.74, english: 0.7, otherScript: 0.55 };
const WIDE_LETTERS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const SITE =
  /^\W*(https?:|www\.)|[\p{L}\d]{2}\.(com|net|org|ru|pl|de|es|br|ro|co|io|me|tv|app|cc)\W*($|\/)/iu;
const HANDLE = /^\W?(@|[ur]\/|(fb|ig)[:/])\S/iu;
const MEME_TOOL =
  /img\s?f[li]{1,2}p|mem[aá]tic?|meme\s?(generator|center|crunch|droid|maker|base)|make\s?a\s?meme|quick\s?meme|ifunny|9gag|kapwing|cheezburger|shutterstock|getty\s?images/i;

/** One frame's lines, without scenery read as text, stray marks and watermarks. */
export function dropNoise(lines) {
  const legible = lines
    .map((line) => ({ ...line, reading: { ...line.reading, ...withoutStrayMarks(line.reading) } }))
    .filter((line) => isLegible(line) && !isGarbled(line));
  const tallest = Math.max(...legible.map(({ box }) => box.height));
  return legible.filter((line) => !isWatermark(line, tallest));
}

function withoutStrayMarks({ words }) {
  const isStray = ({ text, confidence }) =>
    /^[^\p{L}\p{N}]*$/u.test(text) ? confidence < 0.9 || /[|_\\~^=]/.test(text) : confidence < 0.3;
  return readingOf(words.filter((word) => !isStray(word)));
}

/** The shorter a reading, the likelier that it is chance, so the surer it has to be. */
function isLegible({ reading: { text, confidence }, engine }) {
  const size = countLetters(text) + countOf(WIDE_LETTERS, text) + 0.7 * countOf(/\p{N}/gu, text);
  const floor = MIN_CONFIDENCE[engine];
  const needed = floor + ((0.97 - floor) * Math.max(0, 6 - size)) / 4;
  return size >= 2 && confidence >= needed;
}

/** Another script read as Latin comes out in patches, or with capitals and digits inside its words. */
function isGarbled(line) {
  const { words, confidence } = line.reading;
  if (line.engine === "otherScript" || confidence > 0.85) return false;
  if (hasUnreadGap(line)) return true;
  const odd = words.filter(({ text }) => /\p{Ll}\p{Lu}|\p{L}[\d/®]\p{L}/u.test(text));
  return odd.length >= 0.25 * words.length;
}

/** An address or a name in small print or on the rim. As the caption itself, it stays. */
function isWatermark({ reading: { text, words }, box, frame }, tallest) {
  if (words.length > 4) return false;
  const isSmall = box.height < 0.06 * Math.max(frame.width, frame.height);
  if (MEME_TOOL.test(text)) return isSmall;
  const isOnRim = Math.min(box.y, frame.height - box.y) < 0.08 * frame.height;
  // The start of "made with …", which is often found apart from the name.
  if (/^(made|with|made with)$/.test(text)) return isOnRim && box.height < 0.7 * tallest;
  const isAddress =
    words.some((word) => SITE.test(word.text)) || (words.length === 1 && HANDLE.test(text));
  return isAddress && isSmall && (isOnRim || box.height < 0.7 * tallest);
}

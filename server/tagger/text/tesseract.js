import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { gunzipSync } from "node:zlib";
import { mean, readingOf } from "./reading.js";

// The engine behind tesseract.js, called directly: it takes raw pixels, holds every language in one
// heap, and has no network or disk to reach.
const require = createRequire(import.meta.url);
const ENGINE = "tesseract.js-core/tesseract-core-simd-lstm.js";
export const BUNDLED_ENGLISH =
  require.resolve("@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz");
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
const SYLLABIC = ["kor", "tha"];
const [WORD, SYMBOL] = [3, 4];
const LSTM_ONLY = 1;
const RAW_LINE = 13;

export async function openTesseract() {
  const silent = () => {};
  const engine = await require(ENGINE)({
    wasmBinary: await readFile(require.resolve(ENGINE.replace(/js$/, "wasm"))),
    print: silent,
    printErr: silent
  });
  const readers = new Map();

  function load(language, data) {
    const reader = new engine.TessBaseAPI();
    engine.FS.writeFile(`/${language}.traineddata`, data);
    const failed = reader.Init("/", language, LSTM_ONLY);
    engine.FS.unlink(`/${language}.traineddata`);
    if (failed) throw new Error(`Tesseract's data for ${language} is damaged`);
    reader.SetPageSegMode(RAW_LINE);
    reader.SetVariable("tessedit_do_invert", "0");
    reader.SetVariable("user_defined_dpi", "300");
    if (SYLLABIC.includes(language)) reader.SetVariable("preserve_interword_spaces", "1");
    readers.set(language, reader);
  }

  /** Reads a plane from cleanLine: one line of dark text on white. */
  function readLine({ data, width, height, from, to }, language) {
    const shareAt = (x) => from + ((to - from) * x) / width;
    const reader = readers.get(language);
    const header = Buffer.from(`P5\n${width} ${height}\n255\n`);
    // The engine's file system is in memory.
    engine.FS.writeFile("/input", Buffer.concat([header, Buffer.from(data)]));
    try {
      reader.SetImageFile(1, 0);
      reader.Recognize(null);
      return readingOf(wordsOf(piecesOf(reader), reader.GetUTF8Text(), shareAt));
    } finally {
      reader.Clear();
      engine.FS.unlink("/input");
    }
  }

  function piecesOf(reader) {
    const pieces = [];
    const cursor = reader.GetIterator();
    for (let more = !cursor.Empty(SYMBOL); more; more = cursor.Next(SYMBOL)) {
      if (pieces.length === 0 || cursor.IsAtBeginningOf(WORD)) {
        const [text, bbox] = [cursor.GetUTF8Text(WORD), cursor.getBoundingBox(WORD)];
        pieces.push({ text, bbox, probabilities: [] });
      }
      pieces.at(-1).probabilities.push(probabilityOf(cursor.Confidence(SYMBOL)));
    }
    engine.destroy(cursor);
    return pieces.filter(({ text }) => text.trim());
  }

  load("eng", gunzipSync(await readFile(BUNDLED_ENGLISH)));
  return {
    load,
    readLine,
    has: (language) => readers.has(language),
    close: () => readers.forEach((reader) => engine.destroy(reader))
  };
}

/**
 * A symbol's confidence is 100 + 5 (ln p − 0.085). The bracket is multiplied by 2.25 in a word that
 * the dictionary lacks, which therefore scores 0.9 at best.
 */
const probabilityOf = (confidence) => Math.min(1, Math.exp((confidence - 100) / 5 + 0.085));

/** Tesseract reports each Thai or Korean syllable as a word; only its plain text has the spaces. */
function wordsOf(pieces, plainText, shareAt) {
  const words = [];
  let rest = ` ${plainText}`;
  for (const piece of pieces) {
    const start = Math.max(0, rest.indexOf(piece.text));
    if (words.length === 0 || /\s/.test(rest.slice(0, start))) words.push([]);
    words.at(-1).push(piece);
    rest = rest.slice(start + piece.text.length);
  }
  return words.map((word) => ({
    text: word.map(({ text }) => text.replace(DIRECTION_MARKS, "").trim()).join(""),
    confidence: mean(word.flatMap(({ probabilities }) => probabilities)),
    from: shareAt(word[0].bbox.x0),
    to: shareAt(word.at(-1).bbox.x1)
  }));
}

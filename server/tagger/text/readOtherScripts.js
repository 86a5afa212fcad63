import { createScriptReader } from "./createScriptReader.js";
import { aspectOf } from "./pixels.js";
import { countLetters, countOf } from "./reading.js";
import {
  hasUnreadGap,
  isDoubtful,
  mayBeCyrillicTwins,
  mayBeLookalikes,
  mayBeVietnamese
} from "./scriptClues.js";
import { CYRILLIC, GREEK, TESSERACT_SCRIPTS, VIETNAMESE } from "./scripts.js";

// Levels of a reading's fit to a script.
const IN_DICTIONARY = 0.96;
const CONVINCING = 0.82;
const CONVINCING_WITH_LEAD = 0.66;
const LEGIBLE = 0.58;
const WORTH_A_READING = 0.45;
const CLEAR_LEAD = 0.2;
// Which of the most prominent doubtful lines to probe, and in which of its cleanings.
const PROBES = [[0, 0], [1, 0], [0, 2], [2, 0]]; // prettier-ignore
const VIETNAMESE_ONLY_LETTER = /[\u1ea0-\u1ef9ơư]/iu;

/**
 * Finds out whether the lines that PP-OCR stumbled on are in a script that Tesseract knows. Those
 * that are get Tesseract's `reading`, and their `script`.
 */
export async function readOtherScripts(found, { tesseract, budget, languageHint }) {
  const reader = createScriptReader(tesseract, budget);
  const lines = [...found].sort((a, b) => prominence(b) - prominence(a));
  if (await isVietnamese(lines, reader)) {
    const latin = lines.filter(({ reading }) => countOf(VIETNAMESE.letters, reading.text) > 0);
    await readAs(VIETNAMESE, latin, reader);
  } else if (await isCyrillicInTwins(lines, reader, languageHint)) {
    await readAs(CYRILLIC, lines, reader);
  }
  await probeDoubtfulLines(lines, reader, languageHint);
}

const prominence = ({ box }) => box.height * Math.min(aspectOf(box), 8);
const textOf = (lines) => lines.map(({ reading }) => reading.text).join(" ");

async function readAs(script, lines, reader) {
  const model = await reader.chooseModel(script, lines);
  // Every line gets one reading before any gets a second, in case the budget runs out.
  for (const line of lines) await reader.readWell(line, script, model, 1);
  for (const line of lines) {
    const reading = await reader.readWell(line, script, model);
    if (!isBetter(reading, line, script)) continue;
    Object.assign(line, { reading, script, engine: "otherScript" });
  }
}

function isBetter(reading, line, script) {
  const { text, confidence } = line.reading;
  if (reading.fit < LEGIBLE) return false;
  if (script === VIETNAMESE) return reading.fit > 0.7 && /\P{ASCII}/u.test(reading.text);
  const showedScript = countOf(script.letters, text) > 0;
  return wasPassedOver(line, reading) || showedScript || reading.fit > confidence - 0.08;
}

const wasPassedOver = (line, reading) =>
  hasUnreadGap(line) || countLetters(line.reading.text) < 0.7 * countLetters(reading.text);

async function isVietnamese(lines, reader) {
  if (!reader.canRead(VIETNAMESE)) return false;
  const suspects = lines.filter(({ reading }) => mayBeVietnamese(reading));
  // With no accent in sight, all the lines must look Vietnamese: much English does, line by line.
  const accented = suspects.filter(({ reading }) => /[À-ɏḀ-ỿ]/.test(reading.text));
  const words = [];
  for (const line of (suspects.length === lines.length ? suspects : accented).slice(0, 2)) {
    const reading = await reader.readWell(line, VIETNAMESE);
    if (reading.fit >= 0.75) words.push(...reading.words);
  }
  const telling = words.filter(
    ({ text, confidence }) => confidence > 0.85 && VIETNAMESE_ONLY_LETTER.test(text)
  );
  return telling.length > 0.15 * words.length;
}

/** Only the dictionary can tell, and for a word or two it is trusted only in the user's own script. */
async function isCyrillicInTwins(lines, reader, languageHint) {
  const text = textOf(lines);
  const isExpected = languageHint in CYRILLIC.models || countOf(/\p{L}+/gu, text) > 2;
  if (!isExpected || !mayBeCyrillicTwins(text) || !reader.canRead(CYRILLIC)) return false;
  return (await reader.readWell(lines[0], CYRILLIC)).fit > IN_DICTIONARY;
}

async function probeDoubtfulLines(lines, reader, languageHint) {
  const showsGreek = countOf(GREEK.letters, textOf(lines)) > 1;
  const likeliest = showsGreek ? "el" : languageHint;
  let scripts = TESSERACT_SCRIPTS.filter(reader.canRead).sort(
    (a, b) => (likeliest in b.models) - (likeliest in a.models)
  );
  const suspects = suspectsAmong(lines);
  let leastProminence = 0;
  for (const [index, cleaning] of PROBES) {
    const line = suspects[index];
    if (!line || line.script || prominence(line) < leastProminence) continue;
    const results = await reader.probe(line, cleaning, scripts);
    const script = await confirmedScript(line, results, reader, showsGreek);
    if (!script) continue;

    const mayBeInScript = (other) =>
      isDoubtful(other) || (script.resemblesLatin && mayBeLookalikes(other.reading.text));
    await readAs(
      script,
      lines.filter((other) => !other.script && mayBeInScript(other)),
      reader
    );
    // A second script is rare, so it is looked for only in lines that are about as prominent.
    scripts = scripts.filter(
      (other) => other !== script && !(other.resemblesLatin && script.resemblesLatin)
    );
    leastProminence = 0.7 * prominence(line);
  }
}

/** Doubtful lines that could be a caption. Small print beside a clear caption is not worth a probe. */
function suspectsAmong(lines) {
  const clear = lines.filter((line) => line.script || !isDoubtful(line));
  const letters = clear.map(({ reading }) => countLetters(reading.text));
  const total = letters.reduce((sum, count) => sum + count, 0);
  const usualHeight = clear.reduce((sum, { box }, i) => sum + box.height * letters[i], 0) / total;
  const leastHeight = total < 10 ? 0 : 0.6 * usualHeight;
  return lines.filter(
    (line) => !clear.includes(line) && line.box.height >= leastHeight && aspectOf(line.box) >= 1.3
  );
}

/** The probe's best script, if it also reads the whole line convincingly. */
async function confirmedScript(line, results, reader, showsGreek) {
  // Greek capitals read nearly as well in Cyrillic, but PP-OCR knows some of them.
  const isFavoured = ({ script }) => showsGreek && script === GREEK;
  const standing = (result) => result.fit + (isFavoured(result) ? 0.12 : 0);
  const [best, runnerUp] = results.sort((a, b) => standing(b) - standing(a));
  if (!best || best.fit < WORTH_A_READING) return null;

  const whole = await reader.readWell(line, best.script);
  // A clear lead makes up for a hard font, while a few letters can fit any script by chance.
  const hasLead = isFavoured(best) || best.fit - (runnerUp?.fit ?? 0) > CLEAR_LEAD;
  const needed =
    (hasLead ? CONVINCING_WITH_LEAD : CONVINCING) + Math.max(0, 6 - whole.letters) * 0.04;
  if (whole.letters < 2 || whole.fit < needed) return null;
  const toBeat = Math.max(line.reading.confidence + 0.05, best.script.resemblesLatin ? 0.92 : 0);
  const outdoesPaddle = wasPassedOver(line, whole) || whole.fit > toBeat;
  return isFavoured(best) || outdoesPaddle ? best.script : null;
}

import { createScriptReader } from "./createScriptReader.js";
import { countLetters, countOf } from "./reading.js";
import {
  aspectOf,
  hasGreek,
  hasUnreadGap,
  isDoubtful,
  mayBeLookalikes,
  mayBeVietnamese
} from "./scriptClues.js";
import { TESSERACT_SCRIPTS, VIETNAMESE, VIETNAMESE_ONLY_LETTERS } from "./scripts.js";

const PLAUSIBLE = 0.82;
const LEGIBLE = +process.env.KEEP || 0.58;
// Which of the most prominent doubtful lines to probe, and in which of its cleanings.
const PROBES = [[0, 0], [1, 0], [0, 2], [2, 0]]; // prettier-ignore
const D = process.env.DEBUG_OCR ? console.log : () => {};

/**
 * Finds out whether the lines that PP-OCR stumbled on are in a script that Tesseract knows. Those
 * that are get Tesseract's `reading`, and their `script`.
 */
export async function readOtherScripts(lines, { tesseract, budget, languageHint }) {
  const reader = createScriptReader(tesseract, budget);
  const unsettled = () => lines.filter((line) => !line.script).sort(byProminence);

  async function readAll(script, candidates) {
    const model = await reader.chooseModel(script, candidates);
    for (const line of candidates) {
      const reading = await reader.readWell(line, script, model);
      if (isBetter(reading, line, script))
        Object.assign(line, { reading, script, engine: "otherScript" });
    }
  }

  async function scriptOf(line, cleaning, scripts) {
    D("   probe", line.reading.text);
    const [best, runnerUp] = await reader.probe(line, cleaning, scripts);
    if (!best || best.fit < 0.45) return null;
    const whole = await reader.readWell(line, best.script);
    // A few letters can fit any script by chance. A clear lead makes up for a hard font.
    const hasLead = best.fit - (runnerUp?.fit ?? 0) > 0.2;
    const needed = PLAUSIBLE - (hasLead ? 0.14 : 0) + Math.max(0, 6 - whole.letters) * 0.04;
    const isConvincing = whole.letters >= 2 && whole.fit >= needed;
    return isConvincing && isBetter(whole, line, best.script) ? best.script : null;
  }

  if (reader.canRead(VIETNAMESE)) {
    const samples = [];
    for (const line of vietnameseSuspects(unsettled()))
      samples.push(await reader.readWell(line, VIETNAMESE));
    if (isVietnamese(samples)) {
      await readAll(
        VIETNAMESE,
        unsettled().filter(({ reading }) => /\p{sc=Latin}/u.test(reading.text))
      );
    }
  }

  let scripts = inLikelyOrder(lines, languageHint).filter(reader.canRead);
  const suspects = suspectsAmong(lines).sort(byProminence);
  for (const [index, cleaning] of PROBES) {
    const line = suspects[index];
    if (!line || line.script || line.isScenery) continue;
    const script = await scriptOf(line, cleaning, scripts);
    if (!script) continue;
    const mayBeInScript = (other) =>
      isDoubtful(other) || (script.resemblesLatin && mayBeLookalikes(other.reading.text));
    await readAll(script, unsettled().filter(mayBeInScript));
    // A second script is rare, so it is looked for only in lines that the first left as prominent.
    scripts = scripts.filter((other) => other !== script);
    for (const other of suspects) other.isScenery = prominence(other) < 0.7 * prominence(line);
  }
}

const prominence = ({ box }) => box.height * Math.min(aspectOf(box), 8);
const byProminence = (a, b) => prominence(b) - prominence(a);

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

function inLikelyOrder(lines, languageHint) {
  const likelihood = ({ models }) =>
    2 * ("el" in models && lines.some(hasGreek)) + (languageHint in models);
  return [...TESSERACT_SCRIPTS].sort((a, b) => likelihood(b) - likelihood(a));
}

function isBetter(reading, line, script) {
  const { text, confidence } = line.reading;
  if (reading.fit < LEGIBLE) return false;
  if (script === VIETNAMESE) return reading.fit > 0.7 && /[^\0-\x7f]/.test(reading.text);
  const wasPassedOver = hasUnreadGap(line) || countLetters(text) < 0.7 * countLetters(reading.text);
  return wasPassedOver || countOf(script.letters, text) > 0 || reading.fit > confidence - 0.08;
}

/** Without any accent in sight, all the lines must look Vietnamese: much English does, line by line. */
function vietnameseSuspects(lines) {
  const suspects = lines.filter(({ reading }) => mayBeVietnamese(reading));
  const accented = suspects.filter(({ reading }) => /[À-ɏḀ-ỿ]/.test(reading.text));
  return (suspects.length === lines.length ? suspects : accented).slice(0, 2);
}

function isVietnamese(readings) {
  const words = readings.filter(({ fit }) => fit >= 0.75).flatMap((reading) => reading.words);
  const telling = words.filter(
    ({ text, confidence }) => confidence > 0.9 && countOf(VIETNAMESE_ONLY_LETTERS, text) > 0
  );
  return telling.length > 0.15 * words.length;
}

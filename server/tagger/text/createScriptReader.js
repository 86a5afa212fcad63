import { cleanLine, partOf } from "./cleanLine.js";
import { aspectOf } from "./pixels.js";
import { bestOf, countLetters, countOf, readingOf } from "./reading.js";
import { mayBeLookalikes, startOfUnread, sureLatinWords } from "./scriptClues.js";
import { VIETNAMESE } from "./scripts.js";

const SURE = 0.93;
const PROBE_LENGTH = 6;
// As a share of what reading the line costs.
const CLEANING_COST = 0.3;
const SAMPLE_LINES = 3;
const NOTHING = { ...readingOf([]), fit: 0, letters: 0 };

/**
 * Reads one item's lines with Tesseract, doing no cleaning or reading twice. Its readings also have
 * `fit`, the confidence that they are in the script, and `letters`, how many of its letters they hold.
 */
export function createScriptReader(tesseract, budget) {
  const cleanings = new Map();
  const readings = new Map();
  const modelsOf = (script) => Object.values(script.models).filter(tesseract.has);

  async function planesOf(line) {
    if (!cleanings.has(line)) {
      const isAffordable = await budget.spendOnTesseract(CLEANING_COST * aspectOf(line.box));
      cleanings.set(line, isAffordable ? cleanLine(line.frame, line.box) : []);
    }
    return cleanings.get(line);
  }

  async function read(line, plane, script, model) {
    if (!plane) return NOTHING;
    if (!readings.has(plane)) readings.set(plane, {});
    const known = readings.get(plane);
    if (!known[model] && (await budget.spendOnTesseract(aspectOf(plane)))) {
      known[model] = { ...judge(tesseract.readLine(plane, model), line.reading, script), plane };
    }
    return known[model] ?? NOTHING;
  }

  /** Tries the ways of cleaning a line until one reads well. */
  async function readWell(line, script, model = modelsOf(script)[0], tries = Infinity) {
    let best = NOTHING;
    for (const plane of (await planesOf(line)).slice(0, tries)) {
      const reading = await read(line, plane, script, model);
      best = bestOf([best, reading], merit);
      if (best.fit >= SURE || (best.fit > 0.8 && reading.fit < 0.6)) break;
    }
    return best;
  }

  /** How well each script reads a short stretch of one cleaning of a line. */
  async function probe(line, cleaning, scripts) {
    const plane = (await planesOf(line))[cleaning];
    if (!plane) return [];
    const sample = partOf(plane, startOfUnread(line.reading), PROBE_LENGTH);
    const results = [];
    for (const script of scripts) {
      const { fit, letters } = await read(line, sample, script, modelsOf(script)[0]);
      results.push({ script, fit });
      if (fit >= 0.9 && letters >= 6) break;
    }
    return results;
  }

  /** Languages that share a script differ in a few letters, which the wrong model stumbles on. */
  async function chooseModel(script, lines) {
    const models = modelsOf(script);
    if (models.length === 1) return models[0];
    const samples = [];
    for (const line of lines.slice(0, SAMPLE_LINES))
      samples.push({ line, ...(await readWell(line, script)) });
    if (!script.signs && samples.every(({ fit }) => fit > 0.96)) return models[0];
    const trials = [];
    for (const model of models) {
      const trial = { model, merit: 0, signs: 0 };
      for (const { line, plane } of samples) {
        const reading = await read(line, plane, script, model);
        trial.merit += merit(reading);
        if (script.signs) trial.signs += reading.fit * countOf(script.signs[model], reading.text);
      }
      trials.push(trial);
    }
    return bestOf(trials, (trial) => trial.merit * 3 ** trial.signs).model;
  }

  return { canRead: (script) => modelsOf(script).length > 0, readWell, probe, chooseModel };
}

/** Prefers a full reading to a confident reading of half the line. */
const merit = ({ fit, letters }) => fit ** 6 * letters;

/** Scores a reading, and puts back the Latin words of a mixed line, of which it made noise. */
function judge(reading, paddle, script) {
  let { words } = reading;
  const latinWords = script === VIETNAMESE ? [] : sureLatinWords(paddle);
  for (const latin of latinWords) {
    const shared = (word) => Math.min(word.to, latin.to) - Math.max(word.from, latin.from);
    const covered = words.filter((word) => shared(word) > 0.4 * (word.to - word.from));
    const mayBeNative = mayBeLookalikes(latin.text) || fitOf(readingOf(covered), script) > SURE;
    if (script.resemblesLatin && mayBeNative) continue;
    words = words.flatMap((word) =>
      word === covered[0] ? latin : covered.includes(word) ? [] : word
    );
  }
  const own = readingOf(words.filter((word) => !latinWords.includes(word)));
  return { ...readingOf(words), fit: fitOf(own, script), letters: lettersOf(own.text, script) };
}

/** Confidence, less the share of the line that came out as something other than the script. */
function fitOf({ text, confidence }, script) {
  const share = lettersOf(text, script) / (countOf(/[^\s.,!?:"'…\u200c-]/gu, text) || 1);
  return confidence * Math.min(1, 0.5 + 0.55 * share) * Math.sign(share);
}

const lettersOf = (text, script) => countLetters(text.match(script.letters)?.join("") ?? "");

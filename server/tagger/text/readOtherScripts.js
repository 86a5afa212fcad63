import { cleanLine } from "./cleanLine.js";
import { bestOf, countLetters, countOf, readingOf } from "./reading.js";
import { TESSERACT_SCRIPTS, VIETNAMESE, VIETNAMESE_ONLY_LETTERS } from "./scripts.js";

const SURE_PADDLE = 0.9;
// In line heights. A space between words is under one.
const UNREAD_GAP = 1.5;
const SURE = +process.env.SURE || 0.92;
const PLAUSIBLE = +process.env.PL || 0.8;
const PROBE_LENGTH = 7;
const MAX_PROBES = 4;
const LOOKALIKES = /[ABCEHIKMNOPTXYZacekmnoprtuxy0346]/g;
const D = process.env.DEBUG_OCR ? console.log : () => {};

/**
 * Finds out whether the lines that PP-OCR stumbled on are in a script that Tesseract knows, and if
 * so gives them Tesseract's reading. A line is { frame, box, reading }.
 */
export async function readOtherScripts(lines, { tesseract, budget, languageHint }) {
  const modelsOf = (script) => Object.values(script.models).filter(tesseract.has);
  const planesOf = (line) => (line.planes ??= cleanLine(line.frame, line.box));

  async function read(plane, script, model) {
    if (!plane) return NOTHING;
    plane.readings ??= {};
    return (plane.readings[model] ??= await readAfresh(plane, script, model));
  }

  async function readAfresh(plane, script, model) {
    if (!(await budget.spendOnTesseract(plane))) return NOTHING;
    const reading = tesseract.readLine(plane, model);
    D(
      "     ",
      model,
      reading.confidence.toFixed(2),
      fitOf(reading, script).toFixed(2),
      reading.text
    );
    return { ...reading, fit: fitOf(reading, script), script, model, plane };
  }

  /** Tries the ways of cleaning a line until one reads well. */
  async function readWell(line, script, model) {
    let best = NOTHING;
    for (const plane of planesOf(line)) {
      const reading = await read(plane, script, model);
      best = bestOf([best, reading], merit);
      if (best.fit >= SURE || best.fit > reading.fit + 0.25) break;
    }
    return best;
  }

  /** The script that reads the start of a line best. */
  async function probe(plane, scripts) {
    const sample = startOf(plane);
    let best = NOTHING;
    for (const script of scripts) {
      best = bestOf([best, await read(sample, script, modelsOf(script)[0])], ({ fit }) => fit);
      if (best.fit >= SURE && countLetters(best.text) >= 6) break;
    }
    return best;
  }

  /** Languages that share a script differ in a few letters, which the wrong model stumbles on. */
  async function chooseModel(script, candidates) {
    const models = modelsOf(script);
    if (models.length === 1) return models[0];
    const samples = [];
    for (const line of candidates.slice(0, 2))
      samples.push(await readWell(line, script, models[0]));
    const totals = [];
    for (const model of models) {
      let total = 0;
      for (const sample of samples) {
        total += merit(model === models[0] ? sample : await read(sample.plane, script, model));
      }
      totals.push({ model, total });
    }
    return bestOf(totals, ({ total }) => total).model;
  }

  async function readAll(script, candidates) {
    const model = await chooseModel(script, candidates);
    for (const line of candidates) {
      const reading = await readWell(line, script, model);
      if (!isBetter(reading, line.reading, script)) continue;
      line.reading =
        script === VIETNAMESE ? reading : withLatinWords(reading, line.reading, script);
      line.script = script;
    }
  }

  const unsettled = () => lines.filter((line) => !line.script).sort(byProminence);

  if (tesseract.has(VIETNAMESE.models.vi)) {
    const latin = unsettled().filter(({ reading }) => mayBeVietnamese(reading.text));
    const readings = [];
    for (const line of latin.slice(0, 2)) readings.push(await readWell(line, VIETNAMESE, "vie"));
    if (isVietnamese(readings)) {
      await readAll(
        VIETNAMESE,
        unsettled().filter(({ reading }) => /\p{sc=Latin}/u.test(reading.text))
      );
    }
  }

  let scripts = inLikelyOrder(lines, languageHint).filter((script) => modelsOf(script).length > 0);
  const leastHeight = 0.6 * typicalHeight(lines.filter((line) => line.script || !isDoubtful(line)));
  const suspects = unsettled().filter(
    (line) => isDoubtful(line) && line.box.height >= leastHeight && aspectOf(line.box) >= 1.3
  );
  const attempts = [
    [0, 0],
    [1, 0],
    [0, 1],
    [2, 0],
    [1, 1]
  ].filter(([index]) => suspects[index]);
  for (const [index, cleaning] of attempts.slice(0, MAX_PROBES)) {
    const line = suspects[index];
    const plane = !line.script && scripts.length > 0 && planesOf(line)[cleaning];
    if (!plane) continue;
    D("   probe", line.reading.text);
    const found = await probe(plane, scripts);
    if (!isConvincing(found, line.reading)) continue;
    const { script } = found;
    await readAll(
      script,
      unsettled().filter((other) => mayBeIn(script, other))
    );
    scripts = scripts.filter((other) => other !== script);
  }
}

const NOTHING = { ...readingOf([]), fit: 0 };

const aspectOf = (box) => box.width / box.height;
const prominence = ({ box }) => box.height * Math.min(aspectOf(box), PROBE_LENGTH);
const byProminence = (a, b) => prominence(b) - prominence(a);
const hasUnreadGap = ({ reading, box }) => reading.longestGap * aspectOf(box) > UNREAD_GAP;
const hasGreek = ({ reading }) => /\p{sc=Greek}/u.test(reading.text);

const isDoubtful = (line) =>
  line.reading.confidence < SURE_PADDLE || hasUnreadGap(line) || hasGreek(line);

/** PP-OCR reads В ГОЛОВЕ as B TOAOBE, and is sure of it. */
function mayBeIn(script, line) {
  const { text } = line.reading;
  const looksAlike = countOf(LOOKALIKES, text) >= 0.75 * countLetters(text);
  return isDoubtful(line) || (script.resemblesLatin && looksAlike);
}

function typicalHeight(lines) {
  const letters = lines.map(({ reading }) => countLetters(reading.text));
  const total = letters.reduce((sum, count) => sum + count, 0);
  return total < 10
    ? 0
    : lines.reduce((sum, { box }, i) => sum + box.height * letters[i], 0) / total;
}

function inLikelyOrder(lines, languageHint) {
  const likelihood = ({ models }) =>
    2 * ("el" in models && lines.some(hasGreek)) + (languageHint in models);
  return [...TESSERACT_SCRIPTS].sort((a, b) => likelihood(b) - likelihood(a));
}

/** Confidence, less the share of the line that came out as something other than the script. */
function fitOf({ text, confidence }, script) {
  const characters = countOf(/[^\s.,!?:"'…\u200c-]/gu, text);
  const share = countOf(script.letters, text) / (characters || 1);
  return confidence * Math.min(1, 0.5 + 0.55 * share) * Math.sign(share);
}

/** Prefers a full reading to a confident reading of half the line. */
const merit = ({ fit, text }) => fit ** 8 * countLetters(text);

function isConvincing(found, paddle) {
  if (!found.script) return false;
  const letters = countOf(found.script.letters, found.text);
  const needed = PLAUSIBLE + Math.max(0, 6 - letters) * 0.025;
  return letters >= 2 && found.fit >= needed && isBetter(found, paddle, found.script);
}

function isBetter(reading, paddle, script) {
  if (reading.fit < (+process.env.KEEP || 0.68)) return false;
  if (script === VIETNAMESE) return countOf(/[^\0-\x7f]/g, reading.text) > 0;
  const isMostlyUnread = countLetters(paddle.text) < 0.7 * countLetters(reading.text);
  return (
    isMostlyUnread ||
    countOf(script.letters, paddle.text) > 0 ||
    reading.fit > paddle.confidence - 0.08
  );
}

/** Vietnamese is written a syllable to a word, and nearly every line has accents. */
function mayBeVietnamese(text) {
  const words =
    text
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .match(/\p{sc=Latin}+/gu) ?? [];
  const syllables = words.filter((word) =>
    /^[^aeiouy]{0,3}[aeiouy]{0,3}([cmnpt]|ch|ng|nh)?$/i.test(word)
  );
  const isMarked = /[^\0-\x7f]/.test(text) || words.some((word) => !/[aeiouy]/i.test(word));
  return isMarked && words.length > 0 && syllables.length >= 0.75 * words.length;
}

function isVietnamese(readings) {
  const words = readings.filter(({ fit }) => fit >= PLAUSIBLE).flatMap(({ words }) => words);
  const telling = words.filter(
    ({ text, confidence }) => confidence > 0.9 && countOf(VIETNAMESE_ONLY_LETTERS, text) > 0
  );
  return telling.length > 0.15 * words.length;
}

/** Puts back the Latin words of a mixed line, which Tesseract's other models turn into noise. */
function withLatinWords(reading, paddle, script) {
  let { words } = reading;
  for (const latin of paddle.words) {
    if (latin.confidence < 0.95 || countOf(/[A-Za-z]/g, latin.text) < 3) continue;
    const shared = (word) => Math.min(word.to, latin.to) - Math.max(word.from, latin.from);
    const covered = words.filter((word) => shared(word) > 0.4 * (word.to - word.from));
    if (covered.length === 0 || fitOf(readingOf(covered), script) > 0.92) continue;
    words = words.flatMap((word) =>
      word === covered[0] ? latin : covered.includes(word) ? [] : word
    );
  }
  return readingOf(words);
}

function startOf(plane) {
  const most = PROBE_LENGTH * plane.height;
  if (plane.width < 1.25 * most) return plane;
  const isBlank = (x) => {
    for (let y = 0; y < plane.height; y++) if (plane.data[y * plane.width + x] < 128) return false;
    return true;
  };
  // Between two letters, since half a letter reads badly in every script.
  let width = most;
  while (width > most / 2 && !(isBlank(width - 1) && isBlank(width - 2))) width--;
  const data = new Uint8Array(width * plane.height);
  for (let y = 0; y < plane.height; y++) {
    data.set(plane.data.subarray(y * plane.width, y * plane.width + width), y * width);
  }
  return { data, width, height: plane.height, shareAt: plane.shareAt };
}

import { existsSync, readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "../constants/languages.js";

const IDEAS = new URL("ideas/", import.meta.url);
const LABELS = new URL("labels/", import.meta.url);
const CUES = new URL("cues/", import.meta.url);
const SAME_AS_ENGLISH = "=";

const listOf = (cell = "") => cell.split(",").filter(Boolean);

function readRows(url) {
  if (!existsSync(url)) return [];
  const lines = readFileSync(url, "utf8").split(/\r?\n/).filter(Boolean);
  return lines.map((line) => line.split("|"));
}

function wordsByLanguage(label, synonyms, cells = []) {
  const translated = cells.map((cell, column) => [
    LANGUAGES[column + 1],
    listOf(cell).map((word) => (word === SAME_AS_ENGLISH ? label : word))
  ]);
  return { en: [label, ...synonyms], ...Object.fromEntries(translated) };
}

const cellsByLabel = (url) => new Map(readRows(url).map(([label, ...cells]) => [label, cells]));

const cuesOf = ([likely, possible] = []) => ({
  likely: listOf(likely),
  possible: listOf(possible)
});

function readFile(file) {
  const translations = cellsByLabel(new URL(file, LABELS));
  const cues = cellsByLabel(new URL(file, CUES));
  return readRows(new URL(file, IDEAS)).map(
    ([label, synonyms, looks, broader, rivals, flags, emoji]) => ({
      facet: file.split(/[-.]/)[0],
      label,
      synonyms: listOf(synonyms),
      looks: looks || null,
      broader: broader || null,
      rivals: rivals || null,
      flags: listOf(flags),
      emoji: listOf(emoji),
      cues: cuesOf(cues.get(label)),
      words: wordsByLanguage(label, listOf(synonyms), translations.get(label))
    })
  );
}

/**
 * Every idea that the tagger can give and the lexicon can reach. `words[language]` starts with the
 * chip's label; any further words are for search only.
 */
export function readVocabulary() {
  return readdirSync(IDEAS).sort().flatMap(readFile);
}

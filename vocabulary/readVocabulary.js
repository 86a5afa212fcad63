import { existsSync, readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "../constants/languages.js";

const IDEAS = new URL("ideas/", import.meta.url);
const LABELS = new URL("labels/", import.meta.url);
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

function readFile(file) {
  const translations = new Map(
    readRows(new URL(file, LABELS)).map(([label, ...cells]) => [label, cells])
  );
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

import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { readVocabulary } from "../vocabulary/readVocabulary.js";
import { buildLexicon } from "./buildLexicon.js";
import { LEXICON_FILE } from "./nodeLexicon.js";

const SOURCES = [
  "lexicon",
  "vocabulary/cues",
  "vocabulary/ideas",
  "vocabulary/labels",
  "services/search/lexicon",
  "services/search/text"
];

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function lastChangeIn(source) {
  const folder = fileURLToPath(new URL(`../${source}`, import.meta.url));
  const names = [".", ...readdirSync(folder, { recursive: true })];
  return Math.max(...names.map((name) => changedAt(join(folder, name))));
}

const file = fileURLToPath(LEXICON_FILE);
if (SOURCES.some((source) => lastChangeIn(source) >= changedAt(file))) {
  const bytes = buildLexicon(readVocabulary());
  const partial = `${file}.${process.pid}`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(partial, bytes);
  renameSync(partial, file);
  console.error(`Built the lexicon: ${(bytes.length / 1e6).toFixed(2)} MB`);
}

import { readFileSync } from "node:fs";

/** `{ language: words }` that say nothing of which item is meant. */
export const FILLERS = Object.fromEntries(
  readFileSync(new URL("data/fillers.txt", import.meta.url), "utf8")
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split("|"))
    .map(([language, words]) => [language, words.split(" ")])
);

export const ENGLISH_FILLERS = new Set(FILLERS.en.map((word) => word.replace("'", "")));

import { readFileSync, writeFileSync } from "node:fs";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";

// A line is "language|word|7target|5target", where the digit is a strength in ninths.
const fileOf = (name) => new URL(`data/${name}.txt.br`, import.meta.url);

/** `rows` are `{ language, word, targets: [{ target, strength }] }`. */
export function writeTable(name, rows) {
  const lines = rows.map(({ language, word, targets }) =>
    [
      language,
      word,
      ...targets.map(({ target, strength }) => `${Math.round(strength * 9)}${target}`)
    ].join("|")
  );
  writeFileSync(fileOf(name), brotliCompressSync(lines.join("\n")));
}

export function readTable(name) {
  const lines = brotliDecompressSync(readFileSync(fileOf(name)))
    .toString()
    .split("\n");
  return lines.map((line) => {
    const [language, word, ...cells] = line.split("|");
    const targets = cells.map((cell) => ({ target: cell.slice(1), strength: cell[0] / 9 }));
    return { language, word, targets };
  });
}

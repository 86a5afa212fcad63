import { deflateRawSync } from "node:zlib";
import { packTable } from "../services/search/lexicon/byteTable.js";
import { MAX_BLOCK_BYTES } from "../services/search/lexicon/createLexicon.js";
import { encodeSense } from "../services/search/lexicon/senses.js";

// Larger blocks pack tighter; smaller ones are quicker to inflate on a phone.
const BLOCK_CHARACTERS = 1200;

const bytesOf = (text) => Buffer.from(text);

/** Sorted `[key, senses]` pairs as the file that `readLexicon` reads. */
export function packLexicon(entries) {
  const uses = new Map();
  for (const { target } of entries.flatMap(([, senses]) => senses)) {
    if (target) uses.set(target, (uses.get(target) ?? 0) + 1);
  }
  const targets = [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
  const numbers = new Map(targets.map((target, number) => [target, number]));

  const blocks = [];
  for (const [key, senses] of entries) {
    if (!blocks.length || blocks.at(-1).text.length > BLOCK_CHARACTERS) {
      blocks.push({ firstKey: key, text: "\n" });
    }
    const codes = senses.map((sense) => encodeSense(sense, (target) => numbers.get(target)));
    blocks.at(-1).text += `${key}\t${codes.join(" ")}\n`;
  }
  const tooLong = blocks.find(({ text }) => bytesOf(text).length > MAX_BLOCK_BYTES);
  if (tooLong) throw new Error(`A word near "${tooLong.firstKey}" has too many senses`);
  return packTable([
    packTable(blocks.map(({ text }) => deflateRawSync(text, { level: 9 }))),
    packTable(blocks.map(({ firstKey }) => bytesOf(firstKey))),
    packTable(targets.map(bytesOf))
  ]);
}

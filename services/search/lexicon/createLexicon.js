import { inflateSync, strFromU8 } from "fflate";
import { memoise } from "../memoise.js";
import { openTable } from "./byteTable.js";
import { decodeSense } from "./senses.js";

export const MAX_BLOCK_BYTES = 1 << 16;

const KEPT_BLOCKS = 256;
const KEPT_WORDS = 2048;
const KEPT_STRINGS = 8192;

export const EMPTY_LEXICON = { sensesOf: () => [], keysStartingWith: () => [] };

/**
 * The file holds sorted lines of "\nkey\tsenses" in small deflated blocks, each block's first key,
 * and the targets that senses name by number. A look-up inflates one block; nothing else is parsed.
 */
export function readLexicon(bytes) {
  const file = openTable(bytes);
  const [blocks, firstKeys, targets] = [0, 1, 2].map((at) => openTable(file.at(at)));
  const out = new Uint8Array(MAX_BLOCK_BYTES);
  const blockAt = memoise(KEPT_BLOCKS, (at) => strFromU8(inflateSync(blocks.at(at), { out })));
  const firstKeyAt = memoise(KEPT_STRINGS, (at) => strFromU8(firstKeys.at(at)));
  const targetAt = memoise(KEPT_STRINGS, (at) => strFromU8(targets.at(at)));

  function blockOf(key) {
    let [low, high] = [0, blocks.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (firstKeyAt(middle) <= key) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  function sensesOf(key) {
    const block = blockAt(blockOf(key));
    const line = block.indexOf(`\n${key}\t`);
    if (line < 0) return [];
    const codes = block.slice(line + key.length + 2, block.indexOf("\n", line + 1));
    return codes.split(" ").map((code) => decodeSense(code, targetAt));
  }

  function keysStartingWith(prefix, limit) {
    const keys = [];
    const needle = `\n${prefix}`;
    let at = blockOf(prefix);
    do {
      const block = blockAt(at++);
      let line = block.indexOf(needle);
      while (line >= 0 && keys.length < limit) {
        keys.push(block.slice(line + 1, block.indexOf("\t", line)));
        line = block.indexOf(needle, line + 1);
      }
    } while (keys.length < limit && at < blocks.length && firstKeyAt(at).startsWith(prefix));
    return keys;
  }

  return { sensesOf: memoise(KEPT_WORDS, sensesOf), keysStartingWith };
}

/** Reads the file at the first `open()`. While it cannot be had, search works without it. */
export function createLexicon(readBytes) {
  let opening = null;
  async function read() {
    try {
      return readLexicon(await readBytes());
    } catch {
      return EMPTY_LEXICON;
    }
  }
  return {
    async open() {
      const lexicon = await (opening ??= read());
      if (lexicon === EMPTY_LEXICON) opening = null;
      return lexicon;
    }
  };
}

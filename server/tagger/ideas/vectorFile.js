import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { crc32 } from "node:zlib";
import { unit } from "../vectors.js";
import { promptsOf } from "./prompts.js";

// A file is its vectors' width, then for each one the CRC-32 of its prompts and its int8 values.
const NUMBER_BYTES = 4;

const keyOf = (idea) => crc32(promptsOf(idea).join("\n"));

const fileOf = ({ repository }) =>
  new URL(`../../../vocabulary/vectors/${repository.split("/")[1]}.bin`, import.meta.url);

export function writeVectorFile(checkpoint, ideas, vectors) {
  const number = (value) => Buffer.from(Uint32Array.of(value).buffer);
  const rows = vectors.flatMap((vector, row) => {
    const largest = Math.max(...vector.map(Math.abs));
    const values = Int8Array.from(vector, (value) => Math.round((value * 127) / largest));
    return [number(keyOf(ideas[row])), Buffer.from(values.buffer)];
  });
  writeFileSync(fileOf(checkpoint), Buffer.concat([number(vectors[0].length), ...rows]));
}

/** `vectorOf(idea)` is a unit vector, or undefined for an idea that was edited since. */
export function readVectorFile(checkpoint) {
  const file = fileOf(checkpoint);
  const bytes = existsSync(file) ? readFileSync(file) : Buffer.alloc(NUMBER_BYTES);
  const width = bytes.readUInt32LE(0);
  const rows = new Map();
  for (let at = NUMBER_BYTES; at < bytes.length; at += NUMBER_BYTES + width) {
    const start = bytes.byteOffset + at + NUMBER_BYTES;
    rows.set(bytes.readUInt32LE(at), new Int8Array(bytes.buffer, start, width));
  }
  return {
    count: rows.size,
    vectorOf: (idea) => (rows.has(keyOf(idea)) ? unit(rows.get(keyOf(idea))) : undefined)
  };
}

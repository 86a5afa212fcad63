import CRC32 from "crc-32";
import { Inflate, strFromU8 } from "fflate";
import { createByteReader, forEachChunk } from "../media/bytes.js";
import Refusal from "../Refusal.js";
import { FULL_32, SIGNATURES, unpack, ZIP64_EXTRA } from "./zipFormat.js";

const LENGTHS = { local: 30, directory: 46, end: 22, end64: 56, locator64: 20 };
const LONGEST_COMMENT = 0xffff;
const MAX_ENTRIES = 1e6;
const DEFLATED = 8;
/** Deflate expands at most 1,032 times, so one such chunk gives at most 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

const ESCAPING_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;

export function insist(condition) {
  if (!condition) throw new Refusal("damagedArchive");
}

async function readRecord(reader, offset, kind) {
  const bytes = await reader.bytes(offset, LENGTHS[kind]);
  insist(unpack(bytes, 0, 4) === SIGNATURES[kind]);
  return (at, width) => unpack(bytes, at, width);
}

async function findDirectory(reader) {
  const tailLength = Math.min(reader.size, LENGTHS.locator64 + LENGTHS.end + LONGEST_COMMENT);
  const tail = await reader.bytes(reader.size - tailLength, tailLength);
  let end = tailLength - LENGTHS.end;
  while (end >= 0 && unpack(tail, end, 4) !== SIGNATURES.end) end--;
  insist(end >= 0);

  const locator = end - LENGTHS.locator64;
  if (unpack(tail, locator, 4) !== SIGNATURES.locator64) {
    return { count: unpack(tail, end + 10, 2), offset: unpack(tail, end + 16, 4) };
  }
  const field = await readRecord(reader, unpack(tail, locator + 8, 8), "end64");
  return { count: field(32, 8), offset: field(48, 8) };
}

function applyZip64(entry, extra) {
  for (let at = 0; at + 4 <= extra.length; at += 4 + unpack(extra, at + 2, 2)) {
    if (unpack(extra, at, 2) !== ZIP64_EXTRA) continue;
    ["size", "storedSize", "offset"]
      .filter((key) => entry[key] === FULL_32)
      .forEach((key, index) => (entry[key] = unpack(extra, at + 4 + 8 * index, 8)));
  }
}

async function readEntries(reader) {
  const directory = await findDirectory(reader);
  insist(directory.count <= MAX_ENTRIES);
  const entries = new Map();
  let at = directory.offset;
  for (let index = 0; index < directory.count; index++) {
    const field = await readRecord(reader, at, "directory");
    const [nameLength, extraLength, commentLength] = [field(28, 2), field(30, 2), field(32, 2)];
    const entry = {
      isDeflated: field(10, 2) === DEFLATED,
      crc: field(16, 4),
      storedSize: field(20, 4),
      size: field(24, 4),
      offset: field(42, 4)
    };
    const rest = await reader.bytes(at + LENGTHS.directory, nameLength + extraLength);
    const name = strFromU8(rest.subarray(0, nameLength));
    applyZip64(entry, rest.subarray(nameLength));
    insist(!ESCAPING_PATH.test(name) && entry.offset + entry.storedSize <= reader.size);
    entries.set(name, entry);
    at += LENGTHS.directory + nameLength + extraLength + commentLength;
  }
  return entries;
}

/** Deflated entries come from someone who unzipped an export and zipped it again. */
function createInflater(take) {
  const inflated = [];
  const inflater = new Inflate((chunk) => inflated.push(chunk));
  return async (chunk) => {
    try {
      inflater.push(chunk);
    } catch {
      insist(false);
    }
    for (const part of inflated.splice(0)) await take(part);
  };
}

/** Reads a zip's directory, refusing one that is damaged or names a path outside itself. */
export default async function openZip(files, reference) {
  const newReader = () => createByteReader(files, reference, "damagedArchive");
  const entries = await readEntries(newReader());

  /** Hands an entry's bytes to `take`, never more of them than its stated size. */
  async function read(name, take) {
    const { offset, size, storedSize, isDeflated } = entries.get(name);
    const field = await readRecord(newReader(), offset, "local");
    const start = offset + LENGTHS.local + field(26, 2) + field(28, 2);
    insist(start + storedSize <= reference.size);

    let taken = 0;
    const count = (chunk) => {
      taken += chunk.length;
      insist(taken <= size);
      return take(chunk);
    };
    const range = {
      start,
      length: storedSize,
      ...(isDeflated && { chunkBytes: DEFLATED_CHUNK_BYTES })
    };
    await forEachChunk(files, reference, range, isDeflated ? createInflater(count) : count);
    insist(taken === size);
  }

  /** Reads an entry through, refusing it if it is missing, too large or fails its checksum. */
  async function verify(name, maxBytes, take) {
    insist(entries.get(name)?.size <= maxBytes);
    let crc = 0;
    await read(name, (chunk) => {
      crc = CRC32.buf(chunk, crc);
      take?.(chunk);
    });
    insist(crc >>> 0 === entries.get(name).crc);
  }

  return { names: [...entries.keys()], read, verify };
}

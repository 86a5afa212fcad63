import Refusal from "../Refusal.js";

export const MEGABYTE = 1024 * 1024;
const WINDOW_BYTES = 64 * 1024;

/** The bytes from `start` to `end` as one character each, for signatures and chunk names. */
export const ascii = (bytes, start = 0, end = bytes.length) =>
  String.fromCharCode(...bytes.subarray(start, end));

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function joinBytes(parts) {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export const readBlob = async (blob, offset, length) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

/** Hands `length` bytes of a file to `take`, a chunk at a time, so that memory stays bounded. */
export async function forEachChunk(files, reference, range, take) {
  const { start = 0, length = reference.size, chunkBytes = MEGABYTE } = range;
  for (let done = 0; done < length; done += chunkBytes) {
    await take(await files.read(reference, start + done, Math.min(chunkBytes, length - done)));
  }
}

/** Cheap small reads anywhere in a file. Reading past its end means that it was cut short. */
export function createByteReader(files, reference, refusalCode = "damagedFile") {
  const { size } = reference;
  let windowStart = 0;
  let window = new Uint8Array(0);

  async function bytes(offset, length) {
    if (offset < 0 || offset + length > size) throw new Refusal(refusalCode);
    if (offset < windowStart || offset + length > windowStart + window.length) {
      const wanted = Math.min(Math.max(length, WINDOW_BYTES), size - offset);
      window = await files.read(reference, offset, wanted);
      windowStart = offset;
    }
    return window.subarray(offset - windowStart, offset - windowStart + length);
  }

  return {
    size,
    bytes,
    view: async (offset, length) => viewOf(await bytes(offset, length)),
    text: async (offset, length) => ascii(await bytes(offset, length)),
    textUpTo: async (offset, length) => ascii(await bytes(offset, Math.min(length, size - offset)))
  };
}

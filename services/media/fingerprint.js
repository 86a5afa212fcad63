import { forEachChunk, joinBytes, MEGABYTE } from "./bytes.js";

// Fingerprints are stored, so changing this would hide duplicates of everything already saved.
const CHUNK_BYTES = 16 * MEGABYTE;

/**
 * The file's SHA-256 in hex. Phones can hash only one buffer at a time, so past one chunk it is
 * the SHA-256 of the chunks' SHA-256s, which finds the same duplicates in bounded memory.
 */
export default async function fingerprint({ files, digest }, reference) {
  const digests = [];
  await forEachChunk(files, reference, { chunkBytes: CHUNK_BYTES }, async (chunk) => {
    digests.push(await digest(chunk));
  });
  const whole = digests.length === 1 ? digests[0] : await digest(joinBytes(digests));
  return Array.from(whole, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

import CRC32 from "crc-32";
import { forEachChunk, joinBytes, MEGABYTE } from "../media/bytes.js";
import { FULL_16, FULL_32, pack, SIGNATURES, ZIP64_EXTRA } from "./zipFormat.js";

const VERSION = { plain: 20, zip64: 45 };
const UTF8_NAMES = 0x800;
const STORED = 0;

function dosTimeAndDate(time) {
  const date = new Date(time);
  const year = Math.min(Math.max(date.getFullYear() - 1980, 0), 127);
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate()]
  ];
}

const sharedFields = ({ name, time, crc, size }, version) => [
  [2, version],
  [2, UTF8_NAMES],
  [2, STORED],
  ...dosTimeAndDate(time),
  [4, crc >>> 0],
  [4, size],
  [4, size],
  [2, name.length]
];

function directoryRecord(entry) {
  const isFar = entry.offset >= FULL_32;
  const extra = isFar ? pack([2, ZIP64_EXTRA], [2, 8], [8, entry.offset]) : new Uint8Array(0);
  const fields = pack(
    [4, SIGNATURES.directory],
    [2, VERSION.zip64],
    ...sharedFields(entry, isFar ? VERSION.zip64 : VERSION.plain),
    [2, extra.length],
    [10, 0],
    [4, Math.min(entry.offset, FULL_32)]
  );
  return joinBytes([fields, entry.name, extra]);
}

function endRecords({ count, size, offset }) {
  const end = pack(
    [4, SIGNATURES.end],
    [4, 0],
    [2, Math.min(count, FULL_16)],
    [2, Math.min(count, FULL_16)],
    [4, size],
    [4, Math.min(offset, FULL_32)],
    [2, 0]
  );
  if (count < FULL_16 && offset < FULL_32) return end;
  const end64 = pack(
    [4, SIGNATURES.end64],
    [8, 44],
    [2, VERSION.zip64],
    [2, VERSION.zip64],
    [8, 0],
    [8, count],
    [8, count],
    [8, size],
    [8, offset]
  );
  return joinBytes([
    end64,
    pack([4, SIGNATURES.locator64], [4, 0], [8, offset + size], [4, 1]),
    end
  ]);
}

/**
 * Streams a zip to `append`. Nothing is compressed, since media already is. It is our own because
 * fflate cannot write Zip64, which a library past 4 GB or 65,535 files needs.
 */
export default function createZipWriter(files, append, offset = 0) {
  const records = [];
  const unwritten = [];
  let writtenUpTo = offset;

  async function flush() {
    await append(joinBytes(unwritten.splice(0)));
    writtenUpTo = offset;
  }

  // Gathered, because in a browser a write costs far more than its bytes do.
  async function write(bytes) {
    unwritten.push(bytes);
    offset += bytes.length;
    if (offset - writtenUpTo >= MEGABYTE) await flush();
  }

  function writeHeader(name, details) {
    const entry = { ...details, name: new TextEncoder().encode(name), offset };
    records.push(directoryRecord(entry));
    const fields = pack([4, SIGNATURES.local], ...sharedFields(entry, VERSION.plain), [2, 0]);
    return write(joinBytes([fields, entry.name]));
  }

  return {
    async addBytes(name, bytes, time) {
      await writeHeader(name, { time, crc: CRC32.buf(bytes), size: bytes.length });
      await write(bytes);
    },

    /** Reads the file twice: with its checksum ahead of it, every unzip tool takes the entry. */
    async addFile(name, reference, time) {
      let crc = 0;
      await forEachChunk(files, reference, {}, (chunk) => void (crc = CRC32.buf(chunk, crc)));
      await writeHeader(name, { time, crc, size: reference.size });
      await forEachChunk(files, reference, {}, write);
    },

    async finish() {
      const directory = joinBytes(records);
      const end = endRecords({ count: records.length, size: directory.length, offset });
      await write(directory);
      await write(end);
      await flush();
    }
  };
}

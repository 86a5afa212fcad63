import Refusal from "../Refusal.js";

// Each reader returns the stored size, before any rotation, without decoding a pixel.

/** No real header has this many parts; a file that does would only waste time. */
export const MAX_HEADER_PARTS = 10000;

const JPEG_TABLE_MARKERS = [0xc4, 0xc8, 0xcc];
const isJpegFrameMarker = (marker) => marker >> 4 === 0xc && !JPEG_TABLE_MARKERS.includes(marker);

export async function readJpegHeader(reader) {
  let offset = 2;
  for (let part = 0; part < MAX_HEADER_PARTS; part++) {
    const segment = await reader.view(offset, 9);
    const marker = segment.getUint8(1);
    // Decoders skip padding between segments, so such files are in circulation.
    if (segment.getUint8(0) !== 0xff || marker === 0xff || marker === 0) offset += 1;
    else if (!isJpegFrameMarker(marker)) offset += 2 + segment.getUint16(2);
    else return { width: segment.getUint16(7), height: segment.getUint16(5) };
  }
  throw new Refusal("damagedFile");
}

export async function readPngHeader(reader) {
  const size = await reader.view(16, 8);
  const header = { width: size.getUint32(0), height: size.getUint32(4), isAnimated: false };
  let offset = 8;
  for (let part = 0; part < MAX_HEADER_PARTS; part++) {
    const type = await reader.text(offset + 4, 4);
    if (type === "IDAT") return header;
    if (type === "acTL") header.isAnimated = (await reader.view(offset + 8, 4)).getUint32(0) > 1;
    offset += 12 + (await reader.view(offset, 4)).getUint32(0);
  }
  throw new Refusal("damagedFile");
}

export async function readGifHeader(reader) {
  const screen = await reader.view(6, 7);
  const flags = screen.getUint8(4);
  let offset = 13 + (flags & 0x80 ? 6 << (flags & 7) : 0);
  let isInExtension = false;
  for (let part = 0; part < MAX_HEADER_PARTS; part++) {
    const [byte] = await reader.bytes(offset, 1);
    if (isInExtension) {
      offset += 1 + byte;
      isInExtension = byte > 0;
    } else if (byte === 0x2c) {
      // Decoders enlarge the canvas to fit the first frame.
      const frame = await reader.view(offset + 1, 8);
      const extent = (axis) =>
        Math.max(
          screen.getUint16(axis, true),
          frame.getUint16(axis, true) + frame.getUint16(axis + 4, true)
        );
      return { width: extent(0), height: extent(2), isAnimated: true };
    } else {
      isInExtension = byte === 0x21;
      offset += isInExtension ? 2 : 1;
    }
  }
  throw new Refusal("damagedFile");
}

export async function readWebpHeader(reader) {
  const riff = await reader.view(0, 30);
  if (8 + riff.getUint32(4, true) > reader.size + 1) throw new Refusal("damagedFile");
  const kind = await reader.text(12, 4);
  if (kind === "VP8X") {
    const side = (offset) => 1 + (riff.getUint32(offset - 1, true) >>> 8);
    return { width: side(24), height: side(27), isAnimated: Boolean(riff.getUint8(20) & 2) };
  }
  if (kind === "VP8L") {
    const bits = riff.getUint32(21, true);
    return { width: 1 + (bits & 0x3fff), height: 1 + ((bits >>> 14) & 0x3fff) };
  }
  return { width: riff.getUint16(26, true) & 0x3fff, height: riff.getUint16(28, true) & 0x3fff };
}

export async function readBmpHeader(reader) {
  const size = await reader.view(18, 8);
  return { width: Math.abs(size.getInt32(0, true)), height: Math.abs(size.getInt32(4, true)) };
}

const TIFF_FIELDS = { 256: "width", 257: "height" };
const TIFF_SHORT = 3;

export async function readTiffHeader(reader) {
  const isLittle = (await reader.text(0, 2)) === "II";
  const directory = (await reader.view(4, 4)).getUint32(0, isLittle);
  const count = (await reader.view(directory, 2)).getUint16(0, isLittle);
  const header = {};
  for (let index = 0; index < count; index++) {
    const entry = await reader.view(directory + 2 + 12 * index, 12);
    const field = TIFF_FIELDS[entry.getUint16(0, isLittle)];
    const isShort = entry.getUint16(2, isLittle) === TIFF_SHORT;
    if (field) header[field] = entry[isShort ? "getUint16" : "getUint32"](8, isLittle);
  }
  return header;
}

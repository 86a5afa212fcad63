import Refusal from "../Refusal.js";
import { FORMATS } from "./formats.js";
import { MAX_HEADER_PARTS } from "./pictureHeaders.js";

// MP4, MOV, HEIC and AVIF share one structure of nested boxes (ISO/IEC 14496-12).

const CODEC_NAMES = {
  avc1: "H.264",
  avc3: "H.264",
  hvc1: "HEVC",
  hev1: "HEVC",
  dvh1: "Dolby Vision",
  av01: "AV1",
  vp09: "VP9",
  mp4v: "MPEG-4 Visual",
  s263: "H.263",
  jpeg: "Motion JPEG",
  mjpa: "Motion JPEG",
  apch: "ProRes",
  apcn: "ProRes"
};

/** Bytes of their own that these boxes hold before their children. */
const BYTES_BEFORE_CHILDREN = { meta: 4, stsd: 8 };
const ESSENTIAL_BOXES = ["moov", "mdat", "meta"];
const UNKNOWN_DURATION = 0xffffffff;

const readUint64 = (view, offset) => view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);

async function childrenOf(reader, parent) {
  const boxes = [];
  let offset = parent.start + (BYTES_BEFORE_CHILDREN[parent.type] ?? 0);
  while (offset + 8 <= parent.end && boxes.length < MAX_HEADER_PARTS) {
    const type = await reader.text(offset + 4, 4);
    const stated = (await reader.view(offset, 4)).getUint32(0);
    const isLarge = stated === 1;
    const size = isLarge ? readUint64(await reader.view(offset + 8, 8), 0) : stated;
    const end = stated === 0 ? parent.end : offset + size;
    if (end > parent.end && ESSENTIAL_BOXES.includes(type)) throw new Refusal("damagedFile");
    // Some cameras append a trailer that is no box.
    if (end > parent.end || end < offset + 8) break;
    boxes.push({ type, start: offset + (isLarge ? 16 : 8), end });
    offset = end;
  }
  return boxes;
}

/** Every box at a path such as "moov/trak" below `parent`; "*" is any type. */
async function findBoxes(reader, parent, path) {
  let found = [parent];
  for (const type of path.split("/")) {
    const parents = found;
    found = [];
    for (const box of parents) {
      const children = await childrenOf(reader, box);
      found = found.concat(children.filter((child) => type === "*" || child.type === type));
    }
  }
  return found;
}

async function readBrands(reader, file) {
  const [box] = await findBoxes(reader, file, "ftyp");
  if (!box) return ["qt  "];
  return (await reader.text(box.start, Math.min(box.end - box.start, 256))).match(/[^]{4}/g) ?? [];
}

/** The first picture track's codec and size, or null when there is only sound. */
async function readVisualTrack(reader, file) {
  for (const media of await findBoxes(reader, file, "moov/trak/mdia")) {
    const [handler] = await findBoxes(reader, media, "hdlr");
    const [entry] = await findBoxes(reader, media, "minf/stbl/stsd/*");
    if (!handler || !entry) continue;
    if (!["vide", "pict"].includes(await reader.text(handler.start + 8, 4))) continue;
    const size = await reader.view(entry.start + 24, 4);
    return { codec: CODEC_NAMES[entry.type], width: size.getUint16(0), height: size.getUint16(2) };
  }
  return null;
}

/** Undefined for a fragmented file, whose header covers only its first part. */
async function readDuration(reader, file) {
  const [header] = await findBoxes(reader, file, "moov/mvhd");
  if (!header) throw new Refusal("damagedFile");
  if ((await findBoxes(reader, file, "moov/mvex")).length > 0) return undefined;
  const fields = await reader.view(header.start, 32);
  const isLong = fields.getUint8(0) === 1;
  const ticksPerSecond = fields.getUint32(isLong ? 20 : 12);
  const ticks = isLong ? readUint64(fields, 24) : fields.getUint32(16);
  return ticks && ticksPerSecond && ticks !== UNKNOWN_DURATION ? ticks / ticksPerSecond : undefined;
}

async function readPicture(reader, file, format, isAnimated) {
  // Tiles and previews have sizes too; the picture's own is the largest.
  let { width, height } = (await readVisualTrack(reader, file)) ?? { width: 0, height: 0 };
  for (const box of await findBoxes(reader, file, "meta/iprp/ipco/ispe")) {
    const size = await reader.view(box.start + 4, 8);
    if (size.getUint32(0) * size.getUint32(4) > width * height) {
      [width, height] = [size.getUint32(0), size.getUint32(4)];
    }
  }
  return { format, width, height, isAnimated };
}

function videoFormatOf([majorBrand = ""]) {
  if (majorBrand === "qt  ") return FORMATS.mov;
  return majorBrand.startsWith("3g") ? FORMATS.threeGp : FORMATS.mp4;
}

export default async function readIsoHeader(reader) {
  const file = { start: 0, end: reader.size };
  const brands = await readBrands(reader, file);
  const hasBrand = (...wanted) => wanted.some((brand) => brands.includes(brand));
  if (hasBrand("avif", "avis")) return readPicture(reader, file, FORMATS.avif, hasBrand("avis"));
  if (hasBrand("mif1", "msf1", "heic", "heix")) {
    return readPicture(reader, file, FORMATS.heic, hasBrand("msf1"));
  }

  const durationSec = await readDuration(reader, file);
  const track = await readVisualTrack(reader, file);
  if (!track) throw new Refusal("unsupportedType");
  return { format: videoFormatOf(brands), durationSec, ...track };
}

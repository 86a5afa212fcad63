import Refusal from "../Refusal.js";
import { FORMATS } from "./formats.js";
import readIsoHeader from "./isoHeader.js";
import {
  readBmpHeader,
  readGifHeader,
  readJpegHeader,
  readPngHeader,
  readTiffHeader,
  readWebpHeader
} from "./pictureHeaders.js";

const SIGNATURE_BYTES = 64;

const readAs = (format, read) => async (reader) => ({ format, ...(await read?.(reader)) });

const refuseAs = (format) => () => {
  throw new Refusal("unsupportedFormat", { format });
};

/* eslint-disable no-control-regex -- signatures are binary */
const SIGNATURES = [
  [/^\xff\xd8\xff/, readAs(FORMATS.jpeg, readJpegHeader)],
  [/^\x89PNG/, readAs(FORMATS.png, readPngHeader)],
  [/^GIF8[79]a/, readAs(FORMATS.gif, readGifHeader)],
  [/^RIFF[^]{4}WEBP/, readAs(FORMATS.webp, readWebpHeader)],
  [/^BM[^]{12}[\x28-\x7c]\0\0\0/, readAs(FORMATS.bmp, readBmpHeader)],
  [/^(II\*\0|MM\0\*)/, readAs(FORMATS.tiff, readTiffHeader)],
  [/^(\0[^]{3}(ftyp|moov|wide|free|skip)|[\0-\x0c][^]{3}mdat)/, readIsoHeader],
  [/^\x1a\x45\xdf\xa3[^]*webm/, readAs(FORMATS.webm)],
  [/^\x1a\x45\xdf\xa3/, readAs(FORMATS.mkv)],
  [/^(\xff\x0a|\0\0\0\x0cJXL )/, refuseAs("JPEG XL")],
  [/^\0\0\0\x0cjP {2}/, refuseAs("JPEG 2000")],
  [/^8BPS/, refuseAs("Photoshop")],
  [/^RIFF[^]{4}AVI /, refuseAs("AVI")],
  [/^FLV\x01/, refuseAs("FLV")],
  [/^\0\0\x01[\xb3\xba]/, refuseAs("MPEG")],
  [/^\x30\x26\xb2\x75/, refuseAs("WMV")]
];
/* eslint-enable no-control-regex */

/**
 * What a file is, from its bytes and never from its name:
 * `{ format, width?, height?, isAnimated?, durationSec?, codec? }`. Throws a Refusal otherwise.
 */
export default async function readHeader(reader) {
  if (reader.size === 0) throw new Refusal("damagedFile");
  const start = await reader.textUpTo(0, SIGNATURE_BYTES);
  const known = SIGNATURES.find(([signature]) => signature.test(start));
  if (!known) throw new Refusal("unsupportedType");

  const header = await known[1](reader);
  if (!header.format.isVideo && !(header.width * header.height > 0)) {
    throw new Refusal("damagedFile");
  }
  return header;
}

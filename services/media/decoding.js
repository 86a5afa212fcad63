import createTurns from "../createTurns.js";
import Refusal from "../Refusal.js";
import { UNIVERSAL_FORMATS } from "./formats.js";

/** Decoded, this is 100 MB. Several at once would be too much for a phone, so they take turns. */
const LARGE_PICTURE_PIXELS = 25e6;
const inTurn = createTurns();

/** Runs a decoder. Its failure becomes a Refusal that blames the file or names its format. */
export default async function decoding({ format, codec, width, height }, decode) {
  try {
    return await (width * height > LARGE_PICTURE_PIXELS ? inTurn(decode) : decode());
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    if (UNIVERSAL_FORMATS.includes(format)) throw new Refusal("damagedFile", {}, { cause });
    const name = codec ? `${format.name} (${codec})` : format.name;
    throw new Refusal("unsupportedFormat", { format: name }, { cause });
  }
}

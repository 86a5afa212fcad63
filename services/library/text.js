/** Typed or fetched text as one tidy line. Joiners stay: emoji and Persian need them. */
export const tidyLine = (text) =>
  String(text ?? "")
    .normalize("NFC")
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, " ")
    .trim();

/** Lower case, without the stray combining dot that a Turkish İ would get. */
export const lowerCase = (text) => text.replace(/İ/g, "i").toLowerCase();

/** Lengths count code points, so that an emoji is not two characters and is never cut in half. */
export const lengthOf = (text) => Array.from(text).length;

export const cutTo = (text, length) =>
  Array.from(text.slice(0, 2 * length))
    .slice(0, length)
    .join("")
    .trim();

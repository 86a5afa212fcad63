const AFTER_I =
  "am|was|have|had|do|did|don['’]?t|didn['’]?t|can['’]?t|will|would|just|got|get|know|think|want|need|love|see|saw|said|feel|used";
const THAI_TONE = "[\\u0e48-\\u0e4b]";

// Letters that look the same in most fonts, told apart by the letters around them.
const MENDS = [
  [new RegExp(`(?<!\\S)[1l](?= (${AFTER_I}|${AFTER_I.toUpperCase()})(?!\\p{L}))`, "gu"), "I"],
  [/(?<!\S)[1l](?=['’](m|ll|ve|d|M|LL|VE|D)(?!\p{L}))/gu, "I"],
  [/(?<=(?<!\S)([DGNST]|[A-Z]{2,}))0(?=[A-Z]*($|[\s.,!?]))/g, "O"],
  // Tesseract spells the Thai vowel am in two parts, and may take its circle for a second tone mark.
  [new RegExp(`\\u0e4d(${THAI_TONE}?)\\u0e32`, "g"), "$1\u0e33"],
  [new RegExp(`(${THAI_TONE})${THAI_TONE}[\\u0e32\\u0e33]`, "g"), "$1\u0e33"]
];

/** Undoes the slips that the readers make time and again. */
export function mendText(text) {
  return MENDS.reduce((mended, [slip, mend]) => mended.replace(slip, mend), text).normalize("NFC");
}

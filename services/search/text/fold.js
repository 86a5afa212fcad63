const PLAIN_WORD = /^[a-z0-9]*$/;

// Latin, Greek, Cyrillic, Hebrew and Arabic marks, and the Devanagari nukta, which few people type.
// The vowel signs of Devanagari, Bengali and Thai, and kana voicing, tell words apart and stay.
const DROPPED_MARKS =
  // eslint-disable-next-line no-misleading-character-class
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u093c\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff]/g;

const SAME_LETTERS = Object.fromEntries(
  `ı:i ł:l đ:d ð:d ø:o ß:ss æ:ae œ:oe þ:th ħ:h ς:σ ґ:г ך:כ ם:מ ן:נ ף:פ ץ:צ
   ٱ:ا ة:ه ە:ه ہ:ه ھ:ه ى:ي ی:ي ک:ك \u0901:\u0902 ৎ:ত`
    .split(/\s+/)
    .map((pair) => pair.split(":"))
);
const HAS_SAME_LETTER = new RegExp(Object.keys(SAME_LETTERS).join("|"), "g");

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const ZEROS = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function asciiDigit(digit) {
  const code = digit.charCodeAt(0);
  return String(code - ZEROS.find((zero) => zero <= code));
}

const hiragana = (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA);

/** The one spelling under which text is indexed and looked up, whatever its case and accents. */
export function fold(text) {
  const lower = text.toLowerCase();
  if (PLAIN_WORD.test(lower)) return lower;
  return lower
    .normalize("NFKD")
    .toLowerCase()
    .replace(DROPPED_MARKS, "")
    .normalize("NFC")
    .replace(HAS_SAME_LETTER, (letter) => SAME_LETTERS[letter])
    .replace(KATAKANA, hiragana)
    .replace(NATIVE_DIGITS, asciiDigit);
}

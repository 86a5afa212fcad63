import { fold } from "./fold.js";

const letterMap = (from, to) => Object.fromEntries([...from].map((key, at) => [key, to[at]]));
const replaceLetters = (text, map) => Array.from(text, (letter) => map[letter] ?? letter).join("");

const SERBIAN_IN_LATIN = letterMap(
  "абвгдђежзијклљмнњопрстћуфхцчџш",
  "a b v g d dj e z z i j k l lj m n nj o p r s t c u f h c c dz s".split(" ")
);
const SERBIAN_WORD = new RegExp(`^[${Object.keys(SERBIAN_IN_LATIN).join("")}]{2,}$`);
const NOT_SERBIAN = /[ёйщъыьэюяєіїґ]/i;

const DIGITS_AS_LETTERS = letterMap("0134578", "oieastb");
const LATIN_AS_CYRILLIC = letterMap("abcehkmoptxy036", "авсенкмортхуозб");
const LATIN_AS_GREEK = letterMap("abehikmnoptxyz0", "αβεηικμνορτχυζο");
const CYRILLIC_AS_LATIN = letterMap("авсенкмортхуі", "abcehkmoptxyi");
const WRITTEN_OUT = letterMap("äöüåđ", ["ae", "oe", "ue", "aa", "dj"]);

const CLITICS = [
  /^[وف]?(?:[بك]?ال|لل)(.{2,})$/,
  /^[وبلف]([\u0621-\u064a]{3,})$/,
  /^[והבלמשכ]([א-ת]{2,})$/,
  /^(?:ו[הבלמשכ]|ש[הבל]|מה|כש)([א-ת]{3,})$/,
  /^(?:וכש|כשה)([א-ת]{3,})$/
];
const NOTHING_TO_RESPELL = /^(?!.*(.)\1\1)[a-z]+$/;

export const couldBeSerbian = (text) => !NOT_SERBIAN.test(text);

export const serbianInLatin = (text) => replaceLetters(text, SERBIAN_IN_LATIN);

function partsAroundApostrophes({ typed }) {
  if (!typed.includes("'") || typed.endsWith("n't")) return [];
  return typed
    .split("'")
    .map(fold)
    .filter((part) => part.length >= 3);
}

function unstretched({ text }) {
  return ["$1", "$1$1"].map((letters) => text.replace(/(\D)\1\1/g, letters));
}

/** Text readers confuse look-alikes across digits and alphabets: "g00d", "пpивeт". */
function repairedMisreads({ text }) {
  if (/[а-я]/.test(text)) {
    return /[a-z036]/.test(text)
      ? [replaceLetters(text, LATIN_AS_CYRILLIC), replaceLetters(text, CYRILLIC_AS_LATIN)]
      : [];
  }
  if (/[α-ω]/.test(text)) return [replaceLetters(text, LATIN_AS_GREEK)];
  if (!/[a-z].*[a-z]/.test(text) || /\d{3}/.test(text)) return [];
  return [text, text.replaceAll("1", "l")].map((each) => replaceLetters(each, DIGITS_AS_LETTERS));
}

/** Other folded spellings by which someone might look for this word. */
export function otherSpellings(word, mayBeSerbian) {
  if (word.script !== "spaced" || NOTHING_TO_RESPELL.test(word.typed)) return [];
  const spellings = new Set([
    ...partsAroundApostrophes(word),
    ...unstretched(word),
    ...repairedMisreads(word),
    ...CLITICS.map((clitic) => clitic.exec(word.text)?.[1])
  ]);
  if (/[äöüåđ]/.test(word.typed)) {
    spellings.add(fold(replaceLetters(word.typed.replaceAll("'", ""), WRITTEN_OUT)));
  }
  if (mayBeSerbian && SERBIAN_WORD.test(word.text)) spellings.add(serbianInLatin(word.text));
  return [...spellings].filter((spelling) => spelling && spelling !== word.text);
}

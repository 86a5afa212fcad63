// What PP-OCR's reading of a line gives away about a script that it cannot read. It leaves such
// letters out, or takes them for Latin ones that look alike.
import { aspectOf } from "./pixels.js";
import { countLetters, countOf } from "./reading.js";

const SURE = 0.9;
// In line heights. A space between words is under one.
const UNREAD_GAP = 1.5;
const LOOKALIKES = /[ABCEHIKMNOPTXYZacekmnoprtuxy]/g;
const CYRILLIC_TWINS = /^[ABCEHKMOPTXY\P{L}]+$/u;
const VIETNAMESE_SYLLABLE =
  /^([bcdđghklmnpqrstvx]|[cgknpt]h|ngh?|tr)?[aeiouy]{0,3}([cmnpt]|ch|ng|nh)?$/i;

const hasGreek = ({ reading }) => /\p{sc=Greek}/u.test(reading.text);
export const hasUnreadGap = ({ reading, box }) => reading.longestGap * aspectOf(box) > UNREAD_GAP;

export const isDoubtful = (line) =>
  line.reading.confidence < SURE || hasUnreadGap(line) || hasGreek(line);

/** PP-OCR reads В ГОЛОВЕ as B TOAOBE, and is sure of it. */
export const mayBeLookalikes = (text) => countOf(LOOKALIKES, text) >= 0.85 * countLetters(text);

export const sureLatinWords = ({ words }) =>
  words.filter(({ text, confidence }) => {
    const letters = countOf(/[A-Za-z]/g, text);
    return letters >= 3 && confidence >= (letters >= 5 ? 0.88 : 0.95);
  });

/** НЕТ and HET are the same picture. */
export const mayBeCyrillicTwins = (text) => countLetters(text) >= 3 && CYRILLIC_TWINS.test(text);

/** Where the longest stretch without such words starts, as a share of the line. */
export function startOfUnread(reading) {
  const words = sureLatinWords(reading);
  const starts = [0, ...words.map(({ to }) => to + 0.02)];
  const lengths = starts.map((start, i) => (words[i]?.from ?? 1) - start);
  const longest = lengths.indexOf(Math.max(...lengths));
  return longest === 0 ? -Infinity : starts[longest];
}

/** Vietnamese is written a syllable to a word, and its syllables have few shapes. */
export function mayBeVietnamese({ text, confidence }) {
  const words =
    text
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .match(/\p{sc=Latin}+/gu) ?? [];
  const syllables = words.filter((word) => VIETNAMESE_SYLLABLE.test(word));
  return confidence > 0.7 && words.length > 0 && syllables.length >= 0.75 * words.length;
}

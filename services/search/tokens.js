import { couldBeSerbian, otherSpellings } from "./text/otherSpellings.js";
import { isCharacter, joinWords, splitWords } from "./text/splitWords.js";

/** Raise this with any change to folding, tokens or the index's tables: the index is rebuilt. */
export const TOKENIZER_VERSION = 3;

// A token is a mark, which says where the word stands, and then the folded word. Tokens whose mark
// starts with 0 are left out of the table of terms, and share one entry of each prefix index.
export const LABEL_MARK = "l";
export const MARKS = {
  tag: { word: "w", respelled: "x", pair: "00pw" },
  text: { word: "t", respelled: "a", pair: "00pt" },
  title: { word: "h", respelled: "b", pair: "00ph" }
};

export const mediaTypeToken = (mediaType) => `00mt${mediaType}`;

export const isTerm = (token) => token[0] !== "0";

/** Calls `visit(token, words)` for each token of one tag, caption or title. */
export function visitTokens(field, text, visit) {
  const marks = MARKS[field];
  const words = splitWords(text);
  const mayBeSerbian = couldBeSerbian(text);
  if (field === "tag" && words.length) visit(LABEL_MARK + joinWords(words), words);
  words.forEach((word, at) => {
    if (field !== "tag" || words.length > 1) visit(marks.word + word.text, [word]);
    for (const spelling of otherSpellings(word, mayBeSerbian)) {
      visit(marks.respelled + spelling, [word]);
    }
    const next = words[at + 1];
    if (!next) return;
    // Two characters are the nearest thing to a word that an unspaced script shows.
    const mark = isCharacter(word) && isCharacter(next) ? marks.word : marks.pair;
    visit(mark + word.text + next.text, [word, next]);
  });
}

/** The distinct tokens of an item `{ mediaType, labels, text, title }`. */
export function tokensOf({ mediaType, labels, text, title }) {
  const tokens = new Set([mediaTypeToken(mediaType)]);
  const add = (token) => tokens.add(token);
  for (const label of labels) visitTokens("tag", label, add);
  visitTokens("text", text, add);
  visitTokens("title", title, add);
  return [...tokens];
}

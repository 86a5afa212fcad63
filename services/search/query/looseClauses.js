import { countTypos } from "../text/typos.js";
import { LABEL_MARK, MARKS } from "../tokens.js";
import { clause, inEachField } from "./clauses.js";
import { ADMITS, DISCOUNT, QUALITY } from "./qualities.js";

const SHORTEST_MISREAD = 5;
const SHORTEST_OTHER_PART = 2;
const MOST_SIMILAR_WORDS = 24;

function wherePresent(library, term, word, kind, qualities, discount = 1, more = undefined) {
  return inEachField((field, marks) =>
    [...(field === "tag" ? [LABEL_MARK] : []), marks.word, marks.respelled]
      .filter((mark) => library.countOf(mark + word))
      .map((mark) => {
        const part = mark === MARKS.tag.word ? DISCOUNT.partOfLabel : 1;
        return clause(term, field, kind, qualities[field] * part * discount, [mark + word], more);
      })
  );
}

export const formClauses = (library, term, forms) =>
  forms
    .filter(library.hasWord)
    .flatMap((form) => wherePresent(library, term, form, "form", QUALITY.form));

const isInside = (text, word) =>
  word.length >= text.length + SHORTEST_OTHER_PART && word.lastIndexOf(text) > 0;

/** The library's words that the term misspells, or that are the term misread or run into others. */
export function similarWordClauses(lexicon, library, term) {
  const isRealWord = (word) => lexicon.sensesOf(word).length > 0;
  const closestFirst = (a, b) => a.length - b.length || (a < b ? -1 : 1);
  const misspelt = library.similar.filter((word) => countTypos(term.text, word));
  const around = library.similar.filter((word) => isInside(term.text, word)).sort(closestFirst);

  const typos = misspelt.flatMap((word) => {
    if (term.isKnown && term.text.length < SHORTEST_MISREAD) return [];
    const slips = countTypos(term.text, word);
    const discount = slips === 2 ? DISCOUNT.secondTypo : 1;
    // "horse" is not a slip for "house", unless the rest of the query says so.
    if (term.isSurelySpelt && isRealWord(word)) {
      if (slips === 2) return [];
      const more = { admits: ADMITS.never };
      return wherePresent(library, term, word, "typo", QUALITY.typo, DISCOUNT.realWord, more);
    }
    return wherePresent(library, term, word, "typo", QUALITY.typo, discount);
  });
  const isEnglish = (word) => lexicon.sensesOf(word).some((sense) => sense.language === "en");
  const insides = around
    .slice(0, MOST_SIMILAR_WORDS)
    .filter((word) => !isEnglish(word))
    .flatMap((word) => wherePresent(library, term, word, "typo", QUALITY.insideWord));
  return [...typos, ...insides];
}

import { otherSpellings } from "../text/otherSpellings.js";
import { isCharacter, joinWords } from "../text/splitWords.js";
import { INFLECTED_LANGUAGES, wordForms } from "../text/wordForms.js";
import { LABEL_MARK, MARKS } from "../tokens.js";
import { meaningsOf } from "./meanings.js";
import { ADMITS, DISCOUNT, QUALITY } from "./qualities.js";

// A clause is one way for an item to match the words `from` up to `to`: it has all the `tokens`.

const FIELDS = Object.keys(MARKS);
const LONGEST_LABEL_IN_WORDS = 14;
const SHORTEST_PART = 3;
const SHORTEST_SETTLED = { hangul: 1, thai: 2 };

export function clause({ from, to }, field, kind, quality, tokens, more = {}) {
  const { isPrefix = false, isIndirect = false, admits = ADMITS.always, points = null } = more;
  return { from, to, field, kind, quality, tokens, isPrefix, isIndirect, admits, points, count: 0 };
}

export const inEachField = (make) => FIELDS.flatMap((field) => make(field, MARKS[field]));

/** The tokens that show these words standing together. */
export function tokensOfRun(words, marks) {
  if (words.length === 1) return [marks.word + words[0].text];
  return words.slice(1).map((word, at) => {
    const mark = isCharacter(word) && isCharacter(words[at]) ? marks.word : marks.pair;
    return mark + words[at].text + word.text;
  });
}

function prefixClauses(term, word, isAlone) {
  if (word.script !== "spaced" || (!term.isLast && term.isFiller)) return [];
  if (!term.isLast && word.text.length < SHORTEST_PART) return [];
  // In "red car", a cartoon is no match. Languages with long endings do need the longer words.
  const isWhole = !isAlone && term.isKnown && !term.isFiller && term.languages.includes("en");
  if (isWhole && !term.isLast) return [];
  const discount = isWhole ? DISCOUNT.startOfAnotherWord : 1;
  const more = { isPrefix: true, admits: isWhole ? ADMITS.whenNone : ADMITS.always };
  const prefix = (field, quality, mark) =>
    clause(term, field, "literal", quality[field] * discount, [mark + word.text], more);
  return [
    prefix("tag", QUALITY.prefix, LABEL_MARK),
    ...inEachField((field, marks) => [
      prefix(field, QUALITY.prefix, marks.word),
      ...(word.text.length < 2 ? [] : [prefix(field, QUALITY.respelledPrefix, marks.respelled)])
    ])
  ];
}

function spellingClauses(term, word) {
  const spellings = otherSpellings(word, true);
  return inEachField((field, marks) => {
    const tokens = spellings.flatMap((text) => [marks.word + text, marks.respelled + text]);
    if (!term.isKnown || word.text.length >= 2 * SHORTEST_PART) tokens.push(marks.pair + word.text);
    return [marks.respelled + word.text, ...tokens].map((token) =>
      clause(term, field, "form", QUALITY.respelled[field], [token])
    );
  });
}

/** "sadcat" finds an item with both tags. */
function splitClauses(term, { text }) {
  const clauses = [];
  for (let at = SHORTEST_PART; at <= text.length - SHORTEST_PART; at++) {
    const tokens = [text.slice(0, at), text.slice(at)].map((part) => LABEL_MARK + part);
    clauses.push(clause(term, "tag", "typo", QUALITY.typo.tag, tokens));
  }
  return clauses;
}

function characterClauses(term, words) {
  const length = term.to - term.from;
  const { script } = words[term.from];
  const isTelling = script === "han" || script === "hangul";
  const isWholeRun = length === term.run.to - term.run.from;
  const isLongEnough = length >= { han: 1, hangul: 2, kana: 3, thai: 3 }[script];
  const literal = (span, discount, admitted) =>
    inEachField((field, marks) => {
      const tokens = tokensOfRun(words.slice(span.from, span.to), marks);
      const admits = admitted ? ADMITS.always : ADMITS.never;
      return clause(span, field, "literal", QUALITY.word[field] * discount, tokens, { admits });
    });
  const clauses = literal(term, 1, isWholeRun || isLongEnough);
  if (!isWholeRun && term.from === term.run.from) clauses.push(...literal(term.run, 1, true));
  // A Korean syllable or a Thai cluster changes as its last keys are pressed.
  const settled = { from: term.run.from, to: term.to - 1 };
  if (term.isLast && settled.to - settled.from >= SHORTEST_SETTLED[script]) {
    const isComposing = length === 1 || !term.isKnown;
    if (isComposing) clauses.push(...literal(settled, DISCOUNT.someCharacters, true));
  }
  for (let from = term.from; length > 1 && from < term.to; from++) {
    if (length > 2 && from + 2 <= term.to) {
      clauses.push(...literal({ from, to: from + 2 }, DISCOUNT.someCharacters, isTelling));
    }
    if (isTelling) clauses.push(...literal({ from, to: from + 1 }, DISCOUNT.oneCharacter, false));
  }
  return clauses;
}

function termClauses(term, { words, terms }) {
  const word = words[term.from];
  if (isCharacter(word)) return characterClauses(term, words);
  return [
    ...inEachField((field, marks) =>
      clause(term, field, "literal", QUALITY.word[field], [marks.word + word.text])
    ),
    ...prefixClauses(term, word, terms.length === 1),
    ...(term.isFiller ? [] : spellingClauses(term, word)),
    ...(term.isKnown ? [] : splitClauses(term, word))
  ];
}

/** Runs of words as one tag ("hot dog"), or as one word that was typed apart ("sponge bob"). */
function joinedClauses({ words, terms }) {
  return terms.flatMap((first, at) =>
    terms.slice(at, at + LONGEST_LABEL_IN_WORDS).flatMap((last, further) => {
      const span = { from: first.from, to: last.to };
      const text = joinWords(words.slice(span.from, span.to));
      const label = clause(span, "tag", "literal", QUALITY.label, [LABEL_MARK + text]);
      if (!further || further > 2 || isCharacter(words[span.from])) return [label];
      const isPrefix = last.isLast && !first.isFiller && !last.isKnown;
      return [
        label,
        ...inEachField((field, marks) =>
          clause(span, field, "form", QUALITY.respelled[field], [marks.word + text], { isPrefix })
        ),
        ...(isPrefix ? [{ ...label, quality: QUALITY.prefix.tag, isPrefix }] : [])
      ];
    })
  );
}

function meaningClauses(span, { target, kind, quality, admits, isInCaptions, isIndirect }) {
  if (isIndirect) {
    const tokens = [LABEL_MARK + target.replaceAll(" ", "")];
    return clause(span, "tag", kind, quality, tokens, { admits, isIndirect });
  }
  const parts = target.split(" ");
  const make = (field, discount, tokens, most = admits) =>
    clause(span, field, kind, quality * discount, tokens, { admits: Math.min(admits, most) });
  const clauses = [make("tag", 1, [LABEL_MARK + parts.join("")])];

  const mark = parts.length === 1 ? MARKS.tag.word : LABEL_MARK;
  clauses.push(
    make(
      "tag",
      DISCOUNT.partOfLabel,
      parts.map((part) => mark + part)
    )
  );
  if (!isInCaptions) return clauses;
  const words = parts.map((text) => ({ text, script: "spaced" }));
  const most = kind === "synonym" ? ADMITS.whenFew : ADMITS.always;
  for (const field of ["text", "title"]) {
    clauses.push(make(field, DISCOUNT.inCaption, tokensOfRun(words, MARKS[field]), most));
  }
  return clauses;
}

/** The other forms that a term could take, in its languages or, if it is unknown, in any. */
export function formsOf(term, word) {
  if (word.script !== "spaced" || term.isFiller) return [];
  const languages = term.languages.length ? term.languages : INFLECTED_LANGUAGES;
  const isLongEnough = (stem) => term.languages.length > 0 || stem.length > SHORTEST_PART;
  const texts = [word.text, ...otherSpellings(word, false)];
  const forms = languages.flatMap((language) =>
    texts.flatMap((text) => wordForms(text, language, isLongEnough))
  );
  return [...new Set(forms)];
}

/** Every clause that follows from the query and the lexicon alone. */
export function clausesOf(lexicon, query) {
  const meaningful = [...query.terms.filter((term) => !term.isFiller), ...query.phrases];
  return [
    ...query.terms.flatMap((term) => termClauses(term, query)),
    ...joinedClauses(query),
    ...meaningful.flatMap((span) =>
      meaningsOf(lexicon, span).flatMap((meaning) => meaningClauses(span, meaning))
    )
  ];
}

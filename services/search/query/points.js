import { isCharacter } from "../text/splitWords.js";
import { isTerm } from "../tokens.js";
import { clause, inEachField, tokensOfRun } from "./clauses.js";
import { countItems } from "./libraryTerms.js";
import { ADMITS, QUALITY } from "./qualities.js";

const POINTS = 100_000;

// The commonest word weighs this share of the rarest.
const LEAST_WEIGHT = 0.45;
// These are shares of the weight of the query's average word.
const FILLER = { each: 0.02, inAll: 0.05 };
const PAIR_WITH_FILLER = { each: 0.14, inAll: 0.55 };
const PAIR = 0.11;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const shareOf = ({ each, inAll }, count) => Math.min(each, inAll / count);
const covers = (span, term) => span.from <= term.from && term.to <= span.to;

const rarity = (library, count) =>
  1 -
  ((1 - LEAST_WEIGHT) * Math.log(Math.min(count || 1, library.size))) / Math.log(library.size + 8);

/** Gives each term `closeMatches`, the count of its commonest close match, and a `weight`. */
export function weighTerms(library, terms, clauses) {
  const close = clauses.filter(
    (each) => each.admits === ADMITS.always && each.tokens.every(isTerm)
  );
  for (const term of terms) {
    const counts = close.filter((each) => covers(each, term)).map((each) => each.count);
    term.closeMatches = Math.max(0, ...counts);
    term.weight = rarity(library, term.closeMatches);
  }
  const content = terms.filter((term) => !term.isFiller);
  const average = sum(content.map((term) => term.weight)) / content.length;
  const fillerWeight = average * shareOf(FILLER, terms.length - content.length);
  for (const term of terms) if (term.isFiller) term.weight = fillerWeight;
  return average;
}

/** Each word earns its share of its term's weight, times the quality of its best match. */
export function withPoints(library, { termAt, isLineOfFiller }, match) {
  const matched = termAt.slice(match.from, match.to);
  // A common tag is weak evidence of a rare word that is only related to it.
  const most = match.kind === "related" ? rarity(library, match.count) : 1;
  const points = matched.map((term, offset) => [
    match.from + offset,
    Math.ceil((POINTS * match.quality * Math.min(term.weight, most)) / (term.to - term.from))
  ]);
  const isWholeTag = match.quality === QUALITY.label && matched.length > 1;
  const isTelling = (term) => !term.isFiller && (!isLineOfFiller || matched.length > 1);
  const admits =
    isWholeTag || matched.some((term) => isTelling(term) && term.closeMatches < match.admits);
  const { from, to, field, kind, quality, tokens, isPrefix, isCompletion, count } = match;
  return { from, to, field, kind, quality, tokens, isPrefix, isCompletion, count, points, admits };
}

/** Terms that stand together earn more, and three of any kind in a row let an item in. */
export function phraseClauses({ words, terms, isLineOfFiller }, average, library) {
  const hasFiller = (at) => terms[at].isFiller || terms[at + 1].isFiller;
  const gaps = [...terms.keys()].slice(0, -1);
  const fillerShare = shareOf(PAIR_WITH_FILLER, gaps.filter(hasFiller).length);
  const together = (span, field, marks, points, admits) => {
    const tokens = tokensOfRun(words.slice(span.from, span.to), marks);
    const found = clause(span, field, "literal", 0, tokens, { points, admits });
    const wordsAreThere = words
      .slice(span.from, span.to)
      .every((word) => library.countOf(marks.word + word.text));
    return { ...found, count: wordsAreThere ? countItems(library, found) : 0 };
  };
  return gaps.flatMap((at) => {
    const [term, next, third] = terms.slice(at, at + 3);
    const worth = hasFiller(at) ? fillerShare * average : PAIR * Math.min(term.weight, next.weight);
    const points = [[words.length + at, Math.ceil(POINTS * worth)]];
    const pair = { from: term.to - 1, to: next.from + 1 };
    const needsLettingIn =
      third && [term, next, third].every((each) => each.isFiller || isCharacter(words[each.from]));
    return inEachField((field, marks) => [
      together(pair, field, marks, points, isLineOfFiller),
      ...(needsLettingIn
        ? [together({ from: term.from, to: third.to }, field, marks, points, true)]
        : [])
    ]);
  });
}

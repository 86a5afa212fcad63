import { isCharacter } from "../text/splitWords.js";
import { isTerm } from "../tokens.js";
import { clause, clausesOf, formsOf, inEachField, tokensOfRun } from "./clauses.js";
import { readLibraryTerms } from "./libraryTerms.js";
import { formClauses, similarWordClauses } from "./looseClauses.js";
import { ADMITS, QUALITY } from "./qualities.js";
import { readQuery } from "./readQuery.js";

const POINTS = 100_000;

// The commonest word weighs this share of the rarest.
const LEAST_WEIGHT = 0.45;
// These are shares of the weight of the query's average word.
const FILLER = { each: 0.02, inAll: 0.05 };
const PAIR_WITH_FILLER = { each: 0.14, inAll: 0.55 };
const PAIR = 0.11;
// Pairs are not counted in the table of terms; few items have any one of them.
const ASSUMED_PAIR_COUNT = 50;

const MOST_ITEMS = { filler: 1000, weak: 1000, indirect: 3000 };

const ITEMS_PER_LIST_COST = 1000;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const shareOf = ({ each, inAll }, count) => Math.min(each, inAll / count);
const covers = (span, term) => span.from <= term.from && term.to <= span.to;

/** About how many items match a clause; 0 only if surely none does. */
function countItems(library, { tokens, isPrefix }) {
  const terms = tokens.filter(isTerm);
  if (!terms.length) return ASSUMED_PAIR_COUNT;
  if (!isPrefix) return Math.min(...terms.map(library.countOf));
  return library.startingWith(tokens[0]).count;
}

/** FTS5 merges a long prefix's lists whole before it gives any, so a few words are better named. */
function spellOutPrefix(library, match) {
  const completions = match.isPrefix && library.startingWith(match.tokens[0]).completions;
  if (!completions) return match;
  const tokens = match.kind === "literal" ? completions : [...match.tokens, ...completions];
  return tokens.map((token) => ({
    ...match,
    tokens: [token],
    isPrefix: false,
    isCompletion: true
  }));
}

/** Of several ways to match the same words by the same tokens, the closest. */
function withoutRepeats(matches) {
  const closest = new Map();
  for (const match of matches.sort((a, b) => b.quality - a.quality)) {
    const key = `${match.from} ${match.to} ${match.isPrefix} ${match.tokens}`;
    const closer = closest.get(key);
    if (closer) closer.admits = Math.max(closer.admits, match.admits);
    else closest.set(key, match);
  }
  return [...closest.values()];
}

const rarity = (library, count) =>
  1 -
  ((1 - LEAST_WEIGHT) * Math.log(Math.min(count || 1, library.size))) / Math.log(library.size + 8);

/** Gives each term `closeMatches`, the count of its commonest close match, and a `weight`. */
function weighTerms(library, terms, clauses) {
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

/**
 * In a large library, filler and weak evidence that a great many items have tell nothing, and a word
 * needs only the closest of its indirect matches. A small library never reaches these bounds.
 */
function withoutFarFetched(closestFirst, termAt, size) {
  const listCost = size / ITEMS_PER_LIST_COST;
  const spent = { weak: termAt.map(() => 0), indirect: termAt.map(() => 0) };
  return closestFirst.filter(({ from, to, quality, count, isIndirect }) => {
    if (termAt[from].isFiller && to - from === 1) return count < MOST_ITEMS.filler;
    const isWeak = quality < QUALITY.typo.title;
    if (!isWeak && !isIndirect) return true;
    const pool = isWeak ? "weak" : "indirect";
    const isFirstWay =
      !spent.weak[from] && !spent.indirect[from] && termAt[from].closeMatches <= count;
    if (!isFirstWay && spent[pool][from] + count > MOST_ITEMS[pool]) return false;
    spent[pool][from] += count + listCost;
    return true;
  });
}

/** Each word earns its share of its term's weight, times the quality of its best match. */
function withPoints(library, { termAt, isLineOfFiller }, match) {
  const matched = termAt.slice(match.from, match.to);
  const isCommonRelative = match.kind === "related";
  const most = isCommonRelative ? rarity(library, match.count) : 1;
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
function phraseClauses({ words, terms, isLineOfFiller }, average, library) {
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

/**
 * Turns a query into clauses for this library. An item is a result if it matches a clause that
 * `admits` it. A clause's `points` are [group, points] pairs, and an item's score is the sum over
 * the groups of the most points that it has in each.
 */
export async function planQuery(db, lexicon, text) {
  const query = readQuery(lexicon, text);
  const { words, terms } = query;
  if (!words.length) return { words, clauses: [] };
  const proposed = clausesOf(lexicon, query);
  const forms = terms.map((term) => formsOf(term, words[term.from]));
  const spelt = terms.filter((term) => !term.isFiller && words[term.from].script === "spaced");
  const wordsOf = (list) =>
    list.flatMap(({ tokens }) => tokens.filter(isTerm)).map((token) => token.slice(1));
  const library = await readLibraryTerms(db, {
    words: [
      ...wordsOf(proposed),
      ...forms.flat(),
      ...words.flatMap((word, at) => [word.text, word.text + (words[at + 1]?.text ?? "")])
    ],
    prefixes: proposed.filter((each) => each.isPrefix).flatMap((each) => each.tokens),
    near: spelt.map((term) => term.text)
  });

  const found = [
    ...proposed.flatMap((match) => spellOutPrefix(library, match)),
    ...terms.flatMap((term, at) => formClauses(library, term, forms[at])),
    ...spelt.flatMap((term) => similarWordClauses(lexicon, library, term))
  ].filter((match) => (match.count = countItems(library, match)));
  const matches = withoutRepeats(found);
  const average = weighTerms(library, terms, matches);
  const termAt = terms.flatMap((term) => Array(term.to - term.from).fill(term));
  const clauses = [
    ...withoutFarFetched(matches, termAt, library.size).map((match) =>
      withPoints(library, { ...query, termAt }, match)
    ),
    ...phraseClauses(query, average, library).filter((phrase) => phrase.count)
  ];
  return { words, terms, clauses, size: library.size };
}

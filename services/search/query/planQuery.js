import { isTerm } from "../tokens.js";
import { clausesOf, formsOf } from "./clauses.js";
import { countItems, readLibraryTerms } from "./libraryTerms.js";
import { formClauses, similarWordClauses } from "./looseClauses.js";
import { phraseClauses, weighTerms, withPoints } from "./points.js";
import { QUALITY } from "./qualities.js";
import { readQuery } from "./readQuery.js";

// How many index entries one word may spend on each kind of match.
const MOST_ITEMS = { filler: 1000, weak: 1000, indirect: 3000 };
// Opening a list costs one entry for each this many items in the library.
const ITEMS_PER_LIST_COST = 400;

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
    const key = match.isIndirect
      ? match
      : `${match.from} ${match.to} ${match.isPrefix} ${match.tokens}`;
    const closer = closest.get(key);
    if (closer) closer.admits = Math.max(closer.admits, match.admits);
    else closest.set(key, match);
  }
  return [...closest.values()];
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

/**
 * Turns a query into clauses for this library. An item is a result if it matches a clause that
 * `admits` it. A clause's `points` are [group, points] pairs, and an item's score is the sum over
 * the groups of the most points that it has in each.
 */
export async function planQuery(db, lexicon, text, appLanguage) {
  const query = readQuery(lexicon, text, appLanguage);
  const { words, terms } = query;
  if (!words.length) return { words, clauses: [] };
  const proposed = clausesOf(lexicon, query);
  const forms = terms.map((term) => formsOf(term, words[term.from]));
  const spelt = terms.filter((term) => !term.isFiller && words[term.from].script === "spaced");
  const wanted = words.flatMap((word, at) => [word.text, word.text + (words[at + 1]?.text ?? "")]);
  for (const { tokens } of proposed) {
    for (const token of tokens) if (isTerm(token)) wanted.push(token.slice(1));
  }
  const library = await readLibraryTerms(db, {
    words: wanted.concat(...forms),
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

import { backwards, LONGEST_INDEXED_PREFIX, MAY_BE_RUN_TOGETHER } from "../searchIndex.js";
import { typosAllowedIn } from "../text/typos.js";
import { isTerm } from "../tokens.js";

const MOST_LISTED_COMPLETIONS = 24;
const LONGEST_FIRST_PART = 12;
const LONGEST_INTACT_PART = 4;
const SAMPLED_ITEMS = 1000;
// A word that this many items have is not a typo, and its misreadings would miss the first page.
const COMMON_WORD_ITEMS = 60;

const startsWith = (column, prefix) =>
  `${column} >= ${prefix} AND ${column} < ${prefix} || char(1114111)`;

// One slip leaves a word's start or its end intact, and brings in at most one foreign letter.
const nearlyTheWord = (index, column, part) => `
  SELECT word FROM near CROSS JOIN json_each(near.lengths) AS size
  CROSS JOIN searchTerms INDEXED BY ${index}
  WHERE length(word) = size.value + 0 AND ${startsWith(column, part)}
    AND (near.slips = 2 OR length(trim(word, near.letters)) <= 1)`;

const LIBRARY_TERMS = `
  WITH near AS MATERIALIZED (
    SELECT value ->> 'typed' AS typed, value ->> 'reversed' AS reversed, value ->> 'head' AS head,
      value ->> 'tail' AS tail, value ->> 'slips' AS slips, value ->> 'letters' AS letters,
      value ->> 'lengths' AS lengths, value ->> 'longer' AS longer
    FROM json_each(?)
    WHERE (SELECT total(items) FROM searchTerms WHERE word = value ->> 'typed') < ${COMMON_WORD_ITEMS}
  ), similar AS (
    ${nearlyTheWord("searchTermsForwards", "word", "near.head")}
    UNION ${nearlyTheWord("searchTermsBackwards", "backwards", "near.tail")}
    UNION SELECT word FROM near CROSS JOIN json_each(near.longer) AS size
    CROSS JOIN searchTerms INDEXED BY searchTermsBackwards
    WHERE length(word) = size.value + 0 AND ${startsWith("backwards", "near.reversed")}
    UNION SELECT word FROM near CROSS JOIN searchTerms INDEXED BY searchTermsRunTogether
    WHERE ${MAY_BE_RUN_TOGETHER} AND instr(word, near.typed) > 1
  )
  SELECT
    (SELECT max(seq) FROM items) AS size,
    (SELECT json_group_array(word) FROM similar) AS similar,
    (SELECT json_group_array(json_array(mark || word, items))
     FROM (SELECT word AS wanted FROM similar UNION ALL SELECT value FROM json_each(?))
     CROSS JOIN searchTerms ON word = wanted) AS counts,
    (SELECT json_group_array(json_array(start, items, json(completions))) FROM (
       SELECT mark || prefix.value AS start, sum(items) AS items,
         iif(count(*) <= ${MOST_LISTED_COMPLETIONS}, json_group_array(json_array(mark || word, items)), NULL)
           AS completions
       FROM json_each(?) AS prefix CROSS JOIN searchTerms
       WHERE word > prefix.value AND word < prefix.value || char(1114111) GROUP BY start)) AS completed,
    (SELECT json_group_array(json_array(prefix.value, (
       SELECT count(*) FROM searchIndex
       WHERE searchIndex MATCH '"' || prefix.value || '"*'
         AND rowid > (SELECT max(seq) FROM items) - ${SAMPLED_ITEMS})))
     FROM json_each(?) AS prefix) AS sampled`;

// In a word of four letters, swapping the middle two changes both its start and its end.
const withMiddleSwap = (word) => [...new Set([word, word.replace(/^(.)(.)(.)(.)$/u, "$1$3$2$4")])];

const between = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

function nearWord(typed) {
  const letters = Array.from(typed);
  const slips = typosAllowedIn(typed);
  const [head, tail] = [letters.length - 1, letters.length].map((length) =>
    Math.max(2, Math.min(LONGEST_INTACT_PART, length >> 1))
  );
  return {
    typed,
    reversed: backwards(typed),
    head: letters.slice(0, head).join(""),
    tail: backwards(letters.slice(-tail).join("")),
    slips,
    letters: typed.replace("m", "mrn").replace("w", "wv"),
    lengths: between(letters.length - slips, letters.length + slips),
    longer: between(letters.length + 2, letters.length + LONGEST_FIRST_PART)
  };
}

const isShort = (token) => Array.from(token).length <= LONGEST_INDEXED_PREFIX;

/**
 * Asks the table of terms, in one round trip, how many items have each of some `words`, what
 * completes each of some tokens in `prefixes`, and which words resemble those in `near`.
 */
export async function readLibraryTerms(db, { words, prefixes, near }) {
  const lists = [
    [...new Set(near)].filter(typosAllowedIn).flatMap(withMiddleSwap).map(nearWord),
    words,
    prefixes.filter((token) => !isShort(token)).map((token) => token.slice(1)),
    prefixes.filter(isShort)
  ];
  const row = await db.get(
    LIBRARY_TERMS,
    lists.map((list) => JSON.stringify([...new Set(list)]))
  );
  const size = row.size ?? 0;
  const counts = new Map(JSON.parse(row.counts));
  const present = new Set(Array.from(counts.keys(), (token) => token.slice(1)));
  const starting = new Map();
  for (const [token, count, completions] of JSON.parse(row.completed)) {
    starting.set(token, { count, completions: completions?.map(([each]) => each) });
    for (const [each, items] of completions ?? []) counts.set(each, items);
  }
  for (const [token, newest] of JSON.parse(row.sampled)) {
    // Older items may match where the newest do not, so an estimate is never 0.
    const count = size > SAMPLED_ITEMS ? (newest * size) / SAMPLED_ITEMS || 0.5 : newest;
    starting.set(token, { count });
  }
  return {
    size,
    similar: JSON.parse(row.similar),
    hasWord: (word) => present.has(word),
    countOf: (token) => counts.get(token) ?? 0,
    /** About how many items have a token that starts with this one, and which tokens, if few. */
    startingWith: (token) => starting.get(token) ?? { count: 0, completions: [] }
  };
}

// Pairs are not counted in the table of terms; few items have any one of them.
const ASSUMED_PAIR_COUNT = 50;

/** About how many items match a clause; 0 only if surely none does. */
export function countItems(library, { tokens, isPrefix }) {
  const terms = tokens.filter(isTerm);
  if (!terms.length) return ASSUMED_PAIR_COUNT;
  if (!isPrefix) return Math.min(...terms.map(library.countOf));
  return library.startingWith(tokens[0]).count;
}

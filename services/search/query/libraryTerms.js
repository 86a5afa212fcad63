import { backwards, RUN_TOGETHER_LENGTH } from "../searchIndex.js";
import { typosAllowedIn } from "../text/typos.js";

const startsWith = (column, prefix) =>
  `${column} >= ${prefix} AND ${column} < ${prefix} || char(1114111)`;

// One slip leaves a word's start or its end intact, and brings in at most one foreign letter.
const NEARLY_THE_WORD = `abs(length(word) - length(near.word_)) <= near.slips
  AND (near.slips = 2 OR length(trim(word, near.word_ || 'rnvl')) <= 1)`;

const LIBRARY_TERMS = `
  WITH near AS MATERIALIZED (
    SELECT value ->> 0 AS word_, value ->> 1 AS head, value ->> 2 AS tail, value ->> 3 AS slips,
      value ->> 4 AS backwards_
    FROM json_each(?)
  ), similar AS (
    SELECT word FROM near CROSS JOIN searchTerms
    WHERE ${startsWith("word", "near.head")} AND ${NEARLY_THE_WORD}
    UNION SELECT word FROM near CROSS JOIN searchTerms
    WHERE ${startsWith("backwards", "near.tail")} AND ${NEARLY_THE_WORD}
    UNION SELECT word FROM near CROSS JOIN searchTerms
    WHERE ${startsWith("backwards", "near.backwards_")}
    UNION SELECT word FROM searchTerms INDEXED BY searchTermsRunTogether CROSS JOIN near
    WHERE length(word) >= ${RUN_TOGETHER_LENGTH} AND instr(word, near.word_) > 1
  )
  SELECT
    (SELECT max(seq) FROM items) AS size,
    (SELECT json_group_array(word) FROM similar) AS similar,
    (SELECT json_group_object(mark || word, items) FROM searchTerms
     WHERE word IN (SELECT word FROM similar UNION ALL SELECT value FROM json_each(?))) AS counts,
    (SELECT json_group_object(prefix.value, json((
       SELECT json_group_object(mark, items) FROM (
         SELECT mark, sum(items) AS items FROM searchTerms
         WHERE ${startsWith("word", "prefix.value")} AND word > prefix.value GROUP BY mark))))
     FROM json_each(?) AS prefix) AS longer`;

// In a word of four letters, swapping the middle two changes both its start and its end.
const withMiddleSwap = (word) => [...new Set([word, word.replace(/^(.)(.)(.)(.)$/u, "$1$3$2$4")])];

function nearWord(word) {
  const letters = Array.from(word);
  const slips = typosAllowedIn(word);
  const head = slips === 2 ? 3 : Math.max(2, (letters.length - 1) >> 1);
  const tail = slips === 2 ? 3 : Math.max(2, letters.length - head - 1);
  const reversed = backwards(word);
  return [
    word,
    letters.slice(0, head).join(""),
    backwards(letters.slice(-tail).join("")),
    slips,
    reversed
  ];
}

/**
 * Asks the table of terms, in one round trip, how many items have each of some `words`, how many have
 * a longer word that starts with each of some `prefixes`, and which words resemble those in `near`.
 */
export async function readLibraryTerms(db, { words, prefixes, near }) {
  const nearWords = near.filter(typosAllowedIn).flatMap(withMiddleSwap).map(nearWord);
  const lists = [nearWords, [...new Set(words)], [...new Set(prefixes)]];
  const row = await db.get(
    LIBRARY_TERMS,
    lists.map((list) => JSON.stringify(list))
  );
  const counts = new Map(Object.entries(JSON.parse(row.counts)));
  const longer = new Map(Object.entries(JSON.parse(row.longer)));
  const present = new Set(Array.from(counts.keys(), (token) => token.slice(1)));
  return {
    hasWord: (word) => present.has(word),
    size: row.size ?? 0,
    similar: JSON.parse(row.similar),
    countOf: (token) => counts.get(token) ?? 0,
    countLonger: (token) => longer.get(token.slice(1))[token[0]] ?? 0
  };
}

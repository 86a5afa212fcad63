import { memoise } from "./memoise.js";
import { spell } from "./text/splitWords.js";
import { visitTokens } from "./tokens.js";

const KEPT_LABELS = 4000;
const PLAIN_WORDS = /[^\s.,!?:;"()]+/g;
const LIKELY_START_LENGTH = 3;

const RESULTS = `
  SELECT wanted.key AS place, items.id, extractedText AS text, linkTitle AS title, labels
  FROM json_each(?) AS wanted
  CROSS JOIN items ON items.seq = wanted.value
  CROSS JOIN searchIndex ON searchIndex.rowid = wanted.value`;

const tokensOfLabel = memoise(KEPT_LABELS, (label) => {
  const tokens = [];
  visitTokens("tag", label, (token) => tokens.push(token));
  return tokens;
});

/**
 * Makes a function that gives a clause's reason for one result. Folding is the slow part, so the
 * likely tag or word is tried before a result's tags or text are folded.
 */
function explainerOf(clause, words) {
  const { field, kind, isPrefix } = clause;
  const typed = spell(words.slice(clause.from, clause.to));
  const [token] = clause.tokens;
  const word = token.slice(1);
  const matching = (wanted) => (each) => (isPrefix ? each.startsWith(wanted) : each === wanted);
  const [isToken, isWord] = [matching(token), matching(word)];
  const hasToken = (label) => tokensOfLabel(label).some(isToken);
  const start = word.slice(0, LIKELY_START_LENGTH);
  let lastLabel;

  function inTags(json) {
    if (lastLabel && json.includes(JSON.stringify(lastLabel))) return lastLabel;
    const labels = JSON.parse(json);
    lastLabel =
      labels.find((label) => label.includes(start) && hasToken(label)) ?? labels.find(hasToken);
    return lastLabel;
  }

  function inText(text) {
    if (kind === "literal" && !isPrefix && !clause.isCompletion) return typed;
    const plainly =
      clause.tokens.length === 1 && text.toLowerCase().match(PLAIN_WORDS)?.find(isWord);
    if (plainly) return plainly;
    let found = null;
    visitTokens(field, text, (each, source) => {
      if (!found && isToken(each)) found = source;
    });
    return found && spell(found);
  }

  return (row) => {
    const matched = field === "tag" ? inTags(row.labels) : inText(row[field] ?? "");
    return { typed, matched: matched ?? typed, field, kind };
  };
}

const closestFirst = (a, b) => b.quality - a.quality || b.to - b.from - (a.to - a.from);

/** The closest match of each word, in the query's order. */
function worthTelling(matched, terms) {
  const isFillerAt = (from) => terms.some((term) => term.isFiller && term.from === from);
  const best = [];
  for (const clause of matched.sort(closestFirst)) {
    const isTelling = clause.admits || (clause.quality > 0 && !isFillerAt(clause.from));
    const overlaps = (other) => other.from < clause.to && clause.from < other.to;
    if (isTelling && !best.some(overlaps)) best.push(clause);
  }
  return best.sort((a, b) => a.from - b.from);
}

/** The results for these top items, each with the reasons why it matched. */
export async function explainResults(db, items, { words, terms }) {
  if (!items.length) return [];
  const explainerFor = memoise(Infinity, (clause) => explainerOf(clause, words));
  const rows = await db.all(RESULTS, [JSON.stringify(items.map((item) => item.seq))]);
  return rows
    .sort((a, b) => a.place - b.place)
    .map((row) => ({
      id: row.id,
      reasons: worthTelling(items[row.place].matched, terms).map((each) => explainerFor(each)(row))
    }));
}

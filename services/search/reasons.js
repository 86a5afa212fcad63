import { memoise } from "./memoise.js";
import { spell } from "./text/splitWords.js";
import { visitTokens } from "./tokens.js";

const KEPT_LABELS = 4000;

const PLAIN_WORDS = /[^\s.,!?:;"()]+/g;

const RESULTS = `
  SELECT wanted.key AS place, items.id, extractedText AS text, linkTitle AS title, labels
  FROM json_each(?) AS wanted
  CROSS JOIN items ON items.seq = wanted.value
  CROSS JOIN searchIndex ON searchIndex.rowid = wanted.value`;

const isTokenOf = ({ tokens: [first], isPrefix }, token) =>
  isPrefix ? token.startsWith(first) : token === first;

const tokensOfLabel = memoise(KEPT_LABELS, (label) => {
  const tokens = [];
  visitTokens("tag", label, (token) => tokens.push(token));
  return tokens;
});

// Results that match a clause mostly do so by the same tag, which spares folding their other tags.
const lastLabelOf = new WeakMap();

function matchedLabel(clause, labels) {
  const hasToken = (label) => tokensOfLabel(label).some((token) => isTokenOf(clause, token));
  const likely = [lastLabelOf.get(clause), clause.tokens[0].slice(1)];
  const label =
    likely.find((each) => labels.includes(each) && hasToken(each)) ?? labels.find(hasToken);
  lastLabelOf.set(clause, label);
  return label;
}

/** The tag, or the words of the caption or title, that a clause matched. */
function matchedBy(clause, row, typed) {
  if (clause.field === "tag") return matchedLabel(clause, (row.tags ??= JSON.parse(row.labels)));
  if (clause.kind === "literal" && !clause.isPrefix && !clause.isCompletion) return typed;
  const text = row[clause.field] ?? "";
  const word = clause.tokens[0].slice(1);
  const isWanted = (each) => (clause.isPrefix ? each.startsWith(word) : each === word);
  const plainly =
    clause.tokens.length === 1 && text.toLowerCase().match(PLAIN_WORDS)?.find(isWanted);
  if (plainly) return plainly;
  let found = null;
  visitTokens(clause.field, text, (token, words) => {
    if (!found && isTokenOf(clause, token)) found = words;
  });
  return found && spell(found);
}

const closestFirst = (a, b) => b.quality - a.quality || b.to - b.from - (a.to - a.from);

function reasonsFor(row, matched, { words, terms }) {
  const isFillerAt = (from) => terms.some((term) => term.isFiller && term.from === from);
  const best = [];
  for (const clause of matched.sort(closestFirst)) {
    const isTelling = clause.admits || (clause.quality > 0 && !isFillerAt(clause.from));
    const overlaps = (other) => other.from < clause.to && clause.from < other.to;
    if (isTelling && !best.some(overlaps)) best.push(clause);
  }
  return best
    .sort((a, b) => a.from - b.from)
    .map((clause) => {
      const { from, to, field, kind } = clause;
      const typed = spell(words.slice(from, to));
      return { typed, matched: matchedBy(clause, row, typed) ?? typed, field, kind };
    });
}

/** The results for these top items, each with the best match of every word that it has. */
export async function explainResults(db, items, plan) {
  if (!items.length) return [];
  const rows = await db.all(RESULTS, [JSON.stringify(items.map((item) => item.seq))]);
  return rows
    .sort((a, b) => a.place - b.place)
    .map((row) => ({ id: row.id, reasons: reasonsFor(row, items[row.place].matched, plan) }));
}

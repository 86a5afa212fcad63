import { memoise } from "./memoise.js";
import { matchesClause } from "./scoring.js";
import { spell } from "./text/splitWords.js";
import { visitTokens } from "./tokens.js";

const KEPT_LABELS = 2000;

const RESULTS = `
  SELECT items.id, extractedText AS text, linkTitle AS title, labels, ' ' || tokens || ' ' AS tokens
  FROM json_each(?) AS wanted
  CROSS JOIN items ON items.seq = wanted.value
  CROSS JOIN searchIndex ON searchIndex.rowid = wanted.value
  ORDER BY wanted.key`;

const isTokenOf = ({ tokens: [first], isPrefix }, token) =>
  isPrefix ? token.startsWith(first) : token === first;

const tokensOfLabel = memoise(KEPT_LABELS, (label) => {
  const tokens = [];
  visitTokens("tag", label, (token) => tokens.push(token));
  return tokens;
});

/** The tag, or the words of the caption or title, that a clause matched. */
function matchedBy(clause, row, typed) {
  if (clause.field === "tag") {
    const hasToken = (label) => tokensOfLabel(label).some((token) => isTokenOf(clause, token));
    return JSON.parse(row.labels).find(hasToken);
  }
  if (clause.kind === "literal" && !clause.isPrefix) return typed;
  let found = null;
  visitTokens(clause.field, row[clause.field] ?? "", (token, words) => {
    if (!found && isTokenOf(clause, token)) found = words;
  });
  return found && spell(found);
}

function reasonsFor(row, words, clauses) {
  const isExplained = [];
  const best = [];
  for (const clause of clauses) {
    if (clause.wordsAt.some((at) => isExplained[at]) || !matchesClause(row.tokens, clause))
      continue;
    for (const at of clause.wordsAt) isExplained[at] = true;
    best.push(clause);
    if (best.length === words.length) break;
  }
  return best
    .sort((a, b) => a.from - b.from)
    .map((clause) => {
      const typed = spell(words.slice(clause.from, clause.to));
      const matched = matchedBy(clause, row, typed) ?? typed;
      return { typed, matched, field: clause.field, kind: clause.kind };
    });
}

/** The results for these seqs, each with the best match of every word of the query that it has. */
export async function explainResults(db, seqs, { words, terms, clauses }) {
  if (!seqs.length) return [];
  const isOnlyFiller = (clause) =>
    !clause.admits && terms.some((term) => term.isFiller && term.from === clause.from);
  const bestFirst = clauses
    .filter((clause) => (clause.quality || clause.admits) && !isOnlyFiller(clause))
    .sort((a, b) => b.quality - a.quality || b.to - b.from - (a.to - a.from))
    .map((clause) => ({ ...clause, wordsAt: [...words.keys()].slice(clause.from, clause.to) }));
  const rows = await db.all(RESULTS, [JSON.stringify(seqs)]);
  return rows.map((row) => ({ id: row.id, reasons: reasonsFor(row, words, bestFirst) }));
}

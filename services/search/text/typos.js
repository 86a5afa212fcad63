const SHORTEST_WITH_A_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 8;

const isMisread = (typed, other) =>
  (other.includes("rn") && other.replace("rn", "m") === typed) ||
  (other.includes("vv") && other.replace("vv", "w") === typed);

export function typosAllowedIn(word) {
  if (word.length < SHORTEST_WITH_A_TYPO || /^\d+$/.test(word)) return 0;
  return word.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
}

function isWithin(a, b, edits) {
  if (Math.abs(a.length - b.length) > edits) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (at === a.length || at === b.length) return true;
  if (!edits) return false;
  const restIsWithin = (skipA, skipB) =>
    isWithin(a.slice(at + skipA), b.slice(at + skipB), edits - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return (
    restIsWithin(1, 1) || restIsWithin(1, 0) || restIsWithin(0, 1) || (isSwap && restIsWithin(2, 2))
  );
}

/**
 * How many slips (a letter added, lost, changed or swapped) turn the typed word into the other: 1 or
 * 2, or 0 for too many. "rn" read for "m" counts as one.
 */
export function countTypos(typed, other) {
  const allowed = typosAllowedIn(typed);
  if (!allowed || typed === other) return 0;
  if (isWithin(typed, other, 1) || isMisread(typed, other)) return 1;
  return allowed === 2 && isWithin(typed, other, 2) ? 2 : 0;
}

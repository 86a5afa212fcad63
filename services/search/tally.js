// Columns indexed by seq. Making or wiping them whole would cost more than the sums, so they are
// kept, and only the entries that the last tally touched are wiped.
let columns = { seen: new Int32Array(0) };
let seenCount = 0;

function blankColumns(size) {
  if (columns.seen.length <= size) {
    const length = 2 * size + 1;
    columns = {
      seen: new Int32Array(length),
      scores: new Int32Array(length),
      leads: new Int32Array(length),
      lastGroup: new Uint16Array(length),
      isAdmitted: new Uint8Array(length)
    };
    seenCount = 0;
  }
  const { seen, scores, leads, lastGroup, isAdmitted } = columns;
  for (; seenCount > 0; seenCount--) {
    const seq = seen[seenCount - 1];
    scores[seq] = leads[seq] = lastGroup[seq] = isAdmitted[seq] = 0;
  }
  return columns;
}

/** The most points that any of these clauses gives in each group. */
function mostByGroup(clauses) {
  const most = new Map();
  for (const clause of clauses) {
    for (const [group, points] of clause.points) {
      most.set(group, Math.max(points, most.get(group) ?? 0));
    }
  }
  return most;
}

/**
 * Adds up `lists` of `{ clause, seqs }`. For each item in `seen` it gives the score so far, and the
 * most that the score could become if the item also matched every `unread` clause: `mostUnread` plus
 * the item's lead. Use the result before the next `await`.
 */
export function tally(lists, unread, size) {
  const { seen, scores, leads, lastGroup, isAdmitted } = blankColumns(size);
  let count = 0;
  const stillToGain = mostByGroup(unread);
  const entries = lists
    .flatMap(({ clause, seqs }) =>
      clause.points.map(([group, points]) => ({ group, points, seqs }))
    )
    .sort((a, b) => a.group - b.group || b.points - a.points);
  for (const { group, points, seqs } of entries) {
    const lead = Math.max(0, points - (stillToGain.get(group) ?? 0));
    for (let at = 0; at < seqs.length; at++) {
      const seq = seqs[at];
      if (lastGroup[seq] > group) continue;
      if (!lastGroup[seq]) seen[count++] = seq;
      lastGroup[seq] = group + 1;
      scores[seq] += points;
      leads[seq] += lead;
    }
  }
  for (const { clause, seqs } of lists) {
    if (clause.admits) for (let at = 0; at < seqs.length; at++) isAdmitted[seqs[at]] = 1;
  }
  seenCount = count;
  const mostUnread = [...stillToGain.values()].reduce((sum, points) => sum + points, 0);
  return { seen: seen.subarray(0, seenCount), scores, leads, isAdmitted, mostUnread };
}

/** Whether a score at `seq` ranks at or above the item `rival`. Ties go to the newest. */
export const reaches = (score, seq, rival, rivalScore) =>
  score > rivalScore || (score === rivalScore && seq >= rival);

/** The seqs of the `count` best admitted items, best first. */
export function leaders({ seen, scores, isAdmitted }, count) {
  let best = [];
  let last = 0;
  function trim() {
    best = best.sort((a, b) => scores[b] - scores[a] || b - a).slice(0, count);
    last = best[count - 1] ?? 0;
    return best;
  }
  // Lists run from old to new, so backwards the likely leaders come early and few others pass.
  for (let at = seen.length - 1; at >= 0; at--) {
    const seq = seen[at];
    if (!isAdmitted[seq] || !reaches(scores[seq], seq, last, scores[last])) continue;
    if (best.push(seq) >= 2 * count) trim();
  }
  return trim();
}

function marked(seqs, size) {
  const isMarked = new Uint8Array(size + 1);
  for (let at = 0; at < seqs.length; at++) isMarked[seqs[at]] = 1;
  return isMarked;
}

/** The lists with nothing in them but these items. */
export function keepOnly(seqs, lists, size) {
  const isKept = marked(seqs, size);
  return lists.map((list) => {
    const kept = [];
    for (let at = 0; at < list.seqs.length; at++) {
      if (isKept[list.seqs[at]]) kept.push(list.seqs[at]);
    }
    return { clause: list.clause, seqs: kept };
  });
}

/** A few clauses whose lists between them hold all these items. */
export function clausesCovering(seqs, lists, size) {
  const isUncovered = marked(seqs, size);
  const covering = new Set();
  for (const list of [...lists].sort((a, b) => b.clause.quality - a.clause.quality)) {
    for (let at = 0; at < list.seqs.length; at++) {
      if (!isUncovered[list.seqs[at]]) continue;
      isUncovered[list.seqs[at]] = 0;
      covering.add(list.clause);
    }
  }
  return [...covering];
}

import { areKin } from "../ideas/linkIdeas.js";
import { dot } from "../vectors.js";

export const FLOORS = { name: 0.6, careful: 0.7, lastResort: 0.3 };
const CAREFUL_SCORE = 3;
// A detail replaces its plain word when it is about as sure, or sure enough by itself.
const DETAIL = { sure: 0.65, slack: 0.1 };
// What people remember a meme by, beside a thing or an action.
const WORTH = { who: 2, mood: 1.3, style: 0.4 };
const BASE_INTEREST = 1;
const LEAST_INTEREST = 0.1;
// "Yelling" adds nothing to "screaming", and two characters this alike are one guess made twice.
const ALIKE = { names: 0.5, others: 0.6 };
const OVERLAP = 0.6;
const SAME_FACET = 0.8;

const isCareful = (idea) => [idea, ...idea.ancestors].some((each) => each.isCareful);

// A careful idea must also be unmistakable: a strong match, and the best of its facet.
function isSureEnough({ idea, confidence, score, features }, floor) {
  const isUnmistakable =
    confidence >= FLOORS.careful && score >= CAREFUL_SCORE && features?.facetLead === 0;
  if (isCareful(idea) && !isUnmistakable) return false;
  return confidence >= (idea.isName ? Math.max(floor, FLOORS.name) : floor);
}

function areAlike(a, b) {
  if (!a.direction || !b.direction || a.idea.isName !== b.idea.isName) return false;
  return dot(a.direction, b.direction) >= (a.idea.isName ? ALIKE.names : ALIKE.others);
}

const areRivals = (a, b) => a.rivals !== null && a.rivals === b.rivals;

const isRedundant = (a, b) =>
  a.idea === b.idea || areKin(a.idea, b.idea) || areRivals(a.idea, b.idea) || areAlike(a, b);

function gainOf({ idea, confidence, interest }, chosen) {
  const alike = chosen.filter((other) => other.idea.facet === idea.facet).length;
  const worth = (WORTH[idea.facet] ?? 1) * SAME_FACET ** alike;
  return confidence ** 2 * Math.max(LEAST_INTEREST, interest) * worth;
}

// Search follows broader links, so the narrower tag is found by both words.
function narrowest(best, pool) {
  const least = Math.min(DETAIL.sure, best.confidence - DETAIL.slack);
  const detail = pool.find((c) => c.idea.ancestors.includes(best.idea) && c.confidence >= least);
  return detail ? narrowest(detail, pool) : best;
}

// A name's companions are not discounted: "frog" is worth having beside Kermit.
function discountOverlap(pool, { idea, direction, interest }) {
  if (idea.isName || !direction) return;
  for (const other of pool.filter((candidate) => candidate.direction)) {
    const likeness = Math.max(0, dot(other.direction, direction));
    other.interest -= OVERLAP * likeness * Math.max(0, interest);
  }
}

function pickInTurn(candidates) {
  let pool = candidates.map((each) => ({ ...each, interest: each.score + BASE_INTEREST }));
  const chosen = [];
  while (pool.length > 0) {
    pool.sort((a, b) => gainOf(b, chosen) - gainOf(a, chosen));
    const pick = narrowest(pool[0], pool);
    chosen.push(pick);
    pool = pool.filter((other) => !isRedundant(other, pick));
    discountOverlap(pool, pick);
  }
  return chosen.map(({ idea, confidence }) => ({ idea, confidence }));
}

/**
 * Every candidate that passes the floor and adds something to those before it, most useful first.
 * When none does, the one best guess is given, since an untagged picture can never be found.
 */
export function chooseIdeas(candidates, floor) {
  const over = (least, some) => pickInTurn(some.filter((each) => isSureEnough(each, least)));
  const telling = candidates.filter(({ idea }) => !idea.flags.includes("vague"));
  const sure = over(floor, telling);
  return sure.length > 0 ? sure : over(FLOORS.lastResort, candidates).slice(0, 1);
}

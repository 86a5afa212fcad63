import { areKin } from "../ideas/linkIdeas.js";
import { dot } from "../vectors.js";

export const FLOORS = { name: 0.5, careful: 0.8, lastResort: 0.3 };
const CAREFUL_SCORE = 3;
// An idea less likely than this is not worth standing in for.
const FAINTEST = 0.05;
// How much of a search for another idea a tag answers: search follows broader and related links.
const ANSWERS = { broader: 0.8, lookAlike: 0.5 };
// "Yelling" adds nothing to "screaming", and two characters this alike are one guess made twice.
const ALIKE = { names: 0.5, others: 0.7 };
// The more a picture stands out for an idea, the likelier that is what its owner remembers.
const SALIENCE = 0.4;

const isCareful = (idea) => [idea, ...idea.ancestors].some((each) => each.isCareful);
// "Lazy" or "greedy" judges whoever is shown, and no picture proves it.
const judgesCharacter = (idea) =>
  idea.facet === "mood" && idea.isCareful && idea.flags.includes("subtle");
const likeness = (a, b) => (a.direction && b.direction ? dot(a.direction, b.direction) : 0);

// A careful idea must also be unmistakable: a strong match that no stranger of its facet beats.
function isSureEnough({ idea, confidence, score }, candidates, floor) {
  if (confidence < (idea.isName ? Math.max(floor, FLOORS.name) : floor)) return false;
  if (!isCareful(idea)) return true;
  if (judgesCharacter(idea)) return false;
  const beatsIt = (other) =>
    other.score > score && other.idea.facet === idea.facet && !areKin(idea, other.idea);
  return confidence >= FLOORS.careful && score >= CAREFUL_SCORE && !candidates.some(beatsIt);
}

const areAlike = (a, b) =>
  a.idea.isName === b.idea.isName && likeness(a, b) >= (a.idea.isName ? ALIKE.names : ALIKE.others);

const areRivals = (a, b) => a.rivals !== null && a.rivals === b.rivals;

const isRedundant = (a, b) =>
  a.idea === b.idea || areKin(a.idea, b.idea) || areRivals(a.idea, b.idea) || areAlike(a, b);

function shareAnswered(tag, wanted) {
  if (tag.idea === wanted.idea) return 1;
  if (tag.idea.ancestors.includes(wanted.idea)) return ANSWERS.broader;
  return ANSWERS.lookAlike * Math.max(0, likeness(tag, wanted));
}

/** Takes, in turn, the tag that answers most of the likely searches that are still unanswered. */
function pickInTurn(eligible, searches) {
  const answered = searches.map(() => 0);
  const values = searches.map(
    ({ confidence, worth, score }) => confidence * worth * Math.exp(SALIENCE * score)
  );
  const gainOf = ({ confidence, shares }) =>
    confidence *
    values.reduce((sum, value, at) => sum + value * Math.max(0, shares[at] - answered[at]), 0);
  let pool = eligible.map((tag) => ({
    ...tag,
    shares: searches.map((search) => shareAnswered(tag, search))
  }));
  const chosen = [];
  while (pool.length > 0) {
    const gains = pool.map(gainOf);
    const pick = pool[gains.indexOf(Math.max(...gains))];
    chosen.push({ idea: pick.idea, confidence: pick.confidence });
    pick.shares.forEach((share, at) => (answered[at] = Math.max(answered[at], share)));
    pool = pool.filter((other) => !isRedundant(other, pick));
  }
  return chosen;
}

/**
 * Every candidate that passes the floor and adds something to those before it, most useful first.
 * When none does, the one best guess is given, since an untagged picture can never be found.
 */
export function chooseIdeas(candidates, floor) {
  const searches = candidates.filter(({ confidence }) => confidence >= FAINTEST);
  const over = (least, some) =>
    pickInTurn(
      some.filter((each) => isSureEnough(each, candidates, least)),
      searches
    );
  const telling = searches.filter(({ idea }) => !idea.flags.includes("vague"));
  const sure = over(floor, telling);
  return sure.length > 0 ? sure : over(FLOORS.lastResort, searches).slice(0, 1);
}

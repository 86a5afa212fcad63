import { areKin } from "../ideas/linkIdeas.js";
import { dot, mean, unit } from "../vectors.js";

// Brings a clear match to a score of about 3, so that the calibration's weights are of one size.
const SCALE = 30;
const CANDIDATES = { names: 25, others: 110 };
const WEAK_SCORE = 1.5;
const SPARSITY = 1.5;
const SHRINKAGE = 2;
const ROUNDS = 12;
// An idea that fills one frame or one panel counts for more than its mean over all of them.
const PEAK_SHARE = 0.3;

function scoreAll(space, views, meanPicture) {
  const picture = unit(mean(views));
  const parts = views.length > 1 ? views : [];
  return space.map(({ idea, vector, direction }) => {
    const usual = dot(direction, meanPicture);
    const overall = dot(direction, picture);
    const peak = Math.max(overall, ...parts.map((part) => dot(direction, part)));
    const score = SCALE * (overall + PEAK_SHARE * (peak - overall) - usual);
    return { idea, vector, direction, score, usual: SCALE * usual };
  });
}

// "Man" never stands out from the mean meme, so plain ideas are always looked at.
function shortlist(scored, mentions) {
  const ranked = scored.sort((a, b) => b.score + b.usual / 2 - a.score - a.usual / 2);
  return [
    ...new Set([
      ...ranked.filter(({ idea }) => idea.isName).slice(0, CANDIDATES.names),
      ...ranked.filter(({ idea }) => !idea.isName).slice(0, CANDIDATES.others),
      ...ranked.filter(({ idea }) => idea.flags.includes("plain") || mentions.has(idea))
    ])
  ];
}

/** Each candidate's part when together they explain the picture (a non-negative elastic net). */
function shareOut(candidates) {
  const unexplained = candidates.map(({ score }) => score);
  const shares = candidates.map(() => 0);
  const likenesses = [];
  for (let round = 0; round < ROUNDS; round++) {
    candidates.forEach(({ direction }, index) => {
      const share = Math.max(0, (unexplained[index] + shares[index] - SPARSITY) / (1 + SHRINKAGE));
      if (share === shares[index]) return;
      likenesses[index] ??= candidates.map((other) => dot(direction, other.direction));
      likenesses[index].forEach((like, other) => {
        unexplained[other] -= like * (share - shares[index]);
      });
      shares[index] = share;
    });
  }
  return shares;
}

function leadOver(candidate, others) {
  return Math.max(0, ...others.map(({ score }) => score - candidate.score));
}

/**
 * The ideas worth considering for a picture, given as one unit vector a view. Each has `features`
 * for the calibration to weigh.
 */
export function gatherEvidence({ space, meanPicture }, views, mentions) {
  const candidates = shortlist(scoreAll(space, views, meanPicture), mentions);
  const picture = unit(mean(views));
  const shares = shareOut(candidates);
  const topName = candidates.find(({ idea }) => idea.isName);
  const topScore = Math.max(...candidates.map(({ score }) => score));
  return candidates.map((candidate, index) => {
    const { idea, direction, score } = candidate;
    const where = (test) => candidates.filter((other) => test(other.idea));
    const strangers = (test) => where((other) => test(other) && !areKin(idea, other));
    const likeName = dot(direction, topName.direction) * topName.score;
    const features = {
      score,
      weakness: Math.max(0, WEAK_SCORE - score),
      usual: candidate.usual,
      veryUsual: Math.max(0, candidate.usual - 1),
      cosine: SCALE * (dot(candidate.vector, picture) - 0.1),
      share: 3 * shares[index],
      topScore,
      rivalLead: leadOver(
        candidate,
        strangers((other) => idea.rivals && other.rivals === idea.rivals)
      ),
      facetLead: leadOver(
        candidate,
        strangers((other) => other.facet === idea.facet)
      ),
      narrowerLead: leadOver(
        candidate,
        where((other) => other.ancestors.includes(idea))
      ),
      likeName: candidate === topName || areKin(idea, topName.idea) ? 0 : likeName,
      hasNarrower: Number(idea.hasNarrower),
      mentioned: Number(mentions.has(idea)),
      base: 1,
      [idea.facet]: 1,
      ...Object.fromEntries(idea.flags.map((flag) => [flag, 1]))
    };
    return { idea, direction, score, features };
  });
}

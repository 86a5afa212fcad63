import { dot, minus } from "../vectors.js";

// What is in one frame is in the clip, but each further frame is also another chance of a mistake.
const PEAK_SHARE = 0.65;

export const chanceOf = (logit) => 1 / (1 + Math.exp(-logit));

export const groupOf = (idea) => (idea.isName ? "names" : "others");

export function weigh(weights, features) {
  let logit = 0;
  for (const name in features) logit += (weights[name] ?? 0) * features[name];
  return logit;
}

/** Gives each candidate its chance of being true: what holds for any idea, then what this one learnt. */
export function withConfidence(candidates, view, { weights, meanPicture, probes }) {
  const unusual = minus(view, meanPicture);
  return candidates.map(({ idea, direction, features }) => {
    const probe = probes.get(idea.label);
    const learnt = probe ? probe.bias + dot(probe.vector, unusual) : 0;
    const confidence = chanceOf(weigh(weights[groupOf(idea)], features) + learnt);
    return { idea, direction, score: features.score, confidence };
  });
}

/** One list of candidates from each view's. A broader idea is as sure as any under it. */
export function overAllViews(lists) {
  const merged = new Map();
  for (const candidate of lists.flat()) {
    const { score = -Infinity, peak = 0, sum = 0 } = merged.get(candidate.idea) ?? {};
    merged.set(candidate.idea, {
      ...candidate,
      score: Math.max(score, candidate.score),
      peak: Math.max(peak, candidate.confidence),
      sum: sum + candidate.confidence
    });
  }
  const all = [...merged.values()];
  for (const each of all) {
    each.confidence = PEAK_SHARE * each.peak + ((1 - PEAK_SHARE) * each.sum) / lists.length;
  }
  for (const { idea, confidence } of all) {
    for (const broader of idea.ancestors.map((ancestor) => merged.get(ancestor))) {
      if (broader) broader.confidence = Math.max(broader.confidence, confidence);
    }
  }
  return all;
}

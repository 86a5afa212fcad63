export function probability(weights, features) {
  let logit = 0;
  for (const [name, value] of Object.entries(features)) logit += (weights[name] ?? 0) * value;
  return 1 / (1 + Math.exp(-logit));
}

export const groupOf = (idea) => (idea.isName ? "names" : "others");

/** Gives each candidate its chance of being true. A broader idea is as sure as any under it. */
export function withConfidence(candidates, weights) {
  const rated = new Map();
  for (const candidate of candidates) {
    const confidence = probability(weights[groupOf(candidate.idea)], candidate.features);
    rated.set(candidate.idea, { ...candidate, confidence });
  }
  for (const { idea, confidence } of [...rated.values()]) {
    for (const broader of idea.ancestors.map((ancestor) => rated.get(ancestor))) {
      if (broader) broader.confidence = Math.max(broader.confidence, confidence);
    }
  }
  return [...rated.values()];
}

/** The vocabulary with its flags as fields, and `ancestors`: the chain of broader ideas, nearest first. */
export function linkIdeas(vocabulary) {
  const ideas = vocabulary.map((idea) => ({
    ...idea,
    isName: idea.facet === "who",
    isCareful: idea.flags.includes("careful"),
    isTextual: idea.flags.includes("textual"),
    hasNarrower: false,
    ancestors: []
  }));
  const byLabel = new Map(ideas.map((idea) => [idea.label, idea]));
  for (const idea of ideas) {
    for (let next = byLabel.get(idea.broader); next; next = byLabel.get(next.broader)) {
      next.hasNarrower = true;
      idea.ancestors.push(next);
    }
  }
  return ideas;
}

export const areKin = (a, b) => a.ancestors.includes(b) || b.ancestors.includes(a);

import { joined, mean, minus, unit } from "../vectors.js";
import { readVectorFile } from "./vectorFile.js";

/**
 * The ideas that can be seen, each with its `vector` and its `direction`: what sets it apart from
 * the other ideas of its facet, whose vectors all share the wording of one prompt.
 */
export function createIdeaSpace(ideas, checkpoints) {
  const files = checkpoints.map(readVectorFile);
  const points = ideas
    .filter((idea) => !idea.isTextual)
    .flatMap((idea) => {
      const parts = files.map(({ vectorOf }) => vectorOf(idea));
      return parts.every(Boolean) ? [{ idea, vector: joined(parts) }] : [];
    });
  for (const facet of new Set(points.map(({ idea }) => idea.facet))) {
    const members = points.filter(({ idea }) => idea.facet === facet);
    const centre = mean(members.map(({ vector }) => vector));
    for (const point of members) point.direction = unit(minus(point.vector, centre));
  }
  return points;
}

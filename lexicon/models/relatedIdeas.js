import { ENGLISH_FILLERS } from "../fillers.js";
import { centre, nearest } from "./nearest.js";
import { isSensitive } from "./sensitiveWords.js";

const RELATED_IDEAS = 16;
const WEAKEST_COSINE = 0.3;
const STRONGEST_COSINE = 0.75;

/** Side by side, so that the cosine of two results is the mean of the models' cosines. */
function combine(vectorsByModel) {
  const centred = vectorsByModel.map(centre);
  const scale = Math.sqrt(1 / centred.length);
  return centred[0].map((_, row) =>
    Float32Array.from(
      centred.flatMap((vectors) => [...vectors[row]]),
      (value) => value * scale
    )
  );
}

const strengthOf = (cosine) =>
  Math.min(1, 0.25 + (0.75 * (cosine - WEAKEST_COSINE)) / (STRONGEST_COSINE - WEAKEST_COSINE));

/**
 * Each word's nearest ideas. Names are left out, since text models place them by their spelling, and
 * so are ideas that demean when wrong. `encoders` each turn texts into vectors.
 */
export async function relateToIdeas(words, ideas, encoders, threads) {
  const labels = ideas
    .filter((idea) => idea.facet !== "who" && !idea.flags.includes("careful"))
    .map((idea) => idea.label);
  const vectorsOf = async (texts) => {
    const byModel = [];
    for (const encode of encoders) byModel.push(await encode(texts));
    return combine(byModel);
  };
  const [sources, targets] = [await vectorsOf(words), await vectorsOf(labels)];
  const neighbours = await nearest(sources, targets, RELATED_IDEAS + 1, threads);
  return words.map((word, row) => {
    const isSearchable = word.length > 2 && !ENGLISH_FILLERS.has(word) && !isSensitive(word);
    const related = neighbours[row]
      .filter(({ at, cosine }) => isSearchable && cosine >= WEAKEST_COSINE && labels[at] !== word)
      .map(({ at, cosine }) => ({ target: labels[at], strength: strengthOf(cosine) }));
    return { language: "en", word, targets: related.slice(0, RELATED_IDEAS) };
  });
}

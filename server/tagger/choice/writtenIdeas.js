// Words are evidence of a topic, never of what a person is, so careful ideas are left out. There
// is no picture score here; this one lets whatever is clearly seen go first.
const SCORE = 0.3;
const THINGS = ["subject", "object", "setting", "topic"];
// "No" or "thank you" is the point of a meme only when the text says little else.
const PHRASE_SHARE = 0.4;

function confidenceOf(idea, { isLabel, length, share }, isOnlyEvidence) {
  if (idea.isCareful || (!isLabel && length === 1)) return 0;
  if (idea.isTextual) return idea.facet === "topic" || share >= PHRASE_SHARE ? 0.75 : 0;
  if (!isOnlyEvidence) return 0;
  if (idea.isName) return isLabel ? 0.8 : 0;
  return THINGS.includes(idea.facet) || share >= PHRASE_SHARE ? 0.7 : 0;
}

/**
 * Candidates that rest on words alone. Beside a picture these are only the ideas that cannot be
 * seen; a title, or text with no picture, may give any.
 */
export function writtenIdeas(mentions, { isOnlyEvidence }) {
  return [...mentions]
    .map(([idea, mention]) => ({
      idea,
      score: SCORE,
      confidence: confidenceOf(idea, mention, isOnlyEvidence)
    }))
    .filter(({ confidence }) => confidence > 0);
}

import { createIdeaSpace } from "../ideas/createIdeaSpace.js";
import { TIERS } from "../tiers.js";
import { readCalibration } from "./calibration.js";
import { chooseIdeas } from "./chooseIdeas.js";
import { withConfidence } from "./confidence.js";
import { gatherEvidence } from "./evidence.js";
import { writtenIdeas } from "./writtenIdeas.js";

/** Ranks the ideas for an item. `caption` and `title` are the ideas that those texts mention. */
export function createChooser(ideas, tier) {
  const { checkpoints, floor } = TIERS[tier];
  const { weights, meanPicture } = readCalibration(tier);
  const space = createIdeaSpace(ideas, checkpoints);
  const textOnly = ideas.find(({ label }) => label === "text only");

  function seenIdeas(vectors, mentions) {
    if (vectors.length === 0) return [];
    return withConfidence(gatherEvidence({ space, meanPicture }, vectors, mentions), weights);
  }

  return function choose({ vectors, hasText, caption, title }) {
    const isTextOnly = hasText && vectors.length === 0;
    const candidates = [
      ...seenIdeas(vectors, new Map([...caption, ...title])),
      ...writtenIdeas(caption, { isOnlyEvidence: isTextOnly }),
      ...writtenIdeas(title, { isOnlyEvidence: true }),
      ...(isTextOnly ? [{ idea: textOnly, score: 0, confidence: 0.9 }] : [])
    ];
    return chooseIdeas(candidates, floor);
  };
}

import { createIdeaSpace } from "../ideas/createIdeaSpace.js";
import { TIERS } from "../tiers.js";
import { readCalibration } from "./calibration.js";
import { chooseIdeas } from "./chooseIdeas.js";
import { overAllViews, withConfidence } from "./confidence.js";
import { createEvidenceGatherer } from "./evidence.js";
import { writtenIdeas } from "./writtenIdeas.js";

/** Ranks the ideas for an item. `caption` and `title` are the ideas that those texts mention. */
export function createChooser(ideas, tier) {
  const { checkpoints, floor } = TIERS[tier];
  const calibration = readCalibration(tier);
  const { meanPicture, worths } = calibration;
  const gatherEvidence = createEvidenceGatherer(createIdeaSpace(ideas, checkpoints), meanPicture);
  const textOnly = ideas.find(({ label }) => label === "text only");

  const seenIdeas = (views, mentions) =>
    overAllViews(
      views.map((view) => withConfidence(gatherEvidence(view, mentions), view, calibration))
    );

  const worthOf = ({ label, facet }) => worths.byLabel.get(label) ?? worths.byFacet.get(facet);

  return function choose({ vectors, hasText, caption, title }) {
    const isTextOnly = hasText && vectors.length === 0;
    const candidates = [
      ...seenIdeas(vectors, new Map([...caption, ...title])),
      ...writtenIdeas(caption, { isOnlyEvidence: isTextOnly }),
      ...writtenIdeas(title, { isOnlyEvidence: true }),
      ...(isTextOnly ? [{ idea: textOnly, score: 0, confidence: 0.9 }] : [])
    ];
    return chooseIdeas(
      candidates.map((each) => ({ ...each, worth: worthOf(each.idea) })),
      floor
    );
  };
}

import { writeFileSync } from "node:fs";
import { calibrationFile } from "../../server/tagger/choice/calibration.js";
import { groupOf } from "../../server/tagger/choice/confidence.js";
import { gatherEvidence } from "../../server/tagger/choice/evidence.js";
import { createIdeaSpace } from "../../server/tagger/ideas/createIdeaSpace.js";
import { TIERS } from "../../server/tagger/tiers.js";
import { mean, unit } from "../../server/tagger/vectors.js";
import { fitLogistic } from "./fitLogistic.js";

/**
 * `pictures` are `{ vectors, mentions, verdicts? }`, where `verdicts` says of some labels whether
 * they are true. What is kept is one mean vector and some weights, none of them about any one idea.
 */
export function writeCalibration(tier, ideas, pictures) {
  const space = createIdeaSpace(ideas, TIERS[tier].checkpoints);
  const meanPicture = mean(pictures.map(({ vectors }) => unit(mean(vectors))));
  const examples = pictures
    .filter(({ verdicts }) => verdicts)
    .flatMap(({ vectors, mentions, verdicts }) =>
      gatherEvidence({ space, meanPicture }, vectors, mentions)
        .filter(({ idea }) => verdicts.has(idea.label))
        .map(({ idea, features }) => ({ idea, features, isTrue: verdicts.get(idea.label) }))
    );
  const fit = (group) => fitLogistic(examples.filter(({ idea }) => groupOf(idea) === group));
  const calibration = {
    weights: { names: fit("names"), others: fit("others") },
    meanPicture: Array.from(meanPicture, (value) => value.toFixed(4)).join(" ")
  };
  writeFileSync(calibrationFile(tier), `${JSON.stringify(calibration, null, 2)}\n`);
  return examples.length;
}

import { chanceOf, groupOf, weigh } from "../../server/tagger/choice/confidence.js";
import { createEvidenceGatherer } from "../../server/tagger/choice/evidence.js";
import { dot, mean, minus } from "../../server/tagger/vectors.js";
import { fitLogistic } from "./fitLogistic.js";
import { fitProbe } from "./fitProbe.js";
import { fitWorths } from "./fitWorths.js";

// An idea that was neither judged nor described is probably false, but says less than a verdict.
const UNJUDGED_WEIGHT = 0.3;
// Most pairs of idea and picture are plainly false; one in this many stands for the rest.
const SAMPLE_STEP = 31;
const PLAINLY_FALSE = 0.005;
const FEWEST_VERDICTS = 2;
const ROUNDS = 3;

function* examplesOf(pictures, space, meanPicture) {
  const gatherEvidence = createEvidenceGatherer(space, meanPicture);
  for (const { view, mentions, verdicts } of pictures) {
    const picture = minus(view, meanPicture);
    for (const { idea, features } of gatherEvidence(view, mentions)) {
      const verdict = verdicts.get(idea.label);
      if (verdict === null) continue;
      const isJudged = verdict !== undefined;
      const weight = isJudged ? 1 : UNJUDGED_WEIGHT;
      yield { idea, features, picture, isJudged, isTrue: verdict === true, weight };
    }
  }
}

/** Every example that `matters`, and a sample of the others that weighs as much as they all do. */
function thinOut(examples, matters) {
  const kept = [];
  let skipped = 0;
  for (const example of examples) {
    if (example.isJudged || example.idea.isName || matters(example)) kept.push(example);
    else if (++skipped % SAMPLE_STEP === 0) {
      kept.push({ ...example, weight: example.weight * SAMPLE_STEP });
    }
  }
  return kept;
}

function fitWeights(examples, probes) {
  const fit = (group) =>
    fitLogistic(
      examples
        .filter(({ idea }) => groupOf(idea) === group)
        .map((example) => {
          const probe = probes.get(example.idea.label);
          return {
            ...example,
            offset: probe ? probe.bias + dot(probe.vector, example.picture) : 0
          };
        })
    );
  return { names: fit("names"), others: fit("others") };
}

const logitOf = (weights, { idea, features }) => weigh(weights[groupOf(idea)], features);

function fitProbes(examples, weights) {
  const byLabel = new Map();
  for (const example of examples) {
    const { label } = example.idea;
    if (!byLabel.has(label)) byLabel.set(label, []);
    byLabel.get(label).push({ ...example, offset: logitOf(weights, example) });
  }
  return new Map(
    [...byLabel]
      .filter(([, own]) => own.filter(({ isJudged }) => isJudged).length >= FEWEST_VERDICTS)
      .map(([label, own]) => [label, fitProbe(own)])
  );
}

/**
 * `pictures` are `{ view, mentions, verdicts, recalled }`. `verdicts` maps labels to true, false, or
 * null for unsure, and `recalled` holds the labels that a searcher would type.
 */
export function fitCalibration(space, pictures) {
  const meanPicture = mean(pictures.map(({ view }) => view));
  const some = (matters) => thinOut(examplesOf(pictures, space, meanPicture), matters);
  let probes = new Map();
  let weights = fitWeights(
    some(() => false),
    probes
  );
  const examples = some((example) => chanceOf(logitOf(weights, example)) > PLAINLY_FALSE);
  for (let round = 0; round < ROUNDS; round++) {
    if (round > 0) weights = fitWeights(examples, probes);
    probes = fitProbes(examples, weights);
  }
  const ideas = space.map(({ idea }) => idea);
  return { weights, meanPicture, probes, worths: fitWorths(ideas, pictures) };
}

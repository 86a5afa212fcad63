import assert from "node:assert/strict";
import { test } from "node:test";
import { fitLogistic } from "../../../scripts/calibration/fitLogistic.js";
import { fitProbe } from "../../../scripts/calibration/fitProbe.js";
import { fitWorths } from "../../../scripts/calibration/fitWorths.js";
import { readLabelledPictures } from "../../../scripts/calibration/labelledPictures.js";
import { readCalibration } from "../../../server/tagger/choice/calibration.js";
import { chanceOf, weigh } from "../../../server/tagger/choice/confidence.js";
import { TIERS } from "../../../server/tagger/tiers.js";
import { dot } from "../../../server/tagger/vectors.js";
import { readVocabulary } from "../../../vocabulary/readVocabulary.js";

test("the fitted chances are the observed shares", () => {
  const examples = Array.from({ length: 2000 }, (_, i) => ({
    features: { base: 1, strong: i % 2 },
    isTrue: (i >> 1) % 10 < (i % 2 ? 9 : 2)
  }));
  const weights = fitLogistic(examples);
  assert.ok(Math.abs(chanceOf(weigh(weights, { base: 1 })) - 0.2) < 0.01);
  assert.ok(Math.abs(chanceOf(weigh(weights, { base: 1, strong: 1 })) - 0.9) < 0.01);
});

test("a probe learns where its idea is true, and leaves alone what was already right", () => {
  const pictures = Array.from({ length: 40 }, (_, i) => Float32Array.of(i % 2 ? 0.3 : -0.3, 0.1));
  const fit = (offsetOf) =>
    fitProbe(
      pictures.map((picture, i) => ({
        picture,
        isTrue: i % 2 === 1,
        weight: 1,
        offset: offsetOf(i)
      }))
    );
  const { bias, vector } = fit(() => 0);
  assert.ok(chanceOf(bias + dot(vector, pictures[1])) > 0.8);
  assert.ok(chanceOf(bias + dot(vector, pictures[0])) < 0.2);
  assert.ok(Math.abs(fit((i) => (i % 2 ? 9 : -9)).vector[0]) < 0.05);
});

test("a tag is worth more when searchers type it and few memes have it", () => {
  const shown = { everywhere: 100, typed: 10, ignored: 10 };
  const pictures = Array.from({ length: 100 }, (_, i) => ({
    verdicts: new Map(Object.entries(shown).map(([label, count]) => [label, i < count])),
    recalled: new Set(["everywhere", "typed"])
  }));
  const ideas = Object.keys(shown).map((label) => ({ label, facet: "object" }));
  const { everywhere, typed, ignored } = Object.fromEntries(fitWorths(ideas, pictures).byLabel);
  assert.ok(typed > everywhere && typed > ignored);
});

test("the labels and the calibrations speak only of the vocabulary's ideas", () => {
  const vocabulary = readVocabulary();
  const known = new Set(vocabulary.map(({ label }) => label));
  const calibrations = Object.keys(TIERS).map(readCalibration);
  const labels = [
    ...readLabelledPictures().flatMap(({ verdicts }) => [...verdicts.keys()]),
    ...calibrations.flatMap(({ probes }) => [...probes.keys()])
  ];
  assert.deepEqual(
    labels.filter((label) => !known.has(label)),
    []
  );
  for (const { worths } of calibrations) {
    assert.ok(vocabulary.every(({ facet }) => worths.byFacet.get(facet) > 0));
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LANGUAGES } from "../../../constants/languages.js";
import { chooseIdeas, FLOORS } from "../../../server/tagger/choice/chooseIdeas.js";
import {
  chanceOf,
  overAllViews,
  withConfidence
} from "../../../server/tagger/choice/confidence.js";
import { createMentionFinder } from "../../../server/tagger/choice/mentions.js";
import { nameTags } from "../../../server/tagger/choice/nameTags.js";
import { writtenIdeas } from "../../../server/tagger/choice/writtenIdeas.js";
import { areKin, linkIdeas } from "../../../server/tagger/ideas/linkIdeas.js";
import { viewsOf } from "../../../server/tagger/views.js";
import { readVocabulary } from "../../../vocabulary/readVocabulary.js";

const FLOOR = 0.5;
const RUNS = { seed: 9, numRuns: 200 };
const ideas = linkIdeas(readVocabulary());
const findMentions = createMentionFinder(ideas);
const ideaOf = (label) => ideas.find((idea) => idea.label === label);
const labelsOf = (list) => list.map(({ idea }) => idea.label);
const seen = (label, confidence, score = 2, worth = 1) => ({
  idea: ideaOf(label),
  confidence,
  score,
  worth
});
const choose = (...candidates) => labelsOf(chooseIdeas(candidates, FLOOR));

// Subjects and looks have the most rivals and broader links, so they collide often.
const crowded = ideas.filter(({ facet }) => facet === "subject" || facet === "look");
const candidates = fc.array(
  fc.record({
    idea: fc.oneof(fc.constantFrom(...crowded), fc.constantFrom(...ideas)),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    score: fc.double({ min: -2, max: 6, noNaN: true }),
    worth: fc.double({ min: 0, max: 5, noNaN: true })
  }),
  { maxLength: 80, size: "max" }
);

test("whatever the evidence, tags pass their floors and none repeats or rivals another", () => {
  const property = fc.property(candidates, (evidence) => {
    const chosen = chooseIdeas(evidence, FLOOR);
    chosen.forEach(({ idea, confidence }, index) => {
      assert.ok(confidence >= (chosen.length > 1 ? FLOOR : FLOORS.lastResort));
      assert.ok(!idea.isName || confidence >= FLOORS.name);
      assert.ok(!idea.isCareful || confidence >= FLOORS.careful);
      for (const { idea: earlier } of chosen.slice(0, index)) {
        assert.ok(idea !== earlier && !areKin(idea, earlier));
        assert.ok(!idea.rivals || idea.rivals !== earlier.rivals);
      }
    });
  });
  fc.assert(property, RUNS);
});

test("in any language, labels are distinct and truncated means that tags were left out", () => {
  const limits = fc.integer({ min: 1, max: 25 });
  const property = fc.property(
    candidates,
    fc.constantFrom(...LANGUAGES),
    limits,
    (some, code, most) => {
      const all = nameTags(some, code, Infinity).tags;
      assert.equal(new Set(all.map(({ label }) => label)).size, all.length);
      assert.deepEqual(nameTags(some, code, most), {
        truncated: all.length > most,
        tags: all.slice(0, most)
      });
    }
  );
  fc.assert(property, RUNS);
});

test("the plain word stands in for an unsure detail, and a sure detail replaces it", () => {
  assert.deepEqual(choose(seen("hat", 0.9), seen("fedora", 0.55)), ["hat"]);
  assert.deepEqual(choose(seen("hat", 0.9), seen("fedora", 0.8), seen("beret", 0.6)), ["fedora"]);
});

test("a broader idea is as sure as the surest under it", () => {
  const [pug, dog] = overAllViews([[seen("pug", 0.9), seen("dog", 0.1)]]);
  assert.equal(dog.confidence, pug.confidence);
});

test("what one frame shows clearly counts, but less than what all show", () => {
  const frames = [0.95, 0, 0].map((chance) => [seen("pizza", chance), seen("hat", 0.95)]);
  const [pizza, hat] = overAllViews(frames);
  assert.ok(FLOOR < pizza.confidence && pizza.confidence < hat.confidence);
});

test("an idea's probe adds to the common weights, and an idea needs none", () => {
  const evidence = ["hat", "car"].map((label) => ({ idea: ideaOf(label), features: { score: 2 } }));
  const calibration = {
    weights: { others: { score: 0.5 } },
    meanPicture: Float32Array.of(0.5, 0),
    probes: new Map([["hat", { bias: -1, vector: Float32Array.of(4, 9) }]])
  };
  const rated = withConfidence(evidence, Float32Array.of(1, 0), calibration);
  assert.deepEqual(
    rated.map(({ confidence }) => confidence),
    [chanceOf(2), chanceOf(1)]
  );
});

test("of equally sure tags, the one that helps search more comes first", () => {
  assert.deepEqual(choose(seen("man", 0.9, 2, 0.5), seen("pizza", 0.9, 2, 3)), ["pizza", "man"]);
  assert.deepEqual(choose(seen("hat", 0.9, 1), seen("pizza", 0.9, 4)), ["pizza", "hat"]);
});

test("a careful idea needs a strong match that nothing else beats", () => {
  assert.deepEqual(choose(seen("monkey", 0.9, 4)), ["monkey"]);
  assert.deepEqual(choose(seen("monkey", 0.6, 4)), []);
  assert.deepEqual(choose(seen("monkey", 0.9, 2)), []);
  assert.deepEqual(choose(seen("monkey", 0.9, 4), seen("man", 0.7, 4.1)), ["man"]);
});

test("no evidence makes a tag of a judgement of character", () => {
  for (const label of ["lazy", "clueless", "arrogant", "greedy"]) {
    assert.deepEqual(choose(seen(label, 1, 6)), []);
    assert.deepEqual(choose(seen(label, 1, 6), seen("couch", 0.6)), ["couch"]);
  }
});

test("with nothing sure, one fair guess is given", () => {
  assert.deepEqual(choose(seen("hat", 0.45), seen("car", 0.35)), ["hat"]);
  assert.deepEqual(choose(seen("hat", 0.1)), []);
});

test("text gives topics beside a picture, things by itself, and never a careful idea", () => {
  const written = (text, isOnlyEvidence, language = "en") =>
    labelsOf(writtenIdeas(findMentions(text, language), { isOnlyEvidence }));
  const text = "MONDAY: a monkey ate my hot dog and said no";
  assert.deepEqual(written(text, false), ["monday"]);
  assert.deepEqual(written(text, true), ["monday", "hot dog"]);
  assert.deepEqual(written("Thank you!", false), ["thank you"]);
  assert.deepEqual(written("Yine pazartesi", false, "tr"), ["monday"]);
});

test("a caption band is painted out and cut off; a frame that is all text gives no view", () => {
  const data = Buffer.alloc(100 * 100 * 3, 255);
  const scribble = (from, to) => {
    for (let i = from * 300; i < to * 300; i++) data[i] = (i * 37) % 251;
  };
  const views = () =>
    viewsOf([{ data, width: 100, height: 100 }], [[{ left: 0, top: 10, width: 100, height: 10 }]]);
  scribble(10, 20);
  assert.deepEqual(views(), []);
  scribble(40, 100);
  assert.deepEqual(views()[0].region, { left: 0, top: 40, width: 100, height: 60 });
});

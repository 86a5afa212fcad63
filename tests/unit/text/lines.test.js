import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createBudget } from "../../../server/tagger/text/createBudget.js";
import { dropNoise } from "../../../server/tagger/text/dropNoise.js";
import { mendText } from "../../../server/tagger/text/mendText.js";
import { mergeFrames } from "../../../server/tagger/text/mergeFrames.js";
import { decodeSteps } from "../../../server/tagger/text/paddleRecogniser.js";
import { readingOf } from "../../../server/tagger/text/reading.js";
import { inReadingOrder } from "../../../server/tagger/text/readingOrder.js";

const reading = (text, confidence = 0.99) =>
  readingOf(text.split(" ").map((word) => ({ text: word, confidence })));
const line = (text, { confidence, ...box } = {}) => ({
  frame: { width: 1000, height: 1000 },
  box: { x: 500, y: 500, width: 300, height: 50, angle: 0, ...box },
  reading: reading(text, confidence),
  engine: "paddle"
});
const textsOf = (lines) => lines.map((each) => each.reading.text);
const merge = (...frames) => mergeFrames(frames.map((texts) => texts.map((text) => reading(text))));

test("a held character is read once, and a faint space between blanks counts", () => {
  const classes = ["", "a", "b", " "];
  const [blank, a, b] = [
    [1, 0, 0, 0],
    [0.1, 0.9, 0, 0],
    [0.1, 0, 0.9, 0]
  ];
  const faintSpace = [0.95, 0, 0, 0.05];
  const steps = [faintSpace, a, a, blank, a, faintSpace, b, blank, blank, blank];
  const { text, longestGap } = decodeSteps(Float32Array.from(steps.flat()), classes);
  assert.deepEqual({ text, longestGap }, { text: "aa b", longestGap: 0.4 });
});

test("rows run from the right in Arabic, and so do columns of Japanese", () => {
  const row = (left, right, box) =>
    textsOf(inReadingOrder([line(left, { x: 250, ...box }), line(right, { x: 750, ...box })]));
  assert.deepEqual(row("before", "after"), ["before", "after"]);
  assert.deepEqual(row("بعد", "قبل"), ["قبل", "بعد"]);
  assert.deepEqual(row("あとで", "さきに", { angle: Math.PI / 2 }), ["さきに", "あとで"]);
});

test("reading order keeps every line once", () => {
  const place = fc.integer({ min: 0, max: 1000 });
  const size = fc.integer({ min: 5, max: 400 });
  const boxes = fc.array(fc.record({ x: place, y: place, width: size, height: size }));
  const property = fc.property(boxes, (drawn) => {
    const lines = drawn.map((box, index) => line(`line${index}`, box));
    assert.deepEqual(textsOf(inReadingOrder(lines)).sort(), textsOf(lines).sort());
  });
  fc.assert(property, { seed: 1 });
});

test("a line that frames share appears once, in its fullest reading", () => {
  assert.deepEqual(merge(["wait for"], ["wait for it"], ["wait for it"]), ["wait for it"]);
  const frames = [[reading("nobody expecls this", 0.9)], [reading("nobody expects this")]];
  assert.deepEqual(mergeFrames(frames), ["nobody expects this"]);
});

test("lines that only look alike all stay", () => {
  assert.deepEqual(merge(["no", "no"], ["no"]), ["no", "no"]);
  for (const pair of [
    ["me in 2019", "me in 2020"],
    ["cats", "bats"],
    ["when you are happy", "when you are unhappy"],
    ["I can do this", "I can't do this"],
    ["message number 11 in this chat", "message number 12 in this chat"]
  ]) {
    assert.deepEqual(merge([pair[0]], [pair[1]]), pair);
  }
});

test("repeating a frame adds nothing", () => {
  const property = fc.property(fc.array(fc.lorem({ maxCount: 4 })), (texts) =>
    assert.deepEqual(merge(texts, texts, texts), texts)
  );
  fc.assert(property, { seed: 1 });
});

test("an address is dropped as a watermark but kept as a caption", () => {
  const small = { y: 985, height: 20 };
  const lines = [line("example.com"), line("funny.com", small), line("made with mematic", small)];
  assert.deepEqual(textsOf(dropNoise(lines)), ["example.com"]);
});

test("a short reading must be surer than a long one", () => {
  const doubtful = { confidence: 0.85 };
  const lines = [line("OK"), line("Xq", doubtful), line("a longer caption", doubtful), line("r")];
  assert.deepEqual(textsOf(dropNoise(lines)), ["OK", "a longer caption"]);
});

test("look-alike letters are mended, and real numbers are left", () => {
  assert.equal(mendText("1 GOT T0 GO, l'm late"), "I GOT TO GO, I'm late");
  assert.equal(mendText("น\u0e49\u0e4dา น\u0e49\u0e49า"), "น้ำ น้ำ");
  for (const text of ["1 DAY LEFT", "1 red car", "1 LIKE = 1 PRAYER", "A100", "Audi Q0 10", "V0"]) {
    assert.equal(mendText(text), text);
  }
});

test("the budget refuses what it cannot afford, and still takes a shorter line", async () => {
  const budget = createBudget();
  assert.deepEqual(
    [
      await budget.spendOnPaddle(700),
      await budget.spendOnPaddle(700),
      await budget.spendOnPaddle(5)
    ],
    [true, false, true]
  );
});

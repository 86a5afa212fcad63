import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import sharp from "sharp";
import { modelsDirectory } from "../../../server/modelsDirectory.js";
import { createTagger } from "../../../server/tagger/createTagger.js";
import { drawMeme } from "../../support/drawMeme.js";

let tagger;
before(async () => {
  tagger = await createTagger({ modelsDir: modelsDirectory() });
});
after(() => tagger.close());

const tag = (request) => tagger.tag({ frames: [], tier: "standard", maxTags: 5, ...request });
const framesOf = (...subjects) =>
  Promise.all(subjects.map(async (each) => (await drawMeme(each)).buffer));
const englishOf = ({ tags }) => tags.map(({ labelEn }) => labelEn).join();

test("a picture with no text is tagged in the app's language and in English", async () => {
  const reply = await tag({ frames: await framesOf("pizza"), fallbackLanguage: "ru" });
  assert.equal(reply.language, "ru");
  assert.equal(reply.tags.find(({ labelEn }) => labelEn === "pizza")?.label, "пицца");
});

test("every frame of a clip counts", async () => {
  const labels = englishOf(await tag({ frames: await framesOf("frog", "pizza", "coffee") }));
  for (const subject of [/frog/, /pizza/, /coffee|cup|mug/]) assert.match(labels, subject);
});

test("a blank picture gets no tags", async () => {
  const blank = sharp({ create: { width: 400, height: 300, channels: 3, background: "#28a" } });
  const { tags, truncated, extractedText } = await tag({ frames: [await blank.jpeg().toBuffer()] });
  assert.deepEqual(
    { tags, truncated, extractedText },
    { tags: [], truncated: false, extractedText: "" }
  );
});

test("a link's title alone gives tags", async () => {
  assert.match(
    englishOf(await tag({ linkTitle: "My penguin learns to use a skateboard" })),
    /penguin/
  );
});

test("a damaged frame is named, and the next request is served", async () => {
  const [frame] = await framesOf("frog");
  await assert.rejects(tag({ frames: [frame.subarray(0, 300)] }), { code: "DAMAGED_FRAME" });
  assert.match(englishOf(await tag({ frames: [frame] })), /frog/);
});

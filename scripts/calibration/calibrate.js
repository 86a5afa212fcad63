// Rewrites server/tagger/choice/calibrations/. docs/tagging.md describes the folder.
import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { modelsDirectory } from "../../server/modelsDirectory.js";
import { createMentionFinder } from "../../server/tagger/choice/mentions.js";
import { createSight } from "../../server/tagger/createSight.js";
import { decodeFrames } from "../../server/tagger/frames.js";
import { linkIdeas } from "../../server/tagger/ideas/linkIdeas.js";
import { createTextReader } from "../../server/tagger/text/createTextReader.js";
import { TIERS } from "../../server/tagger/tiers.js";
import { viewsOf } from "../../server/tagger/views.js";
import { readVocabulary } from "../../vocabulary/readVocabulary.js";
import { writeCalibration } from "./writeCalibration.js";

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error("Usage: npm run calibrate -- FOLDER");
  process.exit(2);
}

const models = { modelsDir: modelsDirectory(), threads: availableParallelism() };
const ideas = linkIdeas(readVocabulary());
const findMentions = createMentionFinder(ideas);
const reader = await createTextReader(models);
const sight = createSight(models);
const pictures = Object.fromEntries(Object.keys(TIERS).map((tier) => [tier, []]));

for (const [file, verdicts] of Object.entries(
  JSON.parse(readFileSync(join(folder, "verdicts.json")))
)) {
  const frames = await decodeFrames([readFileSync(join(folder, file))]);
  const { text, language, boxes } = await reader.read(frames);
  const views = viewsOf(frames, boxes);
  if (views.length === 0) continue;
  for (const [tier, seen] of Object.entries(pictures)) {
    seen.push({
      vectors: await sight.look(views, tier),
      mentions: findMentions(text, language ?? "en"),
      verdicts: new Map(Object.entries(verdicts))
    });
  }
}
await Promise.all([reader.close(), sight.close()]);

for (const [tier, seen] of Object.entries(pictures)) {
  console.log(`${tier}: calibrated on ${writeCalibration(tier, ideas, seen)} verdicts`);
}

// Rewrites server/tagger/choice/calibrations/. docs/tagging.md describes the folder.
import { availableParallelism } from "node:os";
import { modelsDirectory } from "../../server/modelsDirectory.js";
import { writeCalibration } from "../../server/tagger/choice/calibration.js";
import { createMentionFinder } from "../../server/tagger/choice/mentions.js";
import { createSight } from "../../server/tagger/createSight.js";
import { decodeFrames } from "../../server/tagger/frames.js";
import { createIdeaSpace } from "../../server/tagger/ideas/createIdeaSpace.js";
import { linkIdeas } from "../../server/tagger/ideas/linkIdeas.js";
import { createTextReader } from "../../server/tagger/text/createTextReader.js";
import { TIERS } from "../../server/tagger/tiers.js";
import { viewsOf } from "../../server/tagger/views.js";
import { readVocabulary } from "../../vocabulary/readVocabulary.js";
import { fitCalibration } from "./fitCalibration.js";
import { frameOf, readLabelledPictures } from "./labelledPictures.js";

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
const labelled = readLabelledPictures();
const seenByTier = Object.keys(TIERS).map((tier) => [tier, []]);

for (const [at, picture] of labelled.entries()) {
  process.stderr.write(`${at + 1} of ${labelled.length}\r`);
  const frames = await decodeFrames([await frameOf(picture, folder)]);
  const { text, language, boxes } = await reader.read(frames);
  const mentions = findMentions(text, language ?? "en");
  const views = viewsOf(frames, boxes);
  for (const [tier, seen] of seenByTier) {
    for (const view of await sight.look(views, tier)) seen.push({ ...picture, view, mentions });
  }
}
await Promise.all([reader.close(), sight.close()]);

for (const [tier, seen] of seenByTier) {
  writeCalibration(tier, fitCalibration(createIdeaSpace(ideas, TIERS[tier].checkpoints), seen));
  console.log(`${tier}: calibrated on ${seen.length} pictures`);
}

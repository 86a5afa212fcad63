// Writes vocabulary/vectors/ for the tiers named on the command line, or for both.
import { availableParallelism } from "node:os";
import { modelsDirectory } from "../../server/modelsDirectory.js";
import { promptsOf } from "../../server/tagger/ideas/prompts.js";
import { readVectorFile, writeVectorFile } from "../../server/tagger/ideas/vectorFile.js";
import { CHECKPOINTS } from "../../server/tagger/siglip/checkpoints.js";
import { mean } from "../../server/tagger/vectors.js";
import { readVocabulary } from "../../vocabulary/readVocabulary.js";
import { encodeTexts } from "./cachedTextEncoder.js";

const tiers = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKPOINTS);
const ideas = readVocabulary().filter((idea) => !idea.flags.includes("textual"));

for (const tier of tiers) {
  const checkpoint = CHECKPOINTS[tier];
  const { vectorOf } = readVectorFile(checkpoint);
  const edited = ideas.filter((idea) => !vectorOf(idea));
  const encoded = await encodeTexts(edited.flatMap(promptsOf), {
    modelsDir: modelsDirectory(),
    checkpoint,
    threads: availableParallelism(),
    onProgress: ({ done, total }) => process.stderr.write(`${tier}: ${done} of ${total}\r`)
  });
  const vectors = ideas.map(
    (idea) => vectorOf(idea) ?? mean(encoded.splice(0, promptsOf(idea).length))
  );
  writeVectorFile(checkpoint, ideas, vectors);
  console.log(`${tier}: wrote ${vectors.length} vectors, ${edited.length} of them new`);
}

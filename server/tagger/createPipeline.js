import { readVocabulary } from "../../vocabulary/readVocabulary.js";
import { decodeFrames, squash } from "./frames.js";
import { promptOf } from "./ideas/prompts.js";
import { readVectorFile } from "./ideas/vectorFile.js";
import { CHECKPOINTS } from "./siglip/checkpoints.js";
import { openPictureEncoder } from "./siglip/pictureEncoder.js";
import { createTextReader } from "./text/createTextReader.js";
import { detectLanguage } from "./text/detectLanguage.js";
import { dot, mean } from "./vectors.js";

const FLOOR = 2.5;

function chooseIdeas(ideas, picture) {
  const cosines = ideas.map(({ vector }) => dot(vector, picture));
  const average = cosines.reduce((sum, value) => sum + value) / cosines.length;
  const spread = Math.hypot(...cosines.map((value) => value - average)) / cosines.length ** 0.5;
  const taken = new Set();
  return ideas
    .map((idea, index) => ({ idea, score: (cosines[index] - average) / spread }))
    .filter(({ idea, score }) => score > FLOOR - (idea.facet === "who" ? -1 : 1))
    .filter(({ idea }) => !idea.flags.includes("careful"))
    .sort((a, b) => b.score - a.score)
    .filter(({ idea }) => {
      const group = idea.rivals ?? (idea.facet === "who" ? "who" : idea.label);
      return !taken.has(group) && taken.add(group);
    })
    .map(({ idea, score }) => ({ idea, confidence: 1 / (1 + Math.exp(FLOOR - score)) }));
}

/** Everything that runs in the tagger's worker thread. */
export function createPipeline({ modelsDir, threads }) {
  const vocabulary = readVocabulary();
  const tiers = {};
  let reader;

  async function loadTier(checkpoint) {
    const { vectorOf } = readVectorFile(checkpoint);
    const ideas = vocabulary
      .map((idea) => ({ ...idea, vector: vectorOf(promptOf(idea)) }))
      .filter(({ vector }) => vector);
    return { ideas, encoder: await openPictureEncoder({ modelsDir, checkpoint, threads }) };
  }
  const tierOf = (tier) => (tiers[tier] ??= loadTier(CHECKPOINTS.standard));

  return {
    async openTextReader() {
      await reader?.close();
      reader = await createTextReader({ modelsDir, threads });
      return reader.unreadableScripts;
    },
    openTier: async (tier) => void (await tierOf(tier)),
    async tag({ frames: jpegs, linkTitle, tier, maxTags, fallbackLanguage = "en" }, signal) {
      const frames = await decodeFrames(jpegs);
      const { ideas, encoder } = await tierOf(tier);
      const reading = await reader.read(frames, { languageHint: fallbackLanguage, signal });
      const language =
        reading.language ?? detectLanguage(linkTitle ?? "", fallbackLanguage) ?? fallbackLanguage;
      const views = [];
      for (const frame of frames)
        views.push(await encoder.encode(await squash(frame, encoder.side)));
      const chosen = views.length > 0 ? chooseIdeas(ideas, mean(views)) : [];
      return {
        language,
        extractedText: reading.text,
        modelTier: tier,
        truncated: chosen.length > maxTags,
        tags: chosen.slice(0, maxTags).map(({ idea, confidence }) => ({
          label: idea.words[language]?.[0] ?? idea.label,
          language,
          labelEn: idea.label,
          confidence
        }))
      };
    },
    close: () => reader?.close()
  };
}

import { readVocabulary } from "../../vocabulary/readVocabulary.js";
import { createChooser } from "./choice/createChooser.js";
import { createMentionFinder } from "./choice/mentions.js";
import { nameTags } from "./choice/nameTags.js";
import { createSight } from "./createSight.js";
import { decodeFrames } from "./frames.js";
import { linkIdeas } from "./ideas/linkIdeas.js";
import { createTextReader } from "./text/createTextReader.js";
import { detectLanguage } from "./text/detectLanguage.js";
import { viewsOf } from "./views.js";

/** Everything that runs in the tagger's worker thread. Calls must come one at a time. */
export function createPipeline({ modelsDir, threads }) {
  const ideas = linkIdeas(readVocabulary());
  const findMentions = createMentionFinder(ideas);
  const sight = createSight({ modelsDir, threads });
  const choosers = {};
  let reader;

  async function openTextReader() {
    const opened = await createTextReader({ modelsDir, threads });
    await reader?.close();
    reader = opened;
    return reader.unreadableScripts;
  }

  async function openTier(tier) {
    await sight.open(tier);
    choosers[tier] ??= createChooser(ideas, tier);
  }

  async function tag({ frames: jpegs, linkTitle, tier, maxTags, fallbackLanguage = "en" }, signal) {
    // After a crash the worker starts again with nothing loaded.
    if (!reader) await openTextReader();
    await openTier(tier);

    const frames = await decodeFrames(jpegs);
    const reading = await reader.read(frames, { languageHint: fallbackLanguage, signal });
    const titleLanguage = linkTitle ? detectLanguage(linkTitle, fallbackLanguage) : null;
    const language = titleLanguage ?? reading.language ?? fallbackLanguage;
    const chosen = choosers[tier]({
      vectors: await sight.look(viewsOf(frames, reading.boxes), tier, signal),
      hasText: reading.text !== "",
      caption: findMentions(reading.text, reading.language ?? language),
      title: findMentions(linkTitle ?? "", language)
    });
    const extractedText = reading.text;
    return { language, extractedText, modelTier: tier, ...nameTags(chosen, language, maxTags) };
  }

  const close = () => Promise.all([reader?.close(), sight.close()]);
  return { openTextReader, openTier, tag, close };
}

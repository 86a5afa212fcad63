import { availableParallelism } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { LANGUAGES } from "../../constants/languages.js";
import { modelsDirectory } from "../../server/modelsDirectory.js";
import { readVocabulary } from "../../vocabulary/readVocabulary.js";
import { writeTable } from "../modelTables.js";
import { cachedVectors } from "./cachedVectors.js";
import { commonWords } from "./commonWords.js";
import { relateToIdeas } from "./relatedIdeas.js";
import { ENGLISH_MODEL, MULTILINGUAL_MODEL, openSentenceEncoder } from "./sentenceEncoder.js";
import { translate } from "./translations.js";

const ENGLISH_WORDS = 45_000;
const ENGLISH_TARGETS = 16_000;
const WORDS_PER_LANGUAGE = 10_000;

const { values } = parseArgs({
  options: {
    wordfreq: { type: "string" },
    only: { type: "string" },
    threads: { type: "string", default: String(availableParallelism()) }
  }
});
if (!values.wordfreq) {
  console.error("Usage: npm run lexicon:tables -- --wordfreq WHEEL [--only related|translations]");
  process.exit(2);
}

const threads = Number(values.threads);
const modelsDir = modelsDirectory();
const multilingual = await openSentenceEncoder(MULTILINGUAL_MODEL, modelsDir, threads);
const sources = { wheel: values.wordfreq, pieces: multilingual.pieces };
const cached = (name, model) => (texts) =>
  cachedVectors(join(modelsDir, "lexicon", name), texts, model.encode);

async function encodeCommonWords(language, count) {
  const words = commonWords(language, count, sources);
  const vectors = await cached(`multilingual-${language}`, multilingual)(words);
  return { language, words, vectors };
}

async function writeRelated() {
  const ideas = readVocabulary();
  const labels = ideas.filter((idea) => idea.facet !== "who").map((idea) => idea.label);
  const words = [...new Set([...commonWords("en", ENGLISH_WORDS, sources), ...labels])];
  const english = await openSentenceEncoder(ENGLISH_MODEL, modelsDir, threads);
  const encoders = [cached("english", english), cached("multilingual-en", multilingual)];
  writeTable("related", await relateToIdeas(words, ideas, encoders, threads));
}

async function writeTranslations() {
  const english = await encodeCommonWords("en", ENGLISH_TARGETS);
  const rows = [];
  // Serbian shares Croatian's list, and reaches it in Latin letters.
  for (const language of LANGUAGES.filter((each) => each !== "en" && each !== "sr")) {
    const common = await encodeCommonWords(language, WORDS_PER_LANGUAGE);
    const translated = await translate(common, english, threads);
    console.log(`${language}: ${translated.length} of ${common.words.length} words`);
    rows.push(...translated);
  }
  writeTable("translations", rows);
}

if (values.only !== "translations") await writeRelated();
if (values.only !== "related") await writeTranslations();

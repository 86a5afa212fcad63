import { isVocabulary } from "../lexicon/senses.js";
import { isCharacter, joinWords, splitWords } from "../text/splitWords.js";
import { sensesOfUnknownWord, sensesOfWord } from "./lookUp.js";
import { knownPhrases, segment } from "./segment.js";

// Fewer characters than these, found inside a longer word, are there by chance.
const SHORTEST_INNER_WORD = { han: 1, hangul: 2, kana: 3, thai: 3 };

const languagesOf = (senses) => [...new Set(senses.map((sense) => sense.language))];

/** How many of the query's terms each language explains. */
function countByLanguage(terms, phrases) {
  const counts = {};
  for (const term of terms) {
    const around = phrases.filter(({ from, to }) => from <= term.from && term.to <= to);
    const senses = [term, ...around].flatMap((each) => each.senses);
    for (const language of languagesOf(senses)) counts[language] = (counts[language] ?? 0) + 1;
  }
  return counts;
}

/**
 * Keeps the senses in the languages that explain most of the query: "hat" is filler in German and
 * "chat" a cat in French. A tie goes to a label in the app's language, or else to English, and the
 * other reading is then doubtful.
 */
function inLikeliestLanguages(senses, counts, appLanguage) {
  const most = Math.max(...senses.map((sense) => counts[sense.language]));
  const likeliest = senses.filter((sense) => counts[sense.language] === most);
  const ownLabels = likeliest.filter(
    ({ kind, language, way }) => kind === "label" && language === appLanguage && !way
  );
  const isEnglish = likeliest.some((sense) => sense.language === "en" && !sense.way);
  const doubtful = (list) =>
    list.filter(isVocabulary).map((sense) => ({ ...sense, isDoubtful: true }));
  const english = senses.filter((sense) => sense.language === "en");
  if (appLanguage !== "en" && ownLabels.length > 0) return [...ownLabels, ...doubtful(english)];
  if (isEnglish) {
    return [...english, ...doubtful(likeliest.filter(({ language }) => language !== "en"))];
  }
  // People mix English names into any language.
  const hasWord = likeliest.some((sense) => isVocabulary(sense) && !sense.way);
  const kept = likeliest.filter((sense) => !hasWord || sense.kind !== "guess");
  return [...kept, ...(counts.en === most ? [] : doubtful(english))];
}

function isFiller(senses) {
  const sure = senses.filter((sense) => !sense.isDoubtful && !sense.way);
  const fillerIn = languagesOf(sure.filter((sense) => sense.kind === "filler"));
  const meansMore = (sense) => isVocabulary(sense) && !fillerIn.includes(sense.language);
  return fillerIn.length > 0 && !sure.some(meansMore);
}

/**
 * Reads a query as `words`, the `terms` that they make, and further `phrases` that the lexicon knows.
 * Terms and phrases span `words[from]` up to `words[to]`.
 */
export function readQuery(lexicon, query, appLanguage) {
  const words = splitWords(query);
  const known = knownPhrases(lexicon, words);
  const segments = segment(words, known).map((term) => {
    const word = words[term.from];
    if (!isCharacter(word)) return { ...term, senses: sensesOfWord(lexicon, word) };
    const isStray = term.to - term.from === 1 && ["kana", "thai"].includes(word.script);
    return isStray ? { ...term, senses: term.senses.filter((sense) => !sense.target) } : term;
  });
  const counts = countByLanguage(segments, known);

  const terms = segments.map((term) => {
    const senses = inLikeliestLanguages(term.senses, counts, appLanguage);
    const text = joinWords(words.slice(term.from, term.to));
    const isLast = term.to === words.length;
    const isKnown = senses.some((sense) => !sense.way);
    const languages = languagesOf(senses.filter((sense) => !sense.isDoubtful));
    const filler = isFiller(senses);
    const isSure = (sense) =>
      isVocabulary(sense) || sense.kind === "common" || counts[sense.language] > 1;
    if (!filler && !senses.some(isSure)) {
      senses.push(...sensesOfUnknownWord(lexicon, text, isLast));
    }
    const isSurelySpelt = senses.some((sense) => !sense.way && isSure(sense));
    return { ...term, text, senses, languages, isLast, isKnown, isSurelySpelt, isFiller: filler };
  });
  const isAllFiller = terms.every((term) => term.isFiller);
  if (isAllFiller) for (const term of terms) term.isFiller = false;

  const isWorthKeeping = ({ from, to }) =>
    !terms.some((term) => term.from === from && term.to === to) &&
    to - from >= (SHORTEST_INNER_WORD[words[from].script] ?? 1);
  const phrases = known.filter(isWorthKeeping).map((phrase) => ({
    ...phrase,
    senses: phrase.senses.filter((sense) => sense.target),
    isInner:
      !terms.some(({ from }) => from === phrase.from) || !terms.some(({ to }) => to === phrase.to)
  }));
  return { words, terms, phrases, isLineOfFiller: isAllFiller && terms.length > 2 };
}

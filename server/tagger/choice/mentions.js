const LONGEST_PHRASE = 6;
// A text of thousands of words mentions everything.
const MOST_WORDS = 200;
const segmenter = new Intl.Segmenter("en", { granularity: "word" });

function wordsOf(text) {
  const folded = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]s\b|['’]/g, "")
    .replaceAll("ı", "i")
    .replaceAll(".", " ")
    .normalize("NFC");
  const segments = [...segmenter.segment(folded)];
  return segments.filter(({ isWordLike }) => isWordLike).map(({ segment }) => segment);
}

// Phrases are joined without spaces, so "spider man", "spider-man" and "spiderman" are one.
function indexLanguage(ideas, language) {
  const index = new Map();
  for (const idea of ideas) {
    (idea.words[language] ?? []).forEach((phrase, place) => {
      const words = wordsOf(phrase);
      const key = words.join("");
      const entry = { idea, isLabel: place === 0, length: words.length };
      index.set(key, [...(index.get(key) ?? []), entry]);
    });
  }
  return index;
}

/**
 * `findMentions(text, language)` gives a Map from each idea that the text names to
 * `{ isLabel, length, share }`: by its label or a synonym, in how many words, and what share of the
 * text those are. The longest phrase wins, so "hot dog" does not mention a dog.
 */
export function createMentionFinder(ideas) {
  const indexes = {};
  const indexOf = (language) => (indexes[language] ??= indexLanguage(ideas, language));

  function entriesFor(words, language) {
    const key = words.join("");
    const own = indexOf(language).get(key) ?? [];
    // Names are often left in English, whatever the language round them.
    const borrowed = language === "en" ? [] : (indexOf("en").get(key) ?? []);
    return [...own, ...borrowed.filter(({ idea }) => idea.isName)].filter(
      ({ length }) => words.length <= length
    );
  }

  return function findMentions(text, language) {
    const words = wordsOf(text).slice(0, MOST_WORDS);
    const mentions = new Map();
    for (let first = 0; first < words.length;) {
      let count = Math.min(LONGEST_PHRASE, words.length - first);
      const entriesAt = () => entriesFor(words.slice(first, first + count), language);
      while (count > 1 && entriesAt().length === 0) count--;
      for (const { idea, isLabel } of entriesAt()) {
        if (mentions.get(idea)?.isLabel) continue;
        mentions.set(idea, { isLabel, length: count, share: count / words.length });
      }
      first += count;
    }
    return mentions;
  };
}

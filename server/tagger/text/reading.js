// A reading of a line is { text, confidence, words }. A word is { text, confidence, from, to }: the
// mean probability of its characters, and where it lies, in shares of the line's length.

export function readingOf(words) {
  const length = words.reduce((sum, word) => sum + word.text.length, 0);
  const score = words.reduce((sum, word) => sum + word.text.length * word.confidence, 0);
  const text = words.map((word) => word.text).join(" ");
  return { text, confidence: score / (length || 1), words };
}

export const mean = (values) =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

export const countOf = (pattern, text) => text.match(pattern)?.length ?? 0;
export const countLetters = (text) => countOf(/[\p{L}\p{M}]/gu, text);

export function bestOf(candidates, scoreOf) {
  return candidates.reduce((best, next) => (scoreOf(next) > scoreOf(best) ? next : best));
}

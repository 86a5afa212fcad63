const MIN_LIKENESS = 0.8;

/**
 * Joins the frames' readings, in order, into lines of text. A line that an earlier frame showed too
 * appears once, in its best reading; a line repeated within one frame is meant, and stays.
 */
export function mergeFrames(readingsByFrame) {
  const merged = [];
  for (const readings of readingsByFrame) {
    const unmatched = new Set(merged);
    for (const reading of readings) {
      const line = { ...reading, key: keyOf(reading.text) };
      const earlier = [...unmatched];
      const twin =
        earlier.find(({ key }) => key === line.key) ??
        earlier.find(({ key }) => isRepeat(key, line.key));
      if (!twin) merged.push(line);
      else if (worth(line) > worth(twin)) Object.assign(twin, line);
      unmatched.delete(twin);
    }
  }
  return merged.map(({ text }) => text);
}

const keyOf = (text) => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, "");
const worth = ({ key, confidence }) => key.length * confidence ** 2;

/** The same line with a slip in it, or a caption that is still being typed out. */
function isRepeat(a, b) {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  if (shorter.length >= 4 && longer.startsWith(shorter)) return true;
  if (a.replace(/\D/g, "") !== b.replace(/\D/g, "") && shorter.length < 20) return false;
  const slips = Math.min(2, Math.floor(longer.length * (1 - MIN_LIKENESS) * 0.75));
  return longer.length - shorter.length <= slips && editDistance(a, b) <= slips;
}

function editDistance(a, b) {
  let above = Array.from({ length: b.length + 1 }, (_, i) => i);
  for (let i = 0; i < a.length; i++) {
    const row = [i + 1];
    for (let j = 0; j < b.length; j++) {
      row.push(Math.min(row[j] + 1, above[j + 1] + 1, above[j] + (a[i] === b[j] ? 0 : 1)));
    }
    above = row;
  }
  return above[b.length];
}

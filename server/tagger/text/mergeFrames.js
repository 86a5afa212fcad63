const MIN_TYPED_LENGTH = 4;
const MIN_LENGTH_FOR_SLIP = 12;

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
        earlier.find((other) => isRepeat(other, line));
      if (!twin) merged.push(line);
      else if (worth(line) > worth(twin)) Object.assign(twin, line);
      unmatched.delete(twin);
    }
  }
  return merged.map(({ text }) => text);
}

const keyOf = (text) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]|[\u0300-\u036f]/gu, "");
const worth = ({ key, confidence }) => key.length * confidence ** 2;
const digitsOf = (key) => key.replace(/\P{N}/gu, "");

/** A caption that is still being typed out, or the same line with a slip in it. */
function isRepeat(a, b) {
  const [shorter, longer] = a.key.length < b.key.length ? [a.key, b.key] : [b.key, a.key];
  if (digitsOf(shorter) !== digitsOf(longer)) return false;
  if (shorter.length >= MIN_TYPED_LENGTH && longer.startsWith(shorter)) return true;
  // Two sure readings that differ are two lines: "I can", then "I can't".
  const mayHaveSlipped = Math.min(a.confidence, b.confidence) < 0.985;
  const slips = Math.min(3, Math.floor(longer.length / MIN_LENGTH_FOR_SLIP));
  return (
    mayHaveSlipped &&
    longer.length - shorter.length <= slips &&
    editDistance(shorter, longer) <= slips
  );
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

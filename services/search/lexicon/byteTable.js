// A list of byte strings that is read in place: their count, each one's end, then the bytes.
const NUMBER_BYTES = 4;

export function packTable(entries) {
  const headLength = NUMBER_BYTES * (entries.length + 1);
  const bytes = new Uint8Array(entries.reduce((sum, entry) => sum + entry.length, headLength));
  const view = new DataView(bytes.buffer);
  view.setUint32(0, entries.length);
  let end = headLength;
  entries.forEach((entry, at) => {
    bytes.set(entry, end);
    end += entry.length;
    view.setUint32(NUMBER_BYTES * (at + 1), end);
  });
  return bytes;
}

export function openTable(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const length = view.getUint32(0);
  const endOf = (at) =>
    at < 0 ? NUMBER_BYTES * (length + 1) : view.getUint32(NUMBER_BYTES * (at + 1));
  if (endOf(length - 1) !== bytes.length) throw new Error("The lexicon is damaged");
  return { length, at: (at) => bytes.subarray(endOf(at - 1), endOf(at)) };
}

import { findLink } from "../links/urls.js";
import examine, { MAX_FILE_BYTES } from "../media/examine.js";
import Refusal from "../Refusal.js";
import runBatch from "./runBatch.js";

const NAME_LENGTH = 80;

function linkIn({ text }) {
  const url = findLink(text);
  if (!url) throw new Refusal("unsupportedType");
  return url;
}

const nameOf = ({ name, file, text }) =>
  name ??
  file?.name ??
  String(file ?? text)
    .slice(file ? -NAME_LENGTH : 0)
    .slice(0, NAME_LENGTH);

/**
 * The one way in for whatever is shared, picked, pasted or dropped:
 * `{ file, name?, isTemporary? }` or `{ text, title? }`.
 */
export default function createIntake({ device, storage, saver, links }) {
  const { files } = device;
  const withFile = ({ file }, work) => files.withIncoming(file, MAX_FILE_BYTES, work);

  async function discard({ file, isTemporary }) {
    // The system clears its caches in the end, so a copy that will not go must not fail a save.
    if (file && isTemporary) await files.discard(file).catch(() => {});
  }

  async function save(incoming, options = {}) {
    if (!incoming.file) return links.save(linkIn(incoming), incoming.title, options);
    try {
      return await withFile(incoming, (reference) => saver.saveFile(reference, options));
    } finally {
      await discard(incoming);
    }
  }

  async function inspect(incoming) {
    if (!incoming.file) return { mediaType: "link", url: linkIn(incoming) };
    const { mediaType } = await withFile(incoming, (reference) => examine(device, reference));
    return { mediaType };
  }

  async function saveMany(incomings, { collectionId, signal, onProgress } = {}) {
    const wasErased = storage.watchErasure();
    const isBacklog = incomings.length > 1;
    const summary = await runBatch({
      entries: incomings,
      total: incomings.length,
      nameOf,
      save: (incoming, beforeCommit) => save(incoming, { collectionId, isBacklog, beforeCommit }),
      isCancelled: () => signal?.aborted || wasErased(),
      onProgress
    });
    if (summary.cancelled) for (const incoming of incomings) await discard(incoming);
    return summary;
  }

  return { save, saveMany, inspect, discard };
}

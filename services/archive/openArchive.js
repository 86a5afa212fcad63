import { strFromU8 } from "fflate";
import { joinBytes, MEGABYTE } from "../media/bytes.js";
import { MAX_FILE_BYTES } from "../media/examine.js";
import Refusal from "../Refusal.js";
import { ARCHIVE_FORMAT, pageName, readCollection, readItem, readList } from "./manifest.js";
import openZip, { insist } from "./zipReader.js";

const MAX_PAGE_BYTES = 64 * MEGABYTE;

async function readJson(zip, name) {
  const chunks = [];
  await zip.verify(name, MAX_PAGE_BYTES, (chunk) => chunks.push(chunk));
  try {
    return Object(JSON.parse(strFromU8(joinBytes(chunks))));
  } catch (cause) {
    throw new Refusal("damagedArchive", {}, { cause });
  }
}

/** Zipping an unzipped export again usually puts everything inside one folder. */
function findRoot({ names }) {
  const first = pageName(1);
  const nested = names.find((name) => name.replace(/^[^/]+\//, "") === first);
  return names.includes(first) || !nested ? "" : nested.slice(0, -first.length);
}

/**
 * Checks a whole archive, every checksum included, before anything is taken from it.
 * Resolves to `{ total, collections, items(), readFile(item, take) }`.
 */
export default async function openArchive(files, reference, isCancelled) {
  const zip = await openZip(files, reference);
  const root = findRoot(zip);
  const { format, pageCount, collections } = await readJson(zip, root + pageName(1));
  if (format > ARCHIVE_FORMAT) throw new Refusal("newerArchive");
  insist(format === ARCHIVE_FORMAT && Number.isInteger(pageCount) && pageCount > 0);

  async function* items() {
    for (let number = 1; number <= pageCount; number++) {
      const page = await readJson(zip, root + pageName(number));
      insist(page.items);
      yield* readList(page.items, readItem);
    }
  }

  let total = 0;
  const verified = new Set();
  for await (const { file } of items()) {
    total += 1;
    if (!file || isCancelled()) continue;
    // One file behind many items would make a small archive cost any amount of work.
    insist(!verified.has(file));
    await zip.verify(root + file, MAX_FILE_BYTES);
    verified.add(file);
  }

  return {
    total,
    collections: readList(collections, readCollection),
    items,
    readFile: ({ file }, take) => zip.read(root + file, take)
  };
}

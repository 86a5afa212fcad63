import { Directory, File, FileMode, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Image } from "expo-image";
import { TEMPORARY_FOLDER } from "../services/library/createStorage.js";
import { MEGABYTE } from "../services/media/bytes.js";
import Refusal from "../services/Refusal.js";
import { forgetCopiedPicture } from "./copiedPicture.js";
import {
  consume,
  libraryFolder,
  removeIfPresent,
  removeWhatCanGo,
  scratchFile,
  shareExtensionCopies
} from "./folders.js";
import pace from "./pace.js";

// The library's files on a phone. A reference is an expo-file-system File. Paths are relative,
// because iOS moves the app's container when it is updated.

/** Left free so that the database can still record a deletion. */
const RESERVED_BYTES = 20 * MEGABYTE;

// Temporary files are in the cache: Android lets other apps be sent files only from there.
const locate = (path) => [
  path.split("/")[0] === TEMPORARY_FOLDER ? Paths.cache : libraryFolder(),
  path
];

/** iOS words its own error in the user's language, so a full disk is recognised beforehand. */
function requireRoom(bytes) {
  if (Paths.availableDiskSpace < bytes + RESERVED_BYTES) throw new Refusal("diskFull");
}

function newFile(path) {
  const file = new File(...locate(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function existing(file) {
  if (!file.exists) throw new Error("The file is missing");
  return file;
}

async function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

function writeParts(path, produce) {
  const file = newFile(path);
  file.create({ overwrite: true });
  let checked = -Infinity;
  return withHandle(file, FileMode.WriteOnly, (handle) =>
    produce(async (bytes) => {
      if (handle.offset + bytes.length > checked + MEGABYTE) {
        requireRoom(bytes.length);
        checked = handle.offset;
      }
      handle.writeBytes(bytes);
      await pace();
    })
  );
}

async function copy(source, path) {
  requireRoom(source.size);
  await source.copy(newFile(path), { overwrite: true });
}

const reference = async (path) => existing(new File(...locate(path)));

/** Copies another app's file on Android. */
export async function copyContent(source, target) {
  requireRoom(source.size);
  await source.copy(target);
  // `copy` asks the descriptor for its length, and a provider that streams through a pipe says 0.
  if (!target.size) await copyAsync({ from: source.uri, to: target.uri });
}

/**
 * Android opens no handle on another app's content, so such a file is read from a copy. One past
 * `maxBytes` is not copied, since its size is all that it takes to refuse it.
 */
async function withIncoming(uri, maxBytes, work) {
  const file = existing(new File(uri));
  if (!uri.startsWith("content:") || file.size > maxBytes) return work(file);
  return consume(scratchFile("bin").uri, async (readable) => {
    await copyContent(file, readable);
    return work(readable);
  });
}

/** iOS gives the same file both with and without "/private". */
const plainPath = (uri) => Paths.normalize(uri).replace(/^file:\/\/(\/private)?/, "");

const isOurCopy = (uri) =>
  [Paths.cache, ...Object.values(Paths.appleSharedContainers)].some((folder) =>
    plainPath(uri).startsWith(plainPath(folder.uri).replace(/\/?$/, "/"))
  );

async function forgetCachedPictures(deletedIds) {
  await forgetCopiedPicture(deletedIds);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export default {
  reference,
  writeParts,
  copy,
  forgetCachedPictures,
  withIncoming,
  write: async (path, bytes) => writeParts(path, (append) => append(bytes)),

  async read(source, offset, length) {
    const bytes = await withHandle(source, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
    await pace();
    return bytes;
  },

  /** The file under another name, where other apps may read it. */
  async lend(path, copyPath) {
    await copy(await reference(path), copyPath);
    return reference(copyPath);
  },

  async list(path) {
    const folder = new Directory(...locate(path));
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const file = new File(...locate(path));
    removeIfPresent(file.exists ? file : new Directory(...locate(path)));
  },

  /** Removes a picker's or the share sheet's copy, and never a file of the user's own. */
  async discard(uri) {
    if (isOurCopy(uri)) removeIfPresent(new File(uri));
  },

  async clearCaches() {
    await forgetCachedPictures([]);
    removeWhatCanGo([...Paths.cache.list(), ...shareExtensionCopies()]);
  }
};

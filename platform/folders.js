import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import storage from "../constants/storage.json";

const SCRATCH_FOLDER = "scratch";

/** Where native modules write their results. Each is removed after use, unless the app is killed. */
const RESULT_FOLDERS = [
  SCRATCH_FOLDER,
  "ImageManipulator",
  "VideoThumbnails",
  "ImagePicker",
  "DocumentPicker"
];

/** The database and the files. plugins/withoutBackup.cjs keeps this folder out of iCloud. */
export const libraryFolder = () => new Directory(Paths.document, storage.libraryFolder);

export function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function newNameIn(folder, ending) {
  folder.create({ idempotent: true });
  return new File(folder, `${randomUUID()}${ending}`);
}

/** A new name in the cache, for a file that lasts only as long as one `consume`. */
export const scratchFile = (extension) =>
  newNameIn(new Directory(Paths.cache, SCRATCH_FOLDER), `.${extension}`);

/** Where shared files wait for the Save sheet. */
export const inboxFolder = () => new Directory(Paths.cache, "incoming");

/** `ending` includes its dot. Only iOS needs one, to choose a video's decoder. */
export const inboxFile = (ending = "") => newNameIn(inboxFolder(), ending);

/** Runs `read` on a file in the cache, which is then removed. */
export async function consume(uri, read) {
  const file = new File(uri);
  try {
    return await read(file);
  } finally {
    removeIfPresent(file);
  }
}

/** The system keeps some caches in use, and one that will not go must not keep the others. */
export function removeWhatCanGo(entries) {
  for (const entry of entries) {
    try {
      removeIfPresent(entry);
    } catch {
      continue;
    }
  }
}

export const removeLeftoverCaches = () =>
  removeWhatCanGo(RESULT_FOLDERS.map((name) => new Directory(Paths.cache, name)));

/** The iOS share extension leaves its copies at the top of the container that it shares with us. */
export const shareExtensionCopies = () =>
  Object.values(Paths.appleSharedContainers)
    .flatMap((folder) => folder.list())
    .filter((entry) => entry instanceof File && !entry.name.startsWith("."));

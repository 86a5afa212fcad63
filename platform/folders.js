import { Directory, Paths } from "expo-file-system";
import storage from "../constants/storage.json";

/** Pictures of our own making, on their way to the manipulator. */
export const SCRATCH_FOLDER = "scratch";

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

import { Directory, File, Paths } from "expo-file-system";

// On Android, expo-clipboard keeps the last copied picture in this folder for other apps to paste.
const clipboardFolder = () => new Directory(Paths.cache, ".clipboard");
const ownerNote = () => new File(Paths.cache, "copied-item");

export const noteCopiedPicture = (itemId) => ownerNote().write(itemId);

/** Deleting one item must not empty a clipboard that holds another. */
export async function forgetCopiedPicture(deletedIds) {
  const [note, folder] = [ownerNote(), clipboardFolder()];
  if (!note.exists || !deletedIds.includes(await note.text())) return;
  for (const entry of [...(folder.exists ? folder.list() : []), note]) entry.delete();
}

import { openAsBlob } from "node:fs";
import { mkdir, open, readdir, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { readBlob } from "../../services/media/bytes.js";

/** The device's files in a folder. An incoming file is a Blob or a path. */
export default function createNodeFiles(root) {
  async function blobAt(path, type) {
    await stat(path);
    return openAsBlob(path, { type });
  }

  const reference = (path) => blobAt(join(root, path), path.endsWith(".jpg") ? "image/jpeg" : "");

  async function writeParts(path, produce) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    const file = await open(join(root, path), "w");
    try {
      await produce((bytes) => file.writeFile(bytes));
    } finally {
      await file.close();
    }
  }

  const copy = (source, path) => writeParts(path, (append) => append(source.stream()));

  return {
    reference,
    writeParts,
    copy,
    withIncoming: async (file, _maxBytes, work) =>
      work(typeof file === "string" ? await blobAt(file) : file),
    read: readBlob,
    write: (path, bytes) => writeParts(path, (append) => append(bytes)),
    lend: async (path, copyPath) => {
      await copy(await reference(path), copyPath);
      return reference(copyPath);
    },
    list: (folder) => readdir(join(root, folder)).catch(() => []),
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    discard: async (file) => typeof file === "string" && rm(file, { force: true }),
    forgetCachedPictures: async () => {},
    clearCaches: async () => {}
  };
}

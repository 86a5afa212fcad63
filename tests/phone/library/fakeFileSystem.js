// expo-file-system on a temporary folder, refusing what its Swift and Kotlin sources refuse.
import { PathUtilities } from "../../../node_modules/expo-file-system/src/pathUtilities";
import { fs, os, path } from "./node.js";

const root = fs.mkdtempSync(path.join(os.tmpdir(), "meme-phone-"));
const CONTENT = "content://";
const PIPE = "content://pipe/";

/** Every provider, and Android's shared storage, is the same folder. */
export const pathOf = (uri) =>
  path.resolve(
    decodeURIComponent(
      uri
        .replace(/^(content:\/\/[^/]+|file:\/\/\/storage)/, `${root}/otherApp`)
        .replace("file://", "")
    )
  );

class Entry {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts).replace(/\/$/, "");
  }
  get path() {
    return pathOf(this.uri);
  }
  get name() {
    return PathUtilities.basename(this.uri);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts);
    this.uri += "/";
  }
  get exists() {
    return Boolean(this.stats?.isDirectory());
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error("It already exists");
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(this.stats?.isFile());
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  get extension() {
    return path.extname(this.path);
  }
  moveSync(target) {
    fs.renameSync(this.path, target.path);
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, "utf8");
  }
  async base64() {
    return fs.readFileSync(this.path, "base64");
  }
  async copy(target, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    if (this.uri.startsWith(PIPE)) target.write("");
  }
  open(mode) {
    if (this.uri.startsWith(CONTENT)) throw new Error("File handle is not supported");
    const descriptor = fs.openSync(this.path, mode === "r" ? "r" : "r+");
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor)
    };
  }
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const folder = (name) => new Directory(`file://${root}/${name}`);
export const phoneRoot = new Directory(`file://${root}`);

export const Paths = {
  document: folder("documents"),
  cache: folder("cache"),
  appleSharedContainers: { "group.example": folder("shared") },
  normalize: PathUtilities.normalize
};

/** From expo-file-system/legacy, which reads a stream to its end. */
export const copyAsync = async ({ from, to }) => fs.copyFileSync(pathOf(from), pathOf(to));

export function resetPhone() {
  fs.rmSync(root, { recursive: true, force: true });
  for (const name of ["documents", "cache", "shared", "otherApp"]) {
    folder(name).create({ intermediates: true });
  }
  Paths.availableDiskSpace = 1e10;
}

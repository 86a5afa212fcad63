// expo-image-manipulator on sharp. Like the real one it writes results into the cache, and shows
// no mercy to transparency in a JPEG.
import { Directory, File, pathOf, Paths } from "./fakeFileSystem.js";
import { crypto, fs, load } from "./node.js";

const sharp = load("sharp");

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** Native objects that have not been released. */
export const held = new Set();

function holding(object) {
  held.add(object);
  return Object.assign(object, { release: () => held.delete(object) });
}

export function writeResult(folderName, bytes) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, crypto.randomUUID());
  file.write(bytes);
  return { uri: file.uri };
}

/** sharp reads no BMP. The browser tests show that a real decoder agrees about ours. */
function fromBmp(bytes) {
  const [width, height] = [bytes.readInt32LE(18), bytes.readInt32LE(22)];
  const rowBytes = (bytes.length - 54) / height;
  const rows = Array.from({ length: height }, (_, y) =>
    bytes.subarray(54 + y * rowBytes, 54 + y * rowBytes + 3 * width)
  );
  // Reversing every byte turns blue-first pixels and bottom-first rows, and mirrors the picture.
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

function decode(uri) {
  const bytes = fs.readFileSync(pathOf(uri));
  return bytes.toString("latin1", 0, 2) === "BM" ? fromBmp(bytes) : sharp(bytes).autoOrient();
}

const bitmapOf = (image) => image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
const imageOf = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });

function imageRef(bitmap) {
  return holding({
    bitmap,
    width: bitmap.info.width,
    height: bitmap.info.height,
    async saveAsync({ format, compress }) {
      const image = imageOf(bitmap);
      const encoded = format === "png" ? image.png() : image.jpeg({ quality: 100 * compress });
      return writeResult("ImageManipulator", await encoded.toBuffer());
    }
  });
}

export const ImageManipulator = {
  manipulate(source) {
    if (source.bitmap && !held.has(source)) throw new Error("The image was released");
    const steps = [];
    return holding({
      crop: ({ originX: left, originY: top, width, height }) =>
        steps.push((image) => image.extract({ left, top, width, height })),
      resize: (size) => steps.push((image) => image.resize({ ...size, fit: "fill" })),
      async renderAsync() {
        let bitmap = source.bitmap ?? (await bitmapOf(decode(source)));
        for (const step of steps) bitmap = await bitmapOf(step(imageOf(bitmap)));
        return imageRef(bitmap);
      }
    });
  }
};

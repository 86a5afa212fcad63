import { FORMATS } from "../services/media/formats.js";
import canvasPicture from "./canvasPicture.web.js";

const EIGHTHS = 8;

const sizeOf = (frame) => ({ width: frame.displayWidth, height: frame.displayHeight });
const isWide = ({ width, height }) => width > height;

// Older decoders drop a photo's orientation.
const canReduce = () => "ImageDecoder" in globalThis && "flip" in VideoFrame.prototype;

/** A JPEG can be decoded at some eighths of its size, in far less time and memory. */
async function openReduced(reference, { width, height, shortEdge }) {
  const scale = Math.ceil((EIGHTHS * shortEdge) / Math.min(width, height)) / EIGHTHS;
  if (!(scale <= 0.5)) return null;
  const decoder = new ImageDecoder({
    data: await reference.arrayBuffer(),
    type: FORMATS.jpeg.mimeType,
    desiredWidth: Math.ceil(width * scale),
    desiredHeight: Math.ceil(height * scale)
  });
  const { image } = await decoder.decode().finally(() => decoder.close());
  const decoded = sizeOf(image);
  const isTurned = isWide(decoded) !== isWide({ width, height });
  const upright = isTurned ? { width: height, height: width } : { width, height };
  return canvasPicture(image, upright, () => image.close(), decoded);
}

export default {
  async open(reference, format, need) {
    const mayReduce = format === FORMATS.jpeg && canReduce();
    const reduced = mayReduce && (await openReduced(reference, need).catch(() => null));
    if (reduced) return reduced;
    const bitmap = await createImageBitmap(reference);
    return canvasPicture(bitmap, bitmap, () => bitmap.close());
  },

  /** Null where the browser cannot choose a frame (Safari), and then the first one stands in. */
  async openAnimation(reference, { mimeType: type }) {
    if (!(await globalThis.ImageDecoder?.isTypeSupported(type))) return null;
    const decoder = new ImageDecoder({ data: await reference.arrayBuffer(), type });
    try {
      await Promise.all([decoder.tracks.ready, decoder.completed]);
    } catch (error) {
      decoder.close();
      throw error;
    }
    return {
      frameCount: decoder.tracks.selectedTrack.frameCount,
      async frame(frameIndex) {
        const { image } = await decoder.decode({ frameIndex });
        return canvasPicture(image, sizeOf(image), () => image.close());
      },
      close: () => decoder.close()
    };
  }
};

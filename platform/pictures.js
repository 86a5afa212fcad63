import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import UPNG from "upng-js";
import { FORMATS } from "../services/media/formats.js";
import { wholeOf } from "../services/media/geometry.js";
import { openGif } from "../services/media/gifFrames.js";
import { flattenToBmp, samplePixels } from "../services/media/rawPictures.js";
import { consume, scratchFile } from "./folders.js";
import pace from "./pace.js";

// The manipulator turns pictures upright and writes no metadata, but it cannot show us pixels,
// choose a frame or paint a background. For those, pixels pass through JavaScript.

async function render(source, edit) {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encode(source, { region, size }, saveOptions) {
  const image = await render(source, (context) => {
    const { left: originX, top: originY, width, height } = region;
    context.crop({ originX, originY, width, height });
    // Android samples only neighbouring pixels, so one large step would shred small text.
    for (let step = 2; width / step > size.width && height / step > size.height; step *= 2) {
      context.resize({ width: Math.round(width / step), height: Math.round(height / step) });
    }
    context.resize(size);
  });
  try {
    return await consume((await image.saveAsync(saveOptions)).uri, (file) => file.bytes());
  } finally {
    image.release();
  }
}

const encodeJpeg = (source, view) =>
  encode(source, view, { format: SaveFormat.JPEG, compress: view.quality });

/** `raw` is `{ rgba, width, height }`. */
function pictureOfPixels(raw) {
  return {
    width: raw.width,
    height: raw.height,
    pixels: async (size) => samplePixels(raw, size),
    async jpeg(view) {
      const bmp = await flattenToBmp(raw, view.backdrop, pace);
      return consume(scratchFile("bmp").uri, (file) => {
        file.create();
        file.write(bmp);
        return encodeJpeg(file.uri, view);
      });
    },
    close() {}
  };
}

async function open({ uri }) {
  const image = await render(uri);

  async function pixelsOf(view) {
    const png = await encode(image, view, { format: SaveFormat.PNG });
    const decoded = UPNG.decode(png);
    const { width, height } = decoded;
    return { rgba: new Uint8Array(UPNG.toRGBA8(decoded)[0]), width, height };
  }

  return {
    width: image.width,
    height: image.height,
    pixels: async (size) => (await pixelsOf({ region: wholeOf(image), size })).rgba,
    async jpeg(view) {
      if (!view.backdrop) return encodeJpeg(image, view);
      const raw = await pixelsOf(view);
      return pictureOfPixels(raw).jpeg({ ...view, region: wholeOf(raw) });
    },
    close: () => image.release()
  };
}

/** Null for what JavaScript cannot step through, and then the first frame stands in. */
async function openAnimation(reference, format) {
  const gif = format === FORMATS.gif && (await openGif(reference, pace));
  if (!gif) return null;
  return {
    frameCount: gif.frameCount,
    frame: async (index) => pictureOfPixels(await gif.frame(index)),
    close() {}
  };
}

export default { open, openAnimation };

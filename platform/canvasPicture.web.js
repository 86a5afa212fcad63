import { wholeOf } from "../services/media/geometry.js";

/**
 * Anything that a canvas can draw, as the picture that services/media/stills.js describes.
 * `decoded` is the image's own size, where that is less than the picture's.
 */
export default function canvasPicture(
  image,
  { width, height },
  close,
  decoded = { width, height }
) {
  const [across, down] = [decoded.width / width, decoded.height / height];

  function draw(region, size, backdrop) {
    const canvas = Object.assign(document.createElement("canvas"), size);
    const context = canvas.getContext("2d", { willReadFrequently: true });
    if (backdrop) {
      context.fillStyle = backdrop;
      context.fillRect(0, 0, size.width, size.height);
    }
    context.imageSmoothingQuality = "medium";
    const from = [
      region.left * across,
      region.top * down,
      region.width * across,
      region.height * down
    ];
    context.drawImage(image, ...from, 0, 0, size.width, size.height);
    return context;
  }

  return {
    width,
    height,
    close,
    pixels: async (size) =>
      draw(wholeOf({ width, height }), size).getImageData(0, 0, size.width, size.height).data,
    async jpeg({ region, size, quality, backdrop }) {
      const { canvas } = draw(region, size, backdrop);
      // Not toBlob: Chromium encodes that only in idle time, and an import leaves none.
      const binary = atob(canvas.toDataURL("image/jpeg", quality).split(",")[1]);
      const bytes = new Uint8Array(binary.length);
      for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
      return bytes;
    }
  };
}

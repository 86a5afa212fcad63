import canvasPicture from "./canvasPicture.web.js";

export default {
  async open(reference) {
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
        const size = { width: image.displayWidth, height: image.displayHeight };
        return canvasPicture(image, size, () => image.close());
      },
      close: () => decoder.close()
    };
  }
};

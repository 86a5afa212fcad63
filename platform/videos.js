import { createVideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { consume } from "./folders.js";
import pictures from "./pictures.js";

const STALL_TIMEOUT_MS = 20000;

export default {
  /** Needed only when the file's header does not say, as with WebM. */
  async measure({ uri }) {
    const player = createVideoPlayer(null);
    let timer;
    try {
      return await new Promise((resolve, reject) => {
        timer = setTimeout(() => reject(new Error("The video stalled")), STALL_TIMEOUT_MS);
        player.addListener("sourceLoad", ({ videoSource, duration }) => {
          if (videoSource) resolve(Math.max(0, duration || 0));
        });
        player.addListener(
          "statusChange",
          ({ error }) => error && reject(new Error(error.message))
        );
        player.replaceAsync(uri).catch(reject);
      });
    } finally {
      clearTimeout(timer);
      player.release();
    }
  },

  /** On Android a frame is the nearest keyframe. */
  open: async ({ uri }) => ({
    async frameAt(seconds) {
      const frame = await getThumbnailAsync(uri, { time: Math.round(seconds * 1000), quality: 1 });
      return consume(frame.uri, pictures.open);
    },
    close() {}
  })
};

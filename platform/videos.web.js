import canvasPicture from "./canvasPicture.web.js";

const STALL_TIMEOUT_MS = 20000;

function until(video, eventName, start) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error("The video stalled")), STALL_TIMEOUT_MS);
    video[`on${eventName}`] = resolve;
    video.onerror = () => reject(new Error(video.error.message));
    if (video.error) video.onerror();
    else start();
  }).finally(() => clearTimeout(timer));
}

const seek = (video, seconds) => until(video, "seeked", () => (video.currentTime = seconds));

async function load(reference, { mimeType }) {
  const url = URL.createObjectURL(reference.slice(0, reference.size, mimeType));
  const video = Object.assign(document.createElement("video"), { muted: true, preload: "auto" });
  function close() {
    video.removeAttribute("src");
    video.load();
    URL.revokeObjectURL(url);
  }

  try {
    await until(video, "loadeddata", () => (video.src = url));
    // A browser that knows only the sound's codec plays the file without a picture.
    if (video.videoWidth === 0) throw new Error("No picture can be decoded");
  } catch (error) {
    close();
    throw error;
  }
  return { video, close };
}

export default {
  async measure(reference, format) {
    const { video, close } = await load(reference, format);
    try {
      // A recording that was streamed states no length, until a seek runs into its end.
      if (!Number.isFinite(video.duration)) await seek(video, Number.MAX_SAFE_INTEGER);
      return Number.isFinite(video.duration) ? video.duration : video.currentTime;
    } finally {
      close();
    }
  },

  async open(reference, format) {
    const { video, close } = await load(reference, format);
    async function frameAt(seconds) {
      await seek(video, seconds);
      const bitmap = await createImageBitmap(video);
      return canvasPicture(bitmap, bitmap, () => bitmap.close());
    }
    return { frameAt, close };
  }
};

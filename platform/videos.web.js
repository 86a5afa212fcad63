import canvasPicture from "./canvasPicture.web.js";

const STALL_SECONDS = 20;

function until(video, eventName, start) {
  let timer;
  return new Promise((resolve, reject) => {
    // A hidden tab loads no video until it is shown again, which is not the file's fault.
    let secondsShown = 0;
    timer = setInterval(() => {
      if (!document.hidden && ++secondsShown >= STALL_SECONDS)
        reject(new Error("The video stalled"));
    }, 1000);
    video[`on${eventName}`] = resolve;
    video.onerror = () => reject(new Error(video.error.message));
    if (video.error) video.onerror();
    else start();
  }).finally(() => clearInterval(timer));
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

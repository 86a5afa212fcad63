import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";

// The device's decoders under Node: sharp for pictures, and ffmpeg, if it is on PATH, for videos.

const run = promisify(execFile);
const MAX_FRAME_BYTES = 256 * 1024 * 1024;

const bytesOf = async (blob) => Buffer.from(await blob.arrayBuffer());

async function openPicture(bytes, page = 0) {
  const load = () => sharp(bytes, { page, autoOrient: true, failOn: "truncated" });
  const { width, height } = (await load().metadata()).autoOrient;
  return {
    width,
    height,
    pixels: (size) =>
      load()
        .resize({ ...size, fit: "fill" })
        .toColourspace("srgb")
        .ensureAlpha()
        .raw({ depth: "uchar" })
        .toBuffer(),
    jpeg: ({ region, size, quality, backdrop }) =>
      load()
        .extract(region)
        .resize({ ...size, fit: "fill" })
        .flatten({ background: backdrop ?? "#ffffff" })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer(),
    close() {}
  };
}

export const pictures = {
  open: async (reference) => openPicture(await bytesOf(reference)),

  async openAnimation(reference) {
    const bytes = await bytesOf(reference);
    const { pages = 1 } = await sharp(bytes).metadata();
    return { frameCount: pages, frame: (index) => openPicture(bytes, index), close() {} };
  }
};

async function openVideo(reference) {
  const folder = await mkdtemp(join(tmpdir(), "meme-video-"));
  const path = join(folder, "video");
  await writeFile(path, reference.stream());
  const ask = async (program, options) => {
    const settings = { encoding: "buffer", maxBuffer: MAX_FRAME_BYTES };
    return (await run(program, ["-v", "error", ...options], settings)).stdout;
  };
  const asPng = "-frames:v 1 -c:v png -compression_level 0 -f image2pipe -".split(" ");
  return {
    duration: async () =>
      parseFloat(
        await ask("ffprobe", ["-show_entries", "format=duration", "-of", "csv=p=0", path])
      ),
    frameAt: async (seconds) =>
      openPicture(await ask("ffmpeg", ["-ss", seconds.toFixed(3), "-i", path, ...asPng])),
    close: () => rm(folder, { recursive: true, force: true })
  };
}

export const videos = {
  open: openVideo,
  async measure(reference) {
    const video = await openVideo(reference);
    return video.duration().finally(video.close);
  }
};

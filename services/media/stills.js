import { FRAME_JPEG_QUALITY, FRAME_LONG_EDGE } from "../../constants/limits.js";
import { FORMATS } from "./formats.js";
import {
  fitWithin,
  frameIndexAt,
  slicesOf,
  THUMBNAIL_SHORT_EDGE,
  thumbnailView,
  wholeOf
} from "./geometry.js";
import { chooseBackdrop, contrastOf } from "./pixels.js";

// Chooses the stills that stand for a file. The device only decodes and encodes:
//   media    { reference, format, mediaType, width?, height?, durationSec? }
//   picture  { width, height, pixels(size) -> RGBA, jpeg({ region, size, quality, backdrop }), close() }
// A picture is upright, and its JPEGs carry no metadata.

const SAMPLE_EDGE = 64;
/** Below this a frame is blank, or part of a fade. */
const CLEAR_CONTRAST = 96;
const THUMBNAIL_QUALITY = 0.8;
const COPY_LONG_EDGE = 2048;
const COPY_QUALITY = 0.92;

/** Seeking to the very end gives no frame. */
const END_MARGIN_SECONDS = 0.1;

// Positions from 0 to 1. Each list is tried in order until a frame is clear.
const COVER_POSITIONS = [0, 0.1, 0.25, 0.5, 0.75, 1];
const START_MIDDLE_END = [
  [0, 0.1, 0.25],
  [0.5, 0.6, 0.7],
  [1, 0.9, 0.8]
];

/**
 * Any media as `{ frameCount, frameAt(position) -> picture, close() }`. No still taken from it has
 * a short edge over `shortEdge`, so a device may decode no more detail than that.
 */
async function openClip({ pictures, videos }, media, shortEdge) {
  const { reference, format, mediaType, durationSec, width, height } = media;
  if (mediaType === "video") {
    const video = await videos.open(reference, format);
    const lastSecond = Math.max(0, durationSec - END_MARGIN_SECONDS);
    const frameAt = (position) => video.frameAt(position * lastSecond);
    return { frameCount: Infinity, frameAt, close: video.close };
  }
  const animation = mediaType === "gif" && (await pictures.openAnimation(reference, format));
  if (!animation) {
    const frameAt = () => pictures.open(reference, format, { width, height, shortEdge });
    return { frameCount: 1, frameAt, close() {} };
  }
  const frameAt = (position) => animation.frame(frameIndexAt(position, animation.frameCount));
  return { frameCount: animation.frameCount, frameAt, close: animation.close };
}

async function using(opening, work) {
  const opened = await opening;
  try {
    return await work(opened);
  } finally {
    await opened.close();
  }
}

/** Calls `work(picture, backdrop)` on the first clear frame, or else on the least faint one. */
async function withVisibleFrame(clip, { format }, positions, work) {
  const mayBeTransparent = !format.isVideo && format !== FORMATS.jpeg;
  const candidates = clip.frameCount === 1 ? [0] : positions;
  const hasChoice = candidates.length > 1;
  let best;
  let failure;

  async function tryFrame(picture, position) {
    if (!hasChoice && !mayBeTransparent) return work(picture, null);
    const rgba = await picture.pixels(fitWithin(picture, SAMPLE_EDGE));
    const backdrop = mayBeTransparent ? chooseBackdrop(rgba) : null;
    const contrast = contrastOf(rgba, backdrop);
    if (!hasChoice || contrast >= CLEAR_CONTRAST) return work(picture, backdrop);
    if (!best || contrast > best.contrast) best = { position, contrast };
  }

  for (const position of candidates) {
    // The end of a clip can be unreadable, or hold only sound, while the rest is good.
    const opened = await clip.frameAt(position).catch((error) => void (failure = error));
    const result = opened && (await using(opened, (picture) => tryFrame(picture, position)));
    if (result) return result;
  }
  if (!best) throw failure;
  return withVisibleFrame(clip, { format }, [best.position], work);
}

const withCover = (device, media, shortEdge, work) =>
  using(openClip(device, media, shortEdge), (clip) =>
    withVisibleFrame(clip, media, COVER_POSITIONS, work)
  );

function encode(picture, backdrop, region, longEdge, quality) {
  return picture.jpeg({ region, size: fitWithin(region, longEdge), quality, backdrop });
}

const encodeFrame = (picture, backdrop, region = wholeOf(picture)) =>
  encode(picture, backdrop, region, FRAME_LONG_EDGE, FRAME_JPEG_QUALITY);

/** `{ thumbnail, width, height, backdrop }`: JPEG bytes, and the media's upright size. */
export const makeThumbnail = (device, media) =>
  withCover(device, media, THUMBNAIL_SHORT_EDGE, async (picture, backdrop) => ({
    thumbnail: await picture.jpeg({
      ...thumbnailView(picture),
      quality: THUMBNAIL_QUALITY,
      backdrop
    }),
    width: picture.width,
    height: picture.height,
    backdrop
  }));

/** One good JPEG of any media, for places that take nothing else. */
export const makeStill = (device, media) =>
  withCover(device, media, COPY_LONG_EDGE, (picture, backdrop) =>
    encode(picture, backdrop, wholeOf(picture), COPY_LONG_EDGE, COPY_QUALITY)
  );

async function encodeSlices(picture, backdrop) {
  const frames = [];
  for (const region of slicesOf(picture)) frames.push(await encodeFrame(picture, backdrop, region));
  return frames;
}

/** The one to three JPEGs that are sent for tagging. */
export const makeFrames = (device, media) =>
  using(openClip(device, media, FRAME_LONG_EDGE), async (clip) => {
    if (clip.frameCount === 1) return withVisibleFrame(clip, media, [0], encodeSlices);
    const frames = [];
    for (const positions of START_MIDDLE_END) {
      try {
        frames.push(await withVisibleFrame(clip, media, positions, encodeFrame));
      } catch (error) {
        if (frames.length === 0) throw error;
      }
    }
    return frames;
  });

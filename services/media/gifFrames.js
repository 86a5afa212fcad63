import omggif from "omggif";
import { MEGABYTE } from "./bytes.js";

// Past these, JavaScript would need too much of a phone's memory.
const MAX_BYTES = 50 * MEGABYTE;
const MAX_PIXELS = 4e6;

const RESTORE_BACKGROUND = 2;
const RESTORE_PREVIOUS = 3;

function parse(bytes) {
  try {
    const reader = new omggif.GifReader(bytes);
    const frames = Array.from({ length: reader.numFrames() }, (_, index) =>
      reader.frameInfo(index)
    );
    const fits = (frame) =>
      frame.x + frame.width <= reader.width && frame.y + frame.height <= reader.height;
    const isSound = frames.length > 0 && frames.every(fits);
    return isSound && reader.width * reader.height <= MAX_PIXELS ? { reader, frames } : null;
  } catch {
    // A phone's own decoder forgives more than omggif does.
    return null;
  }
}

/**
 * A GIF's whole frames, or null if it is too large or too odd. A stored frame may hold only what
 * changed, so each is drawn over the ones before. `frame(index)` resolves to
 * `{ rgba, width, height }`, whose pixels last until the next call. `pace()` is awaited
 * between frames.
 */
export async function openGif(file, pace) {
  const gif = file.size <= MAX_BYTES && parse(await file.bytes());
  if (!gif) return null;
  const { reader, frames } = gif;
  const { width, height } = reader;
  const rgba = new Uint8Array(width * height * 4);
  let drawn = -1;
  let beforeDrawn;

  const coversAll = (frame) => frame.width === width && frame.height === height;

  /** Nothing drawn before such a frame shows in it or after it. */
  const startsAfresh = (index) =>
    index === 0 ||
    (coversAll(frames[index - 1]) && frames[index - 1].disposal === RESTORE_BACKGROUND) ||
    (coversAll(frames[index]) &&
      frames[index].transparent_index === null &&
      frames[index].disposal !== RESTORE_PREVIOUS);

  function dispose(frame) {
    if (frame.disposal === RESTORE_PREVIOUS) rgba.set(beforeDrawn);
    if (frame.disposal !== RESTORE_BACKGROUND) return;
    for (let y = frame.y; y < frame.y + frame.height; y++) {
      rgba.fill(0, 4 * (y * width + frame.x), 4 * (y * width + frame.x + frame.width));
    }
  }

  async function frame(index) {
    let start = index;
    while (!startsAfresh(start)) start--;
    const goesOn = start <= drawn && drawn <= index;
    for (let next = goesOn ? drawn + 1 : start; next <= index; next++) {
      if (next === start) rgba.fill(0);
      else dispose(frames[next - 1]);
      if (frames[next].disposal === RESTORE_PREVIOUS) beforeDrawn = rgba.slice();
      reader.decodeAndBlitFrameRGBA(next, rgba);
      drawn = next;
      await pace?.();
    }
    return { rgba, width, height };
  }

  return { frameCount: frames.length, frame };
}

import { contentRegion, paintOut } from "./paintOut.js";

// Anything smaller than this share of the frame is an avatar or an emoji beside the text.
const SMALLEST_CONTENT = 0.04;

const areaOf = ({ width, height }) => width * height;

function viewOf(original, boxes) {
  const frame = paintOut(original, boxes);
  const region = contentRegion(frame);
  if (!region) return [];
  if (areaOf(region) >= SMALLEST_CONTENT * areaOf(frame)) return [{ frame, region }];
  return frame === original ? [{ frame }] : [];
}

/**
 * What the models look at, as `{ frame, region? }`: each frame without its text and its margins.
 * The model reads, so a caption left in would turn "Mr. Bean" into beans. A frame that is blank,
 * or all text, gives no view.
 */
export const viewsOf = (frames, boxes) =>
  frames.flatMap((frame, index) => viewOf(frame, boxes[index]));

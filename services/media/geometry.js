import { FRAME_LONG_EDGE, MAX_FRAMES } from "../../constants/limits.js";

/** A third of a phone's width at three pixels a point. */
export const THUMBNAIL_SHORT_EDGE = 384;
const THUMBNAIL_MAX_ASPECT = 2;

/** A phone's screenshot, at up to 21:9, is still readable whole. */
const TALL_ASPECT = 2.4;
const SLICE_ASPECT = 2;
/** Of the width. A line of text that one slice cuts through is whole in the next. */
const SLICE_OVERLAP = 0.1;

export const wholeOf = ({ width, height }) => ({ left: 0, top: 0, width, height });

/** The size scaled down, never up, until both edges are within their limits. */
export function fitWithin({ width, height }, longEdge, shortEdge = longEdge) {
  const scale = Math.min(
    1,
    longEdge / Math.max(width, height),
    shortEdge / Math.min(width, height)
  );
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A tall picture is known by its top, so that is what its tile shows. */
export function thumbnailView({ width, height }) {
  const region = wholeOf({ width, height: height > TALL_ASPECT * width ? width : height });
  const longEdge = THUMBNAIL_SHORT_EDGE * THUMBNAIL_MAX_ASPECT;
  return { region, size: fitWithin(region, longEdge, THUMBNAIL_SHORT_EDGE) };
}

/** The whole picture, or overlapping slices of one that is too tall to read once scaled down. */
export function slicesOf({ width, height }) {
  if (height <= TALL_ASPECT * width || height <= FRAME_LONG_EDGE) {
    return [wholeOf({ width, height })];
  }
  const count = Math.min(
    MAX_FRAMES,
    Math.ceil(height / (SLICE_ASPECT * width)),
    Math.ceil(height / FRAME_LONG_EDGE)
  );
  const sliceHeight = Math.ceil((height + (count - 1) * SLICE_OVERLAP * width) / count);
  return Array.from({ length: count }, (_, index) => ({
    left: 0,
    top: Math.round((index * (height - sliceHeight)) / (count - 1)),
    width,
    height: sliceHeight
  }));
}

/** The frame of an animation at a `position` from 0, the first, to 1, the last. */
export const frameIndexAt = (position, frameCount) => Math.round(position * (frameCount - 1));

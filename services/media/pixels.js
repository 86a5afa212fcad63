export const LIGHT_BACKDROP = "#ffffff";
export const DARK_BACKDROP = "#000000";

const OPAQUE = 255;
/** Content this bright is lost on white, and content this dark is lost on black. */
const NEARLY_WHITE = 200;
const NEARLY_BLACK = 55;

const brightnessAt = (rgba, index) =>
  0.299 * rgba[index] + 0.587 * rgba[index + 1] + 0.114 * rgba[index + 2];

/** The colour to put behind RGBA pixels so that they show, or null when they are all opaque. */
export function chooseBackdrop(rgba) {
  let isOpaque = true;
  let lostOnWhite = 0;
  let lostOnBlack = 0;
  for (let index = 0; index < rgba.length; index += 4) {
    const alpha = rgba[index + 3];
    const brightness = brightnessAt(rgba, index);
    if (alpha < OPAQUE) isOpaque = false;
    if (brightness > NEARLY_WHITE) lostOnWhite += alpha;
    if (brightness < NEARLY_BLACK) lostOnBlack += alpha;
  }
  if (isOpaque) return null;
  return lostOnWhite > lostOnBlack ? DARK_BACKDROP : LIGHT_BACKDROP;
}

export const greyLevelOf = (backdrop) => (backdrop === DARK_BACKDROP ? 0 : 255);

/** How far apart the colours of RGBA pixels on their backdrop are, from 0 (blank) to 255. */
export function contrastOf(rgba, backdrop) {
  const behind = greyLevelOf(backdrop);
  let contrast = 0;
  for (let channel = 0; channel < 3; channel++) {
    let lowest = 255;
    let highest = 0;
    for (let index = 0; index < rgba.length; index += 4) {
      const value = behind + ((rgba[index + channel] - behind) * rgba[index + 3]) / OPAQUE;
      lowest = Math.min(lowest, value);
      highest = Math.max(highest, value);
    }
    contrast = Math.max(contrast, highest - lowest);
  }
  return contrast;
}

import { readFileSync } from "node:fs";

export const calibrationFile = (tier) => new URL(`calibrations/${tier}.json`, import.meta.url);

/** `{ weights, meanPicture }`, as `npm run calibrate` wrote them. */
export function readCalibration(tier) {
  const { weights, meanPicture } = JSON.parse(readFileSync(calibrationFile(tier), "utf8"));
  return { weights, meanPicture: Float32Array.from(meanPicture.split(" ")) };
}

import { readFileSync, writeFileSync } from "node:fs";

const fileOf = (tier) => new URL(`calibrations/${tier}.json`, import.meta.url);
const rounded = (value) => Number(value.toPrecision(4));

// A vector is kept as a scale and base64 of its int8 values.
function pack(vector) {
  const scale = Math.max(...vector.map(Math.abs)) / 127;
  const values = Int8Array.from(vector, (value) => Math.round(value / scale));
  return [scale, Buffer.from(values.buffer).toString("base64")];
}

const unpack = ([scale, text]) =>
  Float32Array.from(Int8Array.from(Buffer.from(text, "base64")), (value) => value * scale);

const mapValues = (entries, change) => [...entries].map(([key, value]) => [key, change(value)]);

/**
 * A tier's calibration: `weights` for the evidence of any idea, the `meanPicture`, each label's
 * `probes` as `{ bias, vector }`, and `worths`, by label and by facet: how much a true tag helps search.
 */
export function readCalibration(tier) {
  const { weights, meanPicture, worths, probes } = JSON.parse(readFileSync(fileOf(tier), "utf8"));
  return {
    weights,
    meanPicture: Float32Array.from(meanPicture),
    worths: { byFacet: new Map(worths.byFacet), byLabel: new Map(worths.byLabel) },
    probes: new Map(mapValues(probes, ([bias, ...packed]) => ({ bias, vector: unpack(packed) })))
  };
}

export function writeCalibration(tier, { weights, meanPicture, worths, probes }) {
  const stored = {
    weights,
    meanPicture: [...meanPicture],
    worths: { byFacet: [...worths.byFacet], byLabel: [...worths.byLabel] },
    probes: mapValues(probes, ({ bias, vector }) => [bias, ...pack(vector)])
  };
  const text = JSON.stringify(stored, (_, each) =>
    typeof each === "number" ? rounded(each) : each
  );
  writeFileSync(fileOf(tier), `${text}\n`);
}

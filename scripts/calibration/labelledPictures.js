import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { FRAME_LONG_EDGE, FRAME_JPEG_QUALITY } from "../../constants/limits.js";

const LABELS = new URL("labels.txt", import.meta.url);

const listOf = (cell) => cell.split(",").filter(Boolean);

/** Each line is `repository|Git blob|true and typed|true|false|unsure`. */
export function readLabelledPictures() {
  const lines = readFileSync(LABELS, "utf8").trim().split("\n");
  return lines.map((line) => {
    const [repository, blob, ...cells] = line.split("|");
    const [recalled, ...judged] = cells.map(listOf);
    const verdicts = [
      ...recalled.map((label) => [label, true]),
      ...[true, false, null].flatMap((verdict, at) => judged[at].map((label) => [label, verdict]))
    ];
    return { repository, blob, recalled: new Set(recalled), verdicts: new Map(verdicts) };
  });
}

/** The frame that was labelled, from the repository's clone in `folder`: of a GIF, the middle one. */
export async function frameOf({ repository, blob }, folder) {
  const file = execFileSync("git", ["-C", join(folder, repository), "cat-file", "blob", blob], {
    maxBuffer: Infinity
  });
  const { pages = 1 } = await sharp(file).metadata();
  return sharp(file, { page: pages >> 1 })
    .flatten({ background: "white" })
    .resize(FRAME_LONG_EDGE, FRAME_LONG_EDGE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 100 * FRAME_JPEG_QUALITY })
    .toBuffer();
}

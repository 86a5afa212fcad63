import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import sharp from "sharp";
import { decodeFrames } from "../../../server/tagger/frames.js";

const { resolve } = createRequire(import.meta.url);
const FONTS = {
  bold: { name: "Inter Ultra-Bold", file: "800ExtraBold/Inter_800ExtraBold.ttf" },
  plain: { name: "Inter", file: "400Regular/Inter_400Regular.ttf" }
};
const AROUND = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y]));

/** Inter has Latin, Greek and Cyrillic. Other scripts are drawn with the machine's own fonts. */
export const hasFontFor = (language) =>
  spawnSync("fc-list", [`:lang=${language}`, "family"]).stdout?.includes("Noto Sans") ?? false;

async function lettering({ text, size, font, turn }, colour) {
  const { name, file } = FONTS[font];
  const options = {
    text: `<span foreground="${colour}">${text}</span>`,
    font: `${name}, Noto Sans ${size}`,
    fontfile: resolve(`@expo-google-fonts/inter/${file}`),
    rgba: true
  };
  const level = await sharp({ text: options }).png().toBuffer();
  return sharp(level)
    .rotate(turn, { background: "#0000" })
    .png()
    .toBuffer({ resolveWithObject: true });
}

/** A line is centred on `x` and `y`, which are shares of the frame. */
async function layersOf(line, width, height) {
  const { x = 0.5, y = 0.5, colour = "black", outline = 0 } = line;
  const style = { size: 40, font: "plain", turn: 0, ...line };
  const [fill, edge] = await Promise.all([lettering(style, colour), lettering(style, "black")]);
  const left = Math.round(x * width - fill.info.width / 2);
  const top = Math.round(y * height - fill.info.height / 2);
  const edges = (outline ? AROUND : []).map(([right, down]) => ({
    input: edge.data,
    left: left + right * outline,
    top: top + down * outline
  }));
  return [...edges, { input: fill.data, left, top }];
}

/** Light and dark patches, so that no single threshold separates a caption from them. */
function scenery(width, height) {
  const colours = ["#f2efe6", "#27402b", "#c98f5a", "#7fb2e0", "#191622"];
  const patches = Array.from({ length: 40 }, (_, i) => {
    const place = `cx="${(i * 263) % width}" cy="${(i * 151) % height}" r="${60 + ((i * 37) % 90)}"`;
    return `<circle ${place} fill="${colours[i % colours.length]}"/>`;
  });
  const size = `width="${width}" height="${height}"`;
  return {
    input: Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${patches.join("")}</svg>`)
  };
}

/** A frame as the reader gets it: decoded from a JPEG of the app's quality. */
export async function drawFrame(lines, { width = 720, height = 540, ground = "white" } = {}) {
  const isScenery = ground === "scenery";
  const layers = await Promise.all(lines.map((line) => layersOf(line, width, height)));
  const jpeg = await sharp({
    create: { width, height, channels: 3, background: isScenery ? "grey" : ground }
  })
    .composite([...(isScenery ? [scenery(width, height)] : []), ...layers.flat()])
    .jpeg({ quality: 70 })
    .toBuffer();
  return (await decodeFrames([jpeg]))[0];
}

export const outlined = (text, y) => ({
  text,
  y,
  font: "bold",
  colour: "white",
  outline: 3,
  size: 44
});
export const subtitle = (text, y) => ({ text, y, colour: "#ffe135", outline: 2, size: 32 });

export const drawCaptions = (top, bottom) =>
  drawFrame([outlined(top, 0.1), outlined(bottom, 0.9)], { ground: "scenery" });

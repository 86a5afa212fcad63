// Redraws the app's icons after a change to assets/mascot.svg.
import sharp from "sharp";
import { PALETTES } from "../constants/theme.js";

const SIZE = 1024;

async function mascotOn(background, share) {
  const mascot = await sharp("assets/mascot.svg", { density: 720 })
    .resize(Math.round(SIZE * share))
    .toBuffer();
  const canvas = sharp({ create: { width: SIZE, height: SIZE, channels: 4, background } });
  return canvas.composite([{ input: mascot }]).png({ palette: true });
}

await (await mascotOn(PALETTES.light.band, 0.7)).toFile("assets/icon.png");
// Android crops adaptive icons to their middle.
await (await mascotOn("#0000", 0.48)).toFile("assets/mascot-padded.png");

import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import sharp from "sharp";

const SIDE = 600;
const OUTLINE = [-3, 0, 3].flatMap((x) => [-3, 0, 3].map((y) => [x, y]));
const fontfile = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf"
);

const drawing = (subject) =>
  sharp(readFileSync(new URL(`drawings/${subject}.svg`, import.meta.url))).resize(SIDE);

function lettering(words, color) {
  const text = `<span foreground="${color}">${words}</span>`;
  const options = {
    text,
    fontfile,
    font: "Inter Ultra-Bold 50",
    width: SIDE - 40,
    align: "centre",
    rgba: true
  };
  return sharp({ text: options }).png().toBuffer({ resolveWithObject: true });
}

async function caption(words, isAtTop) {
  if (!words) return [];
  const [white, black] = await Promise.all([lettering(words, "white"), lettering(words, "black")]);
  const left = Math.round((SIDE - white.info.width) / 2);
  const top = isAtTop ? 28 : SIDE - white.info.height - 28;
  const outline = OUTLINE.map(([x, y]) => ({ input: black.data, left: left + x, top: top + y }));
  return [...outline, { input: white.data, left, top }];
}

const asFile = (name, type, buffer) => ({
  name: `${name}.${type}`,
  mimeType: `image/${type}`,
  buffer
});

/** One of drawings/ with outlined captions, as a JPEG file. */
export async function drawMeme(subject, top, bottom) {
  const captions = [...(await caption(top, true)), ...(await caption(bottom, false))];
  return asFile(
    subject,
    "jpeg",
    await drawing(subject).composite(captions).jpeg({ quality: 90 }).toBuffer()
  );
}

/** A GIF that shows each drawing in turn. */
export async function drawGif(...subjects) {
  const pictures = await Promise.all(subjects.map((subject) => drawing(subject).png().toBuffer()));
  const frames = sharp(pictures, { join: { animated: true } });
  return asFile(subjects[0], "gif", await frames.gif({ delay: 500, effort: 1 }).toBuffer());
}

/** `count` different memes. */
export const drawMany = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      drawMeme(index % 2 ? "dog" : "frog", `NUMBER ${index + 1}`)
    )
  );

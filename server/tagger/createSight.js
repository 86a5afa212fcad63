import { squash } from "./frames.js";
import { openPictureEncoder } from "./siglip/pictureEncoder.js";
import { TIERS } from "./tiers.js";
import { joined } from "./vectors.js";

/** Turns views into vectors. A model loads when it is first needed, and the tiers share it. */
export function createSight({ modelsDir, threads }) {
  const encoders = new Map();

  async function open(tier) {
    const { checkpoints } = TIERS[tier];
    for (const checkpoint of checkpoints.filter((each) => !encoders.has(each))) {
      encoders.set(checkpoint, await openPictureEncoder({ modelsDir, checkpoint, threads }));
    }
    return checkpoints.map((checkpoint) => encoders.get(checkpoint));
  }

  async function look(views, tier, signal) {
    const models = await open(tier);
    const vectors = [];
    for (const { frame, region } of views) {
      const parts = [];
      for (const { side, encode } of models) {
        const pixels = await squash(frame, side, region);
        signal?.throwIfAborted();
        parts.push(await encode(pixels));
      }
      vectors.push(joined(parts));
    }
    return vectors;
  }

  const close = () => Promise.all([...encoders.values()].map((encoder) => encoder.close()));
  return { open, look, close };
}

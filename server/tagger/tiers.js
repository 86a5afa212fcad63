import { CHECKPOINTS } from "./siglip/checkpoints.js";

/** Each tier's models, whose opinions are averaged, and the least confidence that makes a tag. */
export const TIERS = {
  standard: { checkpoints: [CHECKPOINTS.standard], floor: 0.4 },
  advanced: { checkpoints: [CHECKPOINTS.standard, CHECKPOINTS.advanced], floor: 0.33 }
};

import { CHECKPOINTS, pictureFiles } from "./siglip/checkpoints.js";
import { TEXT_MODEL_FILES } from "./text/modelFiles.js";

const filesOf = (tier) => Object.values(pictureFiles(CHECKPOINTS[tier]));

/** Every file that the server loads: `path` is relative to MODELS_DIR, `url` is the publisher's. */
export const MODEL_FILES = {
  standard: filesOf("standard"),
  advanced: filesOf("advanced"),
  text: TEXT_MODEL_FILES
};

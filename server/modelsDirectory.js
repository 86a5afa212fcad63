import { join, resolve } from "node:path";
import envPaths from "env-paths";

export function modelsDirectory(environment = process.env) {
  const userCache = envPaths("meme-saving-search", { suffix: "" }).cache;
  return resolve(environment.MODELS_DIR || join(userCache, "models"));
}

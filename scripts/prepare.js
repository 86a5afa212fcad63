// npm runs this after an install in the checkout, before a pack, and in an install from git.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildWeb } from "./buildWeb.js";
import { exitOnFailure, ROOT } from "./runStep.js";
import { installDependencies } from "./setUp.js";

/**
 * On Linux, ONNX Runtime's install script downloads CUDA libraries that we do not use, and fails
 * the install where it cannot. Our .npmrc has no say once we are someone's dependency, so
 * the package bundles this copy, without the script.
 */
function dropCudaDownload() {
  const path = join(ROOT, "node_modules/onnxruntime-node/package.json");
  const manifest = JSON.parse(readFileSync(path, "utf8"));
  delete manifest.scripts.postinstall;
  writeFileSync(path, JSON.stringify(manifest, null, 2));
}

await exitOnFailure(async () => {
  if (process.env.npm_command === "pack") installDependencies();
  dropCudaDownload();
  // Without Expo this is `npm ci --omit=dev`, for a replica that serves the API alone.
  if (existsSync(join(ROOT, "node_modules/expo"))) await buildWeb();
});

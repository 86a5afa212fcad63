// Makes a development build and runs it. Usage: runOnPhone.js ios|android [options of `expo run`]
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { spawnSync } from "node:child_process";
import { exitOnFailure, ROOT, runStep } from "./runStep.js";
import { installDependencies } from "./setUp.js";

const [platform, ...options] = process.argv.slice(2);
const manifest = join(ROOT, "package.json");
process.env.EXPO_NO_TELEMETRY = "1";

await exitOnFailure(() => {
  installDependencies();
  runStep("npm run --silent build:assets");

  // Prebuild adds React Native to `dependencies`, which are the backend's and ship in its package.
  const untouched = readFileSync(manifest);
  try {
    runStep(`npm exec --no -- expo prebuild --no-install --platform ${platform}`);
  } finally {
    writeFileSync(manifest, untouched);
  }

  const run = [join(ROOT, "node_modules/expo/bin/cli"), `run:${platform}`, ...options];
  process.exitCode = spawnSync(process.execPath, run, { cwd: ROOT, stdio: "inherit" }).status;
});

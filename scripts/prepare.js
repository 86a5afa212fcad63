// npm runs this after an install in the checkout, before a pack, and in an install from git.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { buildWeb } from "./buildWeb.js";
import { exitOnFailure, ROOT } from "./runStep.js";
import { setUp } from "./setUp.js";

if (process.env.npm_command === "pack") await exitOnFailure(setUp);
// Without Expo this is `npm ci --omit=dev`, for a replica that serves the API alone.
else if (existsSync(join(ROOT, "node_modules/expo"))) await exitOnFailure(buildWeb);

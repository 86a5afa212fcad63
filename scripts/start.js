import { exitOnFailure } from "./runStep.js";
import { setUp } from "./setUp.js";

// npm passes a SIGTERM only to its shell, which ends and would leave the server running.
const shell = process.ppid;
if (process.env.npm_lifecycle_event === "start") {
  setInterval(() => process.ppid !== shell && process.kill(process.pid), 250).unref();
}

await exitOnFailure(setUp);
await import("../bin/meme-saving-search.js");

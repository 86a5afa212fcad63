import { exitOnFailure } from "./runStep.js";
import { setUp } from "./setUp.js";

await exitOnFailure(setUp);
await import("../bin/meme-saving-search.js");

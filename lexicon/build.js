import { writeFileSync } from "node:fs";
import { LEXICON_FILE } from "./nodeLexicon.js";

writeFileSync(LEXICON_FILE, "\n");

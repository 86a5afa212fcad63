import { readFile } from "node:fs/promises";
import { createLexicon } from "../services/search/lexicon/createLexicon.js";

export const LEXICON_FILE = new URL("../assets/lexicon.db", import.meta.url);

export default createLexicon(() => readFile(LEXICON_FILE));

import { Asset } from "expo-asset";
import { createLexicon } from "../services/search/lexicon/createLexicon.js";

export default createLexicon(async () => {
  const response = await fetch(Asset.fromModule(require("../assets/lexicon.db")).uri);
  if (!response.ok) throw new Error(`The lexicon could not be fetched (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
});

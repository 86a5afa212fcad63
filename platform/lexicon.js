import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { createLexicon } from "../services/search/lexicon/createLexicon.js";

export default createLexicon(async () => {
  const [asset] = await Asset.loadAsync(require("../assets/lexicon.db"));
  return new File(asset.localUri).bytes();
});

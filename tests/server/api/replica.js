// A replica for the tests: real accounts, and a canned tagger in the mode that TAGGER names.
import { listen } from "../../../server/listen.js";
import { readSettings } from "../../../server/settings.js";
import { createStandIn } from "../../../server/standIn.js";

const { tagger } = createStandIn(process.env.TAGGER ?? "ok");
const { url } = await listen(readSettings(process.env), { tagger });
console.log(`Ready at ${url}`);

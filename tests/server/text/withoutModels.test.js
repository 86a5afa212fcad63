import assert from "node:assert/strict";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { after, before, describe, it } from "node:test";
import { createTextReader } from "../../../server/tagger/text/createTextReader.js";
import { PADDLE_FILES } from "../../../server/tagger/text/modelFiles.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { itReadsLatinText } from "./anyReader.js";
import { drawCaptions, drawFrame } from "./drawText.js";

describe("the text reader with only its bundled English data", () => {
  let reader;
  before(async () => {
    reader = await createTextReader({ modelsDir: join(import.meta.dirname, "no-models") });
  });
  after(() => reader.close());

  itReadsLatinText(() => reader);

  it("names the scripts that it cannot read", () => {
    for (const script of ["Cyrillic", "Arabic", "Chinese", "Vietnamese"]) {
      assert.ok(reader.unreadableScripts.includes(script), script);
    }
  });

  it("reads Turkish without its accents", async () => {
    const capitals = await reader.read([
      await drawCaptions("BUGÜN ÇOK YORULDUM", "YARIN İŞE GİTMEM")
    ]);
    assert.equal(capitals.text, "BUGUN COK YORULDUM\nYARIN ISE GITMEM");
    assert.equal(capitals.language, "tr");
    const small = await reader.read([await drawFrame([{ text: "Bir çay daha içelim" }])]);
    assert.equal(small.text, "Bir cay daha icelim");
  });

  it("names no language for a script that it takes for Latin", async () => {
    const frame = await drawCaptions("КОГДА ПРИШЁЛ ДОМОЙ", "А ЕДЫ УЖЕ НЕТ");
    assert.equal((await reader.read([frame])).language, null);
  });

  it("names a damaged model file", async (t) => {
    const modelsDir = await temporaryFolder(t);
    for (const { path } of Object.values(PADDLE_FILES)) {
      await mkdir(dirname(join(modelsDir, path)), { recursive: true });
      await writeFile(join(modelsDir, path), "<html>Not found</html>");
    }
    await assert.rejects(createTextReader({ modelsDir }), /inference\.yml cannot be loaded/);
  });
});

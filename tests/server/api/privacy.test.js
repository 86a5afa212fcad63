import assert from "node:assert/strict";
import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { modelsDirectory } from "../../../server/modelsDirectory.js";
import { apiClient } from "../../support/apiClient.js";
import { spawnServer } from "../../support/spawnServer.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { startApi } from "./setUp.js";

const TITLE = "marmalade diaries";
const CAPTION = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">
  <rect width="800" height="400" fill="white"/>
  <circle cx="400" cy="270" r="100" fill="orange"/>
  <text x="60" y="110" font-family="sans-serif" font-size="64">PRIVATE PENGUIN</text></svg>`;

async function filesUnder(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

test("no frame, text or tag reaches the disk or the log of the real server", async (t) => {
  const home = await temporaryFolder(t);
  const MODELS_DIR = modelsDirectory();
  const folders = ["HOME", "TMPDIR", "DATA_DIR", "XDG_CACHE_HOME", "XDG_DATA_HOME"];
  const environment = Object.fromEntries(folders.map((name) => [name, home]));
  const server = await spawnServer(
    { ...environment, MODELS_DIR, LOG_LEVEL: "info" },
    { cwd: home }
  );
  t.after(() => server.stop("SIGKILL"));
  const api = apiClient(server.url);
  const token = await api.newToken();
  const logStart = server.output().length;
  const startTime = Date.now();

  const frame = await sharp(Buffer.from(CAPTION)).jpeg().toBuffer();
  const { body } = await api.tag(token, { frames: [frame], linkTitle: TITLE });
  assert.match(body.extractedText, /PENGUIN/i);
  assert.ok(body.tags.length > 0);
  const damaged = await api.tag(token, { frames: [frame.subarray(0, -2000)], linkTitle: TITLE });
  assert.equal(damaged.body.code, "DAMAGED_FRAME");
  await api.tag(token, { frames: [Buffer.from(TITLE)], tier: TITLE });
  await api.call("GET", `/search?q=${TITLE}`);

  // Read while it runs, since a clean exit could remove temporary files.
  const files = await filesUnder(home);
  assert.deepEqual(
    files.filter((file) => !file.startsWith(join(home, "accounts.sqlite"))),
    []
  );
  const stored = Buffer.concat(await Promise.all(files.map((file) => readFile(file))));
  for (const secret of [frame.subarray(-64), "PENGUIN", "marmalade", token]) {
    assert.ok(!stored.includes(secret));
  }
  for (const file of await filesUnder(MODELS_DIR)) {
    const { mtimeMs, size } = await stat(file).catch(() => ({}));
    // Big files may be models that are still arriving.
    if (mtimeMs >= startTime && size < 1e6) {
      assert.doesNotMatch(
        await readFile(file, "latin1").catch(() => ""),
        /penguin|marmalade|JFIF/i
      );
    }
  }
  assert.equal(await server.stop(), 0);

  // The log holds these fields and no others, so it holds no tag either.
  const lines = server.output().slice(logStart).match(/^\{.*/gm).map(JSON.parse);
  assert.ok(lines.length >= 4);
  const fields = "level time pid hostname reqId method route statusCode ms".split(" ");
  const unexpected = lines.flatMap(Object.keys).filter((field) => !fields.includes(field));
  assert.deepEqual(unexpected, []);
  assert.doesNotMatch(server.output(), /penguin|marmalade/i);
  for (const { label } of body.tags) assert.ok(!stored.includes(`"${label}"`));
});

test("an error that quotes the request is neither logged nor sent back", async (t) => {
  async function tag({ linkTitle }) {
    throw new TypeError(`Cannot handle ${linkTitle}`, { cause: linkTitle });
  }
  const { api, logs } = await startApi(t, {}, { taggerParts: { tag } });
  const linkTitle = `${TITLE}\n    at marmalade (marmalade.js:1:1)`;
  const { status, body } = await api.tag(await api.newToken(), { linkTitle });
  assert.equal(status, 500);
  assert.doesNotMatch(JSON.stringify([logs, body]), /marmalade/);
  assert.match(logs.join(), /TypeError.*privacy\.test\.js/);
});

import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { SETTINGS } from "../../../server/settings.js";
import { apiClient } from "../../support/apiClient.js";
import { COMMAND, spawnServer } from "../../support/spawnServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const projectFile = (path) => readFileSync(new URL(`../../../${path}`, import.meta.url), "utf8");
const run = (flags, env) =>
  spawnSync(process.execPath, [COMMAND, ...flags], { env, encoding: "utf8", timeout: 60_000 });

test("--version, --help and an unknown flag", () => {
  assert.equal(run(["--version"]).stdout.trim(), JSON.parse(projectFile("package.json")).version);
  const listings = [run(["--help"]).stdout, projectFile("docs/backend.md")];
  for (const name of Object.keys(SETTINGS)) {
    listings.forEach((listing) => assert.ok(listing.includes(name), name));
  }
  const { status, stderr } = run(["--sideways"]);
  assert.equal(status, 2);
  assert.match(stderr, /--sideways[^]*Usage/);
});

test("a bad setting or a port in use is one clear line", async (t) => {
  const server = await spawnServer({ STAND_IN: "ok" });
  t.after(() => server.stop());
  const outcome = (env) => (({ status, stderr }) => `${status} ${stderr}`)(run([], env));
  assert.equal(outcome({ PORT: "web" }), "1 PORT must be a whole number from 0 to 65535.\n");
  const taken = { STAND_IN: "ok", PORT: new URL(server.url).port };
  assert.match(
    outcome(taken),
    /^1 Could not listen on .* \(it is in use\)\. Set PORT or HOST\.\n$/
  );
});

test("SIGTERM waits for the request in progress, then exits cleanly", async (t) => {
  const server = await spawnServer({ STAND_IN: "hang" });
  t.after(() => server.stop("SIGKILL"));
  const api = apiClient(server.url);
  const leaving = new AbortController();
  const call = api.tag(await api.newToken(), {}, { signal: leaving.signal });
  await waitUntil(async () => (await api.health()).queue.running === 1);
  const exitCode = server.stop();
  await waitUntil(() => server.output().includes("Finishing"));
  leaving.abort();
  await assert.rejects(call, { name: "AbortError" });
  assert.equal(await exitCode, 0);
});

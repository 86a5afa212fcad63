import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { waitUntil } from "../../support/waitUntil.js";
import { startApi } from "./setUp.js";

test("the stand-in has one account and canned tags, and switches while it runs", async (t) => {
  const { api, dataDir } = await startApi(t, { STAND_IN: "500" }, { tagger: undefined });
  const set = (json) => api.call("PUT", "/stand-in", { json });
  const { body } = await api.signIn();
  assert.deepEqual((await api.signIn()).body, body);
  assert.equal((await api.tag(body.token)).status, 500);

  await set({ mode: "hang" });
  const hanging = api.tag(body.token);
  await waitUntil(async () => (await api.health()).queue.running === 1);
  await set({ mode: "ok", reply: { extractedText: "merhaba" } });
  const reply = (await hanging).body;
  assert.deepEqual([reply.tags.length, reply.truncated, reply.extractedText], [5, true, "merhaba"]);
  assert.equal((await api.tag(body.token, { tier: "advanced" })).body.tags.length, 8);
  assert.equal((await set({ mode: "sideways" })).status, 400);

  await api.call("DELETE", "/account", body);
  assert.equal((await api.tag(body.token)).status, 401);
  assert.deepEqual(await readdir(dataDir), []);
});

test("the switch does not exist unless the stand-in was asked for", async (t) => {
  const { api } = await startApi(t);
  assert.equal((await api.call("PUT", "/stand-in", { json: { mode: "500" } })).status, 404);
});

import assert from "node:assert/strict";
import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { assertRefused, startApi, statusesOf } from "./setUp.js";

const HOUR = 3_600_000;
const from = (address) => ({ "x-forwarded-for": address });
const freezeDate = (t) =>
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2030-01-01T22:00:00Z") });

test("an install id keeps its uid, also when it signs in many times at once", async (t) => {
  const { api } = await startApi(t, { DAILY_NEW_ACCOUNTS: "2" });
  const replies = await Promise.all([1, 2, 3, 4].map(() => api.signIn("install-one")));
  assert.deepEqual(Object.keys(replies[0].body), ["uid", "token", "expiresAt"]);
  assert.equal(new Set(replies.map(({ body }) => body.uid)).size, 1);
  const other = await api.signIn("install-two");
  assert.equal(other.status, 200);
  assert.notEqual(other.body.uid, replies[0].body.uid);
});

test("a malformed sign-in is refused with its cause", async (t) => {
  const { api } = await startApi(t);
  const post = (init) => api.call("POST", "/auth/anonymous", init);
  assertRefused(await post({ json: {} }), 400, "INVALID_REQUEST", /installId/);
  assertRefused(await api.signIn(""), 400, "INVALID_REQUEST", /installId/);
  assertRefused(await api.signIn("x".repeat(5000)), 413, "BODY_TOO_LARGE");
  const headers = { "content-type": "application/json" };
  assertRefused(await post({ body: "{", headers }), 400, "INVALID_REQUEST");
  assertRefused(await post({ body: new URLSearchParams("a=b") }), 415, "WRONG_CONTENT_TYPE");
});

test("only this server's own tokens are accepted", async (t) => {
  const [{ api }, other] = [await startApi(t), await startApi(t)];
  const token = await api.newToken();
  const unsigned = `${btoa('{"alg":"none"}').replaceAll("=", "")}.${token.split(".")[1]}.`;
  for (const wrong of [undefined, "junk", "stand-in-token", unsigned, await other.api.newToken()]) {
    assertRefused(await api.tag(wrong), 401, "UNAUTHORIZED");
    assertRefused(await api.call("DELETE", "/account", { token: wrong }), 401, "UNAUTHORIZED");
  }
  assert.equal((await api.tag(token)).status, 200);
});

test("a token ends at expiresAt, and the account lives on", async (t) => {
  freezeDate(t);
  const { api } = await startApi(t, { TOKEN_DAYS: "1" });
  const { uid, token, expiresAt } = (await api.signIn("install-one")).body;
  assert.equal(expiresAt, "2030-01-02T22:00:00.000Z");
  t.mock.timers.tick(24 * HOUR - 1000);
  assert.equal((await api.tag(token)).status, 200);
  t.mock.timers.tick(2000);
  assert.equal((await api.tag(token)).status, 401);
  assert.equal((await api.signIn("install-one")).body.uid, uid);
});

test("deletion revokes the token for good, even if the install id comes back", async (t) => {
  const { api } = await startApi(t);
  const { uid, token } = (await api.signIn("install-one")).body;
  assert.equal((await api.call("DELETE", "/account", { token })).status, 204);
  assert.notEqual((await api.signIn("install-one")).body.uid, uid);
  assertRefused(await api.tag(token), 401, "UNAUTHORIZED");
});

test("the secret survives a restart, in a private file with no install id or address", async (t) => {
  const DATA_DIR = join(await temporaryFolder(t), "data");
  const first = await startApi(t, { DATA_DIR, TRUST_PROXY: "loopback" });
  const { token } = (await first.api.signIn("install-one", from("203.0.113.7"))).body;
  for (const name of await readdir(DATA_DIR)) {
    assert.equal((await stat(join(DATA_DIR, name))).mode & 0o077, 0);
    assert.doesNotMatch(await readFile(join(DATA_DIR, name), "latin1"), /install-one|203\.0\.113/);
  }
  await first.close();
  const second = await startApi(t, { DATA_DIR });
  assert.equal((await second.api.tag(token)).status, 200);
});

test("the quota is exact, belongs to one account, and returns when Retry-After says", async (t) => {
  freezeDate(t);
  const { api } = await startApi(t, { DAILY_TAG_QUOTA: "3" });
  const token = await api.newToken();
  assert.equal((await api.tag(token, { frames: [Buffer.from("text")] })).status, 415);
  const burst = () => statusesOf([1, 2, 3, 4, 5].map(() => api.tag(token)));
  assert.deepEqual(await burst(), [200, 200, 200, 429, 429]);
  const refused = await api.tag(token);
  assertRefused(refused, 429, "QUOTA_EXCEEDED");
  assert.equal(refused.headers.get("retry-after"), "7200");
  assert.equal((await api.tag(await api.newToken())).status, 200);
  t.mock.timers.tick(2 * HOUR);
  assert.deepEqual(await burst(), [200, 200, 200, 429, 429]);
});

test("new accounts are limited per address and day; X-Forwarded-For is not believed", async (t) => {
  freezeDate(t);
  const { api } = await startApi(t, { DAILY_NEW_ACCOUNTS: "1" });
  assert.equal((await api.signIn("install-one")).status, 200);
  const refused = await api.signIn("install-two", from("203.0.113.7"));
  assertRefused(refused, 429, "TOO_MANY_ACCOUNTS");
  assert.equal(refused.headers.get("retry-after"), "7200");
  assert.equal((await api.signIn("install-two")).status, 429);
  assert.equal((await api.signIn("install-one")).status, 200);
  t.mock.timers.tick(2 * HOUR);
  assert.equal((await api.signIn("install-two")).status, 200);
});

test("behind a trusted proxy, the address is the one that the proxy saw", async (t) => {
  const { api } = await startApi(t, { DAILY_NEW_ACCOUNTS: "1", TRUST_PROXY: "loopback" });
  for (const [address, status] of [
    ["203.0.113.7", 200],
    ["203.0.113.8", 200],
    ["198.51.100.1, 203.0.113.7", 429],
    ["::ffff:203.0.113.7", 429],
    ["203.0.113.7:4711", 429],
    ["2001:db8:0:1::1", 200],
    ["[2001:db8:0:1:ffff::2]:4711", 429],
    ["2001:db8:0:2::1", 200]
  ]) {
    assert.equal((await api.signIn(undefined, from(address))).status, status, address);
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount, NoSession } from "../../../services/account/createAccount.js";
import { hang, openScriptedDevice, settle, status, unreachable } from "./scriptedDevice.js";

const SIGN_IN = "/auth/anonymous";

async function setUp(t) {
  const scripted = await openScriptedDevice(t);
  const launch = () => createAccount(scripted);
  const keptSecrets = async () =>
    (await Promise.all(["account.current", "account.retired"].map(scripted.device.secrets.get)))
      .filter(Boolean)
      .join();
  return { ...scripted, launch, keptSecrets, account: launch() };
}

test("callers share one sign-in, and later launches reuse its token", async (t) => {
  const { account, backend, launch } = await setUp(t);
  await Promise.all([account.signIn(), account.authorisedFetch("/tag"), account.signIn()]);
  assert.equal(await launch().signIn(), true);
  assert.equal((await launch().authorisedFetch("/tag")).status, 200);
  assert.equal(backend.callsTo(SIGN_IN).length, 1);
});

test("sign-in gives up quietly when refused, unreachable, garbled or slower than 8 s", async (t) => {
  const { account, backend, clock } = await setUp(t);
  for (const answer of [status(429), unreachable, () => new Response("<html>"), status(200)]) {
    backend.answers[SIGN_IN] = answer;
    assert.equal(await account.signIn(), false);
    await assert.rejects(account.authorisedFetch("/tag"), NoSession);
  }
  backend.answers[SIGN_IN] = hang;
  const signingIn = account.signIn();
  await clock.advance(7999);
  assert.equal(backend.calls.at(-1).signal.aborted, false);
  await clock.advance(1);
  assert.equal(await signingIn, false);
  assert.equal(new Set(backend.calls.map(({ body }) => body)).size, 1);
});

test("a 401 leads to one sign-in and one retry", async (t) => {
  const { account, backend } = await setUp(t);
  await account.signIn();
  backend.tokens.clear();
  const replies = await Promise.all([1, 2].map(() => account.authorisedFetch("/tag")));
  assert.ok(replies.every(({ ok }) => ok));
  assert.deepEqual([backend.callsTo(SIGN_IN).length, backend.installIds.size], [2, 1]);

  backend.calls.length = 0;
  backend.answers["/tag"] = status(401);
  await assert.rejects(account.authorisedFetch("/tag"), NoSession);
  assert.deepEqual(
    backend.calls.map(({ path }) => path),
    ["/tag", SIGN_IN, "/tag"]
  );
});

test("a keychain that outlived a reinstall, or holds junk, gives a new account", async (t) => {
  const { account, backend, device, launch } = await setUp(t);
  await account.signIn();
  await device.preferences.clear();
  await launch().signIn();
  await device.secrets.set("account.current", "{");
  await launch().signIn();
  assert.equal(backend.installIds.size, 3);
});

test("deletion leaves nothing on either side, and the next account is new", async (t) => {
  const { account, backend, keptSecrets } = await setUp(t);
  await account.signIn();
  const [first] = backend.installIds;
  await account.deleteAccount();
  assert.deepEqual([backend.installIds.size, await keptSecrets()], [0, ""]);
  await account.signIn();
  assert.deepEqual([backend.installIds.size, backend.installIds.has(first)], [1, false]);
});

test("an offline deletion is finished on reconnecting", async (t) => {
  const { account, backend, network, keptSecrets } = await setUp(t);
  await account.signIn();
  await network.set(false);
  await account.deleteAccount();
  assert.equal(backend.installIds.size, 1);
  await network.set(true);
  assert.deepEqual([backend.installIds.size, await keptSecrets()], [0, ""]);
  assert.equal(network.listeners.size, 0);
});

test("a refused deletion is finished at a later launch, though its token expired", async (t) => {
  const { account, backend, launch, keptSecrets } = await setUp(t);
  await account.signIn();
  const [first] = backend.installIds;
  const working = backend.answers["/account"];
  backend.answers["/account"] = status(500);
  await account.deleteAccount();
  backend.answers["/account"] = working;
  backend.tokens.clear();
  await launch().signIn();
  assert.deepEqual([backend.installIds.size, backend.installIds.has(first)], [1, false]);
  assert.ok(!(await keptSecrets()).includes(first));
});

test("a sign-in that ends after the deletion does not bring the account back", async (t) => {
  const { account, backend, keptSecrets } = await setUp(t);
  const working = backend.answers[SIGN_IN];
  let arrive;
  backend.answers[SIGN_IN] = (init) => new Promise((done) => (arrive = () => done(working(init))));
  const signingIn = account.signIn();
  await settle();
  backend.answers[SIGN_IN] = working;
  const deleting = account.deleteAccount();
  await settle();
  arrive();
  await deleting;
  assert.deepEqual([await signingIn, await keptSecrets()], [false, ""]);
  assert.equal(backend.installIds.size, 0);
});

import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { createAccount } from "../../../services/account/createAccount.js";
import { createEvents } from "../../../services/events.js";
import { openLibrary } from "../../../services/library/openLibrary.js";
import { createTagQueue } from "../../../services/tagging/createTagQueue.js";
import { apiClient, plainPicture } from "../../support/apiClient.js";
import { openNodeDevice } from "../../support/nodeDevice.js";
import { spawnServer } from "../../support/spawnServer.js";
import { isPostgresInstalled, startPostgres } from "../../support/startPostgres.js";
import { waitUntil } from "../../support/waitUntil.js";
import { assertRefused, statusesOf } from "./setUp.js";

const script = fileURLToPath(new URL("replica.js", import.meta.url));
const SETTINGS = { DAILY_TAG_QUOTA: "8", DAILY_NEW_ACCOUNTS: "10", TRUST_PROXY: "loopback" };
const FAST_FORWARD = 100;
const skip = !isPostgresInstalled && "PostgreSQL is not installed";

/** The app's own library and queue, on a clock that makes a 30 s backoff short. */
async function openApp(t, fetch) {
  const start = Date.now();
  const clock = {
    now: () => start + (Date.now() - start) * FAST_FORWARD,
    // Only the queue's sleeps are shortened. The 8 s and 60 s deadlines stay real.
    setTimeout: (run, ms) => setTimeout(run, ms === 8000 || ms === 60_000 ? ms : ms / FAST_FORWARD),
    clearTimeout
  };
  const device = await openNodeDevice({ backendUrl: "", fetch, clock });
  const events = createEvents();
  const library = await openLibrary({ device, events });
  const account = createAccount({ device });
  const choices = { getModelTier: () => "advanced", getLanguage: () => "en" };
  const queue = createTagQueue({ device, events, library, account, ...choices });
  t.after(() => queue.stop().then(device.close));
  return { library, queue };
}

describe("replicas that share PostgreSQL", { skip }, () => {
  const processes = [];
  let postgres, one, two;
  const onBoth = (count, call) =>
    statusesOf(Array.from({ length: count }, (_, index) => call(index % 2 ? one : two)));

  async function startReplica(environment) {
    const settings = { ...SETTINGS, DATABASE_URL: postgres.url, ...environment };
    const replica = await spawnServer(settings, { script });
    processes.push(replica);
    return { ...replica, ...apiClient(replica.url) };
  }

  before(async () => {
    postgres = await startPostgres();
    // At the same moment, so that they race to migrate and to make the secret.
    [one, two] = await Promise.all([startReplica(), startReplica()]);
  });

  after(async () => {
    await Promise.all(processes.map((replica) => replica.stop("SIGKILL")));
    await postgres?.stop();
  });

  test("a token and its deletion hold on both", async () => {
    const replies = await Promise.all([one.signIn("install-one"), two.signIn("install-one")]);
    const [{ uid, token }, other] = replies.map(({ body }) => body);
    assert.equal(other.uid, uid);
    assert.deepEqual(await onBoth(2, (api) => api.tag(token)), [200, 200]);
    assert.equal((await two.call("DELETE", "/account", { token })).status, 204);
    assert.deepEqual(await onBoth(2, (api) => api.tag(other.token)), [401, 401]);
  });

  test("the quota and the limit on new accounts are exact across both", async () => {
    const token = await one.newToken();
    const split = (allowed, refused) => [...Array(allowed).fill(200), ...Array(refused).fill(429)];
    assert.deepEqual(await onBoth(20, (api) => api.tag(token)), split(8, 12));
    assertRefused(await two.tag(token), 429, "QUOTA_EXCEEDED");
    const address = { "x-forwarded-for": "203.0.113.7" };
    assert.deepEqual(await onBoth(16, (api) => api.signIn(undefined, address)), split(10, 6));
  });

  test("killing a replica in mid-request loses no tag job", async (t) => {
    const doomed = await startReplica({ TAGGER: "hang" });
    // A load balancer that sends everything to one replica until it sees that one gone.
    let target = doomed;
    const { library, queue } = await openApp(t, (path, init) => fetch(target.url + path, init));
    const files = [];
    for (const colour of ["red", "green", "blue", "teal", "gold"]) {
      files.push({ file: new Blob([await plainPicture(64, 48, colour).png().toBuffer()]) });
    }
    const { savedIds } = await library.saveMany(files);
    await queue.start();
    await waitUntil(async () => (await doomed.health()).queue.running === 2);
    target = one;
    await doomed.stop("SIGKILL");

    await waitUntil(async () => (await queue.countWaiting()) === 0);
    const items = await Promise.all(savedIds.map(library.getItem));
    assert.deepEqual(
      items.map(({ tagStatus, tags }) => [tagStatus, tags.length]),
      Array(5).fill(["tagged", 8])
    );
  });

  test("a replica survives losing its database connections", async () => {
    const token = await one.newToken();
    await postgres.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()`
    );
    await waitUntil(async () => (await one.tag(token)).status === 200);
  });
});

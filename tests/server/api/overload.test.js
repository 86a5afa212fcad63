import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { promisify } from "node:util";
import { buildApp } from "../../../server/app.js";
import { MAX_UPLOADS } from "../../../server/routes/tag.js";
import { readSettings } from "../../../server/settings.js";
import { createStandIn } from "../../../server/standIn.js";
import { apiClient } from "../../support/apiClient.js";
import { waitUntil } from "../../support/waitUntil.js";
import { assertRefused, startApi, statusesOf } from "./setUp.js";

/** A server whose tagger hangs on one request, with two more waiting and no room left. */
async function fullServer(t, environment) {
  const server = await startApi(t, { QUEUE_LENGTH: "2", ...environment });
  const token = await server.api.newToken();
  const leaving = new AbortController();
  server.setMode("hang");
  const calls = [1, 2, 3].map(() => server.api.tag(token, {}, { signal: leaving.signal }));
  await waitUntil(async () => (await server.api.health()).queue.waiting === 2);
  return { ...server, token, calls, leaving };
}

/** Sends the start of an upload, and never the rest. */
function stalledUpload(t, url, token) {
  const upload = request(`${url}/tag`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=edge",
      "content-length": 100_000
    }
  });
  upload.on("error", () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="frames"; filename="f"\r\n\r\nab');
  t.after(() => upload.destroy());
  return upload;
}

test("a full queue answers 503 before it reads the body, and spends no quota", async (t) => {
  const { api, url, token, calls, setMode } = await fullServer(t, { DAILY_TAG_QUOTA: "4" });
  const refused = await api.tag(token);
  assertRefused(refused, 503, "BUSY");
  assert.equal(refused.headers.get("retry-after"), "5");
  const [response] = await once(stalledUpload(t, url, token), "response");
  assert.equal(response.statusCode, 503);
  setMode("ok");
  assert.deepEqual(await statusesOf(calls), [200, 200, 200]);
  assert.equal((await api.tag(token)).status, 200);
});

test("work whose client has gone is abandoned, running or waiting", async (t) => {
  const { api, calls, leaving, jobs, logs } = await fullServer(t);
  leaving.abort();
  await Promise.allSettled(calls);
  await waitUntil(async () => (await api.health()).queue.running === 0);
  assert.ok(jobs.every(({ signal }) => signal.aborted));
  assert.deepEqual((await api.health()).queue, { running: 0, waiting: 0 });
  assert.deepEqual(logs, []);
});

test("stalled uploads take no place in the queue, are bounded, and free up", async (t) => {
  const { api, url, requests } = await startApi(t, { QUEUE_LENGTH: "1" });
  const token = await api.newToken();
  const uploads = Array.from({ length: MAX_UPLOADS - 1 }, () => stalledUpload(t, url, token));
  await waitUntil(() => requests.length === MAX_UPLOADS);
  assert.equal((await api.tag(token)).status, 200);
  uploads.push(stalledUpload(t, url, token), stalledUpload(t, url, token));
  const [response] = await Promise.any(uploads.map((upload) => once(upload, "response")));
  assert.equal(response.statusCode, 503);
  uploads.forEach((upload) => upload.destroy());
  await waitUntil(async () => (await api.tag(token)).status === 200);
});

test("clients that leave while their token is being checked free their upload", async (t) => {
  const { accounts, tagger } = createStandIn("ok");
  const checks = [];
  accounts.authenticate = () => new Promise((resolve) => checks.push(resolve));
  const app = await buildApp({ settings: readSettings({}), accounts, tagger });
  t.after(() => app.close());
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const uploads = Array.from({ length: MAX_UPLOADS }, () => stalledUpload(t, url, "token"));
  await waitUntil(() => checks.length === MAX_UPLOADS);
  uploads.forEach((upload) => upload.destroy());
  await waitUntil(async () => (await promisify(app.server.getConnections).call(app.server)) === 0);
  checks.forEach((finish) => finish({}));
  accounts.authenticate = async () => ({});
  assert.equal((await apiClient(url).tag("token")).status, 200);
});

test("on shutdown, accepted requests finish and new ones are turned away", async (t) => {
  const { app, api, calls, setMode } = await fullServer(t);
  const closed = app.close();
  await waitUntil(() => !app.server.listening);
  await assert.rejects(api.health());
  setMode("ok");
  assert.deepEqual(await statusesOf(calls), [200, 200, 200]);
  await closed;
});

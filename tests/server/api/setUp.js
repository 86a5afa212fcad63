import assert from "node:assert/strict";
import { createStandIn } from "../../../server/standIn.js";
import { apiClient } from "../../support/apiClient.js";
import { startServer } from "../../support/startServer.js";

/** A server with real accounts and a canned tagger that records its jobs and runs one at a time. */
export async function startApi(t, environment, { taggerParts, ...options } = {}) {
  const canned = createStandIn("ok");
  const jobs = [];
  function tag(job, { signal }) {
    jobs.push({ ...job, signal });
    return canned.tagger.tag(job, { signal });
  }
  const tagger = { ...canned.tagger, concurrency: 1, tag, ...taggerParts };
  const server = await startServer({ tagger, environment, ...options });
  t.after(() => server.close());
  return { ...server, api: apiClient(server.url), jobs, setMode: (mode) => canned.set({ mode }) };
}

export function assertRefused({ status, body }, expectedStatus, code, message = /./) {
  assert.deepEqual([status, body.code], [expectedStatus, code]);
  assert.match(body.message, message);
}

export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status).sort();

import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, readdirSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { createModelStore } from "../../../server/tagger/createModelStore.js";
import { downloadFile } from "../../../server/tagger/downloadFile.js";
import { openSafetensors } from "../../../server/tagger/siglip/safetensors.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { waitUntil } from "../../support/waitUntil.js";
import { checkpointOf, startPublisher } from "./publisher.js";

const PICTURE = Array.from({ length: 50_000 }, (_, index) => index);
const PICTURE_BYTES = PICTURE.length * 4;
const FILES = {
  weights: checkpointOf({ "text.a": Array(90_000).fill(1), "vision.a": PICTURE, "vision.b": [7] }),
  letters: Buffer.from("abc"),
  large: Buffer.from("large")
};

async function setUp(t) {
  const publisher = await startPublisher(t, FILES);
  const half = publisher.file("weights", { tensorPrefix: "vision." });
  return { publisher, half, folder: await temporaryFolder(t) };
}

function assertHoldsPictureHalf(path) {
  const weights = openSafetensors(path);
  assert.deepEqual([...weights.read("vision.a")], PICTURE);
  assert.deepEqual([...weights.read("vision.b")], [7]);
  weights.close();
}

const breakOff = (response, bytes) => response.write(bytes, () => response.socket.end());

test("only the wanted half is fetched, and only once", async (t) => {
  const { publisher, half, folder } = await setUp(t);
  const progress = [];
  const path = await downloadFile(half, folder, { onProgress: (step) => progress.push(step) });
  assertHoldsPictureHalf(path);
  assert.ok(publisher.bytesSent < PICTURE_BYTES + 1000);
  const total = PICTURE_BYTES + 4;
  assert.deepEqual(progress.at(-1), { file: half.path, received: total, total });
  assert.deepEqual(readdirSync(join(folder, "maker")), ["weights"]);

  publisher.requests = 0;
  await downloadFile(half, folder);
  assert.equal(publisher.requests, 0);
});

test("a broken download leaves no model behind, and the next start resumes it", async (t) => {
  const { publisher, half, folder } = await setUp(t);
  const stopping = new AbortController();
  publisher.interfere = (response, body) => {
    if (body.length < PICTURE_BYTES) return false;
    breakOff(response, body.subarray(0, PICTURE_BYTES / 2));
    publisher.interfere = () => (stopping.abort(), true);
    return true;
  };
  await assert.rejects(downloadFile(half, folder, { signal: stopping.signal }), /Could not/);
  assert.equal(existsSync(join(folder, half.path)), false);

  Object.assign(publisher, { interfere: () => false, bytesSent: 0 });
  assertHoldsPictureHalf(await downloadFile(half, folder));
  assert.ok(publisher.bytesSent < PICTURE_BYTES);
});

test("a connection that keeps breaking still gets there", async (t) => {
  const { publisher, half, folder } = await setUp(t);
  const piece = 45_000;
  publisher.interfere = (response, body) => {
    if (body.length > piece) breakOff(response, body.subarray(0, piece));
    return body.length > piece;
  };
  assertHoldsPictureHalf(await downloadFile(half, folder));
});

test("a refusal names the address, the reason and where the file goes", async (t) => {
  const { publisher, folder } = await setUp(t);
  const file = publisher.file("absent");
  await assert.rejects(downloadFile(file, folder), ({ message }) =>
    [file.url, "HTTP 403", join(folder, file.path)].every((part) => message.includes(part))
  );
  assert.equal(publisher.requests, 1);
});

test("two processes that start at once share one download", async (t) => {
  const { publisher, half, folder } = await setUp(t);
  const module = new URL("../../../server/tagger/downloadFile.js", import.meta.url);
  const script = `import("${module}").then((m) => m.downloadFile(...JSON.parse(process.argv[1])))`;
  publisher.interfere = (response, body) => setTimeout(() => response.end(body), 100);
  const start = () =>
    promisify(execFile)(process.execPath, ["-e", script, JSON.stringify([half, folder])]);
  await Promise.all([start(), start()]);
  assertHoldsPictureHalf(join(folder, half.path));
  assert.equal(publisher.requests, 3);
});

test("a checkpoint that was cut short is reported, not read", async (t) => {
  const { half, folder } = await setUp(t);
  const path = await downloadFile(half, folder);
  truncateSync(path, 1000);
  assert.throws(() => openSafetensors(path).read("vision.a"), /is damaged/);
});

test("the start waits for neither the advanced tier nor a missing text model", async (t) => {
  const { publisher, half, folder } = await setUp(t);
  const [letters, refused, large] = ["letters", "absent", "large"].map((n) => publisher.file(n));
  let sendLarge;
  publisher.interfere = (response, body, name) =>
    name === "large" && (sendLarge = () => response.end(body));
  const files = { standard: [half], advanced: [large], text: [letters, refused] };
  const store = createModelStore({ modelsDir: folder, log: assert.fail, files });
  t.after(store.close);

  await store.fetchForStart();
  assert.deepEqual(store.missingFiles(), [{ path: join(folder, refused.path), url: refused.url }]);
  assert.deepEqual([store.hasTier("standard"), store.hasTier("advanced")], [true, false]);

  (await waitUntil(() => sendLarge))();
  await store.fetchTier("advanced");
  assert.equal(store.hasTier("advanced"), true);
});

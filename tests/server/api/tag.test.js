import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_FRAME_BYTES } from "../../../server/tagging/readTagForm.js";
import { plainJpeg, plainPicture, tagForm } from "../../support/apiClient.js";
import { waitUntil } from "../../support/waitUntil.js";
import { assertRefused, startApi } from "./setUp.js";

async function signedIn(t, options) {
  const server = await startApi(t, {}, options);
  const token = await server.api.newToken();
  return {
    ...server,
    tag: (fields, init) => server.api.tag(token, fields, init),
    post: (init) => server.api.call("POST", "/tag", { token, ...init })
  };
}

test("frames, title and language reach the tagger, and its reply comes back", async (t) => {
  const { tag, jobs } = await signedIn(t);
  const frames = [plainJpeg, await plainPicture(1024, 1024).jpeg().toBuffer(), plainJpeg];
  const { body } = await tag(
    { frames, linkTitle: " Kedi şaşkın 猫 ", tier: "standard", maxTags: 2 },
    { headers: { "accept-language": "xx, de;q=0.5, tr-TR;q=0.9" } }
  );
  assert.deepEqual(body, {
    language: "en",
    extractedText: "",
    modelTier: "standard",
    truncated: true,
    tags: [
      { label: "cat", language: "en", labelEn: "cat", confidence: 0.95 },
      { label: "reaction", language: "en", labelEn: "reaction", confidence: 0.9 }
    ]
  });
  assert.deepEqual(jobs[0].frames, frames);
  assert.deepEqual([jobs[0].linkTitle, jobs[0].fallbackLanguage], ["Kedi şaşkın 猫", "tr"]);
});

test("maxTags is capped by the tier", async (t) => {
  const { tag, jobs } = await signedIn(t);
  await tag({ tier: "standard", maxTags: 25 });
  await tag({ tier: "advanced", maxTags: 1000 });
  await tag({});
  assert.deepEqual(
    jobs.map(({ maxTags }) => maxTags),
    [5, 25, 5]
  );
});

test("a title alone is enough, up to its limit in characters", async (t) => {
  const { tag, jobs } = await signedIn(t);
  const linkTitle = "😹".repeat(300);
  assert.equal((await tag({ frames: [], linkTitle })).status, 200);
  assert.equal(jobs[0].linkTitle, linkTitle);
  assertRefused(await tag({ linkTitle: linkTitle.repeat(9) }), 400, "INVALID_REQUEST", /linkTitle/);
});

test("each bad request gets a 4xx that names the cause, and never reaches the tagger", async (t) => {
  const { tag, post, jobs } = await signedIn(t);
  const padded = (bytes) => Buffer.concat([plainJpeg], bytes);
  // The header claims 60000×60000 pixels.
  const enormous = Buffer.from(plainJpeg);
  enormous.writeUInt32BE(0xea60ea60, enormous.indexOf(Buffer.from([0xff, 0xc0])) + 5);

  for (const [fields, ...refusal] of [
    [{ frames: [], linkTitle: "  " }, 400, "NOTHING_TO_TAG"],
    [{ tier: "best" }, 400, "INVALID_REQUEST", /tier/],
    [{ maxTags: "many" }, 400, "INVALID_REQUEST", /maxTags/],
    [{ maxTags: 0 }, 400, "INVALID_REQUEST", /maxTags/],
    [{ picture: new Blob([plainJpeg]) }, 400, "INVALID_REQUEST", /"frames"/],
    [{ frames: [plainJpeg, await plainPicture().png().toBuffer()] }, 415, "NOT_JPEG", /Frame 2/],
    [{ frames: [Buffer.alloc(0)] }, 415, "NOT_JPEG"],
    [{ frames: [plainJpeg.subarray(0, 30)] }, 422, "DAMAGED_FRAME"],
    [{ frames: [enormous] }, 413, "TOO_MANY_PIXELS", /60000×60000/],
    [{ frames: Array(4).fill(plainJpeg) }, 413, "TOO_MANY_FRAMES"],
    [{ frames: [padded(MAX_FRAME_BYTES + 1)] }, 413, "FRAME_TOO_LARGE"],
    [{ frames: [padded(10 * MAX_FRAME_BYTES)] }, 413, "BODY_TOO_LARGE"]
  ]) {
    assertRefused(await tag(fields), ...refusal);
  }
  assertRefused(await post({ json: { frames: [] } }), 415, "WRONG_CONTENT_TYPE");
  assertRefused(await post({}), 415, "WRONG_CONTENT_TYPE");
  const noBoundary = { "content-type": "multipart/form-data" };
  assertRefused(await post({ body: "x", headers: noBoundary }), 400, "INVALID_REQUEST");
  assert.equal(jobs.length, 0);
  assert.equal((await tag({ frames: Array(3).fill(padded(MAX_FRAME_BYTES)) })).status, 200);
});

test("a body that declares no length is cut off at the same limit", async (t) => {
  const { post } = await signedIn(t);
  const reply = await post({
    body: new Blob([Buffer.alloc(4 * MAX_FRAME_BYTES, "x")]).stream(),
    duplex: "half",
    headers: { "content-type": "multipart/form-data; boundary=edge" }
  });
  assertRefused(reply, 413, "BODY_TOO_LARGE");
});

test("a body that is cut or altered anywhere gets an answer, and never a 5xx", async (t) => {
  const { post } = await signedIn(t);
  const encoded = new Response(tagForm({ tier: "standard", frames: [plainJpeg, plainJpeg] }));
  const whole = Buffer.from(await encoded.arrayBuffer());
  const headers = { "content-type": encoded.headers.get("content-type") };
  const place = fc.nat(whole.length - 1);
  await fc.assert(
    fc.asyncProperty(place, fc.option(fc.nat(255), { freq: 2 }), async (at, byte) => {
      const body =
        byte === null ? whole.subarray(0, at) : Buffer.from(whole).fill(byte, at, at + 1);
      const { status } = await post({ body, headers, signal: AbortSignal.timeout(20_000) });
      assert.ok(status < 500);
    }),
    { seed: 7, numRuns: 200, endOnFailure: true }
  );
});

test("damage that only the decoder finds is the client's fault too", async (t) => {
  const tag = () => Promise.reject(Object.assign(new Error("bad"), { code: "DAMAGED_FRAME" }));
  const server = await signedIn(t, { taggerParts: { tag } });
  assertRefused(await server.tag(), 422, "DAMAGED_FRAME");
});

test("a request that waits for the advanced model does not hold up the standard tier", async (t) => {
  let finishDownload;
  const whenDownloaded = async (tier) =>
    tier === "advanced" && new Promise((resolve) => (finishDownload = resolve));
  const server = await signedIn(t, { taggerParts: { whenDownloaded } });
  const advanced = server.tag({ tier: "advanced" });
  await waitUntil(() => finishDownload);

  assert.equal((await server.tag()).status, 200);
  finishDownload();
  assert.equal((await advanced).body.modelTier, "advanced");
});

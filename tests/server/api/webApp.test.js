import assert from "node:assert/strict";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { assertRefused, startApi } from "./setUp.js";

const SCRIPT = "entry-0123456789abcdef0123456789abcdef.js";
const asBrowser = { accept: "text/html,*/*", "accept-encoding": "gzip, br" };

async function startSite(t) {
  const folder = await temporaryFolder(t);
  const webDir = join(folder, "web");
  await mkdir(webDir);
  await writeFile(join(folder, "outside.txt"), "outside");
  await writeFile(join(webDir, ".sources"), "stamp");
  await writeFile(join(webDir, "index.html"), "page");
  await writeFile(join(webDir, SCRIPT), "script");
  await writeFile(join(webDir, `${SCRIPT}.br`), brotliCompressSync("script"));
  const { api } = await startApi(t, {}, { webDir });
  return (path, headers = asBrowser) => api.call("GET", path, { headers });
}

test("every route of the app gets the page, which is checked on each visit", async (t) => {
  const get = await startSite(t);
  for (const path of ["/", "/settings", "/item/42?from=a.b"]) {
    const { status, body, headers } = await get(path);
    assert.deepEqual([status, body, headers.get("cache-control")], [200, "page", "no-cache"]);
  }
  const etag = (await get("/")).headers.get("etag");
  const revalidation = { ...asBrowser, "if-none-match": etag, "cache-control": "max-age=0" };
  assert.equal((await get("/", revalidation)).status, 304);
});

test("a file named by its content is compressed and cached for good", async (t) => {
  const get = await startSite(t);
  const { body, headers } = await get(`/${SCRIPT}`);
  assert.deepEqual([body, headers.get("content-encoding")], ["script", "br"]);
  assert.match(headers.get("content-type"), /javascript/);
  assert.match(headers.get("cache-control"), /immutable/);
  assert.match(headers.get("vary"), /accept-encoding/i);
  assert.equal((await get(`/${SCRIPT}`, { "accept-encoding": "identity" })).body, "script");
});

test("missing files, hidden files and paths outside the build are refused", async (t) => {
  const get = await startSite(t);
  assertRefused(await get("/old.js"), 404, "NOT_FOUND");
  assertRefused(await get("/tags", { accept: "application/json" }), 404, "NOT_FOUND");
  for (const path of ["/.sources", "/..%2foutside.txt", "/%2e%2e%5coutside.txt", "/%00.js", "/%"]) {
    const { status, body } = await get(path);
    assert.ok(status >= 400 && status < 500 && body.code, path);
  }
});

test("other origins may call the API only when they are listed", async (t) => {
  const origin = "http://localhost:8081";
  const headers = { origin, "access-control-request-method": "DELETE" };
  async function allowedBy(environment) {
    const { api } = await startApi(t, environment);
    const reply = await api.call("OPTIONS", "/account", { headers });
    return reply.headers.get("access-control-allow-origin");
  }
  assert.equal(await allowedBy({}), null);
  assert.equal(await allowedBy({ CORS_ORIGINS: "https://memes.example" }), null);
  assert.equal(await allowedBy({ CORS_ORIGINS: origin }), origin);
});

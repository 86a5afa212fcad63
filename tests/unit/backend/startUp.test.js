import assert from "node:assert/strict";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { needsInstall } from "../../../scripts/setUp.js";
import { createDownloadBar } from "../../../server/downloadBar.js";
import { readSettings } from "../../../server/settings.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";

test("the defaults are loopback, real models, no trusted proxy and room for a big import", () => {
  const { host, standIn, trustProxy, dailyTagQuota, port } = readSettings({ PORT: "" });
  assert.deepEqual(
    [host, port, standIn, trustProxy, dailyTagQuota],
    ["127.0.0.1", 3000, undefined, undefined, 5000]
  );
});

test("a wrong setting is named, and its value is not repeated", () => {
  for (const [name, value] of Object.entries({
    PORT: "70000",
    DAILY_TAG_QUOTA: "-1",
    STAND_IN: "yes",
    TRUST_PROXY: "true",
    DATABASE_URL: "mysql://name:password@host"
  })) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value)
    );
  }
});

test("an install is needed when a package is missing or its version is stale", async (t) => {
  const root = await temporaryFolder(t);
  const write = (path, json) => writeFile(join(root, path), JSON.stringify(json));
  const packages = (version) => ({ "node_modules/a": { version } });
  const lock = (version) =>
    write("package-lock.json", {
      packages: { "": {}, ...packages(version), "node_modules/mac-only": { optional: true } }
    });
  await write("package.json", { devDependencies: { a: "1" } });
  await lock("1.0.0");
  await mkdir(join(root, "node_modules/a"), { recursive: true });
  assert.equal(needsInstall(root), true);
  await write("node_modules/.package-lock.json", { packages: packages("1.0.0") });
  assert.equal(needsInstall(root), false);
  await lock("1.0.1");
  assert.equal(needsInstall(root), true);
  await lock("1.0.0");
  await rm(join(root, "node_modules/a"), { recursive: true });
  assert.equal(needsInstall(root), true);
});

test("in a log, a download is a line per tenth", () => {
  const lines = [];
  const bar = createDownloadBar({ write: (line) => lines.push(line) });
  for (let mb = 0; mb <= 300; mb++) bar.show({ file: "a.bin", received: mb * 1e6, total: 300e6 });
  bar.show({ file: "b.bin", received: 5, total: 0 });
  assert.equal(lines.length, 13);
  assert.equal(lines[6], "  [############------------] 50% of 300 MB\n");
  assert.equal(lines.at(-1), "Downloading b.bin\n");
});

import assert from "node:assert/strict";
import { after, before } from "node:test";
import { launchBrowser, PHONE, WEB_DIR } from "./browser.js";
import driveApp from "./driveApp.js";
import { startServer } from "./startServer.js";

const STEP_TIMEOUT_MS = 30_000;

// Desktop Linux has no Web Share API.
function recordShares() {
  globalThis.shared = [];
  navigator.canShare = () => true;
  navigator.share = async ({ url, files }) => {
    globalThis.shared.push(url ? { url } : { type: files[0].type, size: files[0].size });
  };
}

/**
 * Gives a test file one browser and one backend (see startServer for `serverOptions`).
 * `install(t)` then opens a fresh copy of the app, past the intro, and fails on any page error.
 */
export function setUpBrowser(serverOptions = { standIn: true }) {
  const rig = {};

  before(async () => {
    [rig.browser, rig.server] = await Promise.all([
      launchBrowser(),
      startServer({ ...serverOptions, webDir: WEB_DIR })
    ]);
  });
  after(() => Promise.all([rig.browser?.close(), rig.server?.close()]));

  rig.install = async (t, { beforeLoad, staysOnIntro, hasShareSheet, ...contextOptions } = {}) => {
    const context = await rig.browser.newContext({ ...PHONE, ...contextOptions });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    const errors = [];
    context.on("weberror", (error) => errors.push(error.error().stack));
    t.after(async () => {
      await context.close();
      rig.server.standIn?.set({ mode: "ok" });
      assert.deepEqual(errors, []);
    });
    const page = await context.newPage();
    if (hasShareSheet) await page.addInitScript(recordShares);
    await beforeLoad?.(page);
    await page.goto(rig.server.url);
    const app = driveApp(page);
    if (!staysOnIntro) await app.start();
    return app;
  };

  return rig;
}

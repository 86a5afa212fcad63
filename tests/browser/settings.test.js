import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpBrowser } from "../support/browserApp.js";
import { drawMeme } from "../support/drawMeme.js";

const rig = setUpBrowser();

test("premium: cancel, fail, buy, retag all, and keep the tags after it ends", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(await drawMeme("cat"));
  await app.untilTagged(1);
  await app.openTab("Settings");
  await app.tap("Retag all Premium only");
  await app.text("Sandbox: purchases are simulated and charge nothing.").waitFor();

  await app.tap("Restore");
  await app.text("No purchase to restore").waitFor();
  for (const [outcome, message] of [
    ["Is cancelled", /^Purchase cancelled/],
    ["Fails", /^The purchase failed/],
    ["Succeeds", /^Yearly, until/]
  ]) {
    await app.role("checkbox", outcome).click();
    await app.tap("Yearly · $29.99");
    await app.text(message).waitFor();
  }

  await app.goOffline();
  await app.tap("Retag all");
  await app.role("progressbar", "Tagging").waitFor();
  await app.goOnline();
  await app.role("progressbar", "Tagging").waitFor({ state: "detached" });

  await app.tap("Manage subscription");
  await app.tap("End subscription");
  await app.text("Free").waitFor();
  await app.page.goto(rig.server.url);
  await app.openTile();
  assert.equal((await app.tags()).length, 8);
});

test("the language follows the device until one is chosen, and tagging is told", async (t) => {
  const app = await rig.install(t, { locale: "de-AT" });
  await app.page.locator("html[lang=de][dir=ltr]").waitFor();

  await app.page.goto(`${rig.server.url}/language`);
  await app.role("radio", "العربية").click();
  await app.byId("search-input").waitFor();
  await app.page.reload();
  await app.byId("search-input").waitFor();
  await app.page.locator("html[lang=ar][dir=rtl]").waitFor();

  await app.paste({ files: [await drawMeme("cat")] });
  const [request] = await Promise.all([
    app.page.waitForRequest("**/tag"),
    app.dialog.getByRole("button").last().click()
  ]);
  assert.equal(request.headers()["accept-language"], "ar");
  assert.ok((await app.tiles.boundingBox()).x > 200, "the newest item is on the right");
});

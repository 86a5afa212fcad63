import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpBrowser } from "../support/browserApp.js";
import { drawMany, drawMeme } from "../support/drawMeme.js";

const rig = setUpBrowser();

test("a long press selects items, to collect or delete them together", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(...(await drawMany(4)));
  await app.untilTagged(4);
  const selectFirstTwo = async () => {
    await app.longPress(app.tiles.first());
    await app.tiles.nth(1).click();
    await app.text("Selected: 2").waitFor();
  };

  await selectFirstTwo();
  await app.tap("Add to collection");
  await app.nameCollection("Pets");
  await app.role("checkbox", "Pets").click();
  await app.untilCount("item-tile", 2);

  await selectFirstTwo();
  await app.tap("Delete");
  await app.text("Delete 2 items?").waitFor();
  await app.tapInDialog("Delete");
  await app.tap("Show everything");
  await app.untilCount("item-tile", 2);
});

test("a collection's name is checked, and a swipe renames it", async (t) => {
  const app = await rig.install(t);
  await app.openTab("Collections");
  await app.nameCollection("Work");
  await app.untilCount("collection-row", 1);
  await app.nameCollection(" WORK ");
  await app.text("You already have a collection named “Work”").waitFor();
  await app.role("textbox", "Name").fill("x".repeat(41));
  await app.tapInDialog("Create");
  await app.text("A name needs 1 to 40 characters").waitFor();
  await app.tapInDialog("Cancel");

  const { y } = await app.byId("collection-row").boundingBox();
  await app.page.mouse.move(300, y + 40);
  await app.page.mouse.down();
  await app.page.mouse.move(120, y + 40, { steps: 12 });
  await app.page.mouse.up();
  await app.tap("Rename");
  await app.role("textbox", "Name").fill("<b>Team</b>");
  await app.tapInDialog("Save");
  await app.text("<b>Team</b>").waitFor();
});

test("a share that arrives during another waits its turn", async (t) => {
  const app = await rig.install(t, { staysOnIntro: true });
  await app.byId("start").waitFor();
  await app.paste({ files: [await drawMeme("cat")] });
  await app.paste({ text: "just words" });
  await app.paste({ files: [await drawMeme("dog")] });

  await app.tapInDialog("Save");
  await app.text("This type can't be saved").waitFor();
  await app.tapInDialog("Close");
  await app.tapInDialog("Save");
  await app.start();
  await app.untilCount("item-tile", 2);
});

test("items that failed are retried together", async (t) => {
  const app = await rig.install(t);
  await app.page.route("**/tag", (route) => route.fulfill({ status: 400, json: {} }));
  await app.importFiles(...(await drawMany(2)));
  await app.text("Not tagged: 2").waitFor();

  await app.page.unroute("**/tag");
  await app.tap("Retry all");
  await app.untilCount("badge-failed", 0);
  await app.untilTagged(2);
  await app.openTile();
  assert.equal((await app.tags()).length, 5);
});

test("the app opens and saves with no backend", async (t) => {
  const refuseApi = (page) => page.route(/\/(auth|tag)\b/, (route) => route.abort());
  const app = await rig.install(t, { beforeLoad: refuseApi });
  await app.importFiles(await drawMeme("pizza"));
  await app.openTile();
  await app.tap("Delete");
  await app.tapInDialog("Delete");
  await app.text(/^Nothing saved yet/).waitFor();
});

import { readFileSync } from "node:fs";
import { drawGif, drawMeme } from "./drawMeme.js";

/** Visits every screen, sheet and dialog of a fresh install, and calls `look(name)` on each. */
export default async function tourScreens(app, { language, linkUrl, look }) {
  const strings = JSON.parse(
    readFileSync(new URL(`../../locales/${language}.json`, import.meta.url))
  );
  const t = (key) => key.split(".").reduce((group, name) => group[name], strings);
  const tap = (key) => app.tap(t(key));
  const tapRow = (key) => app.page.getByRole("button", { name: t(key) }).click();
  const answer = (key) => app.tapInDialog(t(key));
  const { keyboard, mouse } = app.page;

  await app.byId("start").waitFor();
  await look("intro");
  await app.start();
  await look("empty library");

  await app.chooseFiles(app.role("button", t("library.import")), [
    await drawMeme("dog", "WHO IS A GOOD BOY"),
    await drawGif("crying", "cat"),
    await drawMeme("pizza", "DIET STARTS", "TOMORROW"),
    { name: "notes.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4".padEnd(99)) }
  ]);
  await app.untilTagged(3);
  await look("import report");
  await tap("common.close");

  await app.paste({ text: linkUrl });
  await answer("common.save");
  await app.untilTagged(4);
  await app.paste({ files: [await drawMeme("cat", "YOU SAID FIVE MINUTES", "AN HOUR AGO")] });
  await answer("collections.new");
  await keyboard.type("Replies for the very long team chat\n");
  await app.dialog.getByRole("checkbox").waitFor();
  await look("save sheet");
  await answer("common.save");
  await app.untilTagged(5);

  await app.byId("tile-send").nth(2).click();
  await app.byId("search-input").click();
  await app.byId("most-sent-tile").waitFor();
  await look("empty search");
  await app.search("ca");
  await app.byId("suggestion").first().waitFor();
  await look("results");
  await app.search("qzxwvk");
  await app.text(t("search.noMatch")).waitFor();
  await look("no match");
  await tap("common.back");

  await app.longPress(app.tiles.nth(1));
  await look("selection");
  await tap("common.cancel");

  await app.tiles.first().click();
  await app.byId("tag-chip").first().waitFor();
  await look("item");
  await app.role("button", t("status.upgrade")).hover();
  await mouse.wheel(0, 1000);
  await look("item's facts");
  await tap("item.addToCollection");
  await look("collection chooser");
  await answer("common.cancel");
  await tap("common.delete");
  await look("delete question");
  await answer("common.cancel");
  await tap("common.back");

  await app.openTab(t("tabs.collections"));
  await look("collections");
  await tap("collections.new");
  await answer("collections.create");
  await app.dialog.getByRole("alert").waitFor();
  await look("name question");
  await answer("common.cancel");
  await app.byId("collection-row").click();
  await look("collection");
  await tap("common.back");

  await app.openTab(t("tabs.settings"));
  await look("settings");
  await tap("settings.upgrade");
  await look("paywall");
  await app.page.getByRole("button", { name: "$4.99" }).click();
  for (const key of ["settings.manage", "settings.language", "erase.title"]) {
    await tapRow(key);
    await look(key);
    await tap("common.back");
  }
}

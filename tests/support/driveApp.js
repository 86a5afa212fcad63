import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";

/** What a person does in the app. A file is Playwright's `{ name, mimeType, buffer }`. */
export default function driveApp(page) {
  const shown = (locator) => locator.filter({ visible: true });
  const byId = (id) => shown(page.getByTestId(id));
  const role = (kind, name, within = page) => shown(within.getByRole(kind, { name, exact: true }));
  const dialog = page.getByRole("dialog").last();

  /** Pastes `{ files }` or `{ text }`, as a browser's share sheet. */
  const paste = ({ files = [], text }) =>
    page.evaluate(
      ([encodedFiles, pastedText]) => {
        const clipboardData = new DataTransfer();
        if (pastedText) clipboardData.setData("text/plain", pastedText);
        for (const { name, mimeType, base64 } of encodedFiles) {
          const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
          clipboardData.items.add(new File([bytes], name, { type: mimeType }));
        }
        document.body.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }));
      },
      [files.map(({ buffer, ...file }) => ({ ...file, base64: buffer.toString("base64") })), text]
    );

  async function chooseFiles(button, files) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
    await chooser.setFiles(files);
  }

  async function untilCount(id, count) {
    const all = byId(id);
    do {
      if (count > 0) await all.nth(count - 1).waitFor();
      await all.nth(count).waitFor({ state: "detached" });
    } while ((await all.count()) !== count);
  }

  return {
    page,
    dialog,
    byId,
    role,
    paste,
    chooseFiles,
    untilCount,
    tiles: byId("item-tile"),
    text: (words) => shown(page.getByText(words, { exact: typeof words === "string" })).first(),
    tap: (name) => role("button", name).click(),
    tapInDialog: (name) => role("button", name, dialog).click(),
    openTab: (name) => role("tab", name).or(role("link", name)).click(),
    importFiles: (...files) => chooseFiles(role("button", "Import from photos"), files),
    search: (query) => byId("search-input").fill(query),
    tags: () => byId("tag-chip").allInnerTexts(),

    async start() {
      await byId("start").click();
      await byId("search-input").waitFor();
    },
    async share(incoming) {
      await paste(incoming);
      await role("button", "Save", dialog).click();
    },
    async untilTagged(count) {
      await untilCount("item-tile", count);
      await untilCount("tagging-spinner", 0);
    },
    async openTile(index = 0) {
      await byId("item-tile").nth(index).click();
      await role("button", "Retag").waitFor();
    },
    async nameCollection(name) {
      await role("button", "New collection").last().click();
      await role("textbox", "Name").fill(name);
      await role("button", "Create").click();
    },
    /** The library's stored state, read as a user would: from its export. Reloads the page. */
    async exportedLibrary() {
      await page.goto(new URL("/settings", page.url()).href);
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        page.getByRole("button", { name: "Export library" }).click()
      ]);
      return JSON.parse(
        strFromU8(unzipSync(await readFile(await download.path()))["library.json"])
      );
    },
    /** What next reaches the share sheet of an app installed with `hasShareSheet`. */
    nextShared: async () =>
      (await page.waitForFunction(() => globalThis.shared.shift())).jsonValue(),
    /** Holds until the selection starts: a busy page can see a timed release before its own timer. */
    async longPress(tile) {
      await tile.hover();
      await page.mouse.down();
      await shown(page.getByRole("toolbar")).waitFor();
      await page.mouse.up();
    },
    /** Cuts the connection, once the page has the lexicon that it fetches after launch. */
    async goOffline() {
      await page.waitForFunction(() =>
        performance.getEntriesByType("resource").some(({ name }) => name.includes("/lexicon."))
      );
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),
    /** Holds the next tagging request back until the returned function is called. */
    async holdTagging() {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      await page.route("**/tag", (route) => released.then(() => route.continue()), { times: 1 });
      return release;
    },

    /** The path of every file in the page's private storage, apart from the database's own. */
    mediaFiles: () =>
      page.evaluate(async function list(folder, prefix = "") {
        const paths = [];
        for await (const [name, entry] of folder ?? (await navigator.storage.getDirectory())) {
          if (name === "database") continue;
          paths.push(
            ...(entry.kind === "file" ? [prefix + name] : await list(entry, `${prefix}${name}/`))
          );
        }
        return paths;
      })
  };
}

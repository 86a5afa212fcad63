import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const PATH = "/library-without-screens";

let bundling;
const bundle = () =>
  (bundling ??= build({
    entryPoints: [fileURLToPath(new URL("libraryPage.entry.js", import.meta.url))],
    bundle: true,
    write: false
  }).then(({ outputFiles }) => outputFiles[0].text));

/**
 * Takes `page` to a blank page of the app's origin, where `await openInPage()` sets the globals
 * `library` and `device`. It shares its storage with the app.
 */
export async function goToLibraryPage(page, origin) {
  const url = origin + PATH;
  const body = '<!doctype html><meta charset="utf-8"><input type="file" multiple>';
  await page.route(url, (route) => route.fulfill({ contentType: "text/html", body }), { times: 1 });
  await page.goto(url);
  await page.addScriptTag({ content: await bundle() });
}

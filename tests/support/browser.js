import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";

export const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL("../../dist", import.meta.url));

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found)
    throw new Error("Browser tests need Chromium: put it on PATH, or set CHROMIUM to its path.");
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--disable-background-networking",
    "--disable-component-update"
  ]
});

export const launchBrowser = () => chromium.launch(launchOptions());

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US" };

import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { exitOnFailure, ROOT, runStep } from "./runStep.js";

const WEB_DIR = join(ROOT, "dist");
const STAMP = ".sources";
const SOURCES = `app assets components constants lexicon locales platform public services store
  vocabulary app.json app.config.js babel.config.cjs metro.config.js package-lock.json
  scripts/buildWeb.js`.split(/\s+/);
const ALREADY_COMPRESSED = /\.(png|jpe?g|gif|webp|woff2?|mp4|webm)$/;
// The highest quality, 11, would make the build wait for little gain.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function filesUnder(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function hashSources() {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Compressing once, here, leaves the server's cores to the models. */
async function writeCompressedCopies(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Exports the web app to dist/, unless that was built from these very sources. */
export async function buildWeb() {
  runStep("npm run --silent build:assets");
  const sources = hashSources();
  if (sources === (await readFile(join(WEB_DIR, STAMP), "utf8").catch(() => null))) return WEB_DIR;

  console.error("Building the web app.");
  // Built aside, so that a failed build leaves the last good one in place.
  const draftName = `.expo/web-${process.pid}`;
  const draft = join(ROOT, draftName);
  try {
    runStep(`npm exec --no -- expo export --platform web --output-dir ${draftName}`, {
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      NODE_ENV: "production"
    });
    const compressible = filesUnder(draft).filter((file) => !ALREADY_COMPRESSED.test(file));
    await Promise.all(compressible.map(writeCompressedCopies));
    await writeFile(join(draft, STAMP), sources);
    await rm(WEB_DIR, { recursive: true, force: true });
    await rename(draft, WEB_DIR);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return WEB_DIR;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await exitOnFailure(buildWeb);

// Puts SQLite's WebAssembly build where public/databaseWorker.js loads it from.
import { copyFileSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { ROOT } from "./runStep.js";

const wasm = createRequire(import.meta.url).resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm");
const target = join(ROOT, "public", "sqlite");

mkdirSync(target, { recursive: true });
for (const name of ["sqlite3.js", "sqlite3.wasm"]) {
  copyFileSync(join(dirname(wasm), name), join(target, name));
}

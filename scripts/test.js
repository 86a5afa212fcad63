// Sets itself up, runs the suites named on the command line (or all), and ends with their total.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exitOnFailure, ROOT } from "./runStep.js";
import { setUp } from "./setUp.js";

const run = (...options) =>
  spawnSync(process.execPath, options, { cwd: ROOT, stdio: "inherit" }).status;

const nodeSuite =
  (...options) =>
  (name, report) => {
    const folder = join("tests", name);
    const files = readdirSync(join(ROOT, folder), { recursive: true }).filter((file) =>
      file.endsWith(".test.js")
    );
    const status = run(
      "--test",
      ...options,
      ...["--test-reporter=spec", "--test-reporter-destination=stdout"],
      ...["--test-reporter=tap", `--test-reporter-destination=${report}`],
      ...files.sort().map((file) => join(folder, file))
    );
    const count = (word) =>
      Number(readFileSync(report, "utf8").match(RegExp(`^# ${word} (\\d+)`, "m"))[1]);
    return {
      status,
      passed: count("pass"),
      failed: count("fail") + count("cancelled"),
      skipped: count("skipped")
    };
  };

function jestSuite(_, report) {
  const status = run("node_modules/jest/bin/jest.js", "--json", `--outputFile=${report}`);
  const result = JSON.parse(readFileSync(report, "utf8"));
  return {
    status,
    passed: result.numPassedTests,
    failed: result.numFailedTests,
    skipped: result.numPendingTests
  };
}

const ONE_AT_A_TIME = "--test-concurrency=1";
const SUITES = {
  unit: nodeSuite(),
  phone: jestSuite,
  server: nodeSuite(ONE_AT_A_TIME),
  browser: nodeSuite(ONE_AT_A_TIME),
  acceptance: nodeSuite(ONE_AT_A_TIME)
};

await exitOnFailure(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
  if (unknown) throw new Error(`"${unknown}" is not one of: ${Object.keys(SUITES).join(", ")}.`);
  await setUp();

  const reports = mkdtempSync(join(tmpdir(), "meme-tests-"));
  const total = { passed: 0, failed: 0, skipped: 0 };
  for (const name of names) {
    console.log(`\n== ${name} tests`);
    const { status, passed, failed, skipped } = SUITES[name](name, join(reports, name));
    total.passed += passed;
    // A suite that could not start has failed, though none of its tests did.
    total.failed += Math.max(failed, status === 0 ? 0 : 1);
    total.skipped += skipped;
  }
  rmSync(reports, { recursive: true });

  const skipped = total.skipped > 0 ? `, ${total.skipped} skipped` : "";
  console.log(`\n${total.passed} passed, ${total.failed} failed${skipped}`);
  process.exitCode = total.failed > 0 ? 1 : 0;
});

import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import withAndroidShareFixes from "../../../plugins/withAndroidShareFixes.cjs";

const MODULE = "node_modules/expo-share-intent";
const KOTLIN = `${MODULE}/android/src/main/java/expo/modules/shareintent`;

const runMod = (name, mod) =>
  withAndroidShareFixes({}).mods.android[name]({ modRequest: {}, modResults: {}, ...mod });

test("the handover is copied only while the module still works as it expects", async (t) => {
  const projectRoot = mkdtempSync(join(tmpdir(), "meme-plugin-"));
  t.after(() => rmSync(projectRoot, { recursive: true }));
  for (const path of [KOTLIN, `${MODULE}/package.json`]) {
    cpSync(new URL(`../../../${path}`, import.meta.url), join(projectRoot, path), {
      recursive: true
    });
  }
  const modRequest = { projectRoot, platformProjectRoot: projectRoot };
  await runMod("dangerous", { modRequest });
  assert.ok(existsSync(join(projectRoot, "app/src/main/java/sharehandover/ShareHandover.kt")));

  const source = join(projectRoot, KOTLIN, "ExpoShareIntentModule.kt");
  writeFileSync(source, readFileSync(source, "utf8").replaceAll("EXTRA_TEXT", "EXTRA_SUBJECT"));
  await assert.rejects(runMod("dangerous", { modRequest }), /needs .*EXTRA_TEXT/);
});

test("the first share is parked before Expo sees it, and a changed activity is an error", async () => {
  const edit = (contents) => runMod("mainActivity", { modResults: { contents } });
  const activity = "override fun onCreate(savedInstanceState: Bundle?) {\nsuper.onCreate(null)\n}";
  const { modResults } = await edit(activity);
  assert.match(modResults.contents, /parkShare\(.*fun onCreate.*parkFirstShare.*super\.onCreate/s);
  await assert.rejects(edit(activity.replace("savedInstanceState", "state")), /onCreate/);
});

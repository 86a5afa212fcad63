import assert from "node:assert/strict";
import { test } from "node:test";
import { applyEdits, insertAbove, replace } from "../../../plugins/editSource.cjs";

const SOURCE = "func start() {\n  old()\n  old()\n}";
const EDITS = [insertAbove(/func start/, "ours", "let added = 1"), replace("old()", "new($&)", 2)];

test("edits are made literally, and a second pass changes nothing", () => {
  const edited = applyEdits(SOURCE, EDITS);
  const code = edited.split("\n").filter((line) => !line.startsWith("//"));
  assert.deepEqual(code, ["let added = 1", "func start() {", "  new($&)", "  new($&)", "}"]);
  assert.equal(applyEdits(edited, EDITS), edited);
});

test("an anchor that is missing, or there too often or too seldom, is an error", () => {
  assert.throws(() => applyEdits(SOURCE.replace("start", "begin"), EDITS), /func start/);
  assert.throws(() => applyEdits(SOURCE.replace("old()", ""), EDITS), /found it 1 time/);
  assert.throws(() => applyEdits(`${SOURCE} old()`, EDITS), /found it 3 time/);
});

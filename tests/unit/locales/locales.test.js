import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { LANGUAGES } from "../../../constants/languages.js";
import { REFUSAL_CODES } from "../../../services/Refusal.js";

const ROOT = fileURLToPath(new URL("../../../", import.meta.url));
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT = "{{count, number}}";
const BUTTON_NAMED_BY = {
  "status.retagForMore": "item.retag",
  "sent.copiedStill": "item.send",
  "collections.emptyOne": "item.addToCollection",
  "erase.reinstall": "premium.restore"
};

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

const stringsOf = (language) =>
  Object.fromEntries(
    flatten(JSON.parse(readFileSync(join(ROOT, "locales", `${language}.json`), "utf8")))
  );

const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

const english = stringsOf("en");

function keysNeededBy(plurals) {
  const forms = plurals.resolvedOptions().pluralCategories;
  const keys = Object.keys(english).flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key
  );
  return [...new Set(keys)].sort();
}

/** Arabic's "two" can be spelt out, but not Russian's "one", which also covers 21. */
function coversOneNumber(plurals, form) {
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter((count) => plurals.select(count) === form).length === 1;
}

/** Quoted keys that open a call of t() or notify(), or are a branch of a condition that does. */
function literalKeysIn(source) {
  const calls = source.matchAll(/\b(?:t|notify)\(\s*((?:[^(),]|\([^()]*\))*)/g);
  return [...calls].flatMap(([, argument]) =>
    [...argument.matchAll(/(?:^|[?:]\s*)"([^"]+)"/g)].map(([, key]) => key)
  );
}

for (const language of LANGUAGES) {
  describe(`the ${language} interface`, () => {
    const strings = stringsOf(language);
    const plurals = new Intl.PluralRules(language);

    test("has every string, in the language's plural forms, and no other", () => {
      assert.deepEqual(Object.keys(strings).sort(), keysNeededBy(plurals));
    });

    test("has no empty string", () => {
      for (const [key, text] of Object.entries(strings)) assert.notEqual(text.trim(), "", key);
    });

    test("keeps the placeholders of English", () => {
      for (const [key, text] of Object.entries(strings)) {
        const form = key.match(PLURAL_SUFFIX)?.[1];
        const spellsOutCount = form && !text.includes(COUNT) && coversOneNumber(plurals, form);
        const expected = placeholdersOf(english[key.replace(PLURAL_SUFFIX, "_other")] ?? "");
        assert.deepEqual(placeholdersOf(spellsOutCount ? text + COUNT : text), expected, key);
      }
    });

    test("calls a button by its label", () => {
      for (const [key, button] of Object.entries(BUTTON_NAMED_BY)) {
        assert.ok(strings[key].includes(strings[button]), `${key} should name ${button}`);
      }
    });
  });
}

test("every key that the app names exists", () => {
  const keys = ["app", "components", "store"].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => /\.jsx?$/.test(file))
      .flatMap((file) => literalKeysIn(readFileSync(join(ROOT, folder, file), "utf8")))
  );
  assert.ok(keys.includes("common.cancel"), "the scan should find the app's keys");
  assert.deepEqual(
    keys.filter((key) => !(key in english || `${key}_other` in english)),
    []
  );
});

test("every refusal has a message that uses its details", () => {
  for (const [code, details] of Object.entries(REFUSAL_CODES)) {
    const message = english[`refusal.${code}`];
    assert.ok(message, `${code} should have a message`);
    const names = placeholdersOf(message).map((placeholder) => placeholder.match(/\w+/)[0]);
    assert.deepEqual(names, [...details].sort(), code);
  }
});

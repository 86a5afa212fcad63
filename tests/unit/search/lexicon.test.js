import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { LANGUAGES } from "../../../constants/languages.js";
import { FILLERS } from "../../../lexicon/fillers.js";
import { LEXICON_FILE } from "../../../lexicon/nodeLexicon.js";
import { packLexicon } from "../../../lexicon/packLexicon.js";
import { readLexicon } from "../../../services/search/lexicon/createLexicon.js";
import { readVocabulary } from "../../../vocabulary/readVocabulary.js";
import { openSearchLibrary } from "../../support/searchLibrary.js";

test("the lexicon is under 5 MB, and has filler for every language", () => {
  assert.ok(statSync(LEXICON_FILE).size < 5e6);
  assert.deepEqual(Object.keys(FILLERS), LANGUAGES);
});

test("a packed lexicon gives back its senses and its keys by prefix", () => {
  const keyLists = fc.uniqueArray(fc.stringMatching(/^[ab 猫é]{1,7}$/), {
    minLength: 1,
    maxLength: 900,
    size: "max"
  });
  const senseOf = (key) => ({ kind: "label", language: "zh", strength: 1, target: `${key}!` });
  fc.assert(
    fc.property(keyLists, (unsorted) => {
      const keys = unsorted.toSorted();
      const lexicon = readLexicon(packLexicon(keys.map((key) => [key, [senseOf(key)]])));
      for (const key of keys) assert.deepEqual(lexicon.sensesOf(key), [senseOf(key)]);
      assert.deepEqual(lexicon.sensesOf("z"), []);
      for (const prefix of ["a", "ab", "猫", "é ", "z"]) {
        const expected = keys.filter((key) => key.startsWith(prefix));
        assert.deepEqual(lexicon.keysStartingWith(prefix, Infinity), expected);
      }
    }),
    { seed: 3, numRuns: 15 }
  );
});

test("in every language, an idea's label finds an item with only the English tag", async () => {
  const ideas = readVocabulary().filter((_, at) => at % 80 === 0);
  let appLanguage;
  const { idsFor } = await openSearchLibrary(
    ideas.map(({ label }) => ({ id: label, tags: [label] })),
    { getLanguage: () => appLanguage }
  );
  const missed = [];
  for (const { label, words } of ideas) {
    for (const [language, [word]] of Object.entries(words)) {
      appLanguage = language;
      if (!(await idsFor(word)).includes(label)) missed.push(`${language} ${word}: ${label}`);
    }
  }
  assert.deepEqual(missed, []);
});

test("a word that is also English is read in the app's language", async () => {
  const items = ["bread", "in pain"].map((label) => ({ id: label, tags: [label] }));
  const foundIn = async (language) =>
    (await openSearchLibrary(items, { getLanguage: () => language })).idsFor("pain");
  assert.deepEqual(await foundIn("en"), ["in pain"]);
  assert.deepEqual((await foundIn("fr")).sort(), ["bread", "in pain"]);
});

// The fixtures were written by the first release. They are never regenerated: every later
// version must still open them.
import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import lexicon from "../../../lexicon/nodeLexicon.js";
import { pathsOf } from "../../../services/library/items.js";
import { createSearch } from "../../../services/search/createSearch.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { numbered, openTestLibrary } from "../../support/testLibrary.js";

const fixture = (name) =>
  fileURLToPath(new URL(`../../fixtures/format-1/${name}`, import.meta.url));

async function checkContents({ device, library, all, labelsOf, tagAsAi, storedFiles }) {
  const items = await all();
  const [link, , picture] = items;
  assert.deepEqual(
    items.map((item) => [item.mediaType, item.tagStatus, item.linkTitle, item.sendCount]),
    [
      ["link", "tagged", "Otter news", 0],
      ["gif", "pending", null, 0],
      ["image", "tagged", null, 1]
    ]
  );
  assert.deepEqual(storedFiles(), pathsOf(items).sort());
  assert.deepEqual(
    (await library.collections.list()).map(({ name, count, coverThumbPath }) => [
      name,
      count,
      coverThumbPath
    ]),
    [["Work", 2, picture.thumbPath]]
  );

  const search = createSearch({ ...device, lexicon });
  for (const [query, item] of Object.entries({ pazartesi: picture, kedi: picture, news: link })) {
    assert.equal((await search.find({ query, limit: 1 })).results[0].id, item.id, query);
  }
  assert.equal((await library.save({ text: link.sourceUrl })).outcome, "duplicate");
  assert.equal((await library.save(await numbered(2))).outcome, "saved");
  await tagAsAi(picture.id, ["wrong", "new"]);
  assert.deepEqual(await labelsOf(picture.id), ["mine", "new"]);
}

test("a format-1 database opens with all that it held", async (t) => {
  const directory = await temporaryFolder(t);
  cpSync(fixture("device"), directory, { recursive: true });
  await checkContents(await openTestLibrary(t, { directory }));
});

test("a format-1 archive imports with all that it held", async (t) => {
  const opened = await openTestLibrary(t);
  await opened.library.importArchive(fixture("export.zip"));
  await checkContents(opened);
});

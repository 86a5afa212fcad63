import assert from "node:assert/strict";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathsOf } from "../../../services/library/items.js";
import migrate, { MIGRATIONS } from "../../../services/library/migrate.js";
import openNodeDatabase from "../../support/nodeDatabase.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { bytesOf, numbered, openTestLibrary } from "../../support/testLibrary.js";

// A killed process leaves exactly what is on the disk at that moment. So the folder is copied
// after every statement and every file operation, and each copy is opened as the next launch.

function watchSteps({ db, files }, onStep) {
  const watched = (target, names) => {
    const wrap =
      (action) =>
      async (...parameters) => {
        const result = await action(...parameters);
        onStep();
        return result;
      };
    return Object.fromEntries(names.map((name) => [name, wrap(target[name])]));
  };
  const statements = ["run", "get", "exec"];
  const { transaction } = db;
  db.transaction = (work) => transaction((tx) => work({ ...tx, ...watched(tx, statements) }));
  Object.assign(db, watched(db, ["run", "exec", "transaction"]));
  Object.assign(files, watched(files, ["copy", "write", "writeParts", "remove"]));
}

async function checkRelaunch(t, directory, describe) {
  const opened = await openTestLibrary(t, { directory, adapt: ({ db }) => void skipSyncs(db) });
  const { db } = opened.device;
  const items = await opened.all();
  assert.deepEqual(await db.all("PRAGMA integrity_check"), [{ integrity_check: "ok" }]);
  assert.deepEqual(opened.storedFiles(), pathsOf(items).sort());
  const unfinished = items.filter((item) => item.tagStatus === "pending").length;
  assert.equal((await db.all("SELECT 1 FROM tagJobs")).length, unfinished);
  const times = items.map((item) => item.createdAt);
  assert.deepEqual(
    times,
    [...times].sort((a, b) => b - a)
  );
  return describe(opened);
}

/** Waiting for the disk only guards against a power cut, and makes these tests slow. */
function skipSyncs(db) {
  const { exec } = db;
  db.exec = (sql) => exec(sql.replace("synchronous = FULL", "synchronous = OFF"));
}

/** Returns the states, in order and without repeats, that relaunching after each step finds. */
async function statesAfterKills(t, { prepare, act, describe }) {
  const root = await temporaryFolder(t);
  const directory = join(root, "live");
  const copies = [];
  let isWatching = !prepare;
  const copy = () => {
    if (!isWatching) return;
    copies.push(join(root, `kill-${copies.length}`));
    cpSync(directory, copies.at(-1), { recursive: true });
  };
  const opened = await openTestLibrary(t, {
    directory,
    async adapt(device) {
      // With so small a cache, unfinished transactions reach the file and must be rolled back.
      await device.db.exec("PRAGMA cache_size = 1; PRAGMA cache_spill = 1");
      skipSyncs(device.db);
      watchSteps(device, copy);
    }
  });
  const prepared = await prepare?.(opened);
  isWatching = true;
  await act?.(opened, prepared);
  isWatching = false;

  const states = [];
  for (const folder of copies) states.push(await checkRelaunch(t, folder, describe));
  return states.filter((state, index) => state !== states[index - 1]);
}

const countItems = async ({ library }) => (await library.countItems()).total;

test("killed while saving, the item is either whole or absent", async (t) => {
  const states = await statesAfterKills(t, {
    prepare: ({ add }) => add(1),
    act: ({ add }) => add(2),
    describe: countItems
  });
  assert.deepEqual(states, [1, 2]);
});

test("killed while tagging, the item has all of its old tags or all of the new", async (t) => {
  const states = await statesAfterKills(t, {
    async prepare({ add, tagAsAi }) {
      const item = await add(1);
      await tagAsAi(item.id, ["old", "older"]);
      return item;
    },
    act: ({ library, tagAsAi }, item) =>
      library.withFrames(item, () => tagAsAi(item.id, ["new", "newer"])),
    describe: async ({ all, labelsOf }) => (await labelsOf((await all())[0].id)).join()
  });
  assert.deepEqual(states, ["old,older", "new,newer"]);
});

const threeItems = async ({ add }) => [await add(1), await add(2), await add(3)];

test("killed while deleting, the items are whole or wholly gone", async (t) => {
  const states = await statesAfterKills(t, {
    prepare: threeItems,
    act: ({ library }, [first, second]) => library.deleteItems([first.id, second.id]),
    describe: countItems
  });
  assert.deepEqual(states, [3, 1]);
});

test("killed while erasing, the next launch finishes the job", async (t) => {
  const states = await statesAfterKills(t, {
    prepare: threeItems,
    act: ({ library }) => library.eraseEverything(),
    describe: countItems
  });
  assert.deepEqual(states, [3, 0]);
});

test("killed while importing older items, the library is in order at the next launch", async (t) => {
  const states = await statesAfterKills(t, {
    async prepare({ library, add }) {
      const { id } = await add(1);
      const archive = new Blob([await bytesOf((await library.exportArchive()).reference)]);
      await library.deleteItems([id]);
      await add(2);
      return archive;
    },
    act: ({ library }, archive) => library.importArchive(archive),
    describe: countItems
  });
  assert.deepEqual(states, [1, 2]);
});

test("killed while creating the database, the next launch can save", async (t) => {
  const states = await statesAfterKills(t, {
    describe: async ({ library }) => (await library.save(await numbered(1))).outcome
  });
  assert.deepEqual(states, ["saved"]);
});

test("a migration that stops half way changes nothing", async () => {
  const db = openNodeDatabase();
  await migrate(db);
  const broken = "ALTER TABLE items ADD COLUMN extra; SELECT missing FROM items";
  await assert.rejects(migrate(db, [...MIGRATIONS, broken]), /no such column/);
  await migrate(db, [...MIGRATIONS, "ALTER TABLE items ADD COLUMN extra"]);
  assert.deepEqual(await db.get("PRAGMA user_version"), { user_version: MIGRATIONS.length + 1 });
});

const HARMS = {
  newerLibrary: (bytes) => bytes.writeUInt32BE(99, 60),
  damagedLibrary: (bytes) => bytes.fill("x", 0, 4096)
};

for (const [code, harm] of Object.entries(HARMS)) {
  test(`${code} is refused, and neither it nor its files are touched`, async (t) => {
    const directory = await temporaryFolder(t);
    const { device, add, storedFiles } = await openTestLibrary(t, { directory });
    const item = await add(1);
    await device.close();
    const path = join(directory, "library.db");
    const bytes = readFileSync(path);
    harm(bytes);
    writeFileSync(path, bytes);

    await assert.rejects(openTestLibrary(t, { directory }), { code });
    assert.deepEqual([readFileSync(path), storedFiles()], [bytes, pathsOf([item])]);
  });
}

test("files are kept even when the database has vanished", async (t) => {
  const directory = await temporaryFolder(t);
  const { device, add } = await openTestLibrary(t, { directory });
  const item = await add(1);
  await device.close();
  writeFileSync(join(directory, "library.db"), "");
  assert.deepEqual((await openTestLibrary(t, { directory })).storedFiles(), pathsOf([item]));
});

test("an index that breaks while the app is open is rebuilt by the next change", async (t) => {
  const { device, add } = await openTestLibrary(t);
  await add(1);
  await device.db.exec("DROP TABLE searchIndex");
  await add(2);
  assert.equal((await device.db.all("SELECT 1 FROM searchIndex")).length, 2);
});

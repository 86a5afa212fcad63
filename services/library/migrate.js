import Refusal from "../Refusal.js";
import library from "./migrations/001-library.js";

/** A database's `user_version` is the number of these that it has had. Only ever append. */
export const MIGRATIONS = [library];

// A rollback journal that is truncated at each commit, unlike a write-ahead log, keeps no copy of
// deleted rows. With secure_delete, neither does the database.
const CONNECTION_SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
`;

/** Sets up the connection and brings the schema up to date, one whole migration at a time. */
export default async function migrate(db, migrations = MIGRATIONS) {
  const { user_version: version } = await db.get("PRAGMA user_version");
  if (version > migrations.length) throw new Refusal("newerLibrary");

  await db.exec(CONNECTION_SETTINGS);
  for (let next = version; next < migrations.length; next++) {
    await db.transaction((tx) => tx.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
  }
}

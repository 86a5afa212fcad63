import { appendFile, mkdir } from "node:fs/promises";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, SqliteDialect } from "kysely";
import pg from "pg";
import * as migrations from "./migrations.js";

const POSTGRES_TIMEOUT_MS = 5000;

function postgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    query_timeout: POSTGRES_TIMEOUT_MS
  });
  // Unheard, a dropped connection would end the process. Its query fails, and the pool replaces it.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
}

async function sqlite(dataDir) {
  const path = join(dataDir, "accounts.sqlite");
  // The file holds the signing secret, so only its owner may read it.
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await appendFile(path, "", { mode: 0o600 });
  const database = new Sqlite(path);
  database.pragma("journal_mode = WAL");
  database.pragma("secure_delete = ON");
  return new SqliteDialect({ database });
}

/** PostgreSQL when there is a URL, else a SQLite file. Everything past this point is the same. */
export async function openDatabase({ databaseUrl, dataDir }) {
  let db;
  try {
    const dialect = databaseUrl ? postgres(databaseUrl) : await sqlite(dataDir);
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    const provider = { getMigrations: async () => ({ ...migrations }) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`;
    const reason = cause.message || cause.code;
    throw new Error(`Could not open the accounts database ${place}: ${reason}`, { cause });
  }
}

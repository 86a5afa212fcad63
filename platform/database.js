import { openDatabaseAsync } from "expo-sqlite";
import createDatabase from "../services/library/createDatabase.js";
import { libraryFolder, removeLeftoverCaches } from "./folders.js";

export default async function openDatabase() {
  removeLeftoverCaches();
  const sqlite = await openDatabaseAsync(
    "library.db",
    // With the default, closing a database that has used FTS5 touches freed memory.
    { finalizeUnusedStatementsBeforeClosing: false },
    libraryFolder().uri
  );
  return createDatabase({
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    run: (sql, params) => sqlite.runAsync(sql, params),
    exec: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync()
  });
}

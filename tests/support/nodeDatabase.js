import Sqlite from "better-sqlite3";
import createDatabase from "../../services/library/createDatabase.js";

const MAX_KEPT_STATEMENTS = 200;

/** The app's database interface on better-sqlite3. */
export default function openNodeDatabase(path = ":memory:") {
  const sqlite = new Sqlite(path);
  const statements = new Map();

  function prepare(sql) {
    if (!statements.has(sql)) {
      if (statements.size >= MAX_KEPT_STATEMENTS) statements.clear();
      statements.set(sql, sqlite.prepare(sql));
    }
    return statements.get(sql);
  }

  return createDatabase({
    all: (sql, params) => prepare(sql).all(params),
    run: (sql, params) => ({ changes: prepare(sql).run(params).changes }),
    exec: (sql) => sqlite.exec(sql),
    close: () => sqlite.close()
  });
}

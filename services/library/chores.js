// Slow work that a change makes necessary. It is noted in that change's transaction, so it is
// still done if the app is killed first.

export const noteChore = (tx, name) => tx.run("INSERT OR IGNORE INTO chores VALUES (?)", [name]);
export const hasChore = (db, name) => db.get("SELECT 1 FROM chores WHERE name = ?", [name]);
export const clearChore = (tx, name) => tx.run("DELETE FROM chores WHERE name = ?", [name]);

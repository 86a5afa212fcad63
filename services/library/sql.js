/** Follows a column; its parameter is `JSON.stringify(list)`, so a list may have any length. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Inserts a row whose keys are column names. The keys must come from code, never from input. */
export function insertRow(tx, table, row) {
  const columns = Object.keys(row);
  return tx.get(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => "?")}) RETURNING *`,
    Object.values(row).map((value) => value ?? null)
  );
}

export function updateItem(tx, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return tx.get(`UPDATE items SET ${assignments} WHERE id = ? RETURNING *`, [
    ...Object.values(changes).map((value) => value ?? null),
    id
  ]);
}

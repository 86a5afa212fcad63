import { indexAllItems } from "../search/searchIndex.js";

// The grid and the search index both take `seq` as the order of creation. An import adds older
// items at the end, so it notes a chore, in the same transaction, to number everything again.

const CHORE = "restoreOrder";

export const noteIfOutOfOrder = (tx, { seq, createdAt }) =>
  tx.run(
    `INSERT OR IGNORE INTO chores SELECT ?
     WHERE ? < (SELECT createdAt FROM items WHERE seq < ? ORDER BY seq DESC LIMIT 1)`,
    [CHORE, createdAt, seq]
  );

export async function restoreOrder({ device, events, storage }) {
  if (!(await device.db.get("SELECT 1 FROM chores WHERE name = ?", [CHORE]))) return;
  await storage.change(async (tx) => {
    // Through negative numbers, so that no two rows ever share one.
    await tx.exec(`
      UPDATE items SET seq = -place
      FROM (SELECT id, row_number() OVER (ORDER BY createdAt, seq) AS place FROM items) AS ordered
      WHERE items.id = ordered.id AND seq <> place;
      UPDATE items SET seq = -seq WHERE seq < 0;
    `);
    await indexAllItems(tx);
    await tx.run("DELETE FROM chores WHERE name = ?", [CHORE]);
  });
  events.emit({ type: "itemsAdded" });
}

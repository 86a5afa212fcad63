import { indexAllItems } from "../search/searchIndex.js";
import { clearChore, hasChore, noteChore } from "./chores.js";

// The grid and the search index both take `seq` as the order of creation. An import adds older
// items at the end, so it notes a chore, in the same transaction, to number everything again.

const CHORE = "restoreOrder";

export async function noteIfOutOfOrder(tx, { seq, createdAt }) {
  const previous = await tx.get(
    "SELECT createdAt FROM items WHERE seq < ? ORDER BY seq DESC LIMIT 1",
    [seq]
  );
  if (previous?.createdAt > createdAt) await noteChore(tx, CHORE);
}

export async function restoreOrder({ device, events, storage }) {
  if (!(await hasChore(device.db, CHORE))) return;
  await storage.change(async (tx) => {
    // Through negative numbers, so that no two rows ever share one.
    await tx.exec(`
      UPDATE items SET seq = -place
      FROM (SELECT id, row_number() OVER (ORDER BY createdAt, seq) AS place FROM items) AS ordered
      WHERE items.id = ordered.id AND seq <> place;
      UPDATE items SET seq = -seq WHERE seq < 0;
    `);
    await indexAllItems(tx);
    await clearChore(tx, CHORE);
  });
  events.emit({ type: "itemsAdded" });
}

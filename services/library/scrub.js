import { MEGABYTE } from "../media/bytes.js";
import { hasChore, noteChore } from "./chores.js";

// secure_delete zeroes a deleted row, but not the stale copies that SQLite left when it moved that
// row between pages. Only rewriting the file removes those, and nothing can be read meanwhile.

const CHORE = "scrub";
const QUICK_SCRUB_BYTES = 8 * MEGABYTE;

export const noteScrub = (tx) => noteChore(tx, CHORE);

async function vacuumIfNoted(db, maxBytes) {
  if (!(await hasChore(db, CHORE))) return;
  const { bytes } = await db.get(
    "SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size"
  );
  // One call, so that no deletion comes between the two.
  if (bytes <= maxBytes) await db.exec(`VACUUM; DELETE FROM chores WHERE name = '${CHORE}'`);
}

/** Rewrites the database if an item was deleted. On a full disk it is left for the next time. */
export const scrub = (db, maxBytes = Infinity) => vacuumIfNoted(db, maxBytes).catch(() => {});

/** A larger database waits until the app is out of sight. */
export const scrubIfQuick = (db) => scrub(db, QUICK_SCRUB_BYTES);

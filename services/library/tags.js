import { MAX_TAG_LENGTH } from "../../constants/limits.js";
import Refusal from "../Refusal.js";
import { cutTo, lengthOf, lowerCase, tidyLine } from "./text.js";

// Plain functions on a transaction. The caller reindexes the item afterwards.

const tidyLabel = (label) => lowerCase(tidyLine(label));
export const storedLabel = (label) => cutTo(tidyLabel(label), MAX_TAG_LENGTH);

/** Adds tags that the item lacks, tidying their labels. */
export async function insertTags(tx, itemId, tags, uuid) {
  const rows = tags
    .map((tag) => ({
      ...tag,
      id: uuid(),
      label: storedLabel(tag.label),
      labelEn: storedLabel(tag.labelEn) || null
    }))
    .filter((tag) => tag.label);
  if (rows.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO tags (id, itemId, label, labelEn, language, origin, confidence)
     SELECT value ->> 'id', ?, value ->> 'label', value ->> 'labelEn', value ->> 'language',
            value ->> 'origin', value ->> 'confidence'
     FROM json_each(?)`,
    [itemId, JSON.stringify(rows)]
  );
}

/** Remembers labels that tagging must not bring back. */
export const barLabels = (tx, itemId, labels) =>
  tx.run("INSERT OR IGNORE INTO removedTags SELECT ?, value FROM json_each(?)", [
    itemId,
    JSON.stringify(labels.map(storedLabel).filter(Boolean))
  ]);

/** Swaps the item's AI tags for these. The user's stay, and ones that they removed stay away. */
export async function replaceAiTags(tx, itemId, tags, uuid) {
  const removed = await tx.all("SELECT label FROM removedTags WHERE itemId = ?", [itemId]);
  const barred = new Set(removed.map(({ label }) => label));
  const allowed = tags
    .filter((tag) => !barred.has(storedLabel(tag.label)) && !barred.has(storedLabel(tag.labelEn)))
    .map((tag) => ({ ...tag, origin: "ai" }));
  await tx.run("DELETE FROM tags WHERE itemId = ? AND origin = 'ai'", [itemId]);
  await insertTags(tx, itemId, allowed, uuid);
}

/** Typing a tag that the AI gave makes it the user's, so that retagging keeps it. */
export async function addUserTag(tx, itemId, typed, language, uuid) {
  const label = tidyLabel(typed);
  if (!label || lengthOf(label) > MAX_TAG_LENGTH) {
    throw new Refusal("tagLength", { length: MAX_TAG_LENGTH });
  }
  await tx.run(
    `INSERT INTO tags (id, itemId, label, language, origin, confidence)
     SELECT ?, id, ?, ?, 'user', 1 FROM items WHERE id = ?
     ON CONFLICT (itemId, label) DO UPDATE SET origin = 'user', confidence = 1`,
    [uuid(), label, language, itemId]
  );
  await tx.run("DELETE FROM removedTags WHERE itemId = ? AND label = ?", [itemId, label]);
}

export async function removeTag(tx, itemId, tagId) {
  const tag = await tx.get("DELETE FROM tags WHERE id = ? AND itemId = ? RETURNING *", [
    tagId,
    itemId
  ]);
  if (tag) await barLabels(tx, itemId, [tag.label, tag.labelEn]);
}

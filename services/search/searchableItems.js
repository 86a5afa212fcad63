const SEARCHABLE_ITEMS = `
  SELECT seq, id, mediaType, extractedText, linkTitle,
    (SELECT json_group_array(json_array(label, labelEn)) FROM tags WHERE itemId = items.id) AS tags
  FROM items`;

/** What search knows of the items that `condition` selects. */
export async function readSearchableItems(db, condition, params) {
  const rows = await db.all(`${SEARCHABLE_ITEMS} WHERE ${condition}`, params);
  return rows.map(({ seq, id, mediaType, extractedText, linkTitle, tags }) => ({
    seq,
    id,
    mediaType,
    labels: [...new Set(JSON.parse(tags).flat())].filter(Boolean),
    text: extractedText ?? "",
    title: linkTitle ?? ""
  }));
}

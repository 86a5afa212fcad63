/** The reply's `tags` and `truncated`. Two ideas that share a word in this language are one tag. */
export function nameTags(chosen, language, maxTags) {
  const taken = new Set();
  const tags = [];
  for (const { idea, confidence } of chosen) {
    const label = idea.words[language]?.[0] ?? idea.label;
    if (taken.has(label) || taken.has(idea.label)) continue;
    taken.add(label).add(idea.label);
    tags.push({ label, language, labelEn: idea.label, confidence: Number(confidence.toFixed(2)) });
  }
  return { truncated: tags.length > maxTags, tags: tags.slice(0, maxTags) };
}

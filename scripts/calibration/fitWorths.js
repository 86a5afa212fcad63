// An idea seen this often is judged half by its own record and half by its facet's.
const PRIOR_SIGHTINGS = 6;
// Everyday ideas would swamp their facet's record, which is wanted for the rare ones.
const EVERYDAY_SHARE = 0.02;
const FEWEST_SIGHTINGS = 3;

const total = (records, key) => records.reduce((sum, record) => sum + record[key], 0);

/** A true tag's worth: how often a searcher types it, times how few memes share it. */
export function fitWorths(ideas, pictures) {
  const records = ideas.map(({ label, facet }) => {
    const sightings = pictures.filter(({ verdicts }) => verdicts.get(label));
    const recalled = sightings.filter((picture) => picture.recalled.has(label)).length;
    return { label, facet, seen: sightings.length, recalled };
  });
  const worths = { byFacet: new Map(), byLabel: new Map() };
  for (const facet of new Set(ideas.map((idea) => idea.facet))) {
    const members = records.filter((record) => record.facet === facet);
    const rare = members.filter(({ seen }) => seen <= EVERYDAY_SHARE * pictures.length);
    const usualShare = (total(rare, "recalled") + 1) / (total(rare, "seen") + 2);
    const worthOf = ({ seen, recalled }) =>
      ((recalled + PRIOR_SIGHTINGS * usualShare) / (seen + PRIOR_SIGHTINGS)) *
      Math.log(1 + pictures.length / (seen + FEWEST_SIGHTINGS));
    worths.byFacet.set(facet, worthOf({ seen: 0, recalled: 0 }));
    for (const record of members.filter(({ seen }) => seen > 0)) {
      worths.byLabel.set(record.label, worthOf(record));
    }
  }
  return worths;
}

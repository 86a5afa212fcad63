import { areKin } from "../ideas/linkIdeas.js";
import { dot } from "../vectors.js";

// Brings a clear match to a score of about 3, so that the calibration's weights are of one size.
const SCALE = 30;
const TYPICAL_COSINE = 0.1;
const NAMES_CONSIDERED = 30;
// The names past these are surely wrong, and show how well a wrong name can fit this picture.
const LEADING_NAMES = 5;

const fitOf = ({ features }) => (features.score + features.cosine) / 2;
const bestFit = (candidates) => Math.max(...candidates.map(fitOf));

/** A name is judged beside the others, since a picture is at most one template. */
function compareNames(names, others) {
  const ranked = names.sort((a, b) => fitOf(b) - fitOf(a));
  const leaders = ranked.slice(0, NAMES_CONSIDERED);
  const alsoRans = leaders.slice(LEADING_NAMES);
  const wrongFit = alsoRans.reduce((sum, name) => sum + fitOf(name), 0) / alsoRans.length;
  const plainFit = bestFit(others);
  const considered = ranked.filter(
    ({ idea, features }, place) =>
      place < NAMES_CONSIDERED ||
      features.mentioned ||
      leaders.some((leader) => leader.idea.ancestors.includes(idea))
  );
  for (const name of considered) {
    const { idea } = name;
    const isStranger = (other) => other !== name && !areKin(idea, other.idea);
    const narrower = leaders.filter((other) => other.idea.ancestors.includes(idea));
    Object.assign(name.features, {
      margin: fitOf(name) - fitOf(ranked.find(isStranger)),
      narrowerLead: Math.max(0, bestFit(narrower) - fitOf(name)),
      hasNarrower: Number(idea.hasNarrower),
      wrongFit,
      plainFit
    });
  }
  return considered;
}

/**
 * `gatherEvidence(view, mentions)` gives the ideas worth considering for one view's unit vector,
 * each with `features` for the calibration to weigh. A `score` is a match less the mean meme's.
 */
export function createEvidenceGatherer(space, meanPicture) {
  const usuals = space.map(({ direction }) => SCALE * dot(direction, meanPicture));
  const traits = space.map(({ idea }) =>
    Object.fromEntries([idea.facet, ...idea.flags].map((trait) => [trait, 1]))
  );

  return function gatherEvidence(view, mentions) {
    const all = space.map(({ idea, vector, direction }, at) => {
      const features = {
        score: SCALE * dot(direction, view) - usuals[at],
        usual: usuals[at],
        cosine: SCALE * (dot(vector, view) - TYPICAL_COSINE),
        mentioned: Number(mentions.has(idea)),
        ...traits[at]
      };
      return { idea, direction, features };
    });
    const names = all.filter(({ idea }) => idea.isName);
    const others = all.filter(({ idea }) => !idea.isName);
    return [...others, ...compareNames(names, others)];
  };
}

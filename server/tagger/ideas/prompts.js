const PHRASES = {
  action: (label) => `someone ${label}`,
  look: (label) => `a person with ${label}`,
  mood: (label) => `a reaction face, feeling ${label}`,
  object: (label) => `a picture with a ${label} in it`,
  setting: (label) => `a scene set in ${label}`,
  style: (label) => `${label} image`,
  subject: (label) => `a picture of a ${label}`,
  topic: (label) => `a picture about ${label}`
};

/** The text whose vector stands for an idea. */
export function promptOf({ facet, label, synonyms, looks }) {
  const names = facet === "who" ? [label, ...synonyms.slice(0, 2)] : [PHRASES[facet](label)];
  return [...names, looks].filter(Boolean).join(", ");
}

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

/**
 * The texts whose mean vector stands for an idea. A name also counts by itself, or its looks would
 * let any bald man be Picard.
 */
export function promptsOf({ facet, label, synonyms, looks }) {
  if (facet === "who") return [label, [label, ...synonyms.slice(0, 2), looks].join(", ")];
  return [[PHRASES[facet](label), looks].filter(Boolean).join(", ")];
}

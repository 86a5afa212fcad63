/** The share of a word's weight that each kind of match earns. This is the order of results. */
export const QUALITY = {
  label: 1,
  word: { tag: 0.98, text: 0.92, title: 0.88 },
  prefix: { tag: 0.96, text: 0.9, title: 0.86 },
  respelled: { tag: 0.85, text: 0.84, title: 0.83 },
  respelledPrefix: { tag: 0.82, text: 0.81, title: 0.8 },
  form: { tag: 0.79, text: 0.77, title: 0.76 },
  translation: 0.75,
  synonym: 0.68,
  typo: { tag: 0.62, text: 0.6, title: 0.58 },
  insideWord: { tag: 0.5, text: 0.56, title: 0.5 },
  related: 0.57
};

/** What is left of a match's quality for each reason to doubt it. */
export const DISCOUNT = {
  partOfLabel: 0.98,
  inCaption: 0.7,
  narrower: 0.94,
  alternative: 0.7,
  otherLanguage: 0.7,
  secondTypo: 0.8,
  realWord: 0.45,
  startOfAnotherWord: 0.3,
  someCharacters: 0.6,
  oneCharacter: 0.3
};

/**
 * A match lets an item into the results only while the library has fewer than this many close
 * matches of the word. Otherwise it can only lift an item that is there for another reason.
 */
export const ADMITS = { always: Infinity, whenFew: 12, whenNone: 1, never: 0 };

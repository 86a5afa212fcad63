import { LANGUAGES } from "../../../constants/languages.js";

/**
 * What the lexicon can say of a word in one language. `target` is an English word or tag.
 *
 * filler     it carries no meaning for search
 * common     it is a real word, and so not a typo
 * label      it is the vocabulary's word for the target
 * synonym    it is another name for the target, or its emoji
 * guess      a model, or the labels that it occurs in, translate it as the target
 * narrower   the target is a kind of it
 * broader    it is a kind of the target
 * related    pictures that it describes are often tagged with the target
 * alternative  the target is another thing of its kind, for which a tagger may mistake it
 */
const KINDS = "filler common label synonym guess narrower broader related alternative".split(" ");

const RADIX = 36;
const STRENGTH_STEPS = 9;

export const isVocabulary = (sense) => sense.kind === "label" || sense.kind === "synonym";

export function encodeSense({ kind, language, strength = 1, target }, numberOf) {
  const head = `${KINDS.indexOf(kind)}${LANGUAGES.indexOf(language).toString(RADIX)}`;
  if (!target) return head;
  return `${head}${Math.round(strength * STRENGTH_STEPS)}${numberOf(target).toString(RADIX)}`;
}

export function decodeSense(code, targetAt) {
  return {
    kind: KINDS[code[0]],
    language: LANGUAGES[parseInt(code[1], RADIX)],
    strength: code[2] ? code[2] / STRENGTH_STEPS : 1,
    target: code[2] ? targetAt(parseInt(code.slice(3), RADIX)) : null
  };
}

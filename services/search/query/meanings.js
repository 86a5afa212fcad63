import { isVocabulary } from "../lexicon/senses.js";
import { hasMeaning, sensesOfForms } from "./lookUp.js";
import { ADMITS, DISCOUNT, QUALITY } from "./qualities.js";

const CLOSELY_RELATED = 0.6;
const SURE_GUESS = 0.75;
const MEANINGS_FOLLOWED = 4;

const KIND_BY_WAY = { form: "form", typo: "typo", compound: "related" };

function directMeaning(sense) {
  const { kind, language, strength, target, way, isDoubtful } = sense;
  const isEnglish = language === "en";
  const isUnsure = kind === "guess" && strength < SURE_GUESS;
  const quality = kind === "synonym" ? QUALITY.synonym : QUALITY.translation;
  return {
    target,
    kind: isEnglish ? (KIND_BY_WAY[way] ?? "synonym") : "translation",
    quality: quality * strength * (isDoubtful ? DISCOUNT.otherLanguage : 1),
    admits:
      isDoubtful || way === "compound" ? ADMITS.whenNone : ADMITS[isUnsure ? "whenFew" : "always"],
    isInCaptions: !isEnglish || kind === "synonym" || way === "typo"
  };
}

/** Where one of an English word's senses leads, when the word itself was reached as `via`. */
function furtherMeaning(sense, via) {
  const { kind, strength, target } = sense;
  const share = via.quality / QUALITY.translation;
  if (kind === "narrower" || isVocabulary(sense)) {
    const discount = kind === "synonym" ? QUALITY.synonym / QUALITY.translation : DISCOUNT.narrower;
    return {
      target,
      kind: via.kind,
      quality: via.quality * discount * strength,
      admits: via.admits,
      isIndirect: true
    };
  }
  const isAlternative = kind === "alternative";
  const admits = strength >= CLOSELY_RELATED ? ADMITS.whenFew : ADMITS.whenNone;
  return {
    target,
    kind: "related",
    isIndirect: true,
    quality: QUALITY.related * share * strength * (isAlternative ? DISCOUNT.alternative : 1),
    admits: isAlternative ? ADMITS.never : Math.min(admits, via.admits)
  };
}

function bestByTarget(meanings) {
  const best = new Map();
  for (const meaning of [...meanings].sort((a, b) => b.quality - a.quality)) {
    const better = best.get(meaning.target);
    if (better) better.admits = Math.max(better.admits, meaning.admits);
    else best.set(meaning.target, meaning);
  }
  return [...best.values()];
}

/** The English words and tags that a term or phrase leads to: `{ target, kind, quality, admits }`. */
export function meaningsOf(lexicon, { senses, isInner }) {
  const direct = bestByTarget(senses.filter(hasMeaning).map(directMeaning));
  if (isInner) return direct;
  const asTyped = { kind: "synonym", quality: QUALITY.translation, admits: ADMITS.always };
  const own = senses
    .filter((sense) => sense.target && !hasMeaning(sense))
    .map((sense) => furtherMeaning(sense, asTyped));
  const further = direct.slice(0, MEANINGS_FOLLOWED).flatMap((via) => {
    const isTranslated = via.kind === "translation";
    const forms = isTranslated ? sensesOfForms(lexicon, via.target, "en") : [];
    // A synonym's own synonyms have drifted too far.
    const isFollowed = (sense) => via.kind !== "synonym" || !isVocabulary(sense);
    return [...lexicon.sensesOf(via.target), ...forms]
      .filter((sense) => sense.language === "en" && sense.target && isFollowed(sense))
      .map((sense) => furtherMeaning(sense, via));
  });
  return bestByTarget([...direct, ...own, ...further]);
}

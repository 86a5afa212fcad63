import { fold } from "../../services/search/text/fold.js";
import { wordForms } from "../../services/search/text/wordForms.js";
import { ENGLISH_FILLERS } from "../fillers.js";
import { centre, hubness, nearest } from "./nearest.js";
import { isSensitive } from "./sensitiveWords.js";

const NEIGHBOURS = 10;
const RARITY_PENALTY = 0.02;
const RUNNER_UP_GAP = 0.08;

// Set by how often the first guess agrees with the vocabulary's own labels.
function strengthOf({ margin, cosine }) {
  if (margin >= 0.2 && cosine >= 0.8) return 0.9;
  return margin >= 0.2 || (margin >= 0.1 && cosine >= 0.72) ? 0.67 : 0;
}

/** Each word's nearest English words, by cross-domain similarity local scaling (CSLS). */
export async function translate({ language, words, vectors }, english, threads) {
  const [sources, targets] = [centre(vectors), centre(english.vectors)];
  const hubs = await hubness(targets, sources, NEIGHBOURS, threads);
  const neighbours = await nearest(sources, targets, NEIGHBOURS, threads);
  return words.flatMap((word, row) => {
    const crowding = neighbours[row].reduce((sum, { cosine }) => sum + cosine, 0) / NEIGHBOURS;
    const [best, ...others] = neighbours[row]
      .map(({ at, cosine }) => ({
        target: english.words[at],
        cosine,
        margin: 2 * cosine - hubs[at] - crowding - RARITY_PENALTY * Math.log1p(at / 2000)
      }))
      .sort((a, b) => b.margin - a.margin);
    const isUseful = (guess) =>
      strengthOf(guess) &&
      guess.target.length > 2 &&
      guess.target !== fold(word) &&
      !ENGLISH_FILLERS.has(guess.target) &&
      !isSensitive(guess.target);
    if (!isUseful(best)) return [];
    const forms = wordForms(best.target, "en");
    const runnerUp = others.find(
      (guess) =>
        best.margin - guess.margin < RUNNER_UP_GAP &&
        isUseful(guess) &&
        !forms.includes(guess.target)
    );
    const guesses = [{ target: best.target, strength: strengthOf(best) }];
    if (runnerUp) guesses.push({ target: runnerUp.target, strength: 0.67 });
    return { language, word, targets: guesses };
  });
}

import { firstSupportedLanguage } from "../../constants/languages.js";

/** The best of our languages for an Accept-Language header. */
export function preferredLanguage(header = "") {
  const wishes = header.split(",").map((entry) => {
    const [tag, weight = 1] = entry.trim().split(/ ?; ?q=/i);
    return { tag, weight: Number(weight) };
  });
  const accepted = wishes.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  return firstSupportedLanguage(accepted.map(({ tag }) => tag));
}

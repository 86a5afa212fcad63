import { MAX_QUERY_LENGTH } from "../../constants/limits.js";

const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;

export function cutQuery(query) {
  const characters = Array.from((query ?? "").slice(0, 2 * MAX_QUERY_LENGTH));
  return characters.slice(0, MAX_QUERY_LENGTH).join("").replace(UNPRINTABLE, " ");
}

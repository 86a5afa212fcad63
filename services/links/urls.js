import { MAX_LINK_LENGTH } from "../../constants/limits.js";

const SEARCHED_TEXT_LENGTH = 100000;
// Full-width punctuation ends a link, because Chinese and Japanese put no space after one.
const LINK_IN_TEXT = /https?:\/\/[^\s<>"“”«»、。，！？（）「」『』【】]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’…*";
const OPENER_OF = { ")": "(", "]": "[", "}": "{" };

/** Added by apps to track a share. They differ each time, though the page is the same. */
const TRACKING_PARAMETER = /^(utm_.*|fbclid|gclid|igsh|igshid|mibextid|share_id)$/;
const TRACKING_PARAMETERS_BY_SITE = {
  "youtube.com": ["si", "feature"],
  "youtu.be": ["si", "feature"],
  "x.com": ["s", "t"],
  "twitter.com": ["s", "t"],
  "tiktok.com": ["_r", "_t", "is_from_webapp", "sender_device"]
};

const LOCAL_HOST =
  /^(localhost|[^.]*|.*\.(local|localhost|internal|lan)|(0|10|127)(\.\d+){3}|(169\.254|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[.*\])\.?$/;

/** An http or https URL, or null. */
export function parseWebUrl(text, base) {
  if (!text || text.length > MAX_LINK_LENGTH) return null;
  try {
    const url = new URL(text, base);
    return ["http:", "https:"].includes(url.protocol) && url.hostname ? url : null;
  } catch {
    return null;
  }
}

/** Drops the sentence's punctuation from a link's end, but not a bracket that the link opened. */
function trimEnd(link) {
  const count = (character) => link.split(character).length;
  const unopened = Object.fromEntries(
    Object.entries(OPENER_OF).map(([closer, opener]) => [closer, count(closer) - count(opener)])
  );
  let end = link.length;
  while (TRAILING_PUNCTUATION.includes(link[end - 1]) || unopened[link[end - 1]]-- > 0) end--;
  return link.slice(0, end);
}

/** The first web link in shared text, or null. */
export function findLink(text) {
  const candidates =
    String(text ?? "")
      .slice(0, SEARCHED_TEXT_LENGTH)
      .match(LINK_IN_TEXT) ?? [];
  for (const candidate of candidates) {
    const url = parseWebUrl(trimEnd(candidate));
    if (url) return url.href;
  }
  return null;
}

export const siteOf = (url) => new URL(url).hostname.replace(/^(www|m|mobile)\.(?=.+\.)/, "");

export function isSameSite(url, otherUrl) {
  const [site, other] = [siteOf(url), siteOf(otherUrl)];
  return site === other || site.endsWith(`.${other}`) || other.endsWith(`.${site}`);
}

export const isLocal = (url) => LOCAL_HOST.test(new URL(url).hostname);

/** A page on the internet must not be able to point the device at its own network. */
export const mayFollow = (url, fromUrl) => !isLocal(url) || isLocal(fromUrl);

/** Equal for two shares of the same page. */
export function linkKeyOf(link) {
  const { port, pathname, search, hash } = new URL(link);
  const site = siteOf(link);
  const siteParameters = Object.entries(TRACKING_PARAMETERS_BY_SITE).find(([key]) => key === site);
  const isTracking = (name) => TRACKING_PARAMETER.test(name) || siteParameters?.[1].includes(name);
  const query = search
    .slice(1)
    .split("&")
    .filter((pair) => pair && !isTracking(pair.split("=")[0]))
    .join("&");
  return `${site}${port && `:${port}`}${pathname}${query && `?${query}`}${hash}`;
}

function decoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return "";
  }
}

/**
 * A title for a page that gives none: the site, and the last part of the path if it reads as
 * words. Titles are sent for tagging, so ids, keys and the query stay out.
 */
export function plainTitleOf(link) {
  const slug = decoded(new URL(link).pathname.split("/").filter(Boolean).pop() ?? "");
  const parts = slug.replace(/\.\w{2,4}$/, "").split(/[-_+ ]/);
  const words = parts.filter((part) => /^\p{Lu}?[\p{Ll}\p{Lo}\p{M}]{1,20}$/u.test(part));
  const readsAsWords = words.length > 1 && words.length >= parts.length - 1;
  return readsAsWords ? `${words.join(" ")} – ${siteOf(link)}` : siteOf(link);
}

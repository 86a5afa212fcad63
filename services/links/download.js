import { LINK_DOWNLOAD_TIMEOUT_MS, LINK_SILENCE_TIMEOUT_MS } from "../../constants/limits.js";

const ANONYMOUS = { credentials: "omit", referrerPolicy: "no-referrer", cache: "no-store" };
const PASSING_STATUSES = [408, 425, 429];

/** The site answered, and asking again would get the same answer. */
export class Unavailable extends Error {}

/**
 * Fetches a URL with no cookies, referrer or cache, and gives up on a slow or silent site.
 * `read({ url, contentType, length, next })` takes the body; `next()` is a chunk, or null at the end.
 */
export default async function download({ fetch, clock }, url, read) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const deadline = clock.setTimeout(abort, LINK_DOWNLOAD_TIMEOUT_MS);
  const aborted = new Promise((_, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Error("The site took too long")));
  });
  aborted.catch(() => {});

  async function unlessSilent(waiting) {
    const silence = clock.setTimeout(abort, LINK_SILENCE_TIMEOUT_MS);
    try {
      return await Promise.race([waiting, aborted]);
    } finally {
      clock.clearTimeout(silence);
    }
  }

  try {
    const response = await unlessSilent(fetch(url, { ...ANONYMOUS, signal: controller.signal }));
    const { ok, status, headers, body } = response;
    if (status >= 500 || PASSING_STATUSES.includes(status)) throw new Error(`Status ${status}`);
    if (!ok || !body) throw new Unavailable(`Status ${status}`);
    const reader = body.getReader();
    return await read({
      url: response.url || url,
      contentType: headers.get("Content-Type")?.toLowerCase() ?? "",
      length: Number(headers.get("Content-Length")),
      next: async () => (await unlessSilent(reader.read())).value ?? null
    });
  } finally {
    clock.clearTimeout(deadline);
    abort();
  }
}

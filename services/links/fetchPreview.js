import { MAX_LINK_PICTURE_MEGABYTES } from "../../constants/limits.js";
import { MEGABYTE } from "../media/bytes.js";
import { MAX_FILE_BYTES } from "../media/examine.js";
import download, { Unavailable } from "./download.js";
import { readOEmbed, readPage } from "./readPage.js";
import { isSameSite, mayFollow, parseWebUrl, siteOf } from "./urls.js";

const MEDIA_TYPE = /^(image\/|video\/|(application|binary)\/octet-stream)/;

/** Sites whose pages say little to an app or refuse a browser, but which have oEmbed of their own. */
const OEMBED_ENDPOINTS = new Map([
  ["youtube.com", "https://www.youtube.com/oembed?format=json&url="],
  ["youtu.be", "https://www.youtube.com/oembed?format=json&url="],
  ["tiktok.com", "https://www.tiktok.com/oembed?url="],
  ["reddit.com", "https://www.reddit.com/oembed?url="],
  ["vimeo.com", "https://vimeo.com/api/oembed.json?url="]
]);

async function writeBody({ files }, { length, next }, path, maxBytes) {
  if (length > maxBytes) throw new Unavailable("Too large");
  let written = 0;
  await files.writeParts(path, async (append) => {
    for (let chunk; (chunk = await next());) {
      written += chunk.length;
      if (written > maxBytes) throw new Unavailable("Too large");
      await append(chunk);
    }
  });
}

function oEmbedUrlFor(link, page) {
  const offered = parseWebUrl(page.oEmbedUrl, page.url)?.href;
  // A third party's endpoint would learn what was saved.
  if (offered && isSameSite(offered, page.url)) return offered;
  const site = [page.url, link].map(siteOf).find((name) => OEMBED_ENDPOINTS.has(name));
  return site && OEMBED_ENDPOINTS.get(site) + encodeURIComponent(link);
}

/**
 * Asks a link's own site about it. Never throws. Resolves to `{ title?, file?, isFinal }`, where
 * `file` is "media" when the link is itself a picture or video, or "picture" for a page's preview,
 * and has been written to `path`. Unless `isFinal`, a later try may get more.
 */
export default async function fetchPreview(device, link, path) {
  let isFinal = true;
  const attempt = (url, read) =>
    download(device, url, read).catch((error) => {
      if (!(error instanceof Unavailable)) isFinal = false;
      return null;
    });

  const page = (await attempt(link, async (response) => {
    if (!MEDIA_TYPE.test(response.contentType)) {
      return { ...(await readPage(response)), url: response.url };
    }
    await writeBody(device, response, path, MAX_FILE_BYTES);
    return { isMedia: true };
  })) ?? { url: link };
  if (page.isMedia) return { file: "media", isFinal };

  const oEmbedUrl = !(page.title && page.pictureUrl) && oEmbedUrlFor(link, page);
  const embed = oEmbedUrl ? await attempt(oEmbedUrl, readOEmbed) : null;
  const title = page.title ?? embed?.title ?? page.documentTitle;

  const pictureUrl = parseWebUrl(page.pictureUrl ?? embed?.pictureUrl, page.url)?.href;
  if (!pictureUrl || !mayFollow(pictureUrl, link)) return { title, isFinal };
  const hasPicture = await attempt(pictureUrl, async (response) => {
    await writeBody(device, response, path, MAX_LINK_PICTURE_MEGABYTES * MEGABYTE);
    return true;
  });
  return hasPicture ? { title, file: "picture", isFinal: true } : { title, isFinal };
}

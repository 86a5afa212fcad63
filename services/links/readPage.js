import { Parser } from "htmlparser2";
import { MAX_LINK_PAGE_MEGABYTES } from "../../constants/limits.js";
import { ascii, MEGABYTE } from "../media/bytes.js";

const CHARSET_SEARCH_BYTES = 2048;

function decoderFor(contentType, firstChunk) {
  const declarations = `${contentType} ${ascii(firstChunk, 0, CHARSET_SEARCH_BYTES)}`;
  try {
    return new TextDecoder(declarations.match(/charset\s*=\s*["']?([\w-]+)/i)?.[1] ?? "utf-8");
  } catch {
    // Phones know only UTF-8.
    return new TextDecoder();
  }
}

/** Hands the body to `take` as text, until it returns true or the limit on size is reached. */
async function readText({ contentType, next }, take) {
  let left = MAX_LINK_PAGE_MEGABYTES * MEGABYTE;
  let decoder;
  for (let chunk; left > 0 && (chunk = await next()); left -= chunk.length) {
    decoder ??= decoderFor(contentType, chunk);
    if (take(decoder.decode(chunk.subarray(0, left), { stream: true }))) return;
  }
}

/** What a page says of itself, in Open Graph or Twitter tags, its title and its oEmbed link. */
export async function readPage(response) {
  const meta = new Map();
  let oEmbedUrl;
  let documentTitle;
  let isInTitle = false;
  const parser = new Parser({
    onopentag(name, { property, name: metaName, content, type, href }) {
      const key = (property ?? metaName)?.toLowerCase();
      if (name === "meta" && key && content?.trim() && !meta.has(key)) meta.set(key, content);
      if (name === "link" && type === "application/json+oembed") oEmbedUrl ??= href;
      isInTitle = name === "title" && documentTitle === undefined;
    },
    ontext(text) {
      if (isInTitle) documentTitle = (documentTitle ?? "") + text;
    },
    onclosetag() {
      isInTitle = false;
    }
  });

  await readText(response, (text) => {
    parser.write(text);
    return meta.has("og:title") && meta.has("og:image");
  });
  parser.end();

  const first = (...keys) => keys.map((key) => meta.get(key)).find(Boolean);
  return {
    title: first("og:title", "twitter:title"),
    documentTitle,
    pictureUrl: first("og:image", "og:image:url", "og:image:secure_url", "twitter:image"),
    oEmbedUrl
  };
}

export async function readOEmbed(response) {
  let json = "";
  await readText(response, (text) => void (json += text));
  const { title, type, url, thumbnail_url: thumbnailUrl } = JSON.parse(json);
  const textOnly = (value) => (typeof value === "string" && value ? value : undefined);
  return { title: textOnly(title), pictureUrl: textOnly(type === "photo" ? url : thumbnailUrl) };
}

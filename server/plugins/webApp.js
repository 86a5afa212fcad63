import { existsSync } from "node:fs";
import { basename, join } from "node:path";
import fastifyStatic from "@fastify/static";
import ApiError from "../ApiError.js";

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(reply, path) {
  reply.headers({
    "cache-control": CONTENT_HASH.test(basename(path))
      ? "public, max-age=31536000, immutable"
      : "no-cache",
    "content-security-policy": "frame-ancestors 'self'",
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff"
  });
}

// The app's routes have no extension. A missing script must be a 404, not a page.
const isPageRequest = ({ method, url, headers }) =>
  ["GET", "HEAD"].includes(method) &&
  !/\.\w+$/.test(url.split("?")[0]) &&
  Boolean(headers.accept?.includes("text/html"));

/** Serves the exported web app, with the compressed copies that the build made. */
export async function addWebApp(app, root) {
  const isBuilt = Boolean(root) && existsSync(join(root, "index.html"));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      dotfiles: "ignore",
      setHeaders
    });
  }
  app.decorate("hasWebApp", isBuilt);
  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && isPageRequest(request)) return reply.sendFile("index.html");
    throw new ApiError("NOT_FOUND", "There is nothing at this address.");
  });
}

import { isLocal } from "../services/links/urls.js";

/** Fetch for phones. A request with `cache: "no-store"` is for a saved link, and needs more. */
export default function request(url, init) {
  if (init?.cache !== "no-store") return fetch(url, init);
  // A release build may not use plain HTTP on the internet, and most sites have HTTPS too.
  const address = isLocal(url) ? url : url.replace(/^http:/, "https:");
  // expo/fetch ignores `cache`, and would keep the page after its link is deleted.
  return fetch(address, { ...init, headers: { ...init.headers, "Cache-Control": "no-store" } });
}

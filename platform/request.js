/**
 * expo/fetch ignores the `cache` option, and would keep a link's page in the system's HTTP cache
 * after the link is deleted. The header asks the same of it.
 */
export default function request(url, init) {
  if (init?.cache !== "no-store") return fetch(url, init);
  return fetch(url, { ...init, headers: { ...init.headers, "Cache-Control": "no-store" } });
}

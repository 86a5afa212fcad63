import ipaddr from "ipaddr.js";

/** What counts as one address: an IPv4 address, or the /64 that an IPv6 subscriber is given. */
export function networkOf(text = "") {
  // Some proxies forward the client's port as well.
  const bare = text.replace(/^\[(.*)\](:\d+)?$/, "$1").replace(/^([\d.]+):\d+$/, "$1");
  if (!ipaddr.isValid(bare)) return "unknown";
  const address = ipaddr.process(bare);
  return address.kind() === "ipv4" ? address.toString() : address.parts.slice(0, 4).join(":");
}

import { SIGN_IN_TIMEOUT_MS } from "../../constants/limits.js";
import { withDeadline } from "./withDeadline.js";

/** The backend's HTTP calls, with no state of their own. */
export function createAccountApi({ backendUrl, clock, fetch }) {
  const url = (path) => backendUrl.replace(/\/+$/, "") + path;
  const briefly = (work) => withDeadline({ clock, ms: SIGN_IN_TIMEOUT_MS }, work);

  const fetchAs = (token, path, init) =>
    fetch(url(path), { ...init, headers: { ...init.headers, Authorization: `Bearer ${token}` } });

  const requestToken = (installId) =>
    briefly(async (signal) => {
      const response = await fetch(url("/auth/anonymous"), {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ installId }),
        signal
      });
      const { token } = await response.json();
      if (!response.ok || typeof token !== "string") {
        throw new Error(`Sign-in was refused with status ${response.status}`);
      }
      return token;
    });

  const requestDeletion = (token) =>
    briefly((signal) => fetchAs(token, "/account", { method: "DELETE", signal }));

  async function deleteAccount({ installId, token }) {
    let response = token && (await requestDeletion(token));
    // A 401 may only mean that the token has expired, with the account still there.
    if (!response || response.status === 401) {
      response = await requestDeletion(await requestToken(installId));
    }
    if (!response.ok) throw new Error(`Deletion was refused with status ${response.status}`);
  }

  return { fetchAs, requestToken, deleteAccount };
}

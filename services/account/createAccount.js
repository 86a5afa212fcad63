import { createAccountApi } from "./accountApi.js";
import { createCredentials } from "./credentials.js";

/** The backend has not granted a token, so the request was not made or not accepted. */
export class NoSession extends Error {}

/** The one place that owns the token: silent sign-in, the authorised fetch and deletion. */
export function createAccount({ device }) {
  const api = createAccountApi(device);
  const credentials = createCredentials(device);
  let signingIn = null;
  let deleting = Promise.resolve();
  let stopWatchingNetwork = null;

  async function renewToken(installId) {
    if (!(await device.network.isOnline())) return null;
    const token = await api.requestToken(installId);
    return (await credentials.keepToken(installId, token)) ? token : null;
  }

  /** A token other than `rejectedToken`, or null. Callers at the same moment share one sign-in. */
  async function findToken(rejectedToken) {
    try {
      const { installId, token } = await credentials.current();
      if (token && token !== rejectedToken) return token;
      if (signingIn?.installId !== installId) {
        const token = renewToken(installId).finally(() => {
          if (signingIn?.token === token) signingIn = null;
        });
        signingIn = { installId, token };
      }
      return await signingIn.token;
    } catch {
      return null;
    }
  }

  async function deleteRetiredAccounts() {
    try {
      for (const retired of await credentials.retired()) {
        if (!(await device.network.isOnline())) throw new Error("Offline");
        // A sign-in still on its way would create the account again after the deletion.
        if (signingIn?.installId === retired.installId) await Promise.allSettled([signingIn.token]);
        await api.deleteAccount(retired);
        await credentials.forgetRetired(retired.installId);
      }
      stopWatchingNetwork?.();
      stopWatchingNetwork = null;
    } catch {
      stopWatchingNetwork ??= device.network.onChange(finishDeletions);
    }
  }

  const finishDeletions = () => (deleting = deleting.then(deleteRetiredAccounts));

  return {
    /** Resolves to whether there is a session, and never throws. */
    async signIn() {
      const [token] = await Promise.all([findToken(), finishDeletions()]);
      return token !== null;
    },

    /** A fetch to the backend. A 401 leads to one new sign-in and one retry. Throws NoSession. */
    async authorisedFetch(path, init = {}) {
      let token;
      for (let tries = 0; tries < 2; tries++) {
        token = await findToken(token);
        if (!token) break;
        const response = await api.fetchAs(token, path, init);
        if (response.status !== 401) return response;
      }
      throw new NoSession();
    },

    /**
     * Leaves the account at once: the next sign-in makes a new one. If the backend cannot be told
     * now, it is told when the connection returns or at a later launch.
     */
    async deleteAccount() {
      await credentials.retireCurrent();
      await finishDeletions();
    }
  };
}

import createTurns from "../createTurns.js";

const CURRENT = "account.current";
const RETIRED = "account.retired";
const FIRST_RUN_MARKER = "account.installed";

/**
 * The `{ installId, token }` in use, and those of accounts that the backend has yet to delete.
 * Calls run one at a time, so a sign-in that ends late cannot bring back a retired account.
 */
export function createCredentials({ secrets, preferences, uuid }) {
  const takeTurn = createTurns();
  const inTurn =
    (work) =>
    (...parameters) =>
      takeTurn(() => work(...parameters));

  async function read(key) {
    const text = await secrets.get(key);
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  }

  async function readCurrent() {
    // The iOS keychain outlives a reinstall; preferences do not.
    if (await preferences.getItem(FIRST_RUN_MARKER)) return read(CURRENT);
    await secrets.remove(CURRENT);
    return null;
  }

  async function writeCurrent(credentials) {
    await secrets.set(CURRENT, JSON.stringify(credentials));
    await preferences.setItem(FIRST_RUN_MARKER, "true");
    return credentials;
  }

  const readRetired = async () => (await read(RETIRED)) ?? [];
  const writeRetired = (list) =>
    list.length > 0 ? secrets.set(RETIRED, JSON.stringify(list)) : secrets.remove(RETIRED);

  return {
    current: inTurn(async () => (await readCurrent()) ?? writeCurrent({ installId: uuid() })),

    /** False when that install id was retired in the meantime. */
    keepToken: inTurn(async (installId, token) => {
      if ((await readCurrent())?.installId !== installId) return false;
      await writeCurrent({ installId, token });
      return true;
    }),

    retireCurrent: inTurn(async () => {
      // Read past the marker: the preferences may have been erased just before the account.
      const current = await read(CURRENT);
      if (current) await writeRetired([...(await readRetired()), current]);
      await secrets.remove(CURRENT);
    }),

    retired: inTurn(readRetired),

    forgetRetired: inTurn(async (installId) =>
      writeRetired((await readRetired()).filter((entry) => entry.installId !== installId))
    )
  };
}

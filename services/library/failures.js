import Refusal from "../Refusal.js";

// SQLite and the file systems reach us through several bridges; only their wording is common.
// "Unknown write" is how SQLite's browser build words a write that was cut short.
const DISK_FULL = /disk is full|ENOSPC|no space left|QuotaExceeded|Unknown write\(\)/i;
const DAMAGED = /malformed|not a database|corrupt|no such table/i;

const describe = (error) => `${error?.name} ${error?.code} ${error?.message}`;

export const isDiskFull = (error) => error?.code === "diskFull" || DISK_FULL.test(describe(error));

export const isDatabaseDamage = (error) =>
  !(error instanceof Refusal) && DAMAGED.test(describe(error));

export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error)) return new Refusal("diskFull", {}, { cause: error });
  const code = isDatabaseDamage(error) ? "damagedLibrary" : "unexpected";
  return new Refusal(code, {}, { cause: error });
}

/** The same asynchronous functions, made to fail only with a Refusal. */
export function refusing(functions) {
  const guard =
    (action) =>
    async (...parameters) => {
      try {
        return await action(...parameters);
      } catch (error) {
        throw asRefusal(error);
      }
    };
  return Object.fromEntries(
    Object.entries(functions).map(([name, action]) => [name, guard(action)])
  );
}

import { createHmac, randomBytes, randomUUID } from "node:crypto";
import { createSigner, createVerifier } from "fast-jwt";
import { sql } from "kysely";
import ApiError from "../ApiError.js";
import { networkOf } from "./networkOf.js";
import { openDatabase } from "./openDatabase.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const today = () => Math.floor(Date.now() / DAY_MS);
const untilTomorrow = () => ({
  retryAfterSeconds: Math.ceil((DAY_MS - (Date.now() % DAY_MS)) / 1000)
});

export const unauthorized = () =>
  new ApiError("UNAUTHORIZED", "The token is missing, expired or revoked. Sign in again.");

/** The first replica to start makes the secret; the rest read it. */
async function loadSecret(db, name) {
  await db
    .insertInto("secrets")
    .values({ name, value: randomBytes(32).toString("hex") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await db
    .selectFrom("secrets")
    .selectAll()
    .where("name", "=", name)
    .executeTakeFirst();
  return row.value;
}

/** Anonymous accounts, their tokens and their quotas. Every count is one atomic statement. */
export async function openAccounts(settings) {
  const { dailyTagQuota, dailyNewAccounts, tokenDays } = settings;
  const db = await openDatabase(settings);
  const key = await loadSecret(db, "signing");
  const pepper = await loadSecret(db, "hashing");
  const sign = createSigner({ key, algorithm: "HS256" });
  const verify = createVerifier({ key, algorithms: ["HS256"], requiredClaims: ["sub", "exp"] });
  const hash = (text) => createHmac("sha256", pepper).update(text).digest("base64url");

  const findAccount = (column, value) =>
    db.selectFrom("accounts").selectAll().where(column, "=", value).executeTakeFirst();

  async function countSignUp(tx, address) {
    const day = today();
    const { accounts } = await tx
      .insertInto("signUps")
      .values({ day, addressHash: hash(`${day} ${networkOf(address)}`), accounts: 1 })
      .onConflict((conflict) =>
        conflict.columns(["day", "addressHash"]).doUpdateSet((eb) => ({
          accounts: eb("signUps.accounts", "+", 1)
        }))
      )
      .returning("accounts")
      .executeTakeFirst();
    if (accounts > dailyNewAccounts) {
      const message = "This address has created too many accounts today.";
      throw new ApiError("TOO_MANY_ACCOUNTS", message, untilTomorrow());
    }
  }

  async function createAccount(installHash, address) {
    await db.deleteFrom("signUps").where("day", "<", today()).execute();
    await db.transaction().execute(async (tx) => {
      const isNew = await tx
        .insertInto("accounts")
        .values({
          uid: randomUUID(),
          installHash,
          createdAt: Date.now(),
          quotaDay: 0,
          quotaUsed: 0
        })
        .onConflict((conflict) => conflict.column("installHash").doNothing())
        .returning("uid")
        .executeTakeFirst();
      if (isNew) await countSignUp(tx, address);
    });
    return findAccount("installHash", installHash);
  }

  function uidOf(token) {
    try {
      return verify(token).sub;
    } catch {
      throw unauthorized();
    }
  }

  function overQuota() {
    const message = `This account has tagged its ${dailyTagQuota} items for today.`;
    return new ApiError("QUOTA_EXCEEDED", message, untilTomorrow());
  }

  return {
    async signIn(installId, address) {
      const installHash = hash(installId);
      const { uid } =
        (await findAccount("installHash", installHash)) ??
        (await createAccount(installHash, address));
      const exp = Math.floor((Date.now() + tokenDays * DAY_MS) / 1000);
      return { uid, token: sign({ sub: uid, exp }), expiresAt: new Date(exp * 1000).toISOString() };
    },

    /** A token is good only while its account exists, so a deletion revokes it on every replica. */
    async authenticate(token) {
      const account = await findAccount("uid", uidOf(token));
      if (!account) throw unauthorized();
      return account;
    },

    /** Refuses an account that is already over its quota, before its upload is read. */
    checkQuota({ quotaDay, quotaUsed }) {
      if (quotaDay >= today() && quotaUsed >= dailyTagQuota) throw overQuota();
    },

    async spendQuota({ uid }) {
      const day = today();
      // A replica whose clock is behind must not turn the day back.
      const isNewDay = sql`${sql.ref("quotaDay")} < ${day}`;
      const { numUpdatedRows } = await db
        .updateTable("accounts")
        .set((eb) => ({
          quotaDay: eb.case().when(isNewDay).then(day).else(eb.ref("quotaDay")).end(),
          quotaUsed: eb
            .case()
            .when(isNewDay)
            .then(1)
            .else(eb("quotaUsed", "+", 1))
            .end()
        }))
        .where("uid", "=", uid)
        .where((eb) => eb.or([isNewDay, eb("quotaUsed", "<", dailyTagQuota)]))
        .executeTakeFirst();
      if (numUpdatedRows > 0) return;
      throw (await findAccount("uid", uid)) ? overQuota() : unauthorized();
    },

    remove: ({ uid }) => db.deleteFrom("accounts").where("uid", "=", uid).execute(),
    ping: () => sql`select 1`.execute(db),
    close: () => db.destroy()
  };
}

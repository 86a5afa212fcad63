import createTurns from "../createTurns.js";

/**
 * Wraps one SQLite connection, `{ all, run, exec, close }`, so that calls take turns. Without
 * that, a statement from elsewhere would land inside an open transaction and share its fate.
 * Inside `transaction` use only `tx`: a call on the database itself would wait for ever.
 */
export default function createDatabase(connection) {
  const inTurn = createTurns();
  const tx = {
    all: async (sql, params = []) => connection.all(sql, params),
    get: async (sql, params = []) => (await connection.all(sql, params))[0],
    run: async (sql, params = []) => connection.run(sql, params),
    exec: async (sql) => void (await connection.exec(sql))
  };

  async function runTransaction(work) {
    await tx.exec("BEGIN IMMEDIATE");
    try {
      const result = await work(tx);
      await tx.exec("COMMIT");
      return result;
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await tx.exec("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  return {
    all: (sql, params) => inTurn(() => tx.all(sql, params)),
    get: (sql, params) => inTurn(() => tx.get(sql, params)),
    run: (sql, params) => inTurn(() => tx.run(sql, params)),
    exec: (sql) => inTurn(() => tx.exec(sql)),
    transaction: (work) => inTurn(() => runTransaction(work)),
    close: () => inTurn(() => connection.close())
  };
}

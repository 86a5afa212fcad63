import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { listen } from "../../server/listen.js";
import { readSettings } from "../../server/settings.js";

/**
 * Starts the backend in this process, on loopback, with a data folder of its own.
 *
 * - `standIn`: true or a mode, for the stand-in. `tagger`: one of the test's own, with real
 *   accounts. With neither, the real models are loaded from MODELS_DIR.
 * - `webDir`: a web build to serve.
 * - `environment`: further settings, such as `{ DAILY_TAG_QUOTA: "2" }`.
 */
export async function startServer({ standIn, tagger, webDir, environment } = {}) {
  const temporaryDir = await mkdtemp(join(tmpdir(), "meme-server-"));
  const settings = readSettings({
    PORT: "0",
    DATA_DIR: temporaryDir,
    MODELS_DIR: process.env.MODELS_DIR,
    STAND_IN: standIn === true ? "ok" : standIn || undefined,
    ...environment
  });
  const logs = [];
  const logStream = { write: (line) => logs.push(line) };
  const removeFolder = () => rm(temporaryDir, { recursive: true, force: true });
  const server = await listen({ ...settings, webDir }, { tagger, logStream }).catch(
    async (error) => {
      await removeFolder();
      throw error;
    }
  );

  const requests = [];
  server.app.server.on("request", ({ method, url }) => requests.push(`${method} ${url}`));

  return {
    ...server,
    dataDir: settings.dataDir,
    logs,
    requests,
    async close() {
      const closing = server.app.close();
      // Connections that arrive while it is closing are dropped too.
      const dropping = setInterval(() => server.app.server.closeAllConnections(), 10);
      await closing.finally(() => clearInterval(dropping));
      await removeFolder();
    }
  };
}

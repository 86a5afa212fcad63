import { openAccounts } from "./accounts/openAccounts.js";
import { buildApp } from "./app.js";
import { createStandIn } from "./standIn.js";

async function loadTagger({ modelsDir, threads }, onProgress) {
  // Imported here so that the stand-in runs without the model runtime.
  const { createTagger } = await import("./tagger/createTagger.js");
  return createTagger({ modelsDir, threads, onProgress });
}

function explainListenError(cause, { host, port }) {
  const advice = cause.code === "EADDRINUSE" ? "it is in use" : cause.code;
  return new Error(`Could not listen on ${host}:${port} (${advice}). Set PORT or HOST.`, { cause });
}

/**
 * Opens the accounts, loads the models (or the stand-in) and listens.
 * Resolves to `{ app, url, tagger, standIn }`; `app.close()` shuts everything down.
 */
export async function listen(settings, { onProgress, logStream, tagger } = {}) {
  const standIn = settings.standIn ? createStandIn(settings.standIn) : undefined;
  const accounts = standIn?.accounts ?? (await openAccounts(settings));
  try {
    tagger ??= standIn?.tagger ?? (await loadTagger(settings, onProgress));
    const app = await buildApp({ settings, accounts, tagger, standIn, logStream });
    const url = await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
      throw explainListenError(error, settings);
    });
    return { app, url, tagger, standIn };
  } catch (error) {
    await Promise.all([accounts.close(), tagger?.close()]);
    throw error;
  }
}

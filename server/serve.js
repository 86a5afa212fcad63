import { createDownloadBar } from "./downloadBar.js";
import { listen } from "./listen.js";
import { readSettings } from "./settings.js";

function describeGaps({ unreadableScripts = [], missingFiles = [] }) {
  const lines = [];
  if (unreadableScripts.length > 0) {
    lines.push(`Text in these scripts cannot be read: ${unreadableScripts.join(", ")}.`);
  }
  if (missingFiles.length > 0) {
    lines.push("These text models could not be downloaded. Save each as shown, then start again:");
    lines.push(...missingFiles.map(({ url, path }) => `  ${url}\n    as ${path}`));
  }
  return lines;
}

function closeOnSignals(app) {
  let isClosing = false;
  // Ctrl-C under `npm start` arrives twice, from the terminal and from npm.
  async function close() {
    if (isClosing) return;
    isClosing = true;
    console.log("Finishing the requests in progress.");
    await app.close();
  }
  process.on("SIGINT", close).on("SIGTERM", close);
}

/** Runs the backend as a process: settings from the environment, progress on the terminal. */
export async function serve() {
  const bar = createDownloadBar(process.stderr);
  try {
    const settings = readSettings(process.env);
    if (settings.standIn) console.log("STAND_IN is set: tags are canned, and no model is loaded.");
    else console.log(`Loading the models from ${settings.modelsDir}`);
    const { app, url, tagger } = await listen(settings, { onProgress: bar.show }).finally(bar.end);
    closeOnSignals(app);
    describeGaps(tagger.status()).forEach((line) => console.warn(line));
    if (!app.hasWebApp) console.warn("The web app is not built, so only the API is served.");
    console.log(`Ready at ${url}`);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

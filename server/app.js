import cors from "@fastify/cors";
import Fastify, { LogController } from "fastify";
import { sendError } from "./plugins/errorReplies.js";
import { addGracefulClose } from "./plugins/gracefulClose.js";
import { addRequestLog, privateLogger } from "./plugins/privateLog.js";
import { addWebApp } from "./plugins/webApp.js";
import accountRoutes from "./routes/account.js";
import healthRoute from "./routes/health.js";
import standInRoute from "./routes/standIn.js";
import tagRoute from "./routes/tag.js";
import { createWorkQueue } from "./tagging/createWorkQueue.js";

const WAITING_PER_WORKER = 8;
const UPLOAD_TIMEOUT_MS = 60_000;

/** The API and the web app, not yet listening. Closing it also closes `accounts` and `tagger`. */
export async function buildApp({ settings, accounts, tagger, standIn, logStream }) {
  const app = Fastify({
    logger: privateLogger(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    frameworkErrors: sendError
  });
  app.setErrorHandler(sendError);
  app.addHook("onClose", () => Promise.all([tagger.close(), accounts.close()]));
  addGracefulClose(app);
  addRequestLog(app);

  app.decorateRequest("account", null);
  app.decorate("authenticate", async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.account = await accounts.authenticate(token);
  });

  if (settings.corsOrigins) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ["GET", "POST", "DELETE"],
      exposedHeaders: ["retry-after"]
    });
  }

  const { concurrency } = tagger;
  const length = settings.queueLength ?? concurrency * WAITING_PER_WORKER;
  const services = { accounts, tagger, standIn, queue: createWorkQueue({ concurrency, length }) };
  await addWebApp(app, settings.webDir);
  for (const routes of [accountRoutes, tagRoute, healthRoute]) await app.register(routes, services);
  if (standIn) await app.register(standInRoute, services);
  return app;
}

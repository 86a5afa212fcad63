// Under the 30 s that most process managers allow before they kill.
const GRACE_MS = 25_000;

/** On close, requests in progress finish, and their connections are then not kept alive. */
export function addGracefulClose(app) {
  let deadline = null;
  app.addHook("preClose", async () => {
    deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  });
  app.addHook("onSend", async (request, reply) => {
    if (deadline) reply.header("connection", "close");
  });
  app.addHook("onResponse", async () => {
    if (deadline) app.server.closeIdleConnections();
  });
  app.addHook("onClose", async () => clearTimeout(deadline));
}

import { object, text } from "./schemas.js";

export default async function accountRoutes(app, { accounts }) {
  const schema = {
    body: object({ installId: { ...text, minLength: 8, maxLength: 200 } }),
    response: { 200: object({ uid: text, token: text, expiresAt: text }) }
  };

  app.post("/auth/anonymous", { schema, bodyLimit: 4096 }, (request, reply) => {
    reply.header("cache-control", "no-store");
    return accounts.signIn(request.body.installId, request.ip);
  });

  app.delete(
    "/account",
    { onRequest: app.authenticate, schema: { response: { 204: { type: "null" } } } },
    async (request, reply) => {
      await accounts.remove(request.account);
      return reply.code(204).send();
    }
  );
}

import ApiError from "../ApiError.js";

export default async function healthRoute(app, { accounts, tagger, queue }) {
  const schema = { response: { 200: { type: "object", additionalProperties: true } } };

  app.get("/health", { schema }, async (request, reply) => {
    reply.header("cache-control", "no-store");
    await accounts.ping().catch(() => {
      throw new ApiError("UNAVAILABLE", "The accounts database cannot be reached.");
    });
    return { status: "ok", ...tagger.status(), queue: queue.load() };
  });
}

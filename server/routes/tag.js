import multipart from "@fastify/multipart";
import { MAX_LINK_TITLE_LENGTH, MAX_TAGS_BY_MODEL_TIER } from "../../constants/limits.js";
import ApiError from "../ApiError.js";
import { checkFrame } from "../tagging/checkFrame.js";
import { preferredLanguage } from "../tagging/preferredLanguage.js";
import { readTagForm } from "../tagging/readTagForm.js";
import { object, tagging, text } from "./schemas.js";

// Uploads have a bound of their own, so that slow phones hold memory but no place in the queue.
export const MAX_UPLOADS = 64;

const tier = { ...text, enum: Object.keys(MAX_TAGS_BY_MODEL_TIER) };
const schema = {
  body: object(
    {
      tier: { ...tier, default: "standard" },
      maxTags: { type: "integer", minimum: 1 },
      linkTitle: { ...text, maxLength: MAX_LINK_TITLE_LENGTH }
    },
    []
  ),
  response: { 200: object({ ...tagging, modelTier: tier, truncated: { type: "boolean" } }) }
};

const busy = () =>
  new ApiError("BUSY", "The server is busy. Try again shortly.", { retryAfterSeconds: 5 });

function whenClientLeaves({ raw: response }) {
  const controller = new AbortController();
  if (response.destroyed) controller.abort();
  response.once("close", () => response.writableEnded || controller.abort());
  return controller.signal;
}

async function checkedJob({ body, headers }) {
  const { frames, tier, maxTags = Infinity } = body;
  const linkTitle = body.linkTitle?.trim() || undefined;
  if (frames.length === 0 && !linkTitle) {
    throw new ApiError("NOTHING_TO_TAG", "Send at least one frame or a linkTitle.");
  }
  for (const [index, frame] of frames.entries()) await checkFrame(frame, index);
  return {
    frames,
    linkTitle,
    tier,
    maxTags: Math.min(maxTags, MAX_TAGS_BY_MODEL_TIER[tier]),
    fallbackLanguage: preferredLanguage(headers["accept-language"])
  };
}

export default async function tagRoute(app, { accounts, tagger, queue }) {
  await app.register(multipart);
  let uploads = 0;

  async function refuseWhenBusy() {
    if (queue.isFull()) throw busy();
  }

  async function outsideQueue(work) {
    if (uploads >= MAX_UPLOADS) throw busy();
    uploads++;
    return work().finally(() => uploads--);
  }

  async function readBody(request) {
    await accounts.checkQuota(request.account);
    request.body = await outsideQueue(() => readTagForm(request));
  }

  async function tag(account, job, signal) {
    await accounts.spendQuota(account);
    try {
      return await tagger.tag(job, { signal });
    } catch (error) {
      if (error.code !== "DAMAGED_FRAME") throw error;
      throw new ApiError("DAMAGED_FRAME", "A frame is a damaged JPEG.");
    }
  }

  const hooks = { onRequest: [refuseWhenBusy, app.authenticate], preValidation: readBody };
  app.post("/tag", { schema, ...hooks }, async (request, reply) => {
    const signal = whenClientLeaves(reply);
    const job = await checkedJob(request);
    // The advanced tier may still be downloading. Waiting in the queue would stall everyone else.
    await outsideQueue(() => tagger.whenDownloaded(job.tier, signal));
    // The queue may have filled during the upload.
    if (queue.isFull()) throw busy();
    reply.header("cache-control", "no-store");
    return queue.run(() => tag(request.account, job, signal), signal);
  });
}

import {
  MAX_LINK_TITLE_LENGTH,
  MAX_TAGS_BY_MODEL_TIER,
  TAG_TIMEOUT_MS
} from "../../constants/limits.js";
import { NoSession } from "../account/createAccount.js";
import { withDeadline } from "../account/withDeadline.js";

function tagForm({ frames, linkTitle, tier }) {
  const form = new FormData();
  form.append("tier", tier);
  form.append("maxTags", String(MAX_TAGS_BY_MODEL_TIER[tier]));
  if (linkTitle) form.append("linkTitle", [...linkTitle].slice(0, MAX_LINK_TITLE_LENGTH).join(""));
  frames.forEach((frame, index) => form.append("frames", frame, `frame-${index + 1}.jpg`));
  return form;
}

/** Retry-After is either seconds or a date. */
function retryAfterMs(response, now) {
  const header = response.headers.get("Retry-After") ?? "";
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Number.isNaN(ms) ? undefined : ms;
}

const textOrNull = (value) => (typeof value === "string" && value !== "" ? value : null);

function readReply(body, tier) {
  const tags = body.tags.filter((tag) => textOrNull(tag?.label));
  const language = textOrNull(body.language);
  const maxTags = MAX_TAGS_BY_MODEL_TIER[tier];
  return {
    language,
    extractedText: textOrNull(body.extractedText),
    modelTier: Object.keys(MAX_TAGS_BY_MODEL_TIER).includes(body.modelTier) ? body.modelTier : tier,
    truncated: body.truncated === true || tags.length > maxTags,
    tags: tags.slice(0, maxTags).map((tag) => ({
      label: tag.label,
      labelEn: textOrNull(tag.labelEn),
      language: textOrNull(tag.language) ?? language ?? "en",
      confidence: Math.min(1, Math.max(0, Number(tag.confidence) || 0))
    }))
  };
}

async function readOutcome(response, tier, now) {
  const { ok, status } = response;
  if (ok) return { kind: "tagged", reply: readReply(await response.json(), tier) };
  const waitMs = retryAfterMs(response, now);
  if (status === 403 || status === 429) return { kind: "overQuota", waitMs };
  if (status === 503) return { kind: "busy", waitMs };
  return { kind: status >= 400 && status < 500 && status !== 408 ? "untaggable" : "failure" };
}

/**
 * One `POST /tag`. Never throws; resolves to an outcome whose `kind` is "tagged" (with `reply`),
 * "overQuota" or "busy" (with `waitMs`), "failure", "untaggable" or "notConnected".
 */
export async function requestTags({ device, account, signal }, request) {
  const { clock, network } = device;
  try {
    return await withDeadline({ clock, ms: TAG_TIMEOUT_MS, signal }, async (deadline) => {
      const response = await account.authorisedFetch("/tag", {
        method: "POST",
        headers: { "Accept-Language": request.language },
        body: tagForm(request),
        signal: deadline
      });
      return readOutcome(response, request.tier, clock.now());
    });
  } catch (error) {
    const isConnected = !(error instanceof NoSession) && (await network.isOnline());
    return { kind: isConnected ? "failure" : "notConnected" };
  }
}

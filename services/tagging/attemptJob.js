import { requestTags } from "./requestTags.js";

/**
 * Makes an item's frames and asks for its tags. Resolves to an outcome of `requestTags`, or to
 * "unchanged" when there is nothing to ask. Its `item` is the row that the request was made from.
 */
export async function attemptJob({ device, library, account, getModelTier, getLanguage }, flight) {
  const { job, signal } = flight;
  try {
    const [saved] = await library.getItems([job.itemId]);
    const tier = await getModelTier();
    // Premium ended while "Retag all" was still queued: five tags must not replace twenty-five.
    if (job.isBacklog && saved.modelTier === "advanced" && tier !== "advanced") {
      return { kind: "unchanged" };
    }
    const item = saved.mediaType === "link" ? await library.links.completePreview(saved) : saved;
    const request = { linkTitle: item.linkTitle?.trim(), tier, language: await getLanguage() };
    const outcome = await library.withFrames(item, async (frames) => {
      if (frames.length > 0 || request.linkTitle) {
        return requestTags({ device, account, signal }, { ...request, frames });
      }
      // A bare link, unless it was the connection that kept its preview away.
      return { kind: (await device.network.isOnline()) ? "unchanged" : "notConnected" };
    });
    return { ...outcome, item };
  } catch {
    return { kind: "untaggable" };
  }
}

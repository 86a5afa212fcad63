import { copy } from "../platform/clipboard";
import { tapFeedback } from "../platform/haptics";
import { share, shareToMessenger } from "../platform/sending";
import { attempt, notify } from "./notice";

const deliver = (item, route, { asStill = false } = {}) =>
  attempt(async ({ library }, dispatch) => {
    tapFeedback();
    const outgoing =
      item.mediaType === "link"
        ? { url: item.sourceUrl }
        : await library.copyForSending(item, { asStill });
    const outcome = await route(outgoing);
    if (outcome === "cancelled") return;
    await library.recordSend(item.id);
    const lostMotion = outcome === "copied" && item.mediaType !== "image";
    if (outcome !== "sent") dispatch(notify(lostMotion ? "sent.copiedStill" : `sent.${outcome}`));
  });

export const sendItem = (item) => deliver(item, share);
export const quickSendItem = (item) => deliver(item, shareToMessenger);
export const copyItem = (item) => deliver(item, copy, { asStill: true });

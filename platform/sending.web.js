import { copy } from "./clipboard";

const DOWNLOAD_START_MS = 60_000;

export async function handOverFile({ reference, name }) {
  const href = URL.createObjectURL(reference);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return "downloaded";
}

/** The Web Share API; without it, a file is downloaded and a link is copied. */
export async function share(outgoing) {
  const { url, reference, name, mimeType } = outgoing;
  const data = url ? { url } : { files: [new File([reference], name, { type: mimeType })] };
  if (!navigator.canShare?.(data)) return url ? copy(outgoing) : handOverFile(outgoing);
  try {
    await navigator.share(data);
    return "sent";
  } catch (error) {
    if (error.name === "AbortError") return "cancelled";
    throw error;
  }
}

// A page cannot tell which apps are installed.
export const shareToMessenger = share;

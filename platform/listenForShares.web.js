function readIncomings(transfer) {
  if (transfer.files.length) return [...transfer.files].map((file) => ({ file, name: file.name }));
  const text = transfer.getData("text/plain") || transfer.getData("text/uri-list");
  return text ? [{ text }] : [];
}

/** In a browser, pasting and dropping stand in for the share sheet. */
export default function listenForShares({ onShare }) {
  function receive(event) {
    const incomings = readIncomings(event.clipboardData ?? event.dataTransfer);
    const isTyping = event.target.matches?.("input, textarea") && !incomings[0]?.file;
    if (isTyping) return;
    event.preventDefault();
    if (incomings.length) onShare({ incomings });
  }

  const listening = new AbortController();
  const allowDrop = (event) => event.preventDefault();
  document.addEventListener("paste", receive, { signal: listening.signal });
  document.addEventListener("drop", receive, { signal: listening.signal });
  document.addEventListener("dragover", allowDrop, { signal: listening.signal });
  return () => listening.abort();
}

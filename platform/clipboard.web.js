// Browsers take pictures as PNG only.
async function toPng(blob) {
  const bitmap = await createImageBitmap(blob);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext("bitmaprenderer").transferFromImageBitmap(bitmap);
  return canvas.convertToBlob({ type: "image/png" });
}

export async function copy({ url, reference }) {
  if (url) await navigator.clipboard.writeText(url);
  else await navigator.clipboard.write([new ClipboardItem({ "image/png": toPng(reference) })]);
  return url ? "copiedLink" : "copied";
}

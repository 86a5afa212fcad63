const CHANNELS = 3;
// Outlines and shadows reach a little past the letters.
const MARGIN = 0.08;
const BLUR_REACH = 0.5;
const FLAT_RANGE = 24;
const FLAT_SHARE = 0.97;

// In a picture with no text, the detector often takes the main figure for one huge letter.
const isLine = (box, frame) => box.height < 0.2 * frame.height || box.width > 3 * box.height;

function maskOf({ width, height }, boxes) {
  const mask = new Uint8Array(width * height);
  for (const box of boxes) {
    const margin = Math.ceil(box.height * MARGIN);
    const left = Math.max(0, box.left - margin);
    const right = Math.min(width, box.left + box.width + margin);
    const bottom = Math.min(height, box.top + box.height + margin);
    for (let y = Math.max(0, box.top - margin); y < bottom; y++) {
      mask.fill(1, y * width + left, y * width + right);
    }
  }
  return mask;
}

function blendColumn(data, mask, { width, height }, x) {
  const at = (y) => (y * width + x) * CHANNELS;
  for (let top = 0; top < height; top++) {
    if (!mask[top * width + x]) continue;
    let end = top;
    while (end < height && mask[end * width + x]) end++;
    const above = top > 0 ? top - 1 : Math.min(end, height - 1);
    const below = end < height ? end : above;
    for (let y = top; y < end; y++) {
      const share = (y - top + 1) / (end - top + 1);
      for (let c = 0; c < CHANNELS; c++) {
        data[at(y) + c] = data[at(above) + c] * (1 - share) + data[at(below) + c] * share;
      }
    }
    top = end;
  }
}

// Blending down the columns leaves stripes, which the model would take for curtains or bars.
function smoothRow(data, mask, { width }, y, reach) {
  const row = data.subarray(y * width * CHANNELS, (y + 1) * width * CHANNELS);
  const sums = new Uint32Array(row.length + CHANNELS);
  for (let i = 0; i < row.length; i++) sums[i + CHANNELS] = sums[i] + row[i];
  for (let x = 0; x < width; x++) {
    if (!mask[y * width + x]) continue;
    const [from, to] = [Math.max(0, x - reach), Math.min(width, x + reach + 1)];
    for (let c = 0; c < CHANNELS; c++) {
      row[x * CHANNELS + c] = (sums[to * CHANNELS + c] - sums[from * CHANNELS + c]) / (to - from);
    }
  }
}

/** A copy of the frame with each box filled from the colours above and below it. */
export function paintOut(frame, textBoxes) {
  const boxes = textBoxes.filter((box) => isLine(box, frame));
  if (boxes.length === 0) return frame;
  const data = Buffer.from(frame.data);
  const mask = maskOf(frame, boxes);
  const reach = Math.ceil(BLUR_REACH * Math.max(...boxes.map((box) => box.height)));
  for (let x = 0; x < frame.width; x++) blendColumn(data, mask, frame, x);
  for (let y = 0; y < frame.height; y++) smoothRow(data, mask, frame, y, reach);
  return { ...frame, data };
}

function isFlat(data, first, step, count) {
  const middle = first + (count >> 1) * step;
  let alike = 0;
  for (let i = 0, at = first; i < count; i++, at += step) {
    let difference = 0;
    for (let c = 0; c < CHANNELS; c++) {
      difference = Math.max(difference, Math.abs(data[at + c] - data[middle + c]));
    }
    if (difference <= FLAT_RANGE) alike++;
  }
  return alike >= FLAT_SHARE * count;
}

/** What is left inside a frame's plain margins and caption bands; null for a plain frame. */
export function contentRegion({ data, width, height }) {
  const stride = width * CHANNELS;
  let [left, top, right, bottom] = [0, 0, width, height];
  const isFlatRow = (y) => isFlat(data, y * stride + left * CHANNELS, CHANNELS, right - left);
  const isFlatColumn = (x) => isFlat(data, top * stride + x * CHANNELS, stride, bottom - top);
  // Side bars hide that a band is plain, so the rows are looked at again after the columns.
  for (let round = 0; round < 2; round++) {
    while (top < bottom && isFlatRow(top)) top++;
    while (top < bottom && isFlatRow(bottom - 1)) bottom--;
    while (left < right && isFlatColumn(left)) left++;
    while (left < right && isFlatColumn(right - 1)) right--;
  }
  return left < right && top < bottom
    ? { left, top, width: right - left, height: bottom - top }
    : null;
}

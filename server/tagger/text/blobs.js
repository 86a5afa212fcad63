/**
 * The connected areas of a plane whose values are above a level. Each is
 * { left, top, right, bottom, area, runs }; right and bottom are exclusive, and `runs` holds
 * row, start and end for each unbroken stretch of pixels.
 */
export function findBlobs({ data, width, height }, level, minHeight = 1) {
  const runs = [];
  const parents = [];
  const rootOf = (run) => {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]];
    return run;
  };

  let above = 0;
  for (let y = 0; y < height; y++) {
    const firstOfRow = parents.length;
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] <= level) continue;
      const start = x;
      while (x < width && data[y * width + x] > level) x++;
      const run = parents.length;
      parents.push(run);
      runs.push(y, start, x);
      while (above < firstOfRow && runs[above * 3 + 2] <= start) above++;
      for (let other = above; other < firstOfRow && runs[other * 3 + 1] < x; other++) {
        const [mine, theirs] = [rootOf(run), rootOf(other)];
        parents[Math.max(mine, theirs)] = Math.min(mine, theirs);
      }
    }
    above = firstOfRow;
  }

  // A blob's root is its first run, so specks can be left out before anything is built for them.
  const heights = new Int32Array(parents.length);
  for (let run = 0; run < parents.length; run++) {
    heights[rootOf(run)] = runs[run * 3] - runs[rootOf(run) * 3] + 1;
  }

  const blobs = new Map();
  for (let run = 0; run < parents.length; run++) {
    const root = rootOf(run);
    if (heights[root] < minHeight) continue;
    const [y, start, end] = [runs[run * 3], runs[run * 3 + 1], runs[run * 3 + 2]];
    let blob = blobs.get(root);
    if (!blob) {
      blob = { left: start, top: y, right: end, bottom: y, area: 0, runs: [] };
      blobs.set(root, blob);
    }
    blob.left = Math.min(blob.left, start);
    blob.right = Math.max(blob.right, end);
    blob.bottom = y + 1;
    blob.area += end - start;
    blob.runs.push(y, start, end);
  }
  return [...blobs.values()];
}

export function forEachRun({ runs }, visit) {
  for (let i = 0; i < runs.length; i += 3) visit(runs[i], runs[i + 1], runs[i + 2]);
}

export const widthOf = (blob) => blob.right - blob.left;
export const heightOf = (blob) => blob.bottom - blob.top;

export function extentOf(blobs) {
  const extent = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of blobs) {
    extent.left = Math.min(extent.left, left);
    extent.top = Math.min(extent.top, top);
    extent.right = Math.max(extent.right, right);
    extent.bottom = Math.max(extent.bottom, bottom);
  }
  return extent;
}

export const encloses = (outer, inner) =>
  outer.left < inner.left &&
  outer.right > inner.right &&
  outer.top < inner.top &&
  outer.bottom > inner.bottom;

/** How far the plane falls, on average, across the blob's left and right edges. */
export function edgeContrast(blob, { data, width }, reach) {
  let sum = 0;
  forEachRun(blob, (y, start, end) => {
    const row = y * width;
    const inset = Math.min(reach - 1, (end - start - 1) >> 1);
    sum += data[row + start + inset] - data[row + Math.max(0, start - reach)];
    sum += data[row + end - 1 - inset] - data[row + Math.min(width - 1, end - 1 + reach)];
  });
  return sum / (blob.runs.length / 3) / 2;
}

/** The share of the smaller extent that lies in the other. */
export function overlap(a, b) {
  const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  const smaller = Math.min(widthOf(a) * heightOf(a), widthOf(b) * heightOf(b));
  return (Math.max(0, across) * Math.max(0, down)) / smaller;
}

import { createGraph } from "../../server/tagger/siglip/graph.js";
import { mean, rowsOf, unit } from "../../server/tagger/vectors.js";

const ROWS_AT_A_TIME = 500;

function flatten(vectors) {
  const flat = new Float32Array(vectors.length * vectors[0].length);
  vectors.forEach((vector, row) => flat.set(vector, row * vector.length));
  return flat;
}

/** Takes out what all the vectors share, which otherwise makes everything look alike. */
export function centre(vectors) {
  const middle = mean(vectors);
  return vectors.map((vector) => unit(vector.map((value, i) => value - middle[i])));
}

function highest(row, count) {
  const best = [];
  for (let at = 0; at < row.length; at++) {
    if (best.length === count && row[at] <= best[count - 1].cosine) continue;
    best.push({ at, cosine: row[at] });
    best.sort((a, b) => b.cosine - a.cosine).splice(count);
  }
  return best;
}

/** For each source vector, its `count` nearest targets as `{ at, cosine }`. */
export async function nearest(sources, targets, count, threads) {
  const width = targets[0].length;
  const graph = createGraph();
  const columns = graph.apply("Transpose", [
    graph.constant(flatten(targets), [targets.length, width])
  ]);
  const product = await graph.compile(
    graph.apply("MatMul", [graph.input("rows"), columns]),
    threads
  );
  const found = [];
  for (let first = 0; first < sources.length; first += ROWS_AT_A_TIME) {
    const rows = sources.slice(first, first + ROWS_AT_A_TIME);
    const cosines = await product.run({
      rows: { data: flatten(rows), dims: [rows.length, width] }
    });
    found.push(...rowsOf(cosines, targets.length).map((row) => highest(row, count)));
  }
  await product.close();
  return found;
}

/** How near each target is to its closest sources: a hub is near everything, and means little. */
export async function hubness(targets, sources, count, threads) {
  const neighbours = await nearest(targets, sources, count, threads);
  return neighbours.map((list) => list.reduce((sum, { cosine }) => sum + cosine, 0) / count);
}

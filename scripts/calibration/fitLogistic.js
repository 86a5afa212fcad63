import { chanceOf, weigh } from "../../server/tagger/choice/confidence.js";

const STEPS = 8;
const RIDGE = 1;

/** Gauss-Jordan on rows that end in the right-hand side. The matrix is positive definite. */
function solve(rows) {
  rows.forEach((pivot, i) => {
    for (const row of rows.filter((other) => other !== pivot)) {
      const factor = row[i] / pivot[i];
      pivot.forEach((value, j) => (row[j] -= factor * value));
    }
  });
  return rows.map((row, i) => row.at(-1) / row[i]);
}

/**
 * Ridge logistic regression by Newton's method, from `{ features, isTrue, weight?, offset? }` to a
 * weight a feature.
 */
export function fitLogistic(examples) {
  const names = [...new Set(examples.flatMap(({ features }) => Object.keys(features)))].sort();
  const places = examples.map(({ features }) => Object.keys(features).map((n) => names.indexOf(n)));
  const weights = Object.fromEntries(names.map((name) => [name, 0]));
  for (let step = 0; step < STEPS; step++) {
    const rows = names.map((name) =>
      Float64Array.of(...names.map((other) => (other === name ? RIDGE : 0)), -RIDGE * weights[name])
    );
    examples.forEach(({ features, isTrue, weight = 1, offset = 0 }, at) => {
      const chance = chanceOf(offset + weigh(weights, features));
      const values = Object.values(features);
      places[at].forEach((place, i) => {
        const row = rows[place];
        const curve = weight * chance * (1 - chance) * values[i];
        places[at].forEach((other, j) => (row[other] += curve * values[j]));
        row[names.length] += weight * (isTrue - chance) * values[i];
      });
    });
    solve(rows).forEach((change, i) => (weights[names[i]] += change));
  }
  return weights;
}

import { probability } from "../../server/tagger/choice/confidence.js";

const STEPS = 10;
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

/** Ridge logistic regression by Newton's method, from `{ features, isTrue }` to a weight a feature. */
export function fitLogistic(examples) {
  const names = [...new Set(examples.flatMap(({ features }) => Object.keys(features)))].sort();
  const weights = Object.fromEntries(names.map((name) => [name, 0]));
  for (let step = 0; step < STEPS; step++) {
    const rows = names.map((name) => [
      ...names.map((other) => (other === name ? RIDGE : 0)),
      -RIDGE * weights[name]
    ]);
    for (const { features, isTrue } of examples) {
      const chance = probability(weights, features);
      const values = names.map((name) => features[name] ?? 0);
      rows.forEach((row, i) => {
        values.forEach((value, j) => (row[j] += chance * (1 - chance) * values[i] * value));
        row[names.length] += (isTrue - chance) * values[i];
      });
    }
    solve(rows).forEach((change, i) => (weights[names[i]] += change));
  }
  return Object.fromEntries(names.map((name) => [name, Number(weights[name].toFixed(3))]));
}

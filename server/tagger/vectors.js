// Plain loops over Float32Arrays: these run over every idea for every picture.

export function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

export function addTo(sum, vector, factor) {
  for (let i = 0; i < sum.length; i++) sum[i] += factor * vector[i];
  return sum;
}

export const minus = (a, b) => addTo(a.slice(), b, -1);

export function unit(values) {
  const vector = new Float32Array(values);
  return addTo(new Float32Array(vector.length), vector, 1 / (Math.sqrt(dot(vector, vector)) || 1));
}

export const mean = (vectors) =>
  vectors.reduce(
    (sum, vector) => addTo(sum, vector, 1 / vectors.length),
    new Float32Array(vectors[0].length)
  );

/** Unit vectors end to end, as one. A dot product of two such is the mean of their parts'. */
export function joined(vectors) {
  const whole = new Float32Array(vectors.reduce((length, vector) => length + vector.length, 0));
  vectors.reduce((start, vector) => (whole.set(vector, start), start + vector.length), 0);
  return unit(whole);
}

/** A flat matrix as views of its rows. */
export const rowsOf = (values, width) =>
  Array.from({ length: values.length / width }, (_, row) =>
    values.subarray(row * width, (row + 1) * width)
  );

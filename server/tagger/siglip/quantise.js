// Below 127, because AVX2 adds pairs of int8 products in 16 bits, which large weights overflow.
const INT8_RANGE = 90;
const TINY = 1e-6;

/** Rows of outputs, as PyTorch stores them, to int8 columns with one scale each. */
export function quantise(weight, outputs) {
  const inputs = weight.length / outputs;
  const values = new Int8Array(weight.length);
  const scales = new Float32Array(outputs);
  for (let output = 0; output < outputs; output++) {
    const row = output * inputs;
    let largest = TINY;
    for (let i = 0; i < inputs; i++) largest = Math.max(largest, Math.abs(weight[row + i]));
    scales[output] = largest / INT8_RANGE;
    const factor = INT8_RANGE / largest;
    for (let i = 0; i < inputs; i++) {
      values[i * outputs + output] = Math.floor(weight[row + i] * factor + 0.5);
    }
  }
  return { values, scales, inputs };
}

function forEachRow(layers, width, visit) {
  for (const { weight } of layers) {
    for (let row = 0; row < weight.length; row += width) visit(weight, row);
  }
}

/**
 * Moves size from a normalisation's loud channels into the weights that read them, in place. The
 * result is the same in exact arithmetic, and both sides then lose less in int8 (SmoothQuant).
 */
export function balance(norm, layers) {
  const width = norm.bias.length;
  const energy = new Float32Array(width).fill(TINY);
  forEachRow(layers, width, (weight, row) => {
    for (let i = 0; i < width; i++) energy[i] += weight[row + i] ** 2;
  });
  const shift = energy.map((sum, i) =>
    Math.sqrt((Math.hypot(norm.weight[i], norm.bias[i]) + 1e-3) / Math.sqrt(sum))
  );
  shift.forEach((factor, i) => {
    norm.weight[i] /= factor;
    norm.bias[i] /= factor;
  });
  forEachRow(layers, width, (weight, row) => {
    for (let i = 0; i < width; i++) weight[row + i] *= shift[i];
  });
}

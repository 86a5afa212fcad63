import { readFileSync } from "node:fs";
import { balance, quantise } from "./quantise.js";

// A config.json lists only what differs from these.
const DEFAULTS = {
  hidden_size: 768,
  num_hidden_layers: 12,
  num_attention_heads: 12,
  layer_norm_eps: 1e-6,
  image_size: 224,
  patch_size: 16
};
// Nearly all of int8's error arises in the first layers, so they stay in float.
const EXACT_LAYERS = 2;
// FastGelu is never below −0.17, so this also bounds a token that has no positive value.
const LOWEST_PEAK = 0.2;

export const readConfig = (path, half) => ({
  ...DEFAULTS,
  ...JSON.parse(readFileSync(path, "utf8"))[half]
});

/** The transformer's parts that both halves share. Each takes and gives the name of a graph value. */
export function createLayers(graph, { weights, config, quantised }) {
  const { apply, constant } = graph;
  const parameters = (name) => ({
    weight: weights.read(`${name}.weight`),
    bias: weights.read(`${name}.bias`)
  });

  function linear(x, { weight, bias }) {
    const rows = constant(weight, [bias.length, weight.length / bias.length]);
    return apply("Add", [apply("MatMul", [x, apply("Transpose", [rows])]), constant(bias)]);
  }

  function int8Product(x, { weight, bias }, addend) {
    const { values, scales, inputs } = quantise(weight, bias.length);
    const matrix = constant(values, [inputs, bias.length]);
    return apply("DynamicQuantizeMatMul", [x, matrix, constant(scales), "", addend]);
  }

  const int8Linear = (x, layer) => int8Product(x, layer, constant(layer.bias));

  // A few tokens leave FastGelu hundreds of times larger than the rest, and one int8 scale for all
  // of them ruins the result. So each token is brought to the same peak first.
  function int8LinearByToken(x, layer) {
    const peak = apply("Max", [
      apply("ReduceMax", [x], { axes: [-1] }),
      constant(Float32Array.of(LOWEST_PEAK))
    ]);
    const product = int8Product(apply("Div", [x, peak]), layer, "");
    return apply("Add", [apply("Mul", [product, peak]), constant(layer.bias)]);
  }

  const exact = { project: linear, contract: linear };
  const int8 = { project: int8Linear, contract: int8LinearByToken };

  const normalise = (x, { weight, bias }) =>
    apply("LayerNormalization", [x, constant(weight), constant(bias)], {
      epsilon: config.layer_norm_eps
    });

  function normaliseAndProject(x, normName, layerNames, { project }) {
    const norm = parameters(normName);
    const layers = layerNames.map(parameters);
    balance(norm, layers);
    const normal = normalise(x, norm);
    return layers.map((layer) => project(normal, layer));
  }

  const attend = (queryKeyValue) =>
    apply("MultiHeadAttention", queryKeyValue, { num_heads: config.num_attention_heads });

  function addPerceptron(x, normName, name, precision = exact) {
    const hidden = apply("FastGelu", normaliseAndProject(x, normName, [`${name}.fc1`], precision));
    return apply("Add", [x, precision.contract(hidden, parameters(`${name}.fc2`))]);
  }

  function block(x, name, precision) {
    const projections = ["q", "k", "v"].map((part) => `${name}.self_attn.${part}_proj`);
    const attended = attend(normaliseAndProject(x, `${name}.layer_norm1`, projections, precision));
    const change = precision.project(attended, parameters(`${name}.self_attn.out_proj`));
    const mixed = apply("Add", [x, change]);
    return addPerceptron(mixed, `${name}.layer_norm2`, `${name}.mlp`, precision);
  }

  /** Position embeddings, then every block. */
  function encoder(embeddings, half) {
    const positions = weights.read(`${half}.embeddings.position_embedding.weight`);
    const dims = [positions.length / config.hidden_size, config.hidden_size];
    let x = apply("Add", [embeddings, constant(positions, dims)]);
    for (let layer = 0; layer < config.num_hidden_layers; layer++) {
      const precision = quantised && layer >= EXACT_LAYERS ? int8 : exact;
      x = block(x, `${half}.encoder.layers.${layer}`, precision);
    }
    return x;
  }

  return { parameters, linear, normalise, attend, addPerceptron, encoder };
}

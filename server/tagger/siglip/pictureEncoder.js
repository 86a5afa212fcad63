import { downloadFiles } from "../downloadFile.js";
import { unit } from "../vectors.js";
import { pictureFiles } from "./checkpoints.js";
import { createGraph } from "./graph.js";
import { createLayers, readConfig } from "./layers.js";
import { openSafetensors } from "./safetensors.js";

const CHANNELS = 3;

// The half ends in attention from one learned probe over all patches.
function pool(graph, layers, weights, tokens) {
  const head = "vision_model.head";
  const weight = weights.read(`${head}.attention.in_proj_weight`);
  const bias = weights.read(`${head}.attention.in_proj_bias`);
  const third = (values, part) =>
    values.slice((part * values.length) / 3, ((part + 1) * values.length) / 3);
  const probe = weights.read(`${head}.probe`);
  const attended = layers.attend(
    [graph.constant(probe, [1, 1, probe.length]), tokens, tokens].map((x, part) =>
      layers.linear(x, { weight: third(weight, part), bias: third(bias, part) })
    )
  );
  const pooled = layers.linear(attended, layers.parameters(`${head}.attention.out_proj`));
  return layers.addPerceptron(pooled, `${head}.layernorm`, `${head}.mlp`);
}

function describeNetwork(graph, weights, config, quantised) {
  const layers = createLayers(graph, { weights, config, quantised });
  const { parameters } = layers;
  const patchLayer = parameters("vision_model.embeddings.patch_embedding");
  const encoded = layers.encoder(layers.linear(graph.input("patches"), patchLayer), "vision_model");
  const tokens = layers.normalise(encoded, parameters("vision_model.post_layernorm"));
  return pool(graph, layers, weights, tokens);
}

/** Interleaved RGB bytes to one row per patch, channel by channel, scaled to −1…1. */
function cutPatches(pixels, { image_size: side, patch_size: patch }) {
  const data = new Float32Array(side * side * CHANNELS);
  let next = 0;
  for (let top = 0; top < side; top += patch) {
    for (let left = 0; left < side; left += patch) {
      for (let channel = 0; channel < CHANNELS; channel++) {
        for (let y = top; y < top + patch; y++) {
          for (let x = left; x < left + patch; x++) {
            data[next++] = pixels[(y * side + x) * CHANNELS + channel] / 127.5 - 1;
          }
        }
      }
    }
  }
  return { data, dims: [1, (side / patch) ** 2, patch * patch * CHANNELS] };
}

/** SigLIP 2's picture half: `side` × `side` RGB bytes to a unit vector. */
export async function openPictureEncoder({ modelsDir, checkpoint, threads, quantised = true }) {
  const paths = await downloadFiles(pictureFiles(checkpoint), modelsDir);
  const config = readConfig(paths.config, "vision_config");
  const weights = openSafetensors(paths.weights);
  const graph = createGraph();
  const output = describeNetwork(graph, weights, config, quantised);
  weights.close();
  const network = await graph.compile(output, threads);
  return {
    side: config.image_size,
    encode: async (pixels) => unit(await network.run({ patches: cutPatches(pixels, config) })),
    close: network.close
  };
}

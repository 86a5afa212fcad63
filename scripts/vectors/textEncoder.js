import { readFileSync } from "node:fs";
import { Tokenizer } from "@huggingface/tokenizers";
import { downloadFiles } from "../../server/tagger/downloadFile.js";
import { textFiles } from "../../server/tagger/siglip/checkpoints.js";
import { createGraph } from "../../server/tagger/siglip/graph.js";
import { createLayers, readConfig } from "../../server/tagger/siglip/layers.js";
import { openSafetensors } from "../../server/tagger/siglip/safetensors.js";
import { rowsOf, unit } from "../../server/tagger/vectors.js";

// The model was trained on 64 tokens with no mask, and needs every one of the padding tokens.
const TOKENS = 64;
const PADDING = 0;
const BATCH = 4;

function describeNetwork(graph, weights, config, quantised) {
  const layers = createLayers(graph, { weights, config, quantised });
  const encoded = layers.encoder(graph.input("tokens"), "text_model");
  const last = graph.apply("Gather", [encoded, graph.integers(-1)], { axis: 1 });
  const normal = layers.normalise(last, layers.parameters("text_model.final_layer_norm"));
  return layers.linear(normal, layers.parameters("text_model.head"));
}

/** SigLIP 2's text half, for build scripts and benchmarks; the server never loads it. */
export async function openTextEncoder({ modelsDir, checkpoint, threads = 2, quantised = true }) {
  const paths = await downloadFiles(textFiles(checkpoint), modelsDir);
  const config = readConfig(paths.config, "text_config");
  const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));
  const tokenizer = new Tokenizer(readJson(paths.tokenizer), readJson(paths.tokenizerConfig));
  const weights = openSafetensors(paths.weights);
  const graph = createGraph();
  const network = await graph.compile(describeNetwork(graph, weights, config, quantised), threads);
  const width = config.hidden_size;

  // The token table is most of the half's size, so its rows are read as they are needed.
  function embed(texts) {
    const data = new Float32Array(texts.length * TOKENS * width);
    texts.forEach((text, row) => {
      const { ids } = tokenizer.encode(text.toLowerCase());
      for (let place = 0; place < TOKENS; place++) {
        const id = ids[place] ?? PADDING;
        const token = weights.readRow("text_model.embeddings.token_embedding.weight", id);
        data.set(token, (row * TOKENS + place) * width);
      }
    });
    return { data, dims: [texts.length, TOKENS, width] };
  }

  return {
    /** One unit vector for each text. */
    async encode(texts) {
      const vectors = [];
      for (let first = 0; first < texts.length; first += BATCH) {
        const output = await network.run({ tokens: embed(texts.slice(first, first + BATCH)) });
        vectors.push(...rowsOf(output, width).map(unit));
      }
      return vectors;
    },
    async close() {
      weights.close();
      await network.close();
    }
  };
}

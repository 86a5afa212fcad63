import { readFileSync } from "node:fs";
import { Tokenizer } from "@huggingface/tokenizers";
import { downloadFiles } from "../../server/tagger/downloadFile.js";
import { createGraph } from "../../server/tagger/siglip/graph.js";
import { createLayers } from "../../server/tagger/siglip/layers.js";
import { openSafetensors } from "../../server/tagger/siglip/safetensors.js";
import { rowsOf, unit } from "../../server/tagger/vectors.js";

export const MULTILINGUAL_MODEL = "sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2";
export const ENGLISH_MODEL = "sentence-transformers/all-MiniLM-L12-v2";

const TOKENS_PER_BATCH = 512;
const FILES = ["config.json", "model.safetensors", "tokenizer.json", "tokenizer_config.json"];

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

function describeBert(graph, weights, config) {
  const { apply } = graph;
  const layers = createLayers(graph, { weights, config });
  const dense = (x, name) => layers.linear(x, layers.parameters(name));
  const normalise = (x, name) => layers.normalise(x, layers.parameters(`${name}.LayerNorm`));
  const addAndNormalise = (x, change, name) => normalise(apply("Add", [x, change]), name);

  let x = normalise(graph.input("embedded"), "embeddings");
  for (let layer = 0; layer < config.num_hidden_layers; layer++) {
    const name = `encoder.layer.${layer}`;
    const attended = layers.attend(
      ["query", "key", "value"].map((part) => dense(x, `${name}.attention.self.${part}`))
    );
    const mixing = dense(attended, `${name}.attention.output.dense`);
    x = addAndNormalise(x, mixing, `${name}.attention.output`);
    const hidden = apply("FastGelu", [dense(x, `${name}.intermediate.dense`)]);
    const change = dense(hidden, `${name}.output.dense`);
    x = addAndNormalise(x, change, `${name}.output`);
  }
  return apply("ReduceMean", [x], { axes: [1] });
}

/** A sentence-transformers BERT model with mean pooling: texts to unit vectors. */
export async function openSentenceEncoder(model, modelsDir, threads) {
  const files = FILES.map((name) => ({
    path: `${model}/${name}`,
    url: `https://huggingface.co/${model}/resolve/main/${name}`
  }));
  const paths = await downloadFiles(files, modelsDir);
  const [config, tokenizerJson, tokenizerConfig] = [0, 2, 3].map((at) => readJson(paths[at]));
  const tokenizer = new Tokenizer(tokenizerJson, tokenizerConfig);
  const weights = openSafetensors(paths[1]);
  const width = config.hidden_size;
  const [words, positions, types] = ["word", "position", "token_type"].map((table) =>
    rowsOf(weights.read(`embeddings.${table}_embeddings.weight`), width)
  );
  const graph = createGraph();
  const network = await graph.compile(describeBert(graph, weights, config), threads);
  weights.close();

  async function encodeBatch(idLists) {
    const data = new Float32Array(idLists.length * idLists[0].length * width);
    let next = 0;
    for (const ids of idLists) {
      ids.forEach((id, at) => {
        for (let i = 0; i < width; i++)
          data[next++] = words[id][i] + positions[at][i] + types[0][i];
      });
    }
    const dims = [idLists.length, idLists[0].length, width];
    return rowsOf(await network.run({ embedded: { data, dims } }), width).map(unit);
  }

  // Texts of one length go together, so that no batch needs padding or a mask.
  async function encode(texts) {
    const idLists = texts.map((text) => tokenizer.encode(text).ids);
    const vectors = [];
    for (const length of new Set(idLists.map((ids) => ids.length))) {
      const waiting = [...idLists.keys()].filter((at) => idLists[at].length === length);
      while (waiting.length) {
        const batch = waiting.splice(0, Math.ceil(TOKENS_PER_BATCH / length));
        const encoded = await encodeBatch(batch.map((at) => idLists[at]));
        batch.forEach((at, row) => (vectors[at] = encoded[row]));
      }
    }
    return vectors;
  }

  return { encode, pieces: tokenizerJson.model.vocab, close: network.close };
}

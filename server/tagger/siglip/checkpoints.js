/** The SigLIP 2 checkpoint of each tier. Any fixed-resolution one works: its config gives the graph. */
export const CHECKPOINTS = {
  standard: {
    repository: "google/siglip2-base-patch16-224",
    revision: "75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2"
  },
  advanced: {
    repository: "google/siglip2-large-patch16-256",
    revision: "787800c8990e6f058423089178e718139608408c"
  }
};

function fileOf({ repository, revision }, name) {
  return {
    path: `${repository}/${name}`,
    url: `https://huggingface.co/${repository}/resolve/${revision}/${name}`
  };
}

// A checkpoint holds both halves in one file, and the server needs only the smaller one.
function halfOf(checkpoint, half) {
  return {
    ...fileOf(checkpoint, "model.safetensors"),
    path: `${checkpoint.repository}/${half}.safetensors`,
    tensorPrefix: `${half}.`
  };
}

export const pictureFiles = (checkpoint) => ({
  config: fileOf(checkpoint, "config.json"),
  weights: halfOf(checkpoint, "vision_model")
});

export const textFiles = (checkpoint) => ({
  config: fileOf(checkpoint, "config.json"),
  weights: halfOf(checkpoint, "text_model"),
  tokenizer: fileOf(checkpoint, "tokenizer.json"),
  tokenizerConfig: fileOf(checkpoint, "tokenizer_config.json")
});

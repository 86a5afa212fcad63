import { ROOT } from "./files.web.js";

const worker = new Worker("/addressWorker.js");
const answers = new Map();
let batchCount = 0;
let gathering = null;
let hasFailed = false;

worker.onmessage = ({ data: { batch, uris } }) => {
  answers.get(batch)(uris);
  answers.delete(batch);
};

// Launch waits for the first thumbnails, so without the worker it goes on with none.
worker.onerror = () => {
  hasFailed = true;
  answers.forEach((answer) => answer([]));
};

/** Files asked for together are answered together, so that the grid is redrawn once. */
function startBatch() {
  const paths = [];
  const uris = new Promise((resolve) =>
    queueMicrotask(() => {
      gathering = null;
      answers.set(++batchCount, resolve);
      worker.postMessage({ batch: batchCount, paths });
    })
  );
  return { paths, uris };
}

export async function openUri(_files, path) {
  if (hasFailed) return null;
  gathering ??= startBatch();
  const place = gathering.paths.push(`${ROOT}/${path}`) - 1;
  return (await gathering.uris)[place];
}

export const closeUri = (uri) => worker.postMessage({ release: uri });

/** While the result is kept, a picture at this address is drawn without being loaded again. */
export const preloadPicture = (uri) => Object.assign(new Image(), { src: uri });

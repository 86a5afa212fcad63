import "../noTelemetry.js";

// Imported late, so that the setting above is in place first.
const { InferenceSession, Tensor } = await import("onnxruntime-node");

/** Loads one of PP-OCR's networks. `run(picture)` resolves to its only output. */
export async function openPaddleSession(path, { threads, mean, deviation }) {
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: threads,
    // Every picture has another size, and the arena would keep the largest for good.
    enableCpuMemArena: false,
    enableMemPattern: false,
    // Idle threads would spin on the cores that the next network needs.
    extra: { session: { intra_op: { allow_spinning: "0" } } }
  });

  async function run({ data, width, height }) {
    const area = width * height;
    const planes = new Float32Array(area * 3);
    for (let plane = 0; plane < 3; plane++) {
      // PP-OCR was trained on blue, green, red.
      for (let i = 0; i < area; i++) {
        planes[plane * area + i] = (data[i * 3 + 2 - plane] / 255 - mean[plane]) / deviation[plane];
      }
    }
    const input = new Tensor("float32", planes, [1, 3, height, width]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    return outputs[session.outputNames[0]];
  }

  return { run, close: () => session.release() };
}

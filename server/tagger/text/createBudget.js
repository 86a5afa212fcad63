import { setImmediate as nextTurn } from "node:timers/promises";

// In line heights of text, which is what reading costs. Counting work rather than time lets a busy
// server read a picture exactly as an idle one does; the deadline is for one that is overwhelmed.
const PADDLE_LENGTH = 800;
const TESSERACT_LENGTH = 700;
const LENGTH_PER_CALL = 1;
const DEADLINE_MS = 8000;

/** Bounds the work on one item. Each `spend` resolves to whether a line that long may be read. */
export function createBudget(signal) {
  const deadline = performance.now() + DEADLINE_MS;
  const allowance = (left) => async (length) => {
    // The engines block, so this is the only moment at which an abort can arrive.
    await nextTurn();
    signal?.throwIfAborted();
    const cost = length + LENGTH_PER_CALL;
    if (cost > left || performance.now() > deadline) return false;
    left -= cost;
    return true;
  };
  return { spendOnPaddle: allowance(PADDLE_LENGTH), spendOnTesseract: allowance(TESSERACT_LENGTH) };
}

import { setImmediate as nextTurn } from "node:timers/promises";

// In line heights of text, which is what reading costs. Work rather than time is counted, so that a
// busy server reads a picture exactly as an idle one does.
const PADDLE_LENGTH = 900;
const TESSERACT_LENGTH = 900;
const LENGTH_PER_CALL = 1;

/** Bounds the work on one item. Each `spend` resolves to whether the line may still be read. */
export function createBudget(signal) {
  const allowance = (left) => async (line) => {
    // The engines block, so this is the only moment at which an abort can arrive.
    await nextTurn();
    signal?.throwIfAborted();
    const cost = line.width / line.height + LENGTH_PER_CALL;
    if (cost > left) return false;
    left -= cost;
    return true;
  };
  return { spendOnPaddle: allowance(PADDLE_LENGTH), spendOnTesseract: allowance(TESSERACT_LENGTH) };
}

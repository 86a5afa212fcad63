import { setImmediate as nextTurn } from "node:timers/promises";

// In line heights of text, which is what reading costs. Counting work rather than time lets a busy
// server read a picture exactly as an idle one does; the deadlines are for one that is overwhelmed.
// PP-OCR goes first, and must leave Tesseract some of the time.
const PADDLE = { length: 800, deadlineMs: 5500 };
const TESSERACT = { length: 850, deadlineMs: 9000 };
const LENGTH_PER_CALL = 1;

/** Bounds the work on one item. Each `spend` resolves to whether a line that long may be read. */
export function createBudget(signal) {
  const start = performance.now();
  function allowance({ length: left, deadlineMs }) {
    return async (length) => {
      // The engines block, so this is the only moment at which an abort can arrive.
      await nextTurn();
      signal?.throwIfAborted();
      const cost = length + LENGTH_PER_CALL;
      if (cost > left || performance.now() - start > deadlineMs) return false;
      left -= cost;
      return true;
    };
  }
  return { spendOnPaddle: allowance(PADDLE), spendOnTesseract: allowance(TESSERACT) };
}
